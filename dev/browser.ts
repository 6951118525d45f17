import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import type { BrowserContextOptions, LaunchOptions, Page } from '@playwright/test';

import type { Stack } from './stack';
import { storedState, type Given } from './storedState';

const onPath = (process.env.PATH ?? '')
  .split(delimiter)
  .flatMap((folder) =>
    ['chromium', 'chromium-browser', 'google-chrome'].map((name) => join(folder, name)),
  )
  .find(existsSync);

export const CHROMIUM: LaunchOptions = {
  executablePath: process.env.CHROMIUM ?? onPath,
  args: [
    '--disable-gpu',
    '--disable-quic',
    '--no-first-run',
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
  ],
};

export const PHONE_IN_DENVER = {
  viewport: { width: 390, height: 844 },
  colorScheme: 'dark',
  locale: 'en-US',
  timezoneId: 'America/Denver',
  permissions: ['notifications'],
} satisfies BrowserContextOptions;

/** Replaces what the browser has stored for the app, without starting the app. */
export async function storeInBrowser(page: Page, stack: Stack, given: Given): Promise<void> {
  await page.goto(`${stack.url}/control/counts`);
  await page.evaluate(
    (entries) => {
      localStorage.clear();
      for (const [key, value] of entries) localStorage.setItem(key, value);
    },
    storedState(stack, given),
  );
}
