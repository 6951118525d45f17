import { readdirSync } from 'node:fs';

import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';

import * as scoringGuide from '@/components/outdoor/ScoringGuide';
import { anAlert, aPlace } from '@/dev/samples';
import { withApp } from '@/test/support/openApp';
import { phone } from '@/test/support/phone';

const app = withApp();

const home = aPlace();
const garden = aPlace({ name: 'Garden', lat: 39.5, sortOrder: 1 });
const subscriber = { places: [home, garden], alerts: [anAlert(garden)], tier: 'advanced' as const };

const routes = readdirSync('app', { recursive: true, encoding: 'utf8' })
  .filter((file) => /\.tsx$/.test(file) && !/_layout|\+not-found/.test(file))
  .map((file) => `/${file.replace(/^\(tabs\).|(index)?\.tsx$/g, '')}`);

test.each(routes)('%s renders', async (route) => {
  await app.open(route, route === '/onboarding' ? { places: [] } : subscriber);

  expect(await screen.findAllByRole('button')).not.toHaveLength(0);
  expect(screen).toHavePathname(route);
  expect(screen.queryByText(/Something went wrong|no such page/)).toBeNull();
});

test('an unknown route offers the forecast', async () => {
  await app.open('/nowhere', {});
  fireEvent.press(await screen.findByRole('button', { name: 'Open the forecast' }));
  await waitFor(() => expect(screen).toHavePathname('/'));
});

test('a screen that fails to render can be tried again', async () => {
  const complaints = jest.spyOn(console, 'error').mockImplementation(() => {});
  const guide = jest.spyOn(scoringGuide, 'ScoringGuide').mockImplementation(() => {
    throw new Error('Broken');
  });
  await app.open('/scoring', {});
  await screen.findByText('Something went wrong');

  guide.mockRestore();
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  await waitFor(() => expect(screen.queryByText('Something went wrong')).toBeNull());
  expect(await screen.findAllByRole('button')).not.toHaveLength(0);
  complaints.mockRestore();
});

describe.each([
  ['while the app is open', async (request) => act(() => phone.tapNotification(request))],
  [
    'from a cold start',
    async (request) => {
      phone.lastResponse = { notification: { request } };
      await app.open('/');
    },
  ],
])('a notification tapped %s', (_when, tap) => {
  async function notified(cause: () => void) {
    await app.open('/settings', subscriber);
    await waitFor(() => expect(app.stack.weather.requests.join()).toContain('/points/39.5'));
    cause();
    await act(async () => {
      await app.stack.runChecks();
      phone.returnToApp();
    });
    await waitFor(() => expect(phone.notifications).toHaveLength(1));
    return phone.notifications[0];
  }

  test('opens an official alert’s text', async () => {
    await tap(await notified(() => app.stack.weather.issueWarning(garden)));

    expect(await screen.findByText('What to do')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Tornado Warning' })).toBeOnTheScreen();
  });

  test('opens the forecast on a custom alert’s place and hour', async () => {
    await tap(await notified(() => app.stack.weather.setHours(5, { tempF: 30 })));

    await waitFor(() => expect(screen).toHaveSearchParams({ hour: '2027-04-15T19:00:00.000Z' }));
    expect(await screen.findByText('Garden')).toBeOnTheScreen();
  });
});

test('with notifications denied, a later custom alert waits behind a warning', async () => {
  phone.permissions.notifications = 'denied';
  await app.open('/settings', subscriber);
  await waitFor(() => expect(app.stack.weather.requests.join()).toContain('/points/39.5'));
  async function check(unread: number) {
    await app.stack.runChecks();
    phone.returnToApp();
    await screen.findByRole('tab', { name: `Alerts, ${unread} new` });
  }

  app.stack.weather.issueWarning(garden);
  await check(1);
  app.stack.weather.setHours(5, { tempF: 30 });
  await check(2);

  expect(screen.getByText('Tornado Warning')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Dismiss' }));
  expect(await screen.findByText('Temperature below 35 °F')).toBeOnTheScreen();
});
