import Fastify from 'fastify';

import { composeForecast } from '@/core/forecast/compose';
import { scoreHour } from '@/core/outdoor/score';
import { DAY, HOUR } from '@/core/time/durations';
import { MORNING } from '@/dev/samples';
import { FAULTS, problem } from '@/dev/weather/faults';
import { weatherRoutes } from '@/dev/weather/routes';
import { BOULDER, SampleWeather } from '@/dev/weather/sampleWeather';

import { createNwsClient } from './nws/client';
import { refreshForecast } from './refreshForecast';

let sample, app, baseUrl, agents;
beforeEach(async () => {
  sample = new SampleWeather(() => MORNING);
  agents = new Set();
  app = Fastify({ forceCloseConnections: true });
  app.addHook('onRequest', async ({ headers }) => void agents.add(headers['user-agent']));
  baseUrl = await app.register(weatherRoutes(sample)).listen({ host: '127.0.0.1', port: 0 });
});
afterEach(() => app.close());

const refresh = (held = null, { position = BOULDER, now = MORNING, ...settings } = {}) =>
  refreshForecast(
    createNwsClient({ baseUrl, backoffMs: 1, userAgent: 'Fairbell/test', ...settings }),
    position,
    held,
    now,
  );

test('every request names the app, and a point has at most four decimals and no trailing zero', async () => {
  await refresh(null, { position: { lat: 40.01504, lon: -105.270549 } });
  expect(sample.requests.filter((path) => path.startsWith('/points'))).toEqual([
    '/points/40.015,-105.2705',
  ]);
  expect([...agents]).toEqual(['Fairbell/test']);
});

test.each(['500', '429', '403', 'cutOff', 'hang'])(
  '%s is tried four times, then the source is down',
  async (name) => {
    sample.fail(FAULTS[name]);
    await expect(refresh(null, { timeoutMs: 400 })).rejects.toMatchObject({ kind: 'sourceDown' });
    expect(sample.requests).toHaveLength(4);
  },
);

test('a 400 is not retried', async () => {
  sample.fail(problem(400, 'BadRequest'));
  await expect(refresh()).rejects.toMatchObject({ kind: 'sourceDown' });
  expect(sample.requests).toHaveLength(1);
});

test('failures are named', async () => {
  await expect(refresh(null, { position: { lat: 48.86, lon: 2.35 } })).rejects.toMatchObject({
    kind: 'outsideCoverage',
  });
  sample.fail(FAULTS[404], /gridpoints/);
  await expect(refresh()).rejects.toMatchObject({ kind: 'noForecast' });
  sample.fail({
    status: 200,
    type: 'application/geo+json',
    body: '{"properties":{"gridId":null,"timeZone":"America/Anchorage"}}',
  });
  await expect(refresh()).rejects.toMatchObject({ kind: 'noForecast' });
  await app.close();
  await expect(refresh(null, { isOnline: () => false })).rejects.toMatchObject({ kind: 'offline' });
});

test.each([/gridpoints.*\d$/, /hourly$/, /forecast$/])(
  'when %s fails the other products still show',
  async (paths) => {
    sample.fail(FAULTS[500], paths);
    const { hours, days } = composeForecast(await refresh(), MORNING);
    expect([hours[0].tempF, days[0].highF, days.length]).toEqual([55, 76, 7]);
  },
);

test('an empty or older forecast never replaces a good one', async () => {
  const held = await refresh();
  sample.ageMs = 3 * DAY;
  await expect(refresh(held)).rejects.toMatchObject({ kind: 'sourceDown' });

  sample.ageMs = 0;
  sample.setEveryHour({ tempF: null, windMph: null, precipPct: null });
  const after = await refresh(held, { now: MORNING + HOUR }).catch(() => held);
  expect([after.grid, after.hourly, after.daily]).toEqual([held.grid, held.hourly, held.daily]);
});

test('a cell that has gone is looked up again', async () => {
  const held = await refresh();
  const moved = await refresh({ ...held, point: { ...held.point, cell: 'OLD/1,1' } });
  expect(moved.point.cell).toBe(held.point.cell);
});

test.each([
  [BOULDER, 'America/Denver'],
  [{ lat: 33.45, lon: -112.07 }, 'America/Phoenix'],
  [{ lat: 21.31, lon: -157.86 }, 'Pacific/Honolulu'],
  [{ lat: 13.47, lon: 144.75 }, 'Pacific/Guam'],
])(
  'the sample weather at %j is in %s, with every rating in any 24 hours',
  async (position, zone) => {
    const { hours, timeZone } = composeForecast(await refresh(null, { position }), MORNING);
    const ratings = hours.map((hour) => scoreHour(hour).rating);
    expect(timeZone).toBe(zone);
    for (let first = 0; first + 24 <= ratings.length; first++)
      expect(new Set(ratings.slice(first, first + 24)).size).toBe(3);
  },
);
