import { aPlace, MILD } from '@/dev/samples';
import { FAULTS } from '@/dev/weather/faults';

import { expect, expectAccessible, test } from './support/fixtures';

const WINDY = { ...MILD, windMph: 30 };

test('the best window follows “My hours”', async ({ page, stack, open }) => {
  stack.weather.setEveryHour(WINDY);
  stack.weather.setHours(2, MILD, 3);
  stack.weather.setHours(9, MILD, 2);
  await open('/outdoor');
  await expect(page.getByText(/Best.*10 AM–1 PM/)).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'My hours' }).click();
  await page.getByRole('button', { name: /^From/ }).click();
  await page.getByRole('radio', { name: '5 PM' }).click();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByText(/Best.*5–7 PM/)).toBeVisible();
});

test('touching the chart opens that hour, and the week stays in reach', async ({ page, open }) => {
  await open('/outdoor');
  await page.getByRole('radio', { name: /^Friday/ }).click();

  const label = await page
    .getByRole('img', { name: /^Chart/ })
    .getByText('6 PM')
    .boundingBox();
  await page.mouse.click(label!.x + label!.width / 2, label!.y - 30);

  await expect(page.getByRole('button', { name: /^6 PM/, expanded: true })).toBeInViewport();
  await expect(page.getByRole('radio', { name: /^Saturday/ })).toBeInViewport();
});

test('a failed first fetch says why, and trying again loads it', async ({ page, stack, open }) => {
  stack.weather.fail(FAULTS[500]);
  await open('/outdoor');
  await expect(page.getByText('Fairbell keeps trying')).toBeVisible({ timeout: 40_000 });
  await expectAccessible(page);

  stack.weather.fail(null);
  await page.getByRole('button', { name: 'Try again', exact: true }).click();
  await expect(page.getByRole('button', { name: /^Now, (Good|Fair|Poor)/ })).toBeVisible();
});

test.describe('at 10 PM', () => {
  test.use({ startsAt: Date.parse('2027-04-15T22:05-06:00') });

  test('the best window is tomorrow’s', async ({ page, stack, open }) => {
    stack.weather.setEveryHour(WINDY);
    stack.weather.setHours(9, MILD, 2);
    await open('/outdoor');

    await expect(page.getByText(/tomorrow.*7–9 AM/i)).toBeVisible();
  });

  test('the keyboard goes through tomorrow in order, and keeps its place', async ({
    page,
    open,
  }) => {
    await open('/outdoor');
    await page.getByRole('radio', { name: /^Friday/ }).click();
    const myHours = page.getByRole('button', { name: 'My hours' });
    await myHours.press('Enter');
    await expect(myHours).toBeHidden();
    await page.keyboard.press('Tab');
    await expect(page.getByRole('button', { name: 'Back' })).toBeFocused();
    await page.keyboard.press('Enter');
    await expect(myHours).toBeFocused();

    for (let hour = 0; hour < 24; hour++) {
      const name = new RegExp(`^${hour % 12 || 12} ${hour < 12 ? 'AM' : 'PM'}`);
      await expect(page.getByRole('button', { name })).toBeAttached();
      await page.keyboard.press('Tab');
      await expect(page.getByRole('button', { name })).toBeFocused();
    }
  });
});

test.describe('from Tokyo', () => {
  test.use({ timezoneId: 'Asia/Tokyo' });

  test('hours and days are the place’s own, and say so', async ({ page, stack, open }) => {
    stack.weather.setEveryHour(WINDY);
    stack.weather.setHours(2, MILD, 3);
    await open('/outdoor', { places: [aPlace({ name: 'Albany', lat: 42.65, lon: -73.75 })] });

    await expect(page.getByText(/Best.*12–3 PM EDT/)).toBeVisible();
    await expect(page.getByText('Hour by hour, in EDT')).toBeVisible();
    await expect(page.getByRole('radio').nth(1)).toHaveAccessibleName(/^Friday/);
  });
});

for (const path of ['/scoring', '/nowhere', '/official']) {
  test(`${path} is accessible`, async ({ page, open }) => {
    await open(path);
    await expect(page.getByRole('heading').first()).toBeVisible();
    await expectAccessible(page);
  });
}
