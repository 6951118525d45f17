import type { Locator, Page } from '@playwright/test';

import { anAlert, aPlace, MILD } from '@/dev/samples';
import { FAULTS } from '@/dev/weather/faults';

import { expect, expectAccessible, stored, test } from './support/fixtures';
import {
  button,
  choosePlace,
  nameField,
  searchField,
  storedNames,
  switcher,
} from './support/places';

const boulder = aPlace();
const cabin = aPlace({ name: 'Cabin', lat: 41.14, lon: -104.82, sortOrder: 1 });
const beach = aPlace({ name: 'Beach', lat: 25.77, lon: -80.19, sortOrder: 2 });
const THREE = { tier: 'advanced' as const, places: [boulder, cabin, beach] };

const rowOf = (page: Page, name: string) => button(page, new RegExp(`^${name},.*°`));

async function drag(target: Locator, by: { x: number; y: number }, pointer: 'mouse' | 'finger') {
  const page = target.page();
  const box = (await target.boundingBox())!;
  const [start, ...path] = Array.from({ length: 11 }, (_, step) => ({
    x: box.x + box.width / 2 + (by.x * step) / 10,
    y: box.y + box.height / 2 + (by.y * step) / 10,
  }));
  if (pointer === 'mouse') {
    await page.mouse.move(start.x, start.y);
    await page.mouse.down();
    for (const { x, y } of path) await page.mouse.move(x, y);
    return page.mouse.up();
  }
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });
  for (const point of path)
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** Tabs forward until `target` has the focus, and presses Enter. */
async function pressByKeyboard(target: Locator) {
  const { keyboard } = target.page();
  await expect(async () => {
    await keyboard.press('Tab');
    expect(await target.evaluate((element) => element === document.activeElement)).toBe(true);
  }).toPass({ intervals: [0], timeout: 20_000 });
  await keyboard.press('Enter');
}

test.use({ hasTouch: true });
test.beforeEach(({ stack }) => stack.weather.setEveryHour(MILD));

test('acceptance: Tier limit', async ({ page, open }) => {
  await open('/');
  await switcher(page, 'Boulder').click();

  await button(page, 'Add location').click();

  await expect(page.getByText('A second location needs a plan.')).toBeVisible();
  await expect(page).toHaveURL(/\/paywall/);
  expect(await storedNames(page)).toEqual(['Boulder']);
});

test('a link to Add Location does not get past the limit', async ({ page, open }) => {
  await open('/add-location');

  await expect(button(page, 'See plans')).toBeVisible();
  await expect(searchField(page)).toBeHidden();
});

test('each place shows its weather and standing, and opens its forecast', async ({
  page,
  open,
  stack,
}) => {
  stack.weather.issueWarning(beach);
  await open('/locations', {
    ...THREE,
    tier: 'basic',
    alerts: [anAlert(cabin, { threshold: 70 })],
  });

  await expect(rowOf(page, 'Boulder')).toHaveAccessibleName('Boulder, selected, 65°, Cloudy');
  await expect(rowOf(page, 'Cabin')).toHaveAccessibleName(/65° \(matches your alert\)/);
  await expect(rowOf(page, 'Beach')).toHaveAccessibleName(
    /Tornado Warning, Read-only, no notifications$/,
  );
  await expectAccessible(page);

  await rowOf(page, 'Beach').click();
  await expect(switcher(page, 'Beach')).toBeVisible();
});

test('a failed check of official alerts does not look like an all-clear', async ({
  page,
  open,
  stack,
}) => {
  stack.weather.fail(FAULTS[404], /alerts/);
  await open('/locations');

  await expect(rowOf(page, 'Boulder')).toContainText('Official alerts not checked');
});

for (const pointer of ['mouse', 'finger'] as const) {
  test(`a ${pointer} swipes to delete, after a question that names the alerts`, async ({
    page,
    open,
  }) => {
    await open('/locations', { ...THREE, alerts: [anAlert(cabin), anAlert(beach)] });

    await drag(rowOf(page, 'Boulder'), { x: -120, y: 0 }, pointer);
    await button(page, 'Cancel').click();
    await drag(rowOf(page, 'Cabin'), { x: -120, y: 0 }, pointer);
    await expect(page.getByRole('dialog')).toContainText(/“Cabin”.*Temperature below 35\s°F/);
    await expectAccessible(page);
    await button(page, 'Delete').click();

    await expect(page.getByText('2 of 5 used')).toBeVisible();
    expect(await storedNames(page)).toEqual(['Boulder', 'Beach']);
    expect(await stored(page, 'alerts')).toMatchObject([{ locationId: beach.id }]);
    await rowOf(page, 'Boulder').click();
    await expect(switcher(page, 'Boulder')).toBeVisible();
  });

  test(`a ${pointer} drags to reorder`, async ({ page, open }) => {
    await open('/locations', THREE);
    await expect(rowOf(page, 'Beach')).toBeVisible();
    const handles = page.getByTestId('drag-handle');

    await drag(handles.first(), { x: 0, y: 200 }, pointer);
    await expect(button(page, /°/)).toHaveText([/^Cabin/, /^Beach/, /^Boulder/]);
    await drag(handles.nth(1), { x: 0, y: -70 }, pointer);

    await expect.poll(() => storedNames(page)).toEqual(['Beach', 'Cabin', 'Boulder']);
  });
}

test('a keyboard alone reorders, renames and deletes', async ({ page, open }) => {
  await open('/locations', THREE);

  await pressByKeyboard(button(page, 'Options for Boulder'));
  await pressByKeyboard(button(page, 'Move down'));
  await page.keyboard.press('Enter');
  await expect(button(page, /°/)).toHaveText([/^Cabin/, /^Beach/, /^Boulder/]);
  await pressByKeyboard(button(page, 'Move up'));

  await pressByKeyboard(button(page, 'Rename'));
  await expect(nameField(page)).toBeFocused();
  await expectAccessible(page);
  await page.keyboard.type('Garden\n');
  await expect.poll(() => storedNames(page)).toEqual(['Cabin', 'Garden', 'Beach']);
  await expect(button(page, 'Rename')).toBeFocused();

  await pressByKeyboard(button(page, 'Delete'));
  await pressByKeyboard(page.getByRole('dialog').getByRole('button', { name: 'Delete' }));
  await expect.poll(() => storedNames(page)).toEqual(['Cabin', 'Beach']);
});

test('a name changed offline is pending until the connection returns', async ({
  page,
  context,
  open,
}) => {
  await open('/locations', THREE);
  await expect(rowOf(page, 'Cabin')).toBeVisible();

  await context.setOffline(true);
  await button(page, 'Options for Cabin').click();
  await button(page, 'Rename').click();
  await nameField(page).fill('Ranch');
  await button(page, 'Save').click();
  await expect(page.getByText('Pending sync')).toBeVisible();
  await expect(button(page, /^Boulder, selected/)).toBeVisible();

  await context.setOffline(false);
  await expect(page.getByText('3 of 5 used')).toBeVisible();
  await page.reload();
  await expect(rowOf(page, 'Ranch')).toBeVisible();
});

test('deleting the last place leaves room to add another', async ({ page, open }) => {
  await open('/');
  await switcher(page, 'Boulder').click();
  await button(page, 'Delete').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByText('No locations yet')).toBeVisible();

  await button(page, 'Add location').click();
  await choosePlace(page, 'Hagatna', 'Hagåtña, Guam');
  await button(page, 'Save').click();

  await expect(switcher(page, 'Hagåtña, GU')).toBeVisible();
});
