import { HOUR } from '@/core/time/durations';
import type { LocalDate } from '@/core/time/zone';

import type { OutdoorHour } from './bestWindow';
import type { OutdoorDay, OutdoorWeek } from './week';

/** Today's list reaches at least this far ahead, into tomorrow if need be. */
const HOURS_AHEAD = 12;

export type TimelineRow = { time: number } & (
  | { kind: 'hour'; hour: OutdoorHour; isBest: boolean }
  /** `twilight` is first light for a sunrise and last light for a sunset. */
  | { kind: 'sunrise' | 'sunset'; twilight: number | null }
  | { kind: 'nextDay'; date: LocalDate }
);

export function inBestWindow({ best }: OutdoorDay, time: number): boolean {
  return best !== null && time >= best.start && time < best.end;
}

/** A day's coming hours, with sunrise and sunset between them. */
export function timelineOf(week: OutdoorWeek, day: OutdoorDay, now: number): TimelineRow[] {
  const coming = week.days.flatMap((each) => each.hours).filter((hour) => !hour.past);
  const start = Math.max(day.hours[0]?.time ?? 0, week.current.time);
  const dayEnd = (day.hours.at(-1)?.time ?? 0) + HOUR;
  const wanted = day === week.days[0] ? Math.max(dayEnd, start + (HOURS_AHEAD + 1) * HOUR) : dayEnd;
  const forecastEnd = (coming.findLast((hour) => hour.tempF !== null)?.time ?? 0) + HOUR;
  const end = Math.min(wanted, forecastEnd);

  const rows: TimelineRow[] = [];
  for (const each of week.days) {
    const [{ time: midnight } = week.current] = each.hours;
    if (each !== day) rows.push({ kind: 'nextDay', time: midnight, date: each.date });
    for (const hour of each.hours) {
      const { time } = hour;
      rows.push({
        kind: 'hour',
        time,
        hour,
        isBest: inBestWindow(each, time),
      });
    }
  }
  for (const sun of [week.yesterdaySun, ...week.days.map((each) => each.sun)]) {
    for (const [kind, twilight] of [
      ['sunrise', sun.firstLight],
      ['sunset', sun.lastLight],
    ] as const) {
      const time = sun[kind];
      if (time !== null && time > now) rows.push({ kind, time, twilight });
    }
  }

  // A sunset after midnight still closes its own day.
  const closesDay = (row: TimelineRow): boolean =>
    row.kind === 'sunset' && row.time === day.sun.sunset && end >= dayEnd;
  return rows
    .filter((row) => (row.time >= start && row.time < end) || closesDay(row))
    .sort((a, b) => a.time - b.time);
}
