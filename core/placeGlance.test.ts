import { MORNING } from '@/dev/samples';
import { aForecast } from '@/test/support/forecasts';

import { glanceAt } from './placeGlance';
import { DAY } from './time/durations';

const sunny = aForecast(() => ({ summary: 'Mostly Sunny' }));

test.each([
  ['Mostly sunny', sunny, null],
  ['Mostly sunny • Offline', sunny, 'offline'],
  ['Mostly sunny • Stale', { ...sunny, fetchedAt: MORNING - 2 * DAY }, 'offline'],
  ['Weather unavailable', { ...sunny, hours: sunny.hours.slice(1) }, null],
  ['Loading…', null, null],
  ['Offline', null, 'offline'],
  ['No forecast', null, 'noForecast'],
] as const)('a place can read “%s”', (words, forecast, failure) => {
  expect(glanceAt(forecast, failure, MORNING).words).toBe(words);
});
