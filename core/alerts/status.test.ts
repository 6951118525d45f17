import { HOUR, MINUTE, startOfHour, toIso } from '@/core/time/durations';
import { CANONICAL_UNITS } from '@/core/units';
import { anAlert, aPlace, MORNING } from '@/dev/samples';
import { DENVER } from '@/test/support/forecasts';

import {
  checkStatus,
  isUnsynced,
  rowStatus,
  stateOnPhone,
  type HeldAlert,
  type WatchedValues,
} from './status';

const reader = { units: CANONICAL_UNITS, clock: DENVER, now: MORNING };
const alert = anAlert(aPlace());
const held: HeldAlert = { ...alert, state: 'triggered', lastTriggeredAt: toIso(MORNING) };
const seeing = (...values: number[]): WatchedValues => ({
  series: { start: startOfHour(MORNING), values },
  failure: null,
  stale: false,
  reader,
});

test.each([
  ['From 9 AM, lowest 29 °F', alert, 'triggered', seeing(40, 33, 29)],
  ['Watching. Lowest ahead 46 °F', alert, 'armed', seeing(50, 46)],
  ['Not watching yet', alert, 'unstarted', seeing(50, 46)],
  ['No temperature data for this place', alert, 'armed', seeing(NaN)],
  ['Loading the forecast…', alert, 'armed', { ...seeing(), series: null }],
  ['You’re offline.', alert, 'armed', { ...seeing(), series: null, failure: 'offline' }],
  ['Off', { ...alert, enabled: false }, 'armed', seeing(29)],
  ['Suspended', alert, 'suspended', seeing(29)],
] as const)('a row says "%s"', (words, given, state, watched) => {
  expect(rowStatus(given, state, watched)).toEqual({ words, notable: state === 'triggered' });
});

test('a row names the end of quiet hours only while they hold a push back', () => {
  const quiet = { ...alert, quietStart: '22:00', quietEnd: '09:00' };
  expect(rowStatus(quiet, 'armed', seeing(29)).words).toMatch(/Quiet until 9 AM$/);
  expect(rowStatus(quiet, 'triggered', seeing(29)).words).not.toMatch(/Quiet/);
});

test('an alert is unsynced until the server holds this version of it', () => {
  expect(isUnsynced(alert, held)).toBe(false);
  expect(isUnsynced({ ...alert, threshold: 30 }, held)).toBe(true);
  expect(isUnsynced(alert, undefined)).toBe(true);
});

test('a choice of what to keep shows before the server has it', () => {
  expect(stateOnPhone(false, held)).toBe('suspended');
  expect(stateOnPhone(true, { ...held, state: 'suspended' })).toBe('armed');
  expect(stateOnPhone(true, held)).toBe('triggered');
  expect(stateOnPhone(true, undefined)).toBe('unstarted');
});

test('an overdue check is pointed out', () => {
  const checked = (ago: number, online: boolean) =>
    checkStatus(toIso(MORNING - ago), online, reader);
  expect(checkStatus(null, true, reader).words).toBe('Not checked yet');
  expect(checked(30 * MINUTE, true)).toEqual({ words: 'Last checked 7:50 AM', notable: false });
  expect(checked(2 * HOUR, true)).toEqual({
    words: expect.stringMatching(/longer ago than usual/),
    notable: true,
  });
  expect(checked(2 * HOUR, false).words).toMatch(/offline/);
});
