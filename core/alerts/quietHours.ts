import { HOUR } from '@/core/time/durations';
import { timeOfDay } from '@/core/time/words';
import { addDays, instantAt, localDate, minuteOfDay } from '@/core/time/zone';

/** Times are "HH:MM" in the phone's zone. Both are null when there are no quiet hours. */
export interface QuietHours {
  quietStart: string | null;
  quietEnd: string | null;
}

export const NO_QUIET_HOURS: QuietHours = { quietStart: null, quietEnd: null };
export const OVERNIGHT_QUIET = { quietStart: '22:00', quietEnd: '07:00' } satisfies QuietHours;

const DAY_MINUTES = 24 * 60;

export function toMinutes(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

const minutesFrom = (start: number, end: number): number =>
  (end - start + DAY_MINUTES) % DAY_MINUTES;

export function quietMinutes({ quietStart, quietEnd }: QuietHours): number {
  return quietStart && quietEnd ? minutesFrom(toMinutes(quietStart), toMinutes(quietEnd)) : 0;
}

export function isQuiet(quiet: QuietHours, now: number, zone: string): boolean {
  if (!quiet.quietStart) return false;
  return minutesFrom(toMinutes(quiet.quietStart), minuteOfDay(now, zone)) < quietMinutes(quiet);
}

/** The next moment after `now` at which quiet hours end. */
export function nextQuietEnd(quiet: QuietHours, now: number, zone: string): number | null {
  if (!quiet.quietEnd) return null;
  const minutes = toMinutes(quiet.quietEnd);
  const today = localDate(now, zone);
  const endOn = (date: string): number => {
    const end = instantAt(date, minutes, zone);
    // An end that the spring change skips comes as the clocks jump.
    return minuteOfDay(end, zone) === minutes
      ? end
      : instantAt(date, minutes - (minutes % 60), zone);
  };
  const end = endOn(today);
  if (end > now) return end;
  // When clocks go back, the same end can come a second time.
  if (end + HOUR > now && minuteOfDay(end + HOUR, zone) === minutes) return end + HOUR;
  return endOn(addDays(today, 1));
}

/** "10 PM–7 AM", or null. */
export function quietWords({ quietStart, quietEnd }: QuietHours, hour12: boolean): string | null {
  if (!quietStart || !quietEnd) return null;
  return [quietStart, quietEnd].map((time) => timeOfDay(toMinutes(time), hour12)).join('–');
}
