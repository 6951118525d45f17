import type { Page } from '@playwright/test';

import { anAlert, aPlace, MILD } from '@/dev/samples';
import type { Stack } from '@/dev/stack';

import { button, expectOnServer } from './support/alerts';
import { expect, expectAccessible, stored, test } from './support/fixtures';

const place = aPlace();
const alerts = [31, 32, 33, 34].map((threshold) => anAlert(place, { threshold }));

/** The list and the server agree on which alerts run, and both still have them all. */
async function expectActive(page: Page, stack: Stack, active: boolean[]) {
  await expectOnServer(
    page,
    stack,
    active.map((on) => ({ state: on ? 'armed' : 'suspended' })),
  );
  await expect(button(page, /^Temperature below/)).toContainText(
    active.map((on) => (on ? 'Watching' : 'Suspended')),
  );
  expect(await stored(page, 'alerts')).toHaveLength(active.length);
}

test.beforeEach(({ stack }) => stack.weather.setEveryHour(MILD));

test.describe('from advanced to basic', () => {
  test('acceptance: Downgrade', async ({ page, open, stack }) => {
    await open('/alerts', { tier: 'advanced', places: [place], alerts });
    await expectActive(page, stack, [true, true, true, true]);

    stack.store.grant('basic-yearly');

    await expect(page.getByText('Your plan is now Basic')).toBeVisible();
    await expect(page.getByText('2 custom alerts are suspended.')).toBeVisible();
    await expectActive(page, stack, [true, true, false, false]);
    await expectAccessible(page);
  });
});

test.describe('on expiry to free', () => {
  test('acceptance: Downgrade', async ({ page, open, stack }) => {
    await open('/alerts', { tier: 'advanced', places: [place], alerts });
    await expectActive(page, stack, [true, true, true, true]);

    stack.store.expire();

    await expect(page.getByText('Your plan has ended')).toBeVisible();
    await expectActive(page, stack, [false, false, false, false]);

    await button(page, /^4 custom alerts are suspended/).click();
    await button(page, 'Get Advanced, $15.99 a year').click();
    await expectActive(page, stack, [true, true, true, true]);
    await expect(page.getByText('Your plan has ended')).toBeHidden();
  });
});

test('the user chooses other places and alerts to keep', async ({ page, open, stack }) => {
  const [garden, cabin] = [aPlace({ name: 'Garden' }), aPlace({ name: 'Cabin' })];
  const all = [...alerts, anAlert(cabin, { threshold: 10 })];
  await open('/alerts', { tier: 'basic', places: [place, garden, cabin], alerts: all });
  await button(page, /1 location is read-only/).click();
  const kept = (name: string) => page.getByRole('switch', { name, exact: true });
  await expect(page.getByRole('switch', { checked: true })).toContainText([
    'Boulder',
    'Garden',
    '31 °F',
    '32 °F',
  ]);
  await expect(kept('Temperature below 10 °F')).toBeDisabled();
  await expectAccessible(page);

  await kept('Garden').click();
  await expect(page.getByText('Choose 1 more location')).toBeVisible();
  await expect(button(page, 'Save')).toBeDisabled();
  await kept('Cabin').click();
  await kept('Temperature below 10 °F').click();
  await button(page, 'Save').click();

  await expectActive(page, stack, [false, true, false, false, true]);
});
