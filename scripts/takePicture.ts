// Lays four screens of the real app, on sample weather, side by side for the README.
import { chromium, type Browser } from '@playwright/test';

import { CHROMIUM, PHONE_IN_DENVER, storeInBrowser } from '@/dev/browser';
import { runCommand } from '@/dev/command';
import { exportWeb, standInEnvironment } from '@/dev/expo';
import { anAlert, aPlace, MORNING } from '@/dev/samples';
import { startStack, type Stack } from '@/dev/stack';
import type { Given } from '@/dev/storedState';
import { temporaryFolder } from '@/dev/temporaryFolder';

const SETTLING_MS = 1500;

const town = aPlace();
const garden = aPlace({ name: 'Garden', lat: 40.1672, lon: -105.1019, sortOrder: 1 });
const ACCOUNT: Given = {
  tier: 'advanced',
  places: [town, garden],
  alerts: [
    anAlert(garden, { threshold: 38, windowHours: 24 }),
    anAlert(town, { type: 'windAbove', threshold: 15 }),
    anAlert(town, { type: 'precipAbove', threshold: 70, windowHours: 24 }),
    anAlert(garden, { type: 'tempAbove', threshold: 90, quietStart: '22:00', quietEnd: '07:00' }),
    anAlert(town, { type: 'uvAbove', threshold: 8, enabled: false }),
  ],
};

async function screenshot(
  browser: Browser,
  stack: Stack,
  path: string,
  colorScheme: 'dark' | 'light',
): Promise<string> {
  const page = await browser.newPage({ ...PHONE_IN_DENVER, colorScheme, deviceScaleFactor: 2 });
  await storeInBrowser(page, stack, ACCOUNT);
  // The first visit takes in the notifications, which would cover the second.
  for (let visit = 0; visit < 2; visit++) {
    await page.goto(stack.url + path, { waitUntil: 'networkidle' });
    await page.waitForTimeout(SETTLING_MS);
  }
  const png = await page.screenshot();
  await page.close();
  return `<img src="data:image/png;base64,${png.toString('base64')}">`;
}

runCommand(async () => {
  const root = temporaryFolder();
  await exportWeb(root, standInEnvironment(''));
  const stack = await startStack({ web: { root }, now: () => MORNING });
  const browser = await chromium.launch(CHROMIUM);
  const images = [
    await screenshot(browser, stack, '/outdoor', 'dark'),
    await screenshot(browser, stack, '/', 'light'),
    await screenshot(browser, stack, '/alerts', 'dark'),
  ];
  stack.weather.issueWarning(town);
  images.push(await screenshot(browser, stack, '/radar', 'light'));

  const sheet = await browser.newPage({ deviceScaleFactor: 1.25 });
  await sheet.setContent(`
    <style>
      main { display: flex; gap: 20px; width: max-content }
      img { width: 390px; border: 1px solid #888; border-radius: 24px }
    </style>
    <main>${images.join('')}</main>`);
  await sheet.locator('main').screenshot({ path: 'docs/screens.png', omitBackground: true });
  await browser.close();
  await stack.close();
});
