import { DAY, MINUTE } from '@/core/time/durations';
import type { Rehearsal } from '@/dev/rehearsal';
import { anAlert, aPlace, MILD } from '@/dev/samples';
import { eachWithRehearsal } from '@/test/support/rehearsal';

let world: Rehearsal;
eachWithRehearsal((rehearsal) => (world = rehearsal));

const garden = aPlace({ name: 'Garden' });
const watch = (alert = {}, install = {}) =>
  world.join({ locations: [garden], alerts: [anAlert(garden, alert)], ...install });
const pushes = () => world.push.sent.map(({ title, body }) => `${title}. ${body}`);
const check = () => world.checkAfter(2 * MINUTE);
const gridRequests = () => world.weather.requests.filter((path) => path.startsWith('/gridpoints'));

test('acceptance: Trigger once', async () => {
  const phone = await watch();
  expect(await phone.states()).toEqual(['armed']);

  world.weather.setHours(5, { tempF: 30 });
  await check();
  await check();

  expect(pushes()).toEqual([
    'Temperature below 35 °F. Garden, from 1 PM today. Lowest 30 °F at 1 PM.',
  ]);
  expect(await phone.states()).toEqual(['triggered']);
  expect((await phone.history()).events).toMatchObject([
    {
      id: world.push.sent[0].eventId,
      kind: 'custom',
      locationId: garden.id,
      hour: '2027-04-15T19:00:00.000Z',
    },
  ]);
});

test('acceptance: Re-arm', async () => {
  world.weather.setHours(5, { tempF: 30 });
  const phone = await watch();
  expect(await phone.states()).toEqual(['triggered']);

  world.weather.setEveryHour(MILD);
  await check();
  expect(await phone.states()).toEqual(['armed']);

  world.weather.setHours(7, { tempF: 31 });
  await check();
  expect(pushes()).toHaveLength(2);
});

// Boulder's noon UV in April is 6 under cloud, as the next test shows.
describe.each([
  ['tempBelow', 35, 'tempF', 35, 34],
  ['tempAbove', 90, 'tempF', 90, 91],
  ['windAbove', 20, 'windMph', 20, 21],
  ['precipAbove', 50, 'precipPct', 50, 51],
  ['uvAbove', 6, 'skyPct', 100, 0],
  ['visibilityBelow', 0.7, 'visibilityMi', 0.7, 0.5],
  ['humidityBelow', 20, 'humidityPct', 20, 19],
  ['humidityAbove', 85, 'humidityPct', 85, 86],
])('%s %d', (type, threshold, field, equal, beyond) => {
  test('fires beyond its threshold, but not at it or on a missing value', async () => {
    world.weather.setHours(4, { [field]: equal });
    await watch({ type, threshold });
    world.weather.setHours(4, { [field]: null });
    await check();
    expect(pushes()).toEqual([]);

    world.weather.setHours(4, { [field]: beyond });
    await check();
    expect(pushes()).toHaveLength(1);
  });
});

test('a UV push says that UV is estimated', async () => {
  await watch({ type: 'uvAbove', threshold: 5 });
  expect(pushes()).toEqual([expect.stringContaining('Peak 6 (estimated)')]);
});

test.each([6, 12, 24, 48])(
  'a %d h window ends with the hour that starts inside it',
  async (windowHours) => {
    world.weather.setHours(windowHours + 1, { tempF: 30 });
    await watch({ windowHours });
    expect(pushes()).toEqual([]);

    await world.checkAfter(41 * MINUTE);
    expect(pushes()).toHaveLength(1);
  },
);

test('a push is in the user’s units and clock, and names a zone that is not theirs', async () => {
  world.weather.setHours(7, { windMph: 25 });
  const reader = {
    timeZone: 'America/New_York',
    hour12: false,
    units: { temp: 'C', speed: 'kmh', distance: 'km' },
  };
  await watch({ type: 'windAbove', threshold: 18.641136 }, reader);
  expect(pushes()).toEqual([
    'Wind above 30 km/h. Garden, from 15:00 MDT today. Peak 40 km/h at 15:00.',
  ]);
});

