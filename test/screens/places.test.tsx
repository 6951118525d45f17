import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { anAlert, aPlace, MILD } from '@/dev/samples';
import { withApp } from '@/test/support/openApp';
import { phone } from '@/test/support/phone';

const app = withApp();

const button = (name: string | RegExp) => screen.findByRole('button', { name });
const press = async (name: string | RegExp) => fireEvent.press(await button(name));

test('onboarding says why before each prompt, and ends at the forecast', async () => {
  phone.permissions.notifications = 'undetermined';
  await app.open('/', { places: [] });

  await screen.findByText(/^Your position picks the forecast/);
  expect(phone.permissions.location).toBe('undetermined');
  await press('Use my location');
  await screen.findByText(/^Fairbell notifies you of official alerts/);
  expect(phone.permissions.notifications).toBe('undetermined');
  await press('Allow notifications');

  expect(await button('Near Boulder, CO. Switch location')).toBeOnTheScreen();
  expect(await button(/^Updated /)).toBeOnTheScreen();
  expect(phone.permissions).toEqual({ location: 'granted', notifications: 'granted' });
  expect(router.canGoBack()).toBe(false);
});

test('a refused position leads to the search, which the system’s Back returns to', async () => {
  phone.answers.location = 'denied';
  await app.open('/', { places: [] });

  await press('Use my location');
  expect(await button('Open settings')).toBeOnTheScreen();
  fireEvent.changeText(screen.getByLabelText('Search for a place'), 'san juan pr');
  await press('San Juan, Puerto Rico');
  await button('Save');
  act(() => router.back());
  await press('San Juan, Puerto Rico');
  await press('Save');

  expect(await button('San Juan, PR. Switch location')).toBeOnTheScreen();
  expect(await button(/^Updated /)).toBeOnTheScreen();
  expect(router.canGoBack()).toBe(false);
});

test('places are moved and deleted by their buttons', async () => {
  app.stack.weather.setEveryHour(MILD);
  const cabin = aPlace({ name: 'Cabin', lat: 41.14, lon: -104.82, sortOrder: 1 });
  await app.open('/locations', {
    tier: 'basic',
    places: [aPlace(), cabin],
    alerts: [anAlert(cabin)],
  });
  const names = () => screen.getAllByText(/^(Boulder|Cabin)$/).map(({ props }) => props.children);
  await button(/^Cabin, 65°/);

  await press('Options for Cabin');
  await press('Move up');
  expect(names()).toEqual(['Cabin', 'Boulder']);

  await press('Delete');
  expect(screen.getByText('Temperature below 35 °F')).toBeOnTheScreen();
  fireEvent.press(screen.getAllByRole('button', { name: 'Delete' }).at(-1)!);
  expect(await screen.findByText('1 of 2 used')).toBeOnTheScreen();
  expect(names()).toEqual(['Boulder']);
});
