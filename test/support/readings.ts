import { createHighlighter } from '@/core/alerts/highlight';
import type { Rule } from '@/core/alerts/types';
import type { DayPoint, HalfDay } from '@/core/forecast/schema';
import { CANONICAL_UNITS } from '@/core/units';
import { MORNING } from '@/dev/samples';

import { DENVER } from './forecasts';

export const READER = { units: CANONICAL_UNITS, clock: DENVER, now: MORNING };

/** A highlighter for 12-hour alerts, given as `{ windAbove: 20 }`. */
export function watching(limits: Partial<Record<Rule['type'], number>>) {
  const rules = Object.entries(limits).map(
    ([type, threshold]) => ({ type, threshold, windowHours: 12 }) as Rule,
  );
  return createHighlighter(rules, [], READER.units, READER.now);
}

const SUNNY = { summary: 'Sunny', cloud: 'clear', weather: null, precipPct: 0 } as const;

export const aHalfDay = (given: Partial<HalfDay> = {}): HalfDay => ({
  ...SUNNY,
  start: 0,
  end: 0,
  isDaytime: true,
  tempF: 68,
  narrative: '',
  ...given,
});

export const aDay = (given: Partial<DayPoint> = {}): DayPoint => ({
  ...SUNNY,
  date: '2027-04-15',
  highF: 68,
  lowF: 41,
  daytime: aHalfDay(),
  night: aHalfDay({ isDaytime: false, tempF: 41 }),
  ...given,
});
