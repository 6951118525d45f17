import { HOUR } from '@/core/time/durations';
import { MORNING } from '@/dev/samples';
import { anHour, POINT } from '@/test/support/forecasts';

import { composeForecast, isStale } from './compose';

const dated = { issuedAt: MORNING, fetchedAt: MORNING };
const grid = { ...dated, hours: [anHour({ windMph: 22 })] };
const hourly = { ...dated, hours: [anHour({ windMph: 20, humidityPct: 40, summary: 'Sunny' })] };
const compose = (parts: object, now = MORNING) =>
  composeForecast(
    { point: POINT, pointFetchedAt: MORNING, grid: null, hourly: null, daily: null, ...parts },
    now,
  );

test('the grid’s numbers win, and the hourly forecast fills its gaps', () => {
  expect(compose({ grid, hourly }).hours).toMatchObject([
    { windMph: 22, humidityPct: 40, summary: 'Sunny', visibilityMi: null },
  ]);
});

test('a cached grid that has fallen far behind gives way', () => {
  expect(
    compose({ grid: { ...grid, issuedAt: MORNING - 7 * HOUR }, hourly }).hours[0].windMph,
  ).toBe(20);
});

test('an hour that has passed is no longer forecast', () => {
  expect(compose({ grid }, MORNING + HOUR).hours).toEqual([]);
});

test('stale starts at 24 hours', () => {
  expect([isStale(0, 24 * HOUR - 1), isStale(0, 24 * HOUR)]).toEqual([false, true]);
});

test('a day pairs its daytime with the night after it', () => {
  const half = (from: string, hours: number, isDaytime: boolean, tempF: number) => {
    const start = Date.parse(`2027-04-${from}:00-06:00`);
    return {
      start,
      end: start + hours * HOUR,
      isDaytime,
      tempF,
      precipPct: null,
      summary: '',
      cloud: null,
      weather: null,
      narrative: '',
    };
  };
  const halves = [
    half('15T02', 4, false, 30),
    half('15T06', 12, true, 60),
    half('15T18', 12, false, 40),
    half('16T06', 12, true, 70),
  ];
  const ranges = (now: number) =>
    compose({ daily: { ...dated, halves } }, now).days.map(({ highF, lowF }) => [highF, lowF]);

  expect(ranges(halves[0].start)).toEqual([
    [60, 40],
    [70, null],
  ]);
  expect(ranges(halves[2].start)).toEqual([
    [null, 40],
    [70, null],
  ]);
  expect(
    halves.map(({ start }) => compose({ daily: { ...dated, halves } }, start).overnight),
  ).toEqual([halves[0], null, null, null]);
});
