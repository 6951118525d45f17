import { categoryOf } from './categories';
import { paragraphsOf } from './words';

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
