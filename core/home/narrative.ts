import type { HalfDay } from '@/core/forecast/schema';
import { precipitationName, skyWords } from '@/core/forecast/sky';
import { joined } from '@/core/text';
import { CANONICAL_UNITS, measure, type Units } from '@/core/units';

/** The forecaster's sentences are in °F and mph, so readers of other units get plain ones of ours. */
export function halfDayWords(half: HalfDay, units: Units): string {
  const { narrative, isDaytime, tempF, precipPct } = half;
  const readsAsWritten =
    units.temp === CANONICAL_UNITS.temp && units.speed === CANONICAL_UNITS.speed;
  if (narrative && readsAsWritten) return narrative;
  const parts = [
    skyWords(half),
    tempF !== null && `${isDaytime ? 'High' : 'Low'} near ${measure(tempF, 'temp', units)}`,
    precipPct !== null &&
      `${precipitationName(half, tempF)} chance ${measure(precipPct, 'percent', units)}`,
  ];
  return `${joined(parts, '. ') || 'No forecast yet'}.`;
}
