import { aForecast } from '@/test/support/forecasts';
import { aDay, READER, watching } from '@/test/support/readings';

import { dayPeaks, daySentence, weekLines } from './days';

const lineOf = (given: object, limits = {}) =>
  weekLines([aDay(given)], watching(limits), READER)[0];

test('what is left of today in the evening is tonight', () => {
  const line = lineOf({ highF: null, daytime: null, summary: 'Clear' });
  expect([line.name, line.high.text]).toEqual(['Tonight', '–']);
  expect(daySentence(line, [])).toBe('Tonight, Clear, low 41°');
});

test('a slight chance is left out unless an alert holds it, and an unknown one is a dash', () => {
  expect(lineOf({ precipPct: 9 }).chance).toBeNull();
  expect(lineOf({ precipPct: 9 }, { precipAbove: 5 }).chance.text).toBe('9%');
  expect(lineOf({ precipPct: null }).chance.text).toBe('–');
});

test('a day names its matched peak, and prefers one inside the alert’s window', () => {
  const winds = { 2: 22, 3: 25, 14: 40, 20: 30 };
  const { hours, days } = aForecast((index) => ({ windMph: winds[index] ?? 5 }));
  const peaks = days
    .slice(0, 3)
    .map((day) => dayPeaks(day, hours, watching({ windAbove: 20 }), READER));

  expect(peaks).toMatchObject([
    [{ text: 'Wind 25 mph at 11 AM', bell: 'filled' }],
    [{ text: 'Wind 30 mph at 4 AM', bell: 'outline' }],
    [],
  ]);
});
