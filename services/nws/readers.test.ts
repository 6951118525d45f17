import fc from 'fast-check';
import { ZodError } from 'zod';

import { MORNING } from '@/dev/samples';
import { BOULDER } from '@/dev/weather/sampleWeather';

import { readHazards } from './alerts';
import { readGridHours, readGridSeries } from './grid';
import { readInterval } from './intervals';
import { readDaily, readHourly } from './periods';
import { skyFromWords } from './phenomena';
import { readVtec } from './vtec';

const updateTime = '2027-04-15T13:00:00+00:00';
const grid = (layers: object) => ({ properties: { updateTime, ...layers } });
const layer = (unit: string, ...values: [string, unknown][]) => ({
  uom: `wmoUnit:${unit}`,
  values: values.map(([interval, value]) => ({
    validTime: `2027-04-15T${interval.replace('/', ':00:00+00:00/')}`,
    value,
  })),
});
const hoursOf = (layers: object) => readGridHours(grid(layers), BOULDER, MORNING).hours;

test('layers that break at different hours are joined, in whole canonical units', () => {
  const hours = hoursOf({
    temperature: layer('degC', ['14/PT2H', 1.6666666666666667], ['16/PT1H', -17.9]),
    windSpeed: layer('km_h-1', ['14/PT1H', 35.188], ['15/PT2H', null]),
    visibility: { values: [] },
  });
  expect(
    hours.map(({ tempF, windMph, visibilityMi, uv }) => [tempF, windMph, visibilityMi, uv]),
  ).toEqual([
    [35, 22, null, null],
    [35, null, null, null],
    [0, null, null, null],
  ]);
});

test('a bad value, an impossible one or an unknown unit costs only itself', () => {
  const hours = hoursOf({
    temperature: layer(
      'degC',
      ['14/PT1H', 'warm'],
      ['15/soon', 5],
      ['16/PT1H', -9999],
      ['17/PT1H', 10],
    ),
    windSpeed: layer('furlongs', ['17/PT1H', 3]),
  });
  expect(hours).toMatchObject([{ tempF: 50, windMph: null }]);
});

test('a 100-year interval is cut to the days that matter', () => {
  const { series } = readGridSeries(
    grid({ temperature: layer('degC', ['14/P100Y', 0]) }),
    BOULDER,
    MORNING,
  );
  expect(series.tempF.values).toHaveLength(192);
});

test('a period that cannot be read is left out', () => {
  const period = {
    startTime: '2027-04-15T08:00:00-06:00',
    endTime: '2027-04-15T09:00:00-06:00',
    temperature: 50,
    windSpeed: '10 to 25 mph',
  };
  expect(readHourly({ properties: { updateTime, periods: [null, period] } }).hours).toMatchObject([
    { tempF: 50, windMph: 25, precipPct: null },
  ]);
});

test.each([
  ['Slight Chance T-storms', 'slight thunder'],
  ['Chance Snow Showers', 'snow'],
  ['Freezing Rain Likely', 'freezingRain'],
  ['Patchy Fog then Showers And Thunderstorms', 'slight fog,thunder,rain'],
  ['Mostly Sunny', ''],
])('"%s" forecasts %s', (words, kinds) => {
  expect(
    skyFromWords(words)
      .weather.map(({ kind, slight }) => (slight ? `slight ${kind}` : kind))
      .join(),
  ).toBe(kinds);
});

describe('fuzzing', () => {
  const mangled = (sample: string) =>
    fc
      .tuple(
        fc.nat(sample.length),
        fc.nat(4),
        fc.string({ unit: fc.constantFrom(...'09-+./:PTDHYeX, ') }),
      )
      .map(([at, cut, text]) => sample.slice(0, at) + text + sample.slice(at + cut));
  const options = { seed: 6, numRuns: 1000 };

  test('an interval is a span of hours or null', () => {
    expect(readInterval('1970-01-01T02:00:00+00:00/P1DT22H')).toEqual({ first: 2, end: 48 });
    fc.assert(
      fc.property(mangled('2027-04-15T14:00:00+00:00/P1DT22H'), (text) => {
        const span = readInterval(text);
        expect(span === null || (Number.isInteger(span.first) && span.end > span.first)).toBe(true);
      }),
      options,
    );
  });

  test('a VTEC line is a hazard or null', () => {
    const line = '/O.UPG.KOAX.TO.W.0076.000000T0000Z-240521T2000Z/';
    expect(readVtec(line)).toEqual({
      hazardKey: 'KOAX.TO.W.0076',
      ending: 'cancelled',
      isTest: false,
    });
    fc.assert(
      fc.property(
        mangled(line),
        (text) => void expect(readVtec(text)?.hazardKey.length ?? 14).toBe(14),
      ),
      options,
    );
  });

  test('a body is read or refused by its schema', () => {
    const json = fc.jsonValue({ maxDepth: 3 });
    const body = fc.record({
      geometry: json,
      features: fc.array(
        fc.record({
          geometry: json,
          properties: fc.record({
            id: fc.string(),
            event: fc.string(),
            sent: fc.constant(updateTime),
            parameters: json,
            affectedZones: json,
          }),
        }),
      ),
      properties: fc.record({
        updateTime: fc.oneof(fc.constant(updateTime), json),
        periods: json,
        weather: json,
        temperature: fc.record({
          uom: fc.constantFrom('wmoUnit:degC', 'constructor'),
          values: json,
        }),
      }),
    });
    fc.assert(
      fc.property(
        body,
        fc.constantFrom(readHazards, readHourly, readDaily, (each) =>
          readGridHours(each, BOULDER, MORNING),
        ),
        (each, read) => {
          try {
            return typeof read(each) === 'object';
          } catch (error) {
            return error instanceof ZodError;
          }
        },
      ),
      { ...options, numRuns: 300 },
    );
  });
});
