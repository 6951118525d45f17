import { spoken, type Highlighter, type Reading } from '@/core/alerts/highlight';
import type { Reader } from '@/core/alerts/words';
import type { DayPoint, HourPoint } from '@/core/forecast/schema';
import { skyWords } from '@/core/forecast/sky';
import { joined } from '@/core/text';
import { shortDay, shortTime, weekday } from '@/core/time/words';
import { addDays, instantAt, localDate } from '@/core/time/zone';

import { spanInWeek, type Span } from './ranges';
import { matchedPeaks, valueName } from './values';

/** Smaller chances are left out, so that the wet days stand out. */
const NOTABLE_CHANCE = 10;

export interface DayLine {
  day: DayPoint;
  /** "Today", "Tonight" or "Fri". */
  name: string;
  fullName: string;
  chance: Reading | null;
  low: Reading;
  high: Reading;
  span: Span | null;
}

export function weekLines(
  days: readonly DayPoint[],
  highlighter: Highlighter,
  { clock, now }: Reader,
): DayLine[] {
  const today = localDate(now, clock.zone);
  return days.map((day) => {
    const name = day.date === today && !day.daytime ? 'Tonight' : shortDay(day.date, today);
    const chance = highlighter.day(day, 'precipPct');
    const isSlight = day.precipPct !== null && day.precipPct < NOTABLE_CHANCE && !chance.bell;
    return {
      day,
      name,
      fullName: day.date === today ? name : weekday(day.date),
      chance: isSlight ? null : chance,
      low: highlighter.day(day, 'lowF'),
      high: highlighter.day(day, 'highF'),
      span: spanInWeek(day, days),
    };
  });
}

/** A day's matched values that its line has no column for: "Wind 25 mph at 3 PM". */
export function dayPeaks(
  { date }: DayPoint,
  hours: readonly HourPoint[],
  highlighter: Highlighter,
  { clock }: Reader,
): Reading[] {
  const start = instantAt(date, 0, clock.zone);
  const end = instantAt(addDays(date, 1), 0, clock.zone);
  const ownHours = hours.filter(({ time }) => time >= start && time < end);
  return matchedPeaks(ownHours, highlighter).map(({ field, hour, reading }) => ({
    ...reading,
    text: `${valueName(field, hour)} ${reading.text} at ${shortTime(hour.time, clock)}`,
  }));
}

export function daySentence(
  { day, fullName, chance, low, high }: DayLine,
  peaks: readonly Reading[],
): string {
  const parts = [
    fullName,
    skyWords(day),
    day.highF !== null && `high ${spoken(high)}`,
    day.lowF !== null && `low ${spoken(low)}`,
    chance && `precipitation chance ${spoken(chance)}`,
    ...peaks.map(spoken),
  ];
  return joined(parts, ', ');
}
