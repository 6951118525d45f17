import { valueAt, type Series } from '@/core/forecast/fields';
import { HOUR, startOfHour } from '@/core/time/durations';

import { findingFor, inWindow, type Finding } from './match';
import type { AlertState, CustomAlert } from './schema';
import type { Rule } from './types';

/**
 * What a finding calls for. A forecast that is not `current` (cached, overtaken or stale) can
 * trigger an alert but never re-arm one.
 */
export function changeFor(
  state: AlertState,
  finding: Finding,
  current: boolean,
): 'trigger' | 'rearm' | null {
  if (state === 'armed' && finding === 'match') return 'trigger';
  return state === 'triggered' && finding === 'clear' && current ? 'rearm' : null;
}

/** True if hours that a push announced have lost their values: they are unknown, not clear. */
export function hasLostHours(
  rule: Rule,
  announced: { start: number; end: number },
  series: Series,
  now: number,
): boolean {
  const first = Math.max(announced.start, startOfHour(now));
  for (let time = first; time < announced.end && inWindow(rule, time, now); time += HOUR) {
    if (valueAt(series, time) === null) return true;
  }
  return false;
}

const nextWholeHour = (time: number): number => Math.ceil(time / HOUR) * HOUR;

/** A window stays clear for a whole hour at least, so a shorter gap between checks hides none. */
export function missedAnHour(previousCheckAt: number, now: number): boolean {
  return nextWholeHour(previousCheckAt) + HOUR <= now;
}

/** Whether a check in any whole hour since then would have found this forecast's window clear. */
export function wasClearSince(rule: Rule, series: Series, since: number, now: number): boolean {
  for (let hour = nextWholeHour(since); hour + HOUR <= now; hour += HOUR) {
    if (findingFor(rule, series, hour + HOUR / 2) === 'clear') return true;
  }
  return false;
}

const REARMING_FIELDS = ['type', 'locationId', 'threshold', 'windowHours', 'enabled'] as const;

/** Whether an edit makes it a new question, whose answer is worth another push. */
export function editRearms(before: CustomAlert, after: CustomAlert): boolean {
  // The phone sends only its latest state, so off and on again shows only in `enabledAt`.
  const switchedOnAgain = after.enabledAt !== undefined && after.enabledAt !== before.enabledAt;
  return switchedOnAgain || REARMING_FIELDS.some((field) => before[field] !== after[field]);
}
