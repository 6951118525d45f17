import { startOfHour } from '@/core/time/durations';
import { CANONICAL_UNITS } from '@/core/units';
import { MORNING } from '@/dev/samples';
import { DENVER } from '@/test/support/forecasts';

import { suggestedTerms } from './form';
import { previewStatus, windowChart } from './preview';

const reader = { units: CANONICAL_UNITS, clock: DENVER, now: MORNING };
const wind = suggestedTerms('windAbove', 'garden', CANONICAL_UNITS);
const series = (...values: number[]) => ({ start: startOfHour(MORNING), values });

test('the chart holds the hour in progress, and an equal or missing value does not match', () => {
  const { hours, range } = windowChart(wind, series(21, 20, NaN), reader);
  expect(hours).toHaveLength(13);
  expect(hours.slice(0, 3)).toMatchObject([
    { value: 21, matches: true },
    { value: 20, matches: false },
    { value: null, matches: false },
  ]);
  expect(range).toEqual([0, 21]);
});

test('a temperature chart has height even when every value equals the threshold', () => {
  const { range } = windowChart({ ...wind, type: 'tempBelow', threshold: -5 }, series(-5), reader);
  expect(range).toEqual([-6, -5]);
});

test('a two-day chart names each midnight by its day', () => {
  const { hours } = windowChart({ ...wind, windowHours: 48 }, series(5), reader);
  expect(hours.flatMap(({ label }) => label ?? [])).toEqual(['12 PM', 'Fri', '12 PM', 'Sat']);
});

test('the preview says whether and when the alert would fire', () => {
  const windy = series(5, 22, 24);
  const quiet = { ...wind, quietStart: '22:00', quietEnd: '09:30' };
  expect(
    [
      previewStatus(wind, windy, false, reader),
      previewStatus(wind, windy, true, reader),
      previewStatus(quiet, windy, false, reader),
      previewStatus(wind, series(5, 20), false, reader),
      previewStatus(wind, series(NaN), false, reader),
    ].map(({ words }) => words),
  ).toEqual([
    'Would alert now: from 9 AM, peak 24 mph',
    'Already alerted: from 9 AM, peak 24 mph',
    'Would alert after quiet hours, at 9:30 AM, if it’s still ahead: from 9 AM, peak 24 mph',
    'Wouldn’t alert now. Highest ahead 20 mph',
    'No data for the next 12 h.',
  ]);
});
