import { HOUR } from '@/core/time/durations';
import { aForecast, DENVER } from '@/test/support/forecasts';
import { READER, watching } from '@/test/support/readings';

import { linkedHour, markWords, stripHours, summarizeHour } from './hours';

const { hours } = aForecast();

test('a link names the start of an hour, or nothing', () => {
  expect(['2027-04-15T09:40:00-06:00', 'soon', '', undefined].map(linkedHour)).toEqual([
    hours[1].time,
    null,
    null,
    null,
  ]);
});

test('the strip grows by half days to hold a marked hour', () => {
  const marks = [null, hours[23].time, hours[24].time, hours[48].time];
  expect(marks.map((marked) => stripHours(hours, marked).length)).toEqual([24, 24, 36, 60]);
});

test('hours are named on the place’s clock, through midnight and a clock change', () => {
  const now = Date.parse('2027-03-13T23:30:00-07:00');
  const names = aForecast(undefined, now)
    .hours.slice(0, 4)
    .map((hour) => summarizeHour(hour, [], watching({}), { ...READER, now }).name);
  expect(names).toEqual(['Now', 'Sun', '1 AM', '3 AM']);
});

test('a mark names its hour, or why it is not shown', () => {
  const away = { ...READER, clock: { ...DENVER, phoneZone: 'America/New_York' } };
  expect(markWords(hours[19].time, true, away)).toBe('Your alert is for 3 AM MDT Friday');
  expect(markWords(hours[0].time - HOUR, false, READER)).toBe(
    'That alert was for 7 AM, which has passed',
  );
  expect(markWords(hours[1].time, false, READER)).toBe('There’s no forecast for 9 AM yet');
});
