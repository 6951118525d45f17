import { anAlert, aPlace } from '@/dev/samples';

import { button, expectOnServer, radio, threshold } from './support/alerts';
import { expect, expectAccessible, stored, test } from './support/fixtures';

const BUY_BASIC = 'Get Basic, $7.99 a year';

test('acceptance: Basic alert limit', async ({ page, open }) => {
  const place = aPlace();
  const alerts = [anAlert(place), anAlert(place, { threshold: 20 })];
  await open('/alerts', { tier: 'basic', places: [place], alerts });

  await button(page, 'Add alert').click();

  await expect(page.getByText('More than 2 custom alerts need Advanced.')).toBeVisible();
  await expect(radio(page, 'Advanced, yearly')).toBeChecked();
  await expect(radio(page, 'Basic, yearly')).toContainText('Current plan');
  expect(await stored(page, 'alerts')).toHaveLength(2);
  await expectAccessible(page);

  await button(page, 'Get Advanced, $15.99 a year').click();
  await button(page, 'Add alert').click();
  await expect(button(page, 'Save')).toBeEnabled();
});

test('a free user tries a type, buys a plan and returns to what they typed', async ({
  page,
  open,
  stack,
}) => {
  await open('/alerts');
  await button(page, 'Browse the 8 alert types').click();
  await expect(button(page, /above|below/)).toHaveCount(8);
  await expectAccessible(page);
  await button(page, /^Wind goes above/).click();
  await threshold(page).fill('44');

  await button(page, 'See plans').click();
  await radio(page, 'Basic, monthly').click();
  await button(page, 'Get Basic, $0.99 a month').click();
  await expect(button(page, 'Your plan is active.')).toBeVisible();
  await button(page, 'Save').click();

  await expect(button(page, /^Wind above 44 mph/)).toBeVisible();
  await expectOnServer(page, stack, [{ threshold: 44, state: 'armed' }]);
});

test('canceled, failed and nothing to restore each have their words', async ({
  page,
  open,
  stack,
}) => {
  await open('/paywall');
  for (const [mood, label, words] of [
    ['cancels', BUY_BASIC, 'Purchase canceled.'],
    ['fails', BUY_BASIC, 'The purchase didn’t go through.'],
    ['fails', 'Restore purchases', 'Purchases couldn’t be restored.'],
    ['sells', 'Restore purchases', 'Nothing to restore.'],
  ] as const) {
    stack.store.mood = mood;
    await button(page, label).click();
    await expect(page.getByRole('alert')).toContainText(words);
  }
  expect((await stored(page, 'standing')).tier).toBe('free');
});

test('a store that is out of reach, or sells nothing, says so', async ({ page, open, stack }) => {
  await page.route('**/store/plans', (route) => route.abort());
  await open('/paywall');
  await expect(page.getByText('The store isn’t answering')).toBeVisible();

  stack.store.mood = 'unavailable';
  await page.unrouteAll();
  await button(page, 'Try again').click();
  await expect(page.getByText('Purchases are unavailable')).toBeVisible();

  stack.store.mood = 'sells';
  await button(page, 'Try again').click();
  await expect(page.getByRole('radio')).toHaveCount(4);
});

test('a purchase counts only once the server has verified it', async ({ page, open, stack }) => {
  await open('/subscription');
  await button(page, 'See plans').click();
  stack.store.down = true;
  await button(page, BUY_BASIC).click();
  await expect(page.getByRole('alert')).toContainText('isn’t confirmed yet');
  await expect(button(page, BUY_BASIC)).toBeDisabled();

  stack.store.down = false;
  stack.store.changes++;

  await expect(page).toHaveURL(/subscription$/);
  await expect(page.getByText('Paid until Apr 14, 2028.')).toBeVisible();
  await expectAccessible(page);
});

test('a restore returns to the screen that opened the Paywall', async ({ page, open, stack }) => {
  // As on a new phone, the store tells of the plan only when asked to restore it.
  await page.route('**/store/entitlement', (route) => route.abort());
  stack.store.grant('advanced-monthly');
  await open('/subscription');
  await button(page, 'See plans').click();
  await expect(button(page, BUY_BASIC)).toBeVisible();

  await button(page, 'Restore purchases').click();

  await expect(page).toHaveURL(/subscription$/);
  await expect(page.getByText('Advanced, monthly')).toBeVisible();
});
