import { DENVER } from '@/test/support/forecasts';

import { categoryOf } from './categories';
import type { OfficialAlert } from './schema';
import { hazardPeriod, paragraphsOf } from './words';

test('a warning that begins within the minute reads as in force', () => {
  const at = (time: string) => `2027-04-15T${time}-06:00`;
  const period = (onset: string) =>
    hazardPeriod(
      { onset: at(onset), ends: at('09:00:00') } as OfficialAlert,
      Date.parse(at('08:20:00')),
      DENVER,
    );

  expect(period('08:20:40')).toBe('until 9 AM');
  expect(period('08:21:00')).toBe('from 8:21 AM until 9 AM');
});

test('hard line breaks are undone, and paragraphs and bullets kept', () => {
  const text =
    '* WHAT...Gusts to\n60 mph.\n\n* MORE...\n- Trees may\n  fall.\n- Roads may close.\n\n&&';
  expect(paragraphsOf(text)).toEqual([
    'WHAT: Gusts to 60 mph.',
    'MORE:',
    '- Trees may fall.',
    '- Roads may close.',
  ]);
});

test.each([
  ['Tornado Watch', 'tornado'],
  ['Blizzard Warning', 'storm'],
  ['Storm Surge Warning', 'flood'],
  ['Frost Advisory', 'freeze'],
  ['Excessive Heat Warning', 'heat'],
  ['Freezing Spray Advisory', 'other'],
  ['Meteor Warning', 'other'],
])('%s is filed under %s', (event, category) => {
  expect(categoryOf(event)).toBe(category);
});
