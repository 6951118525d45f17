import type { NotificationEvent } from '@/core/events';
import { DAY, HOUR, toIso } from '@/core/time/durations';
import { anAlert, aPlace, MILD, MORNING } from '@/dev/samples';

import { button, expectOnServer } from './support/alerts';
import { expect, expectAccessible, stored, test } from './support/fixtures';

const anEvent = (hoursAgo: number, read: boolean): NotificationEvent => ({
  id: `event-${hoursAgo}`,
  kind: 'custom',
  refId: 'a-deleted-alert',
  title: `Entry ${hoursAgo}`,
  body: 'Boulder, from 3 PM today. Peak 24 mph at 4 PM.',
  sentAt: toIso(MORNING - hoursAgo * HOUR),
  read,
  locationId: 'a-deleted-place',
  hour: null,
  official: null,
  byPush: false,
  outdated: false,
});

test('History reads offline, newest first, and what was seen is no longer new', async ({
  page,
  open,
  context,
}) => {
  await open('/alerts', { events: [anEvent(1, false), anEvent(72, true)] });
  await expect(page.getByText('No custom alerts yet')).toBeVisible();
  await context.setOffline(true);

  await button(page, 'History, 1 new').click();

  await expect(button(page, /Entry/)).toHaveText([
    /^New • 7:20 AMEntry 1/,
    /^Monday 8:20 AMEntry 72/,
  ]);
  await expect(page.getByText('You’re offline. New entries may be missing.')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Back').click();
  await expect(button(page, 'History')).toBeVisible();
});

test('an empty History says when it could not be checked', async ({ page, open }) => {
  await page.route('**/events*', (route) => route.abort());
  await open('/history');
  await expect(page.getByText('No notifications yet')).toBeVisible();
  await expect(page.getByText('Couldn’t check for new entries.')).toBeVisible();

  await page.unrouteAll();
  await Promise.all([page.waitForResponse(/\/events/), button(page, 'Try again').click()]);
  await expect(page.getByText('Couldn’t check for new entries.')).toBeHidden();
});

test('an official entry still opens its text after the alert has ended', async ({
  page,
  open,
  stack,
}) => {
  await open('/history');
  await expectOnServer(page, stack, []);
  stack.weather.issueWarning();
  await stack.runChecks();
  await expect(button(page, /^New, Tornado Warning/)).toBeVisible();

  stack.weather.alerts = [];
  await stack.runChecks();
  await page.clock.install({ time: Date.now() + DAY });
  await page.reload();
  await button(page, /Tornado Warning, Thursday/).click();

  await expect(page.getByText('Ended • Extreme')).toBeVisible();
  await expect(page.getByText(/A rotating storm lies six miles/)).toBeVisible();
  await expect(page.getByText(/Go to a basement/).last()).toBeVisible();
});

test('a custom entry opens Home on its place, at its hour', async ({ page, open, stack }) => {
  stack.weather.setEveryHour(MILD);
  stack.weather.setHours(19, { tempF: 29 });
  const garden = aPlace({ name: 'Garden', lat: 40.2, sortOrder: 1 });
  const alerts = [anAlert(garden, { windowHours: 24 })];
  await open('/alerts', { tier: 'basic', places: [aPlace(), garden], alerts });

  await expect(page.getByRole('alert')).toContainText('Temperature below 35 °F');
  await button(page, 'History, 1 new').click();
  await expect(page.getByRole('alert')).toBeHidden();
  await button(page, /^New.*Garden, from 3 AM Friday/).click();

  await expect(page.getByLabel(/^3 AM.*hour of your alert/)).toBeInViewport();
  expect((await stored(page, 'preferences')).selectedPlaceId).toBe(garden.id);
});

test('1,000 entries draw only the rows in view, and one visit reads them', async ({
  page,
  open,
}) => {
  const events = Array.from({ length: 1000 }, (_, index) => anEvent(index + 1, false));
  await open('/alerts', { events });
  await button(page, 'History, 1000 new').click();

  await button(page, /Entry 1,/).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 200_000);
    await expect(button(page, /Entry 1000,/)).toBeInViewport({ timeout: 500 });
  }).toPass();
  expect(await button(page, /Entry/).count()).toBeLessThan(50);

  await button(page, 'Back').click();
  await expect(button(page, 'History')).toBeVisible();
});
