import fc from 'fast-check';

import { anHour } from '@/test/support/forecasts';

import { scoreHour, shownScore } from './score';

test.each([
  [{ tempF: 60 }, 100, 'Good'],
  [{ tempF: 59 }, 98, 'Good'],
  [{ tempF: 80 }, 100, 'Good'],
  [{ tempF: 81 }, 98, 'Good'],
  [{ windMph: 10 }, 100, 'Good'],
  [{ windMph: 11 }, 98, 'Good'],
  [{ uv: 5 }, 100, 'Good'],
  [{ uv: 6 }, 95, 'Good'],
  [{ uv: null }, 100, 'Good'],
  [{ gustMph: 60 }, 100, 'Good'],
  [{ precipPct: 60 }, 70, 'Good'],
  [{ precipPct: 61 }, 69.5, 'Fair'],
  [{ tempF: 30 }, 40, 'Fair'],
  [{ tempF: 30, precipPct: 1 }, 39.5, 'Poor'],
])('%j scores %d, %s', (given, total, rating) => {
  expect(scoreHour(anHour(given))).toMatchObject({ total, rating });
});

test.each(['tempF', 'windMph', 'precipPct'])('an hour without %s has no score', (field) => {
  expect(scoreHour(anHour({ [field]: null }))).toBeNull();
});

test('a row’s score is rounded down and never below zero', () => {
  expect(
    [{ precipPct: 61 }, { tempF: -20 }].map((given) => shownScore(scoreHour(anHour(given)))),
  ).toEqual([69, 0]);
});

const weather = fc.record({
  tempF: fc.integer({ min: -60, max: 130 }),
  windMph: fc.nat(100),
  precipPct: fc.nat(100),
  uv: fc.nat(15),
});

test('worse weather never scores higher', () => {
  fc.assert(
    fc.property(
      weather,
      fc.constantFrom('tempF', 'windMph', 'precipPct', 'uv'),
      fc.nat(40),
      (hour, field, step) => {
        const worse = {
          ...hour,
          [field]: hour[field] + (field === 'tempF' && hour.tempF < 70 ? -step : step),
        };
        expect(scoreHour(worse).total).toBeLessThanOrEqual(scoreHour(hour).total);
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});

test('the deductions add up to the score, largest first', () => {
  fc.assert(
    fc.property(weather, (hour) => {
      const { total, deductions } = scoreHour(hour);
      const points = deductions.map((deduction) => deduction.points);
      expect(points.reduce((sum, each) => sum + each, total)).toBe(100);
      expect(points).toEqual([...points].sort((a, b) => b - a));
    }),
    { seed: 2, numRuns: 500 },
  );
});
