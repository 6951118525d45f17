import { act, fireEvent, screen, within } from 'expo-router/testing-library';

import { homeCardSchema } from '@/core/preferences';
import { anAlert, aPlace, MILD } from '@/dev/samples';
import { withApp } from '@/test/support/openApp';
import { phone } from '@/test/support/phone';

const app = withApp();
const press = async (name: string) => fireEvent.press(await screen.findByRole('button', { name }));

beforeEach(() => app.stack.weather.setEveryHour(MILD));

test('all six values can ring a bell, even in compact', async () => {
  const place = aPlace();
  const limits = [
    { type: 'tempAbove', threshold: 80 },
    { type: 'windAbove', threshold: 20 },
    { type: 'precipAbove', threshold: 10 },
    { type: 'humidityBelow', threshold: 20 },
    { type: 'uvAbove', threshold: 6 },
    { type: 'visibilityBelow', threshold: 2 },
  ] as const;
  app.stack.weather.setHours(4, {
    tempF: 90,
    windMph: 25,
    precipPct: 12,
    humidityPct: 9,
    skyPct: 0,
    visibilityMi: 1,
  });
  await app.open('/', {
    places: [place],
    alerts: limits.map((limit) => anAlert(place, limit)),
    tier: 'advanced',
    preferences: { detail: 'compact' },
  });

  const bells = async (hour: RegExp) =>
    within(await screen.findByLabelText(hour)).queryAllByTestId('bell-filled');
  expect(await bells(/^12 PM, /)).toHaveLength(6);
  expect(await bells(/^9 AM, /)).toHaveLength(0);
});

test('pulling down fetches again, and a day opens its words', async () => {
  await app.open('/', {});
  await screen.findByLabelText(/^Now 65°/);

  app.stack.weather.setEveryHour({ ...MILD, tempF: 48 });
  act(() => screen.UNSAFE_getAllByProps({ refreshing: false })[0].props.onRefresh());
  expect(await screen.findByLabelText(/^Now 48°/)).toBeOnTheScreen();

  fireEvent.press(screen.getByLabelText(/^Friday, /));
  expect(screen.getByText('Friday night')).toBeOnTheScreen();
});

test('with every card hidden, a warning still shows', async () => {
  app.stack.weather.issueWarning();
  await app.open('/', { preferences: { hiddenCards: homeCardSchema.options } });

  expect(await screen.findByText('All cards are hidden')).toBeOnTheScreen();
  expect(await screen.findByLabelText(/^Tornado Warning\. Until/)).toBeOnTheScreen();
});

test('deleting my data empties the keychain and starts over', async () => {
  await app.open('/settings', {});
  await press('About');
  await press('Delete my data');
  expect(phone.keychain.size).toBe(1);
  await press('Delete');

  expect(await screen.findByText('Use my location')).toBeOnTheScreen();
  expect(phone.keychain.size).toBe(0);
});
