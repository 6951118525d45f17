import { DAY, HOUR, MINUTE } from '@/core/time/durations';
import type { Rehearsal } from '@/dev/rehearsal';
import { aPlace } from '@/dev/samples';
import { FAULTS } from '@/dev/weather/faults';
import { eachWithRehearsal } from '@/test/support/rehearsal';

let world: Rehearsal;
eachWithRehearsal((rehearsal) => (world = rehearsal));

const boulder = aPlace();
const joinFree = (given = {}) => world.join({ locations: [boulder], receipt: null, ...given });
const pushes = () => world.push.sent.map(({ title, body }) => `${title}. ${body}`);
const poll = () => world.checkAfter(5 * MINUTE);
const warn = (details = {}) => world.weather.issueWarning(boulder, { number: 7, ...details });
const NO_VTEC = { VTEC: undefined };

/** Makes this the feed's only message, and polls. */
async function replaceWith(details = {}) {
  world.weather.alerts = [];
  const { properties } = warn(details);
  await poll();
  return properties.id;
}

test('acceptance: Official alert', async () => {
  const phone = await joinFree();
  const { properties } = warn();
  await poll();
  await poll();
  await world.restartServer();
  await poll();

  expect(pushes()).toEqual(['Tornado Warning. Boulder, until 9:05 AM.']);
  expect(world.weather.requests.filter((path) => path.startsWith('/alerts'))).toHaveLength(3);

  world.weather.alerts = [];
  await world.checkAfter(30 * DAY);
  const { id, headline, onset, ends, description, instruction } = properties;
  expect((await phone.history()).events).toMatchObject([
    { refId: id, outdated: true, official: { headline, onset, ends, description, instruction } },
  ]);
});

test('the polygon decides, even within its county', async () => {
  await joinFree({ locations: [aPlace({ lat: 40.45 })] });
  warn();
  await poll();
  expect(pushes()).toEqual([]);

  warn({ number: 8, byZone: true });
  await poll();
  expect(pushes()).toHaveLength(1);
});

test('a zone of another kind with the same code does not match', async () => {
  await joinFree();
  const { properties } = warn({ byZone: true });
  properties.affectedZones = [String(properties.affectedZones).replace('county', 'fire')];
  await poll();
  expect(pushes()).toEqual([]);
});

test('a continuation is silent unless it is graver than anything pushed so far', async () => {
  await joinFree();
  const emergency = { action: 'CON', parameters: { tornadoDamageThreat: ['CATASTROPHIC'] } };
  await replaceWith({ action: 'CON', properties: { severity: 'Severe' } });
  await replaceWith({ action: 'CON', properties: { severity: 'Severe' } });
  await replaceWith({ action: 'CON' });
  await replaceWith(emergency);
  await replaceWith({ action: 'CON' });
  await replaceWith(emergency);
  expect(world.push.sent.map(({ title }) => title)).toEqual([
    'Tornado Warning',
    'Tornado Warning',
    'Tornado Warning: catastrophic damage threat',
  ]);
});

test.each([
  { action: 'CAN' },
  { action: 'UPG' },
  { action: 'EXP' },
  { minutes: 2 },
  { properties: { status: 'Test' } },
  { properties: { messageType: 'Cancel' }, parameters: NO_VTEC },
])('%j is never pushed', async (details) => {
  await joinFree();
  await replaceWith(details);
  expect(pushes()).toEqual([]);
});

test('a warning still listed beside its cancellation is not pushed', async () => {
  await joinFree();
  warn();
  world.skip(MINUTE);
  warn({ action: 'CAN' });
  await poll();
  expect(pushes()).toEqual([]);
});

test('without a VTEC, references say what a message continues', async () => {
  await joinFree();
  const first = await replaceWith({ parameters: NO_VTEC });
  const second = await replaceWith({
    parameters: NO_VTEC,
    properties: { references: [{ identifier: first }] },
  });
  await replaceWith({
    parameters: { ...NO_VTEC, expiredReferences: [`a@noaa.gov,x,1 a@noaa.gov,${second},2`] },
  });
  expect(pushes()).toHaveLength(1);

  await replaceWith({ parameters: NO_VTEC });
  expect(pushes()).toHaveLength(2);
});

test('a zone statement that is reissued for days is one hazard, and is new again after a gap', async () => {
  await joinFree();
  const smoke = {
    byZone: true,
    parameters: NO_VTEC,
    properties: { event: 'Air Quality Alert', ends: null },
  };
  for (let day = 0; day < 4; day++) {
    await replaceWith(smoke);
    await world.checkAfter(DAY + HOUR);
  }
  expect(pushes()).toEqual(['Air Quality Alert. Boulder, until further notice.']);

  world.weather.alerts = [];
  await poll();
  await world.checkAfter(DAY + HOUR);
  await replaceWith(smoke);
  expect(pushes()).toHaveLength(2);
});

test('places covered in one check share a push, and one added later gets its own at once', async () => {
  const locations = [boulder, aPlace({ name: 'Garden', lat: 40.05 })];
  const phone = await world.join({ locations });
  warn();
  await poll();
  await phone.save({ locations: [...locations, aPlace({ name: 'Cabin', lon: -105.3 })] });

  expect(pushes()).toEqual([
    'Tornado Warning. Boulder and Garden, until 9:05 AM.',
    'Tornado Warning. Cabin, until 9:05 AM.',
  ]);
  await poll();
  expect(pushes()).toHaveLength(2);
});

test('a muted category is pushed once it is switched on again', async () => {
  const phone = await joinFree({ officialCategories: ['flood'] });
  warn();
  await poll();
  expect(pushes()).toEqual([]);

  await phone.save({ officialCategories: ['flood', 'tornado'] });
  await poll();
  expect(pushes()).toHaveLength(1);
});

test('a place saved during an outage gets polygons at once and zones when it is resolved', async () => {
  warn();
  warn({ number: 8, byZone: true, properties: { event: 'Tornado Watch' } });
  await poll();
  world.weather.fail(FAULTS[500], /points/);
  await joinFree();
  expect(pushes()).toHaveLength(1);

  world.weather.fail(null);
  world.skip(MINUTE);
  await world.server.engine.runDue();
  expect(pushes()).toHaveLength(2);
});

test('neither a long outage, an empty feed nor a days-old feed repeats a hazard', async () => {
  await joinFree();
  const week = { minutes: 7 * 24 * 60 };
  await replaceWith(week);
  world.weather.fail(FAULTS[500]);
  await world.checkAfter(2 * DAY);
  world.weather.fail(null);
  await replaceWith({ ...week, action: 'CON' });

  const feed = world.weather.alerts;
  for (const gap of [HOUR, 2 * DAY]) {
    world.weather.alerts = [];
    await poll();
    await world.checkAfter(gap);
    world.weather.alerts = feed;
    await poll();
  }
  expect(pushes()).toHaveLength(1);
});

test('one unreadable message does not hold back the rest', async () => {
  await joinFree();
  world.weather.alerts.push({ geometry: null, properties: { id: 7 } });
  warn().geometry = {
    type: 'Polygon',
    coordinates: [
      [
        [0, 0],
        [1, 1],
      ],
    ],
  };
  await poll();
  expect(pushes()).toHaveLength(1);
});
