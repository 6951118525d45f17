import type { Page } from '@playwright/test';

import { anAlert, aPlace, MILD } from '@/dev/samples';

import { expect, expectAccessible, stored, test } from './support/fixtures';

const press = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).click();
const pick = (page: Page, name: string) => page.getByRole('radio', { name }).click();
const tenOClock = (page: Page) => page.getByRole('img', { name: /^(10 AM|10:00), / });

/** Opens Settings over a Home that is already drawn. */
async function toSettings(page: Page) {
  await expect(tenOClock(page)).toBeVisible();
  await page.getByRole('tab', { name: 'Settings' }).click();
}

async function onHomeNowAndAfterRelaunch(page: Page, check: () => Promise<void>) {
  await page.getByRole('tab', { name: 'Forecast' }).click();
  await check();
  await page.reload();
  await check();
}

test.beforeEach(({ stack }) => stack.weather.setEveryHour(MILD));

test('the three units', async ({ page, open }) => {
  await open('/');
  await toSettings(page);
  await expect(page.getByRole('button', { name: 'Restore purchases' })).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Units: °F, mph, mi');
  for (const unit of ['Celsius', 'km/h', 'km Kilometers']) await pick(page, unit);
  await expectAccessible(page);
  await press(page, 'Back');

  await onHomeNowAndAfterRelaunch(page, () =>
    expect(tenOClock(page)).toHaveAccessibleName(/18°.*Wind 8 km\/h.*Visibility 16 km/),
  );
});

test('time format and detail', async ({ page, open }) => {
  await open('/');
  await toSettings(page);
  await press(page, 'Time format: System');
  await pick(page, '24-hour');
  await press(page, 'Detail: Full');
  await pick(page, 'Compact');

  await onHomeNowAndAfterRelaunch(page, () =>
    expect(tenOClock(page)).toHaveAccessibleName('10:00, 65°, Cloudy, Rain chance 0%'),
  );
});

test('theme and accent', async ({ page, open }) => {
  const place = aPlace();
  await open('/', { places: [place], alerts: [anAlert(place, { threshold: 70 })], tier: 'basic' });
  await toSettings(page);
  await press(page, 'Theme: System');
  await pick(page, 'Light');
  await press(page, 'Accent: Amber');
  await expectAccessible(page);
  await pick(page, 'Violet');

  await onHomeNowAndAfterRelaunch(page, async () => {
    await expect(tenOClock(page).getByText('50%')).toHaveCSS('color', 'rgb(0, 0, 0)');
    await expect(tenOClock(page).getByText('65°')).toHaveCSS('color', 'rgb(107, 63, 212)');
  });
  await expectAccessible(page);
});

test('which cards show, and their order', async ({ page, open }) => {
  await open('/');
  await press(page, 'Forecast options');
  await page.getByRole('switch', { name: '7 days' }).click();
  await press(page, 'Move Outdoor up');
  await press(page, 'Move Outdoor up');
  await expectAccessible(page);
  await press(page, 'Back');

  await onHomeNowAndAfterRelaunch(page, async () => {
    await expect(page.getByRole('heading', { level: 2 })).toHaveText([
      'Outdoor',
      'Next 24 hours',
      'Details',
    ]);
    await expect(tenOClock(page)).toBeInViewport({ ratio: 0.9 });
  });
  await press(page, /^Outdoor\. /);
  await expect(page).toHaveURL(/outdoor$/);
});

test('a muted category sends no push, and keeps its banner', async ({ page, open, stack }) => {
  await open('/settings');
  await press(page, 'Official alerts: All categories');
  await page.context().setOffline(true);
  await page.getByRole('switch', { name: 'Tornado' }).click();
  await expect(page.getByText('Pending sync')).toBeVisible();
  await expectAccessible(page);
  await page.context().setOffline(false);
  await expect(page.getByText('Pending sync')).toBeHidden();

  stack.weather.issueWarning();
  await stack.runChecks();
  expect(stack.push.sent).toEqual([]);

  await press(page, 'Back');
  await onHomeNowAndAfterRelaunch(page, () =>
    expect(page.getByRole('button', { name: /^Tornado Warning\. Until/ })).toBeVisible(),
  );
  await toSettings(page);
  await press(page, 'Official alerts: 5 of 6 categories');
  await expect(page.getByRole('switch', { name: 'Tornado' })).not.toBeChecked();
});

test.describe('Delete my data', () => {
  let serverStatus: () => Promise<number>;

  test.beforeEach(async ({ page, open }) => {
    const saved = page.waitForResponse((response) => response.request().method() === 'PUT');
    await open('/', { places: [aPlace({ name: 'Allotment' })] });
    const request = (await saved).request();
    const headers = { authorization: request.headers().authorization };
    serverStatus = async () => (await fetch(request.url(), { headers })).status;
    await toSettings(page);
    await press(page, 'About');
  });

  test('asks first, then leaves nothing on the server or the phone', async ({ page, stack }) => {
    const { installId } = await stored(page, 'account');
    await expect(page.getByText(/^Version \d/)).toBeVisible();
    await expectAccessible(page);
    await press(page, 'Delete my data');
    await expectAccessible(page);
    await press(page, 'Cancel');
    expect(await serverStatus()).toBe(200);

    await press(page, 'Delete my data');
    await press(page, 'Delete');
    await expect(page.getByText('Your data is deleted')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Use my location' })).toBeVisible();
    await page.reload();
    await expect(page.getByRole('button', { name: 'Use my location' })).toBeVisible();

    expect(await serverStatus()).toBe(404);
    expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(
      new RegExp(`Allotment|cache|secret|${installId}`),
    );
    stack.weather.issueWarning();
    await stack.runChecks();
    expect(stack.push.sent).toEqual([]);
  });

  test('offline, deletes nothing and says so, then works once connected', async ({ page }) => {
    await page.context().setOffline(true);
    await press(page, 'Delete my data');
    await press(page, 'Delete');

    await expect(page.getByRole('alert')).toContainText('Nothing was deleted');
    expect(await stored(page, 'places')).toHaveLength(1);
    expect(await serverStatus()).toBe(200);

    await page.context().setOffline(false);
    await press(page, 'Delete my data');
    await press(page, 'Delete');
    await expect.poll(serverStatus).toBe(404);
  });
});
