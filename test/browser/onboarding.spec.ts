import type { Page } from '@playwright/test';

import { expect, expectAccessible, stored, test } from './support/fixtures';
import {
  button,
  choosePlace,
  COVERAGE_MESSAGE,
  searchField,
  storedNames,
  switcher,
} from './support/places';

test.use({ permissions: [], stackOptions: { fallbackPosition: null } });

/** A browser without a window shows no prompt, so the user's part is played here. */
function answerNotificationPrompt(page: Page, answer: NotificationPermission | 'never') {
  return page.addInitScript((given) => {
    let permission: NotificationPermission = 'default';
    Object.defineProperty(Notification, 'permission', { get: () => permission });
    Notification.requestPermission = async () =>
      given === 'never' ? new Promise(() => {}) : (permission = given);
  }, answer);
}

const notificationPermission = (page: Page) => page.evaluate(() => Notification.permission);

test('with both permissions, two presses lead to the forecast for where you are', async ({
  page,
  context,
  open,
}) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 41.14, longitude: -104.82 });
  await answerNotificationPrompt(page, 'granted');
  await open('/', { places: [] });

  await expect(page.getByText(/^Your position picks the forecast/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Use my location').click();

  await expect(page.getByText(/^Fairbell notifies you of official alerts/)).toBeVisible();
  await expectAccessible(page);
  expect(await notificationPermission(page)).toBe('default');
  await button(page, 'Allow notifications').click();

  await expect(switcher(page, 'Near Cheyenne, WY')).toBeVisible();
  expect(await notificationPermission(page)).toBe('granted');
  expect(await stored(page, 'places')).toMatchObject([
    { lat: 41.14, lon: -104.82, isCurrent: true },
  ]);
});

test('with both refused, a search still leads to the forecast', async ({ page, open }) => {
  await answerNotificationPrompt(page, 'denied');
  await open('/', { places: [] });

  await button(page, 'Use my location').click();
  await expect(page.getByText('Fairbell couldn’t get your position.')).toBeVisible();
  await expect(searchField(page)).toBeFocused();
  await choosePlace(page, '80302', 'Boulder, Colorado 80302');
  await button(page, 'Save').click();
  await button(page, 'Allow notifications').click();

  await expect(switcher(page, 'Boulder, CO')).toBeVisible();
  await page.reload();
  await expect(switcher(page, 'Boulder, CO')).toBeVisible();
});

test('prompts that are never answered hold nothing up', async ({ page, open }) => {
  await page.addInitScript(() => {
    navigator.permissions.query = () => new Promise(() => {});
  });
  await answerNotificationPrompt(page, 'never');
  await open('/', { places: [] });

  await button(page, 'Use my location').click();
  await expect(button(page, 'Finding you…')).toBeVisible();
  await button(page, 'Search for a place').click();
  await choosePlace(page, 'canon city', 'Cañon City, Colorado');
  await button(page, 'Save').click();
  await button(page, 'Allow notifications').click();

  await expect(switcher(page, 'Cañon City, CO')).toBeVisible();
});

test('notifications that are already blocked are explained, not asked for', async ({
  page,
  open,
}) => {
  await open('/onboarding');

  await expect(page.getByText(/^Notifications are turned off for Fairbell/)).toBeVisible();
  await button(page, 'Continue').click();

  await expect(switcher(page, 'Boulder')).toBeVisible();
});

test('a position abroad leads to the search, with the coverage message', async ({
  page,
  context,
  open,
}) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 48.85, longitude: 2.35 });
  await open('/', { places: [] });

  await button(page, 'Use my location').click();

  await expect(page.getByText(COVERAGE_MESSAGE)).toBeVisible();
  await expect(searchField(page)).toBeVisible();
  expect(await storedNames(page)).toEqual([]);
});
