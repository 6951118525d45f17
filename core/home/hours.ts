import type { Reader } from '@/core/alerts/words';
import type { HourPoint } from '@/core/forecast/schema';
import { HOUR, startOfHour } from '@/core/time/durations';
import { withOtherDay, zonedTime } from '@/core/time/words';

const USUAL_LENGTH = 24;
const LENGTH_STEP = 12;

/** The start of the hour that a link names, or null if it names none. */
export function linkedHour(iso: string | undefined): number | null {
  const time = Date.parse(iso ?? '');
  return Number.isNaN(time) ? null : startOfHour(time);
}

/** The next 24 hours, and as many more half days as it takes to hold the marked hour. */
export function stripHours(hours: readonly HourPoint[], marked: number | null): HourPoint[] {
  const needed = hours.findIndex(({ time }) => time === marked) + 1;
  return hours.slice(0, Math.max(USUAL_LENGTH, Math.ceil(needed / LENGTH_STEP) * LENGTH_STEP));
}

/** Names the marked hour, or says why it cannot be shown. */
export function markWords(marked: number, isForecast: boolean, { clock, now }: Reader): string {
  const when = withOtherDay(zonedTime(marked, clock), marked, now, clock.zone);
  if (isForecast) return `Your alert is for ${when}`;
  return marked + HOUR <= now
    ? `That alert was for ${when}, which has passed`
    : `There’s no forecast for ${when} yet`;
}
