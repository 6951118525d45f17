import { anAlert, aPlace, MILD } from '@/dev/samples';
import { FAULTS } from '@/dev/weather/faults';

import { button, expectOnServer, radio, threshold } from './support/alerts';
import { expect, expectAccessible, stored, test } from './support/fixtures';

const place = aPlace();
const METRIC = { units: { temp: 'C', speed: 'kmh', distance: 'km' } } as const;

test.beforeEach(({ stack }) => stack.weather.setEveryHour(MILD));

test('acceptance: Threshold validation', async ({ page, open }) => {
  await open('/alerts', { tier: 'basic' });
  await button(page, 'Create').click();
  await button(page, /^Tell me when/).click();
  await radio(page, 'Humidity rises above').click();
  await expect(threshold(page)).toHaveValue('85');

  await threshold(page).fill('120');

  await expect(page.getByText('Enter 1–99 %')).toBeVisible();
  await expect(button(page, 'Save')).toBeDisabled();
  await expectAccessible(page);
  await threshold(page).fill('99');
  await expect(button(page, 'Save')).toBeEnabled();
});

test('acceptance: Unit conversion', async ({ page, open, stack }) => {
  await open('/alerts', { tier: 'basic', preferences: METRIC });
  await button(page, 'Add alert').click();
  await threshold(page).fill('0');
  await button(page, 'Save').click();

  await expect(page.getByText('Temperature below 0 °C')).toBeVisible();
  const saved = [{ type: 'tempBelow', threshold: 32 }];
  await expectOnServer(page, stack, saved);
  expect(await stored(page, 'alerts')).toMatchObject(saved);
});

test('the preview follows the threshold and the look-ahead', async ({ page, open, stack }) => {
  stack.weather.setHours(7, { windMph: 24 });
  await open('/alert-editor?type=windAbove', { tier: 'basic' });
  await expect(page.getByText('Would alert now: from 3 PM, peak 24 mph')).toBeVisible();

  await threshold(page).fill('24');
  await expect(page.getByText('Wouldn’t alert now. Highest ahead 24 mph')).toBeVisible();
  await radio(page, '6 h').click();
  await expect(page.getByText('Wouldn’t alert now. Highest ahead 5 mph')).toBeVisible();
  await radio(page, '48 h').click();
  await expect(page.getByText('several such days in a row are one alert')).toBeVisible();
});

test('a place without data for the type says so', async ({ page, open, stack }) => {
  stack.weather.setEveryHour({ ...MILD, visibilityMi: null });
  await open('/alert-editor?type=visibilityBelow', { tier: 'basic' });
  await expect(page.getByText('No visibility data for this place')).toBeVisible();
});

test('an alert can be saved while the weather service is down', async ({ page, open, stack }) => {
  stack.weather.fail(FAULTS[500]);
  await open('/alert-editor', { tier: 'basic' });
  await expect(page.getByText('The National Weather Service isn’t answering.')).toBeVisible();
  await button(page, 'Save').click();
  await expectOnServer(page, stack, [{ threshold: 35, windowHours: 12 }]);
});

test('editing quiet hours leaves a rounded threshold where it was', async ({
  page,
  open,
  stack,
}) => {
  const alerts = [anAlert(place, { windowHours: 6 })];
  await open('/alerts', { tier: 'basic', places: [place], alerts, preferences: METRIC });
  await button(page, /^Temperature below 1.7 °C/).click();
  async function endAt(hour: string) {
    await button(page, /^Quiet until/).click();
    await page.getByRole('radio', { name: hour, exact: true }).click();
    await button(page, 'Done').click();
  }

  await radio(page, '10 PM–7 AM').click();
  await expect(page.getByText('longer than the 6 h look-ahead')).toBeVisible();
  await endAt('10 PM');
  await expect(page.getByText('must start and end at different times')).toBeVisible();
  await expect(button(page, 'Save')).toBeDisabled();
  await endAt('3 AM');
  await button(page, 'Save').click();

  await expect(page.getByText('quiet 10 PM–3 AM')).toBeVisible();
  await expectOnServer(page, stack, [{ threshold: 35, quietStart: '22:00', quietEnd: '03:00' }]);
});

test('discarding and deleting both ask first', async ({ page, open, stack }) => {
  await open('/alerts', { tier: 'basic', places: [place], alerts: [anAlert(place)] });
  await button(page, /^Temperature below 35 °F/).click();
  await threshold(page).fill('20');
  await button(page, 'Back').click();
  await button(page, 'Discard').click();

  await button(page, /^Temperature below 35 °F/).click();
  await button(page, 'Delete').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();

  await expect(page.getByText('No custom alerts yet')).toBeVisible();
  await expectOnServer(page, stack, []);
});
