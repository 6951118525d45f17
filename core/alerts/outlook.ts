import type { Series } from '@/core/forecast/fields';
import { HOUR } from '@/core/time/durations';

import { isBeyond, windowIndices } from './match';
import { ALERT_KINDS, type Rule } from './types';

/** A stretch of matching hours. The peak is the lowest value for a "below" alert. */
export interface Spell {
  start: number;
  end: number;
  peak: number;
  peakAt: number;
}

export interface Crossing {
  /** The first spell in the window, followed to its end even past the window's. */
  spell: Spell;
  /** Spells that come too soon after it for the alert to re-arm, and so get no push of their own. */
  later: Spell | null;
}

/** What an alert has to report, or null if nothing in its window matches. */
export function crossingFor(rule: Rule, series: Series, now: number): Crossing | null {
  const { operator } = ALERT_KINDS[rule.type];
  const [first, windowEnd] = windowIndices(rule, series.start, now);
  let crossing: Crossing | null = null;
  let searchEnd = windowEnd;

  for (let index = Math.max(first, 0); index < Math.min(searchEnd, series.values.length); index++) {
    const value = series.values[index] ?? NaN;
    if (!isBeyond(operator, value, rule.threshold)) continue;
    const time = series.start + index * HOUR;
    crossing ??= { spell: spellAt(time, value), later: null };
    const spell: Spell =
      crossing.spell.end === time ? crossing.spell : (crossing.later ??= spellAt(time, value));
    spell.end = time + HOUR;
    if (isBeyond(operator, value, spell.peak)) {
      spell.peak = value;
      spell.peakAt = time;
    }
    // Only a gap longer than the window lets the alert re-arm.
    searchEnd = index + 2 + rule.windowHours;
  }
  return crossing;
}

function spellAt(time: number, value: number): Spell {
  return { start: time, end: time, peak: value, peakAt: time };
}

/** The window's value nearest to matching: its lowest for a "below" alert. */
export function extremeAhead(rule: Rule, series: Series, now: number): number | null {
  const [first, end] = windowIndices(rule, series.start, now);
  const known = Array.from(series.values).filter(
    (value, index) => index >= first && index < end && !Number.isNaN(value),
  );
  if (known.length === 0) return null;
  return ALERT_KINDS[rule.type].operator === 'below' ? Math.min(...known) : Math.max(...known);
}
