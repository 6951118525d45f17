import type { DayPoint, HalfDay } from '@/core/forecast/schema';
import { precipitationName, skyWords } from '@/core/forecast/sky';
import { joined } from '@/core/text';
import { weekday } from '@/core/time/words';
import type { LocalDate } from '@/core/time/zone';
import { CANONICAL_UNITS, measure, type Units } from '@/core/units';

/** The forecaster's sentences are in °F and mph, so readers of other units get plain ones of ours. */
function halfDayWords(half: HalfDay, units: Units): string {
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

/** What is still to come of a day, part by part. */
export function dayPassages(
  day: DayPoint,
  today: LocalDate,
  overnight: HalfDay | null,
  units: Units,
): { name: string; words: string }[] {
  const parts: [string, HalfDay | null][] =
    day.date === today
      ? [
          ['Overnight', overnight],
          ['Today', day.daytime],
          ['Tonight', day.night],
        ]
      : [
          [weekday(day.date), day.daytime],
          [`${weekday(day.date)} night`, day.night],
        ];
  return parts.flatMap(([name, half]) => (half ? { name, words: halfDayWords(half, units) } : []));
}
