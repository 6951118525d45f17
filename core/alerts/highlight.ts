import { FIELDS, type Field } from '@/core/forecast/fields';
import type { DayPoint, HalfDay, HourPoint } from '@/core/forecast/schema';
import { MISSING } from '@/core/text';
import { figure, unitFor, withUnit, type Units } from '@/core/units';

import { inRange, inWindow } from './match';
import { ALERT_KINDS, type Rule } from './types';
import { matchedFigure } from './words';

/** A forecast value, worded, with its bell if an alert's range holds it. */
export interface Reading {
  /** "21 mph" or "54°". */
  text: string;
  /** "21". */
  figure: string;
  /** Filled inside an alert's window, outline beyond it. */
  bell: 'filled' | 'outline' | null;
}

export interface Highlighter {
  hour(hour: HourPoint, field: Field): Reading;
  day(day: DayPoint, value: 'highF' | 'lowF' | 'precipPct'): Reading;
}

/** `rules` are the enabled, unsuspended alerts of the place that `hours` belong to. */
export function createHighlighter(
  rules: readonly Rule[],
  hours: readonly HourPoint[],
  units: Units,
  now: number,
): Highlighter {
  function read(field: Field, value: number | null, isDue: (rule: Rule) => boolean): Reading {
    if (value === null) return { text: MISSING, figure: MISSING, bell: null };
    const holding = rules.filter(
      (each) => ALERT_KINDS[each.type].field === field && inRange(each, value),
    );
    const due = holding.find(isDue);
    const rule = due ?? holding[0];
    const { quantity } = FIELDS[field];
    const number = rule ? matchedFigure(rule, value, units) : figure(value, quantity, units);
    return {
      text: quantity === 'temp' ? `${number}°` : withUnit(number, unitFor(quantity, units)),
      figure: number,
      bell: rule ? (due ? 'filled' : 'outline') : null,
    };
  }

  const matchesDuring = (rule: Rule, half: HalfDay | null): boolean =>
    half !== null &&
    hours.some(
      (hour) =>
        hour.time >= half.start &&
        hour.time < half.end &&
        inWindow(rule, hour.time, now) &&
        inRange(rule, hour[ALERT_KINDS[rule.type].field]),
    );

  return {
    hour: (hour, field) => read(field, hour[field], (rule) => inWindow(rule, hour.time, now)),
    day: (day, value) =>
      read(
        value === 'precipPct' ? value : 'tempF',
        day[value],
        (rule) =>
          (value !== 'lowF' && matchesDuring(rule, day.daytime)) ||
          (value !== 'highF' && matchesDuring(rule, day.night)),
      ),
  };
}

/** A reading as a screen reader says it. */
export function spoken({ text, bell }: Reading): string {
  if (text === MISSING) return 'unknown';
  if (!bell) return text;
  return `${text} (${bell === 'filled' ? 'matches your alert' : 'in your alert’s range'})`;
}
