import { anAlert, aPlace, MILD } from '@/dev/samples';
import type { Given } from '@/dev/storedState';

import { button, expectOnServer, threshold } from './support/alerts';
import { expect, expectAccessible, test } from './support/fixtures';

const place = aPlace();
const oneAlert: Given = { tier: 'basic', places: [place], alerts: [anAlert(place)] };

test('from the control page: a frost alert notifies once', async ({
  page,
  open,
  stack,
  context,
}) => {
  await open('/subscription');
  const control = await context.newPage();
  await control.goto(`${stack.url}/control`);
  const press = (label: string) =>
    Promise.all([
      control.waitForResponse('**/actions'),
      control.getByRole('button', { name: label }).click(),
    ]);

  await press('Grant basic monthly');
  await expect(page.getByText('Basic, monthly')).toBeVisible();
  await page.goto(`${stack.url}/alerts`);
  await button(page, 'Create').click();
  await button(page, 'Save').click();
  await expect(page.getByText(/^Watching\. Lowest ahead \d+ °F$/)).toBeVisible();
  await expect(page.getByText(/^Last checked 8:2\d AM$/)).toBeVisible();

  await press('frost');
  const notification = page.getByRole('alert').filter({ hasText: 'Temperature below 35 °F' });
  await expect(notification).toContainText('Lowest 26 °F');
  await expect(page.getByText('From 12 PM, lowest 26 °F')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Dismiss').click();

  await press('Run the checks now');
  await Promise.all([page.waitForResponse(/\/events/), button(page, 'History, 1 new').click()]);
  await expect(button(page, /^New, Temperature below 35 °F/)).toHaveCount(1);
  await expect(notification).toHaveCount(0);
  expect(stack.push.sent).toHaveLength(1);
});

test('an offline edit is pending, through a reload, until it is sent', async ({
  page,
  open,
  stack,
  context,
}) => {
  await open('/alerts', oneAlert);
  await expect(page.getByText(/^Last checked/)).toBeVisible();
  const chip = page.getByText('Pending sync');

  await context.setOffline(true);
  await page.getByRole('switch').click();
  await expect(chip).toBeVisible();

  // The page itself has to load, so only the server stays out of reach.
  await page.route('**/api/**', (route) => route.abort());
  await context.setOffline(false);
  await page.reload();
  await expect(page.getByRole('switch')).not.toBeChecked();
  await expect(chip).toBeVisible();
  await expectOnServer(page, stack, [{ enabled: true }]);

  await context.setOffline(true);
  await page.unrouteAll();
  await context.setOffline(false);
  await expect(chip).toBeHidden();
  await expectOnServer(page, stack, [{ enabled: false }]);
});

test('a refusal is shown until an edit is accepted', async ({ page, open, stack }) => {
  await open('/alerts', oneAlert);
  await expect(page.getByText(/^Last checked/)).toBeVisible();
  await page.route('**/api/installs/*', (route) => {
    const body = route.request().postDataJSON();
    return route.continue(body ? { postData: { ...body, timeZone: 'Nowhere/Known' } } : {});
  });

  await page.getByRole('switch').click();

  const refusal = page.getByText('Your latest changes weren’t accepted');
  await expect(refusal).toBeVisible();
  await expect(button(page, /Off\. Not accepted$/)).toBeVisible();
  await expectOnServer(page, stack, [{ enabled: true }]);
  await page.unrouteAll();
  await page.getByRole('switch').click();
  await expect(refusal).toBeHidden();
});

test.describe('with notifications denied', () => {
  test.use({ permissions: [] });

  test('a banner says so, and alerts still reach History', async ({ page, open, stack }) => {
    stack.weather.setHours(3, { tempF: 30 });
    await open('/alerts', oneAlert);

    await expect(page.getByText('Notifications are off')).toBeVisible();
    await expectAccessible(page);
    await button(page, 'History, 1 new').click();
    await expect(button(page, /^New, Temperature below 35 °F/)).toBeVisible();
  });
});

test('200 alerts draw only the rows in view, and a new one is shown', async ({
  page,
  open,
  stack,
}) => {
  stack.weather.setEveryHour(MILD);
  const alerts = Array.from({ length: 200 }, (_, index) =>
    anAlert(place, { threshold: index / 10 }),
  );
  await open('/alerts', { tier: 'advanced', places: [place], alerts });

  await button(page, 'Add alert').click();
  await threshold(page).fill('-5');
  await button(page, 'Save').click();

  await expect(button(page, /^Temperature below −5 °F/)).toBeInViewport();
  expect(await page.getByRole('switch').count()).toBeLessThan(50);
});
