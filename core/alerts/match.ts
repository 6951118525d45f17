import type { Series } from '@/core/forecast/fields';
import { HOUR } from '@/core/time/durations';

import { ALERT_KINDS, type Limit, type Rule } from './types';

export function isBeyond(operator: 'below' | 'above', value: number, limit: number): boolean {
  return operator === 'below' ? value < limit : value > limit;
}

/** The match rule. An equal or missing value never matches. */
export function inRange({ type, threshold }: Limit, value: number | null): boolean {
  return value !== null && isBeyond(ALERT_KINDS[type].operator, value, threshold);
}

/**
 * The hours that end after now and start before now + window, as indices from `start`.
 * The second is exclusive.
 */
export function windowIndices(rule: Rule, start: number, now: number): [number, number] {
  const elapsed = (now - start) / HOUR;
  return [Math.floor(elapsed), Math.ceil(elapsed + rule.windowHours)];
}

export function inWindow(rule: Rule, hourStart: number, now: number): boolean {
  const [first, end] = windowIndices(rule, hourStart, now);
  return first <= 0 && end > 0;
}

/** A window without a single value is unknown, which is not the same as clear. */
export type Finding = 'match' | 'clear' | 'unknown';

export function findingFor(rule: Rule, { start, values }: Series, now: number): Finding {
  const { operator } = ALERT_KINDS[rule.type];
  const [first, end] = windowIndices(rule, start, now);
  let finding: Finding = 'unknown';
  for (let index = Math.max(first, 0); index < Math.min(end, values.length); index++) {
    const value = values[index] ?? NaN;
    if (isBeyond(operator, value, rule.threshold)) return 'match';
    if (!Number.isNaN(value)) finding = 'clear';
  }
  return finding;
}
