import { defineConfig } from '@playwright/test';

import { CHROMIUM, PHONE_IN_DENVER } from './dev/browser';

export default defineConfig({
  testDir: 'test/browser',
  outputDir: '.cache/browser-results',
  globalSetup: './test/browser/support/buildApp.ts',
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: { ...PHONE_IN_DENVER, actionTimeout: 20_000, launchOptions: CHROMIUM },
});
