import AsyncStorage from '@react-native-async-storage/async-storage';

import { DAY } from '@/core/time/durations';
import { anAlert, aPlace } from '@/dev/samples';
import { eventually, withDevice } from '@/test/support/launch';
import { phone } from '@/test/support/phone';

import { adapters } from './adapters';
import { followPhone } from './followPhone';
import { isPending } from './sync';

const app = withDevice();

const home = aPlace();
const [frost, wind] = [anAlert(home), anAlert(home, { type: 'windAbove' })];
const launch = (places = [home]) => app.launch({ places, alerts: [frost], tier: 'advanced' });
const pending = ({ records }) =>
  isPending(records.outgoing.getState(), records.standing.getState());
const ids = (items) => items.map(({ id }) => id);

async function onServer({ records }) {
  const headers = { authorization: `Bearer ${phone.keychain.get('fairbell.secret')}` };
  return (
    await app.stack.server.http.inject({
      url: `/installs/${records.account.getState().installId}`,
      headers,
    })
  ).json();
}

async function expectBothToHold(device, alerts) {
  await eventually(() => expect(pending(device)).toBe(false));
  const server = await onServer(device);
  expect([ids(device.records.places.getState()), ids(server.locations)]).toEqual([
    [home.id],
    [home.id],
  ]);
  expect([ids(device.records.alerts.getState()), ids(server.alerts)]).toEqual([
    ids(alerts),
    ids(alerts),
  ]);
}

test('an edit made offline survives a restart, and is sent on reconnecting', async () => {
  const before = await launch();
  phone.setConnected(false);
  await before.records.alerts.set([frost, wind]);

  const device = await app.launch();
  expect(pending(device)).toBe(true);
  phone.setConnected(true);
  await expectBothToHold(device, [frost, wind]);
});

test('a server that lost its database gets everything back on return to the app', async () => {
  const device = await launch();
  await app.stack.restartServer({ loseDatabase: true });
  phone.returnToApp();
  await eventually(async () =>
    expect(await onServer(device)).toMatchObject({ tier: 'advanced', alerts: [{ id: frost.id }] }),
  );
});

test.each(['places', 'alerts', 'preferences', 'account', 'outgoing', 'standing', 'history'])(
  'a corrupt %s record loses no place or alert',
  async (name) => {
    await launch();
    app.quit();
    await AsyncStorage.setItem(`fairbell.${name}`, '{"version":1,"data":[{"i');
    await expectBothToHold(await app.launch(), [frost]);
  },
);

test('an alert that reached the server but not the phone’s full storage comes back', async () => {
  const before = await launch();
  const written = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  await before.records.alerts.set([frost, wind]);
  await before.sync.send();
  app.quit();
  await AsyncStorage.multiSet(written);

  await expectBothToHold(await app.launch(), [frost, wind]);
});

test.each([[['standing']], [['standing', 'outgoing']]])(
  'killed in mid-sync with %j unwritten, it loses nothing',
  async (names) => {
    const before = await launch();
    const written = await AsyncStorage.multiGet(names.map((name) => `fairbell.${name}`));
    await before.records.alerts.set([wind]);
    await before.sync.send();
    app.quit();
    await AsyncStorage.multiSet(written);

    await expectBothToHold(await app.launch(), [wind]);
  },
);

test.each([
  ['gone', () => phone.keychain.clear()],
  ['wrong', () => phone.keychain.set('fairbell.secret', 'other')],
])('with its secret %s the phone takes a new id', async (_how, spoil) => {
  const { installId } = (await launch()).records.account.getState();
  spoil();
  const device = await app.launch();
  expect(device.records.account.getState().installId).not.toBe(installId);
  await expectBothToHold(device, [frost]);
});

test('a refusal is kept for showing, and that revision is not sent again', async () => {
  const device = await launch();
  await device.records.alerts.set([{ ...frost, threshold: 999 }]);
  await eventually(() => expect(device.sync.refusal.getState()?.reason).toContain('threshold'));

  const requests = jest.spyOn(app.stack.server.http, 'routing');
  await device.sync.check();
  expect(requests.mock.calls.filter(([{ method }]) => method === 'PUT')).toHaveLength(0);

  await device.records.alerts.set([wind]);
  await expectBothToHold(device, [wind]);
  expect(device.sync.refusal.getState()).toBeNull();
});

test('a new time zone is sent on return to the app', async () => {
  const device = await launch();
  phone.timeZone = 'America/New_York';
  phone.returnToApp();
  await eventually(() =>
    expect([device.records.outgoing.getState().timeZone, pending(device)]).toEqual([
      'America/New_York',
      false,
    ]),
  );
});

test.each([-400, 400])('a clock that is %d days out still syncs and notifies', async (days) => {
  adapters.now = () => app.stack.now() + days * DAY;
  app.stack.weather.setHours(3, { tempF: 30 });
  await expectBothToHold(await launch(), [frost]);
  expect(phone.notifications).toHaveLength(1);
});

test.each([
  [
    'stays within a kilometre',
    { lat: 40.02, lon: -105.2705 },
    { lat: 40.015, name: 'Near Boulder, CO' },
  ],
  [
    'stays when the phone is abroad',
    { lat: 48.86, lon: 2.35 },
    { lat: 40.015, name: 'Near Boulder, CO' },
  ],
  [
    'follows the phone to another town',
    { lat: 39.74, lon: -104.99 },
    { lat: 39.74, name: 'Near Denver, CO' },
  ],
])('the current-position place %s', async (_what, position, expected) => {
  const device = await launch([{ ...home, name: 'Near Boulder, CO', isCurrent: true }]);
  Object.assign(phone, { position, permissions: { ...phone.permissions, location: 'granted' } });
  await followPhone(device.records, device.weather);
  await device.sync.send();
  expect((await onServer(device)).locations).toMatchObject([expected]);
});
