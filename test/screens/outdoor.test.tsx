import { act, fireEvent, screen } from 'expo-router/testing-library';

import { DAY, HOUR } from '@/core/time/durations';
import { MILD } from '@/dev/samples';
import { FAULTS } from '@/dev/weather/faults';
import { withApp } from '@/test/support/openApp';
import { phone } from '@/test/support/phone';

const app = withApp();

test('an opened hour lists its deductions, largest first, down to the score', async () => {
  app.stack.weather.setEveryHour(MILD);
  app.stack.weather.setHours(10, { tempF: 84, windMph: 21, precipPct: 55, thunder: true });
  await app.open('/outdoor', {});

  fireEvent.press(
    await screen.findByRole('button', { name: /^6 PM, Fair, score 42.*Thunderstorms possible/ }),
  );

  const lines = screen
    .getAllByText(/^(Rain chance|Wind \d|\d+° hotter|−|42\.5)/)
    .map((line) => line.props.children);
  expect(lines).toEqual([
    'Rain chance 55%',
    '−27.5',
    'Wind 11 mph over 10',
    '−22',
    '4° hotter than 80°',
    '−8',
    '42.5',
  ]);
});

test('pulling down fetches the forecast again', async () => {
  app.stack.weather.setEveryHour(MILD);
  await app.open('/outdoor', {});
  await screen.findByText('Now 100 of 100, comfortable');

  app.stack.weather.setEveryHour({ ...MILD, windMph: 35 });
  act(() => screen.UNSAFE_getAllByProps({ refreshing: false })[0].props.onRefresh());

  expect(await screen.findByText('Now 50 of 100, very windy')).toBeOnTheScreen();
});

test('a day offline, the cache still shows, moved on and marked stale', async () => {
  app.stack.weather.setEveryHour(MILD);
  app.stack.weather.setHours(25, { tempF: 50 });
  await app.open('/outdoor', {});
  await screen.findByText(/^Updated 8:2\d AM$/);

  phone.connected = false;
  app.skip(DAY + HOUR);
  await app.open('/outdoor');

  expect(await screen.findByText('Now 80 of 100, a little cold')).toBeOnTheScreen();
  expect(screen.getByText('Stale')).toBeOnTheScreen();
  expect(await screen.findByText('Official alerts couldn’t be checked')).toBeOnTheScreen();
});

test('a check for official alerts that hangs is not an all-clear', async () => {
  app.stack.weather.fail(FAULTS.hang, /alerts.*point=/);
  await app.open('/outdoor', {});

  expect(await screen.findByText('Still checking official alerts')).toBeOnTheScreen();
});

test('a place with no forecast says so, and still shows its warning', async () => {
  app.stack.weather.fail(FAULTS[404], /gridpoints/);
  app.stack.weather.issueWarning(undefined, {
    properties: { headline: null, description: null, instruction: null, ends: null },
  });
  await app.open('/outdoor', {});

  expect(await screen.findByText('No forecast for this place.')).toBeOnTheScreen();
  fireEvent.press(
    await screen.findByRole('button', { name: 'Tornado Warning. Until further notice' }),
  );
  expect(await screen.findByText('This alert came with no further details.')).toBeOnTheScreen();
  expect(screen.getByText('Not stated')).toBeOnTheScreen();
});
