import fc from 'fast-check';

import { DAY, MINUTE } from '@/core/time/durations';
import { startRehearsal, type Rehearsal } from '@/dev/rehearsal';
import { anAlert, anInstall, aPlace } from '@/dev/samples';
import { SimulatedPhone } from '@/dev/simulatedPhone';
import { FAULTS } from '@/dev/weather/faults';
import { eachWithRehearsal } from '@/test/support/rehearsal';

let world: Rehearsal;
let log = '';
eachWithRehearsal((rehearsal) => (world = rehearsal), {
  logger: { level: 'trace', stream: { write: (line) => void (log += line) } },
});

const home = aPlace();
const frost = anAlert(home);
const join = (given = {}) => world.join({ locations: [home], alerts: [frost], ...given });

test('a repeat changes nothing, and an old or clashing revision gets the server’s', async () => {
  const phone = await join({ revision: 4 });
  const before = await phone.standing();
  expect(before).toMatchObject({
    revision: 5,
    tier: 'advanced',
    checkedAt: '2027-04-15T14:20:00.000Z',
    locations: [{ gridId: 'FBL', timeZone: 'America/Denver' }],
  });
  expect(await (await phone.request('PUT', '', phone.state)).json()).toEqual(before);

  for (const change of [{ revision: 4 }, { alerts: [] }]) {
    const response = await phone.request('PUT', '', { ...phone.state, ...change });
    expect([response.status, (await response.json()).revision]).toEqual([409, 5]);
  }
  expect(await phone.standing()).toEqual(before);
});

test('another secret can neither read nor change an install', async () => {
  const owner = await join();
  const other = Object.assign(new SimulatedPhone(owner.serverUrl, anInstall({ revision: 9 })), {
    id: owner.id.toUpperCase(),
  });
  const answers = [
    other.request('GET'),
    other.request('GET', '/events'),
    other.request('DELETE'),
    other.request('PUT', '', other.state),
    fetch(`${owner.serverUrl}/installs/${owner.id}`),
  ];

  expect((await Promise.all(answers)).map(({ status }) => status)).toEqual(Array(5).fill(401));
  expect((await owner.standing()).alerts).toHaveLength(1);
});

test('installs that use the same location and alert ids stay apart', async () => {
  world.weather.setHours(3, { tempF: 30 });
  const owner = await join();
  const before = await owner.standing();
  const other = await join({
    locations: [{ ...home, name: 'Mine' }],
    alerts: [{ ...frost, threshold: 0 }],
  });

  expect((await other.history(`?before=${world.push.sent[0].eventId}`)).events).toEqual([]);
  await other.request('DELETE');
  expect(await owner.standing()).toEqual(before);
});

test.each([
  [
    'alerts.0.threshold: Enter 1–99 %',
    { alerts: [{ ...frost, type: 'humidityAbove', threshold: 120 }] },
  ],
  ['alerts.0.type', { alerts: [{ ...frost, type: 'snow' }] }],
  ['alerts.0.windowHours', { alerts: [{ ...frost, windowHours: 7 }] }],
  ['alerts.0.quietEnd', { alerts: [{ ...frost, quietStart: '22:00', quietEnd: '22:00' }] }],
  ['alerts.0.quietEnd', { alerts: [{ ...frost, quietStart: '22:00' }] }],
  ['alerts.0.locationId', { locations: [] }],
  ['alerts.1.id', { alerts: [frost, frost] }],
  ['alerts: At most 1000', { alerts: Array(1001).fill(frost) }],
  ['locations.0.name', { locations: [{ ...home, name: 'x'.repeat(41) }] }],
  ['locations.0.name', { locations: [{ ...home, name: '  ' }] }],
  ['locations.0.lat', { locations: [{ ...home, lat: 91 }] }],
  ['timeZone', { timeZone: 'Mars/Olympus' }],
  ['timeZone', { timeZone: 'constructor' }],
  ['timeZone', { timeZone: '//proto//' }],
  ['units.temp', { units: {} }],
])('a bad body gets a 400 that says "%s", and changes nothing', async (fault, change) => {
  const phone = await join();
  const before = await phone.standing();
  const response = await phone.request('PUT', '', { ...phone.state, revision: 2, ...change });

  expect([response.status, (await response.json()).message]).toEqual([
    400,
    expect.stringContaining(fault),
  ]);
  expect(await phone.standing()).toEqual(before);
});

