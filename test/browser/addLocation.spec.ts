import type { Route } from '@playwright/test';

import { anAlert, aPlace, MILD } from '@/dev/samples';
import { FAULTS } from '@/dev/weather/faults';

import { expect, expectAccessible, stored, test } from './support/fixtures';
import {
  button,
  choosePlace,
  COVERAGE_MESSAGE,
  nameField,
  searchField,
  storedNames,
} from './support/places';

const CAPITOL = '200 w 24th st cheyenne wy';

test('acceptance: Outside coverage', async ({ page, open, stack }) => {
  await open('/add-location', { tier: 'basic' });

  await choosePlace(page, 'paris', 'Paris, France');
  await expect(page.getByText(COVERAGE_MESSAGE)).toBeVisible();
  await expect(button(page, 'Paris, Texas')).toBeVisible();
  await expectAccessible(page);

  // Only the weather service can tell for bare coordinates.
  await choosePlace(page, '48.85, 2.35', '48.85, 2.35, Near Paris, France');
  await expect(page.getByText(COVERAGE_MESSAGE)).toBeVisible();
  expect(stack.weather.requests).toContain('/points/48.85,2.35');
  expect(await storedNames(page)).toEqual(['Boulder']);
});

test('a street address is found, named in 1–40 characters and saved', async ({
  page,
  open,
  stack,
}) => {
  stack.weather.setEveryHour(MILD);
  await open('/locations', { tier: 'basic' });
  await button(page, 'Add location').click();
  await choosePlace(page, CAPITOL, '200 W 24th St, Cheyenne, WY 82001');

  await expect(nameField(page)).toHaveValue('200 W 24th St');
  await expect(page.getByText(/^65° now/)).toBeVisible();
  await expectAccessible(page);
  for (const name of ['  ', 'x'.repeat(41)]) {
    await nameField(page).fill(name);
    await expect(page.getByText('Enter a name of 1–40 characters')).toBeVisible();
    await expect(button(page, 'Save')).toBeDisabled();
  }
  await nameField(page).fill(' Work ');
  await button(page, 'Save').click();

  await expect(button(page, /^Work, selected, 65°/)).toBeVisible();
  expect((await stored(page, 'places'))[1]).toMatchObject({ lat: 41.1399, lon: -104.82 });
  await expect.poll(async () => (await stored(page, 'standing')).locations).toHaveLength(2);
});

test('Enter takes the only result, and Enter again saves it', async ({ page, open }) => {
  await open('/add-location', { tier: 'basic' });
  await expect(searchField(page)).toBeFocused();

  await page.keyboard.insertText('68066');
  await expect(button(page, 'Wahoo, Nebraska 68066')).toBeVisible();
  await page.keyboard.press('Enter');
  await expect(nameField(page)).toBeFocused();
  await page.keyboard.press('Enter');

  await expect.poll(() => storedNames(page)).toEqual(['Boulder', 'Wahoo, NE']);
});

test('the current position is added as a place that says it follows you', async ({
  page,
  context,
  open,
}) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 41.14, longitude: -104.82 });
  await open('/locations', { tier: 'basic' });
  await button(page, 'Add location').click();

  await button(page, 'Use my current position').click();
  await expect(page.getByText(/never in the background/)).toBeVisible();
  await button(page, 'Save').click();

  await expect(button(page, /^Near Cheyenne, WY, .*Follows your position$/)).toBeVisible();
});

test('with the Census down, an address gives its town and can be tried again', async ({
  page,
  open,
  stack,
}) => {
  stack.census.fault = FAULTS[500];
  await open('/add-location', { tier: 'basic' });

  await searchField(page).fill(CAPITOL);
  await expect(page.getByText('Address search is down.')).toBeVisible();
  await expect(button(page, 'Cheyenne, Wyoming')).toBeVisible();

  stack.census.fault = null;
  await button(page, 'Try the address again').click();
  await expect(button(page, /^200 W 24th St/)).toBeVisible();
});

test('being offline is never called being outside coverage', async ({ page, context, open }) => {
  await open('/add-location', { tier: 'basic' });
  await searchField(page).fill('39.74, -104.99');
  await expect(button(page, /Near Denver/)).toBeVisible();

  await context.setOffline(true);
  await button(page, /Near Denver/).click();
  await expect(page.getByRole('alert')).toHaveText(/^You’re offline.Adding a place takes/);

  await searchField(page).fill('wahoo');
  await expect(page.getByText('Search resumes once you reconnect.')).toBeVisible();
  await expect(page.getByText(COVERAGE_MESSAGE)).toBeHidden();

  await context.setOffline(false);
  await expect(button(page, 'Wahoo, Nebraska')).toBeVisible();
});

test('a US town can be added while the weather service is down', async ({ page, open, stack }) => {
  stack.weather.fail(FAULTS[500]);
  await open('/add-location', { tier: 'basic' });

  await choosePlace(page, 'wahoo', 'Wahoo, Nebraska');
  await button(page, 'Save').click();

  await expect.poll(() => storedNames(page)).toEqual(['Boulder', 'Wahoo, NE']);
});

test('a slow old answer never replaces a newer one', async ({ page, open }) => {
  await open('/add-location', { tier: 'basic' });
  const held: Route[] = [];
  await page.route('**/places?q=port', (route) => void held.push(route));
  await searchField(page).fill('port');
  await expect.poll(() => held).toHaveLength(1);

  await searchField(page).fill('portales');
  await expect(button(page, 'Portales, New Mexico')).toBeVisible();
  await held[0].continue();
  await (await held[0].request().response())?.finished();

  await expect(button(page, 'Portland, Oregon')).toBeHidden();
  await button(page, 'Portales, New Mexico').click();
  await expect(nameField(page)).toHaveValue('Portales, NM');
});

test('going back keeps the search, and asks before losing a typed name', async ({ page, open }) => {
  await open('/add-location', { tier: 'basic' });
  await choosePlace(page, 'wahoo', 'Wahoo, Nebraska');
  await nameField(page).fill('Farm');

  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await expect(nameField(page)).toHaveValue('Farm');
  await button(page, 'Back').click();
  await button(page, 'Discard').click();

  await expect(button(page, 'Wahoo, Nebraska')).toBeVisible();
  expect(await storedNames(page)).toEqual(['Boulder']);
});

test('a free user changes their one place, and its alerts stay with it', async ({ page, open }) => {
  const place = aPlace();
  await open('/locations', { places: [place], alerts: [anAlert(place)] });

  await button(page, 'Change place').click();
  await choosePlace(page, 'St Paul, Minnesota', 'Saint Paul, Minnesota');
  await expect(page.getByText('Its 1 custom alert will watch the new place.')).toBeVisible();
  await button(page, 'Save').click();

  await expect(button(page, /^Saint Paul, MN, selected/)).toBeVisible();
  expect(await stored(page, 'places')).toMatchObject([{ id: place.id, lat: 44.9444 }]);
  expect(await stored(page, 'alerts')).toMatchObject([{ locationId: place.id }]);
});
