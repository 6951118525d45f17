import './backgroundTask';

import { Platform } from 'react-native';

import { HOUR } from '@/core/time/durations';
import { anAlert, aPlace } from '@/dev/samples';
import { eventually, withDevice } from '@/test/support/launch';
import { phone } from '@/test/support/phone';

import { adapters } from './adapters';
import { POLL_TASK } from './backgroundPolling';

const app = withDevice();

const home = aPlace();
const launch = (alert = {}) =>
  app.launch({ places: [home], alerts: [anAlert(home, alert)], tier: 'basic' });
const inBackground = () => phone.definedTasks.get(POLL_TASK)();
const shown = () => phone.notifications.map(({ content }) => content.title);
const history = ({ records }) => records.history.getState().events.map(({ title }) => title);

async function frostAndTornado() {
  app.stack.weather.setHours(5, { tempF: 30 });
  await app.stack.runChecks();
  app.stack.weather.issueWarning(home, { minutes: 120 });
  await app.stack.runChecks();
}

test('with no token, each event is raised once, whichever way it is fetched', async () => {
  await launch();
  expect([...phone.registeredTasks]).toEqual([POLL_TASK]);
  app.quit();
  await frostAndTornado();

  await inBackground();
  expect(shown()).toEqual(['Temperature below 35 °F', 'Tornado Warning']);
  const device = await app.launch();
  await inBackground();

  expect(phone.notifications.map(({ identifier }) => identifier)).toEqual(
    app.stack.push.sent.map(({ eventId }) => eventId),
  );
  expect(history(device)).toEqual(['Tornado Warning', 'Temperature below 35 °F']);
});

test('official warnings are set apart from custom alerts', async () => {
  await launch();
  await frostAndTornado();
  await inBackground();

  const android = Platform.OS === 'android';
  expect([...phone.channels.keys()]).toEqual(android ? ['official', 'custom'] : []);
  expect(phone.notifications).toMatchObject([
    { trigger: android ? { channelId: 'custom' } : null, content: { interruptionLevel: 'active' } },
    {
      trigger: android ? { channelId: 'official' } : null,
      content: { interruptionLevel: 'timeSensitive' },
    },
  ]);
});

test('with a token, polling raises nothing and a repeated push is shown once', async () => {
  adapters.push.register = async () => 'token';
  const device = await launch();
  await frostAndTornado();
  const push = {
    request: {
      identifier: 'remote',
      content: { data: { eventId: app.stack.push.sent[0].eventId } },
    },
  };
  const arrive = async () =>
    (await phone.notificationHandler.handleNotification(push)).shouldShowBanner;

  expect([await arrive(), await arrive()]).toEqual([true, false]);
  await eventually(() => expect(history(device)).toHaveLength(2));
  expect([shown(), phone.registeredTasks.size, app.stack.push.sent[0].token]).toEqual([
    [],
    0,
    'token',
  ]);
});

test('with notifications denied, events reach History and the screen', async () => {
  phone.permissions.notifications = 'denied';
  const device = await launch();
  await frostAndTornado();
  await device.inbox.poll('foreground');
  expect([
    shown(),
    history(device).length,
    device.inbox.arrivals.getState().unshown.length,
  ]).toEqual([[], 2, 2]);
});

test('an event whose weather has passed goes to History without a sound', async () => {
  await launch();
  app.quit();
  await frostAndTornado();
  app.skip(8 * HOUR);
  expect([history(await app.launch()).length, shown()]).toEqual([2, []]);
});

test('a late poll in quiet hours holds the custom alert, but not the warning', async () => {
  await launch({ quietStart: '09:00', quietEnd: '11:00' });
  app.quit();
  await frostAndTornado();
  app.skip(HOUR);
  await inBackground();
  expect(shown()).toEqual(['Tornado Warning']);

  app.skip(2 * HOUR);
  await inBackground();
  expect(shown()).toEqual(['Tornado Warning', 'Temperature below 35 °F']);
});
