import type { Page } from '@playwright/test';

import { HOUR } from '@/core/time/durations';
import { anAlert, aPlace, MILD, MORNING } from '@/dev/samples';
import { FAULTS } from '@/dev/weather/faults';

import { expect, expectAccessible, stored, test } from './support/fixtures';

const AMBER = 'rgb(255, 181, 71)';
const place = aPlace();
const windAlert = anAlert(place, { type: 'windAbove', threshold: 20 });

const hero = (page: Page) => page.getByRole('img', { name: /^Now \S+°/ });
const hour = (page: Page, name: string) =>
  page.getByRole('img', { name: new RegExp(`^${name}, `) });
const linkTo = (inHours: number) => `/?hour=${new Date(MORNING + inHours * HOUR).toISOString()}`;

/** The page itself still loads, as an installed app would. */
async function reopenOffline(page: Page, hoursLater: number) {
  await page.waitForFunction(
    () => Object.keys(localStorage).filter((key) => key.includes('.cache.')).length === 2,
  );
  await page.route(/\/(nws|api|control)\//, (route) => route.abort('internetdisconnected'));
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
  await page.clock.setSystemTime(Date.now() + hoursLater * HOUR);
  await page.reload();
}

test.beforeEach(({ stack }) => stack.weather.setEveryHour(MILD));

test('acceptance: Highlight', async ({ page, open, stack }) => {
  stack.weather.setHours(1, { windMph: 20 });
  stack.weather.setHours(2, { windMph: 25 });
  stack.weather.setHours(14, { windMph: 30 });
  await open('/', { places: [place], alerts: [windAlert], tier: 'basic' });

  const matched = hour(page, '10 AM').getByTestId('bell-filled');
  await expect(matched).toBeInViewport();
  await expect(matched.getByText('25')).toHaveCSS('color', AMBER);
  await expect(hour(page, '10 AM')).toHaveAccessibleName(/Wind 25 mph \(matches your alert\)/);
  await expect(hour(page, '9 AM')).toHaveAccessibleName(/Wind 20 mph, /);
  await expect(hour(page, '10 PM').getByTestId('bell-outline')).toContainText('30');
  await expectAccessible(page);
});

test('acceptance: Official alert', async ({ page, open, stack }) => {
  await open('/');
  await expect(hero(page)).toBeVisible();
  await expect.poll(() => stored(page, 'standing')).toBeTruthy();

  const { properties } = stack.weather.issueWarning();
  await stack.runChecks();
  await stack.runChecks();
  expect(stack.push.sent.map(({ title }) => title)).toEqual([
    expect.stringContaining('Tornado Warning'),
  ]);

  await page.getByRole('button', { name: 'Tornado Warning. Until 9:05 AM' }).click();
  await expect(page.getByText(String(properties.headline))).toBeVisible();
  await expect(page.getByText('8:20 AM', { exact: true })).toBeVisible();
  await expect(page.getByText('9:05 AM', { exact: true })).toBeVisible();
  await expectAccessible(page);
});

test('acceptance: Offline', async ({ page, open, stack }) => {
  stack.weather.setHours(2, { tempF: 71 });
  await open('/');
  await expect(hero(page)).toContainText('65°');

  await reopenOffline(page, 2);

  await expect(page.getByText('Updated 8:20 AM • Offline')).toBeVisible();
  await expect(hero(page)).toContainText('71°');
  await expect(hour(page, '9 AM')).toHaveCount(0);
  await expect(page.getByText('Official alerts couldn’t be checked')).toBeVisible();
  await expect(page.getByText(/Stale|Try again/)).toHaveCount(0);
  await expectAccessible(page);
});

test('a day offline, the forecast is marked stale', async ({ page, open }) => {
  await open('/');
  await reopenOffline(page, 25);

  await expect(
    page.getByRole('button', { name: /^Stale\. Updated Thursday 8:20 AM/ }),
  ).toBeVisible();
  await expect(hero(page)).toContainText('65°');
});

test('a failed first fetch can be tried again, and a mouse can refresh', async ({
  page,
  open,
  stack,
}) => {
  const release = stack.weather.hold();
  stack.weather.fail(FAULTS[500]);
  await open('/');
  await expect(page.getByText('Getting the forecast…')).toBeVisible();
  await expectAccessible(page);
  release();

  const tryAgain = page.getByRole('button', { name: 'Try again' });
  await expect(tryAgain).toBeVisible();
  stack.weather.fail(null);
  await tryAgain.click();
  await expect(hero(page)).toContainText('65°');

  stack.weather.setEveryHour({ ...MILD, tempF: 48 });
  await page.getByRole('button', { name: /Refresh$/ }).click();
  await expect(hero(page)).toContainText('48°');
});

test('the arrows page through the hours', async ({ page, open }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await open('/');
  const earlier = page.getByRole('button', { name: 'Earlier hours' });
  await expect(earlier).toBeDisabled();

  await page.getByRole('button', { name: 'Later hours' }).click();
  await expect(hour(page, '2 PM')).toBeInViewport({ ratio: 0.9 });

  await earlier.click();
  await expect(hour(page, 'Now')).toBeInViewport({ ratio: 0.9 });
});

test('an open screen moves on with the clock', async ({ page, open, stack }) => {
  stack.weather.setHours(1, { tempF: 68 });
  await page.clock.install();
  await open('/');
  await expect(hour(page, '9 AM')).toBeVisible();

  await page.clock.fastForward(HOUR);

  await expect(hero(page)).toContainText('68°');
  await expect(hour(page, 'Now')).toBeInViewport({ ratio: 0.9 });
  await expect(hour(page, '9 AM')).toHaveCount(0);
});

test('a link opens its hour, even far ahead in a hidden card', async ({ page, open }) => {
  await open(linkTo(40), {
    preferences: {
      homeCards: ['now', 'days', 'outdoor', 'details', 'hours'],
      hiddenCards: ['hours'],
    },
  });

  await expect(hour(page, '12 AM Saturday')).toBeInViewport({ ratio: 0.9 });
  await expect(hour(page, '12 AM Saturday')).toHaveAccessibleName(/The hour of your alert$/);
  await expect(page.getByText('Your alert is for 12 AM Saturday')).toBeInViewport();
  await expectAccessible(page);
});

test('a linked hour can be dismissed, and one that has passed says so', async ({ page, open }) => {
  await open(linkTo(10));
  await expect(hour(page, '6 PM')).toBeInViewport({ ratio: 0.9 });
  await page.getByRole('button', { name: 'Back to now' }).click();
  await expect(hour(page, 'Now')).toBeInViewport({ ratio: 0.9 });
  await expect(page).not.toHaveURL(/hour/);

  await open(linkTo(-3));
  await expect(page.getByText('That alert was for 5 AM, which has passed')).toBeInViewport();
});

test('a History entry opens Home on its place, at its hour', async ({ page, open, stack }) => {
  const field = aPlace({ name: 'Field', lat: 39.74, lon: -104.99, sortOrder: 1 });
  stack.weather.setHours(9, { windMph: 25 });
  await open('/', {
    places: [place, field],
    alerts: [{ ...windAlert, locationId: field.id }],
    tier: 'basic',
  });

  await page.getByRole('tab', { name: 'Alerts, 1 new' }).click();
  await page.getByRole('button', { name: /^History/ }).click();
  await page
    .getByRole('main')
    .getByRole('button', { name: /Field, from 5 PM/ })
    .click();

  await expect(page.getByRole('button', { name: 'Field. Switch location' })).toBeVisible();
  await expect(hour(page, '5 PM').getByTestId('bell-filled')).toBeInViewport();
});
