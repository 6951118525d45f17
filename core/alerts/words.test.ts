import { CANONICAL_UNITS } from '@/core/units';
import { aForecast, DENVER } from '@/test/support/forecasts';

import { createHighlighter } from './highlight';
import { findingFor } from './match';
import { crossingFor } from './outlook';
import { outlookFor, pushBody } from './words';

// Monday, 10 PM in Boulder.
const start = Date.parse('2027-04-12T22:00-06:00');
const reader = { units: CANONICAL_UNITS, clock: DENVER, now: start };
const frost = { type: 'tempBelow', threshold: 35, windowHours: 6 } as const;
const mild = (hours: number) => Array(hours).fill(50);
const push = (values: number[], rule = frost, who = reader) =>
  pushBody(rule, crossingFor(rule, { start, values }, start), 'Garden', who);

test('the peak follows a spell past the window’s end', () => {
  expect(push([...mild(5), 34, 32, 30, 29, 33, 40])).toBe(
    'Garden, from 3 AM Tuesday. Lowest 29 °F at 6 AM.',
  );
});

test('a peak on another day names that day', () => {
  expect(push([34, 33, 30])).toBe('Garden, from 10 PM today. Lowest 30 °F at 12 AM Tuesday.');
});

test('a place that is already in the reader’s tomorrow gets its weekday', () => {
  const farEast = { ...reader, clock: { ...DENVER, zone: 'America/New_York' } };
  expect(push([50, 30], frost, farEast)).toMatch(/^Garden, from 1 AM EDT Tuesday\./);
});

test('later spells are named only if they will get no push of their own', () => {
  const daily = { ...frost, windowHours: 24 };
  expect(push([30, ...mild(24), 20, ...mild(24), 13, ...mild(25), 0], daily)).toMatch(
    / Again Tuesday to Thursday, lowest 13 °F\.$/,
  );
  expect(push([30, ...mild(25), 20], daily)).not.toContain('Again');
});

test('a match that would look equal to its threshold gets a decimal', () => {
  const celsius = { ...reader, units: { ...CANONICAL_UNITS, temp: 'C' } };
  expect(push([35], { ...frost, threshold: 35.6 }, celsius)).toContain('Lowest 1.7 °C');
});

test('the window holds the hour in progress, and not one that has ended or starts at its end', () => {
  const at = (values: number[], minutes: number) =>
    findingFor(frost, { start, values }, start + minutes * 60_000);
  expect([at([30, 50], 59), at([30, 50], 60)]).toEqual(['match', 'clear']);
  expect([at([...mild(6), 30], 0), at([...mild(6), 30], 1)]).toEqual(['clear', 'match']);
  expect(at([NaN, NaN], 0)).toBe('unknown');
});

test('a row says what its alert sees', () => {
  const sees = (values: number[]) => outlookFor(frost, { start, values }, reader);
  expect(sees([50, 31])).toEqual({ finding: 'match', words: 'from 11 PM, lowest 31 °F' });
  expect(sees([50, 46, ...mild(4), 20])).toEqual({ finding: 'clear', words: 'Lowest ahead 46 °F' });
  expect(sees([])).toEqual({ finding: 'unknown' });
});

test('a bell is filled inside the window and an outline beyond it', () => {
  const { hours, days } = aForecast(
    (index) => ([2, 26].includes(index) ? { tempF: 30 } : {}),
    start,
  );
  const highlighter = createHighlighter([frost], hours, CANONICAL_UNITS, start);
  expect([1, 2, 26].map((index) => highlighter.hour(hours[index], 'tempF').bell)).toEqual([
    null,
    'filled',
    'outline',
  ]);
  expect(highlighter.hour(hours[2], 'windMph').bell).toBeNull();
  expect(days.slice(0, 3).map((day) => highlighter.day(day, 'lowF').bell)).toEqual([
    'filled',
    'outline',
    null,
  ]);
});
