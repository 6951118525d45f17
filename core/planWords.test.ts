import { MORNING } from '@/dev/samples';
import { DENVER } from '@/test/support/forecasts';

import { allowanceWords, expiryWords, offerFor, usageWords } from './planWords';
import { tierSchema } from './tiers';
import { DAY } from './time/durations';

test.each([
  ['places', 'free', 1, 0, 'basic', 'A second location needs a plan.'],
  ['alerts', 'free', 1, 0, 'basic', 'Custom alerts need a plan.'],
  ['alerts', 'basic', 1, 2, 'advanced', 'More than 2 custom alerts need Advanced.'],
  ['places', 'free', 3, 0, 'advanced', 'More than 2 locations need Advanced.'],
  ['places', 'advanced', 5, 0, 'advanced', '5 locations is the most on any plan.'],
  [null, 'free', 1, 0, 'basic', 'More places, and your own alerts.'],
  [null, 'free', 1, 4, 'advanced', 'More places, and your own alerts.'],
] as const)(
  'the %s limit on %s, with %i places and %i alerts, offers %s',
  (limit, from, places, alerts, tier, headline) => {
    expect(offerFor(limit, from, { places, alerts })).toMatchObject({ tier, headline });
  },
);

test('limits are worded from the tier table', () => {
  expect(tierSchema.options.map(allowanceWords)).toEqual([
    '1 location, no custom alerts',
    '2 locations, 2 custom alerts',
    '5 locations, unlimited custom alerts',
  ]);
  expect([0, 2, Infinity].map((limit) => usageWords(0, limit))).toEqual([
    'Not included',
    '0 of 2',
    '0, no limit',
  ]);
});

test('an expiry gets its year when far off, and is not promised once past', () => {
  const inDays = (days: number) => expiryWords(MORNING + days * DAY, MORNING, DENVER.zone);
  expect(inDays(2)).toBe('Paid until Saturday.');
  expect(inDays(7)).toBe('Paid until next Thursday.');
  expect(inDays(30)).toBe('Paid until May 15, 2027.');
  expect(inDays(-1)).toBe('Waiting for the store to confirm a renewal.');
});
