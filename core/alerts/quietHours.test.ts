import fc from 'fast-check';

import { MINUTE } from '@/core/time/durations';
import { timeOfDay } from '@/core/time/words';

import { isQuiet, nextQuietEnd, OVERNIGHT_QUIET } from './quietHours';

const zone = 'America/Denver';

test.each([
  ['21:59', false],
  ['22:00', true],
  ['03:00', true],
  ['06:59', true],
  ['07:00', false],
])('overnight quiet hours at %s: %s', (time, quiet) => {
  expect(isQuiet(OVERNIGHT_QUIET, Date.parse(`2027-04-15T${time}-06:00`), zone)).toBe(quiet);
});

test('the next end is the first minute that is not quiet, across clock changes too', () => {
  const time = fc.nat(47).map((half) => timeOfDay(half * 30, false));
  const eve = fc.constantFrom('2027-03-14T05:00Z', '2027-11-07T05:00Z', '2027-06-01T05:00Z');
  fc.assert(
    fc.property(time, time, eve, fc.nat(40), (quietStart, quietEnd, day, steps) => {
      const quiet = { quietStart, quietEnd };
      const now = Date.parse(day) + steps * 10 * MINUTE;
      // Hours that begin in the repeated hour pause when the clocks go back, which is not their end.
      fc.pre(isQuiet(quiet, now, zone) && quietStart !== '01:30');
      let end = now;
      while (isQuiet(quiet, end, zone) && end < now + 1440 * MINUTE) end += 10 * MINUTE;
      fc.pre(!isQuiet(quiet, end, zone));
      expect(nextQuietEnd(quiet, now, zone)).toBe(end);
    }),
    { seed: 5, numRuns: 1000 },
  );
});