test('any body is stored or refused, never a server error', async () => {
  const phone = await join();
  const status = async (body: unknown) => (await phone.request('PUT', '', body)).status;
  expect(await status('{"revision":')).toBe(400);
  expect(await status(`{"alerts":${'['.repeat(200_000)}${']'.repeat(200_000)}}`)).toBe(400);

  const spoiled = (item: object) =>
    fc.dictionary(fc.constantFrom(...Object.keys(item)), fc.jsonValue(), { maxKeys: 1 });
  await fc.assert(
    fc.asyncProperty(
      spoiled(phone.state),
      spoiled(home),
      spoiled(frost),
      async (top, place, alert) => {
        const body = {
          ...phone.state,
          revision: ++phone.state.revision,
          locations: [{ ...home, ...place }],
          alerts: [{ ...frost, ...alert }],
          ...top,
        };
        expect([200, 400, 409]).toContain(await status(body));
      },
    ),
    { seed: 11, numRuns: 150 },
  );
});

test('an oversized body gets a 413', async () => {
  const { id, secret } = await join();
  const headers = { authorization: `Bearer ${secret}` };
  const response = await world.server.http.inject({
    method: 'PUT',
    url: `/installs/${id}`,
    headers,
    body: { receipt: 'x'.repeat(600_000) },
  });
  expect(response.statusCode).toBe(413);
});

test('a name stays text, tidied of stray spaces', async () => {
  world.weather.setHours(3, { tempF: 30 });
  await join({ locations: [{ ...home, name: `  Can\u0303on\r\n'); DROP <b>$&  ` }] });
  expect(world.push.sent[0].body).toMatch(/^Cañon '\); DROP <b>\$&, from 11 AM/);
});

test('a client past its rate gets a 429', async () => {
  const strict = await startRehearsal({ environment: { FAIRBELL_REQUESTS_PER_MINUTE: '2' } });
  const phone = await strict.join({});
  const statuses = [
    (await phone.request('GET')).status,
    (await phone.request('GET', '/events')).status,
  ];
  await strict.close();
  expect(statuses).toEqual([200, 429]);
});

test('a browser on another origin may send its state', async () => {
  const headers = {
    Origin: 'https://app.example',
    'Access-Control-Request-Method': 'PUT',
    'Access-Control-Request-Headers': 'authorization',
  };
  const response = await fetch(`${world.url}/api/installs/${home.id}`, {
    method: 'OPTIONS',
    headers,
  });
  expect(response.headers.get('access-control-allow-methods')).toContain('PUT');
  expect(response.headers.get('access-control-allow-headers')).toBe('authorization');
});

test('events page both ways, and are pruned after 90 days', async () => {
  world.weather.setHours(3, { tempF: 20 });
  const phone = await join();
  for (const threshold of [34, 33, 32]) await phone.editAlert({ threshold });
  const thresholds = ({ events }) => events.map(({ title }) => Number(/\d+/.exec(title)));

  const first = await phone.history('?limit=3');
  const second = await phone.history(`?limit=3&before=${first.older}`);
  expect([thresholds(first), thresholds(second), second.older]).toEqual([[32, 33, 34], [35], null]);

  await phone.editAlert({ threshold: 31 });
  expect(thresholds(await phone.history(`?after=${first.newer}`))).toEqual([31]);
  expect(thresholds(await phone.history(`?after=${home.id}`))).toHaveLength(5);

  await world.checkAfter(91 * DAY);
  expect(thresholds(await phone.history())).toEqual([]);
});

test('a push token belongs to the last install that sent it', async () => {
  const [old, current] = [await join({ pushToken: 'token' }), await join({ pushToken: 'token' })];
  world.weather.issueWarning(home);
  await world.runChecks();

  expect(world.push.sent.filter(({ token }) => token).map(({ installId }) => installId)).toEqual([
    current.id,
  ]);
  expect([
    (await old.history()).events[0].byPush,
    (await current.history()).events[0].byPush,
  ]).toEqual([false, true]);

  await old.save({ revision: old.state.revision });
  world.weather.issueWarning(home, { number: 99 });
  await world.runChecks();
  expect(world.push.sent.findLast(({ token }) => token)?.installId).toBe(old.id);
});

test('a deleted install is gone, and gets nothing more', async () => {
  const phone = await join();
  expect((await phone.request('DELETE')).status).toBe(204);
  world.weather.setHours(3, { tempF: 20 });
  world.weather.issueWarning(home);
  await world.runChecks();
  expect([(await phone.request('GET')).status, world.push.sent]).toEqual([404, []]);
});

test('logs hold no secret, install id or position, even when everything fails', async () => {
  world.weather.setHours(3, { tempF: 20 });
  world.push.trouble = 'throws';
  const phone = await join();
  world.store.down = true;
  world.weather.fail(FAULTS[500]);
  await phone.save({ locations: [{ ...home, lat: 40.0151 }] });
  await Promise.all([
    phone.request('GET', '/nothing'),
    phone.request('PUT', '', '{'),
    world.checkAfter(MINUTE),
  ]);

  expect(log).toContain('A push will be retried');
  for (const secret of [phone.id, phone.secret, '40.015', '105.27'])
    expect(log).not.toContain(secret);
});
