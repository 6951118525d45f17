import type { Page } from '@playwright/test';

import type { Standing } from '@/core/install';
import type { Stack } from '@/dev/stack';

import { expect, stored } from './fixtures';

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

export const radio = (page: Page, name: string | RegExp) => page.getByRole('radio', { name });

export const threshold = (page: Page) => page.getByRole('textbox', { name: 'Threshold' });

/** The alerts that the server itself holds for the page's install, once it has heard of it. */
async function alertsOnServer(page: Page, stack: Stack) {
  const account = await stored(page, 'account');
  const secret = await page.evaluate(() => localStorage.getItem('fairbell.secret'));
  const answer = await fetch(`${stack.url}/api/installs/${account?.installId}`, {
    headers: { Authorization: `Bearer ${secret}` },
  });
  return answer.ok ? ((await answer.json()) as Standing).alerts : undefined;
}

export function expectOnServer(page: Page, stack: Stack, alerts: Record<string, unknown>[]) {
  return expect.poll(async () => (await alertsOnServer(page, stack)) ?? {}).toMatchObject(alerts);
}