describe('quiet hours', () => {
  const quiet = { quietStart: '22:00', quietEnd: '09:00' };
  const untilNine = async () => {
    world.skip(40 * MINUTE);
    await world.server.engine.runDue();
  };

  test('hold a push until they end, without waiting for the next check', async () => {
    world.weather.setHours(5, { tempF: 30 });
    const phone = await watch(quiet);
    await world.runChecks();
    expect([pushes(), await phone.states()]).toEqual([[], ['armed']]);

    await world.restartServer();
    await untilNine();
    expect(pushes()).toHaveLength(1);
  });

  test('send nothing if the match has gone by then', async () => {
    world.weather.setHours(5, { tempF: 30 });
    await watch(quiet);
    world.weather.setEveryHour(MILD);
    await untilNine();
    expect(pushes()).toEqual([]);
  });

  test('end on time again the next day', async () => {
    await watch(quiet);
    await untilNine();
    world.weather.setHours(26, { tempF: 30 });
    await world.checkAfter(DAY - 40 * MINUTE);
    expect(pushes()).toEqual([]);
    await untilNine();
    expect(pushes()).toHaveLength(1);
  });

  test('are in the phone’s time zone, not the place’s', async () => {
    world.weather.setHours(5, { tempF: 30 });
    await watch(quiet, { timeZone: 'America/Chicago' });
    expect(pushes()).toHaveLength(1);
  });

  test('release a held push as soon as they are removed', async () => {
    world.weather.setHours(5, { tempF: 30 });
    await (await watch(quiet)).editAlert({ quietStart: null, quietEnd: null });
    expect(pushes()).toHaveLength(1);
  });
});

describe('editing a triggered alert', () => {
  beforeEach(() => world.weather.setHours(3, { tempF: 30 }));

  test.each([
    [2, [{ threshold: 34 }]],
    [2, [{ windowHours: 24 }]],
    [2, [{ type: 'tempAbove' }]],
    [2, [{ enabled: false }, { enabled: true }]],
    [2, [{ enabledAt: '2027-04-15T14:21:00Z' }]],
    [1, [{ quietStart: '23:00', quietEnd: '06:00' }]],
    [1, [{ kept: true }]],
    [1, [{}, {}]],
  ])('makes %d pushes in all after %j', async (count, edits) => {
    const phone = await watch();
    for (const edit of edits) await phone.editAlert(edit);
    await check();
    expect(pushes()).toHaveLength(count);
  });

  test.each([
    [1, 'renamed', false, { name: 'Allotment' }],
    [2, 'changed for another', false, { lat: 40.1 }],
    [1, 'following the phone within its zone', true, { lat: 40.1 }],
    [2, 'following the phone to another zone', true, { lat: 39.2 }],
  ])('makes %d when its place is %s', async (count, _how, isCurrent, change) => {
    const phone = await watch({}, { locations: [{ ...garden, isCurrent }] });
    await phone.save({ locations: [{ ...garden, isCurrent, ...change }] });
    await check();
    expect(pushes()).toHaveLength(count);
  });
});

test('an edit made while a check is fetching is what gets judged', async () => {
  const phone = await watch();
  world.weather.setHours(3, { tempF: 30 });
  const release = world.weather.hold();
  const checking = check();
  await phone.request('PUT', '', {
    ...phone.state,
    revision: 2,
    alerts: [{ ...phone.state.alerts[0], threshold: 20 }],
  });
  release();
  await checking;

  expect(pushes()).toEqual([]);
  expect((await phone.standing()).alerts).toMatchObject([{ threshold: 20, state: 'armed' }]);
});

test('a check asks once for each cell with an active alert, and for nothing else', async () => {
  const [denver, pueblo] = [
    aPlace({ lat: 39.74, lon: -104.99 }),
    aPlace({ lat: 38.25, lon: -104.6 }),
  ];
  await watch();
  await watch({ type: 'windAbove', threshold: 20 });
  await world.join({ locations: [denver], alerts: [anAlert(denver, { enabled: false })] });
  await world.join({ locations: [pueblo], alerts: [anAlert(pueblo)], receipt: null });
  expect(gridRequests()).toHaveLength(1);

  await check();
  expect(gridRequests()).toHaveLength(2);
});

test('checks started together push once', async () => {
  await watch();
  world.weather.setHours(3, { tempF: 30 });
  await Promise.all([check(), check(), world.server.engine.runDue()]);
  expect(pushes()).toHaveLength(1);
});
