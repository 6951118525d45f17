import { aForecast, anHour } from '@/test/support/forecasts';
import { aDay, aHalfDay, READER, watching } from '@/test/support/readings';

import { summarizeNow } from './now';

const said = (given: object, limits = {}) =>
  summarizeNow({ ...aForecast(), days: [aDay()], ...given }, 'compact', watching(limits), READER)
    .sentence;

test('by day, it has the high, the low and how it feels', () => {
  expect(said({ hours: [anHour({ feelsLikeF: 72, summary: 'Mostly Sunny' })] })).toBe(
    'Now 70°. Mostly sunny. High 68°. Low 41°. Feels like 72°. Rain chance 0%',
  );
});

test('an evening has no high', () => {
  expect(said({ days: [aDay({ highF: null, daytime: null })] })).toBe(
    'Now 70°. Low tonight 41°. Rain chance 0%',
  );
});

test('after midnight, the low is this night’s and not the next one’s', () => {
  expect(said({ overnight: aHalfDay({ tempF: 30 }) }, { tempBelow: 35 })).toContain(
    'Overnight low 30° (in your alert’s range). High 68°',
  );
});

test('a matched value shows though compact hides its kind', () => {
  expect(said({}, { windAbove: 4 })).toContain('Wind 5 mph (matches your alert)');
});

test('a missing hour is not made up', () => {
  expect(said({ hours: [] })).toBe('Now unknown. No forecast for this hour. High 68°. Low 41°');
});
