import { spoken, type Highlighter, type Reading } from '@/core/alerts/highlight';
import type { Reader } from '@/core/alerts/words';
import type { Field } from '@/core/forecast/fields';
import type { HourPoint } from '@/core/forecast/schema';
import { skyWords } from '@/core/forecast/sky';
import { joined } from '@/core/text';
import { HOUR, startOfHour } from '@/core/time/durations';
import { shortDay, shortTime, withOtherDay, zonedTime } from '@/core/time/words';
import { hourOfDay, localDate } from '@/core/time/zone';

import { spokenValue } from './values';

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

export interface HourSummary {
  /** "Now", "3 PM" or, at midnight, "Fri". */
  name: string;
  opensDay: boolean;
  temperature: Reading;
  values: { field: Field; reading: Reading }[];
  sentence: string;
}

export function summarizeHour(
  hour: HourPoint,
  fields: readonly Field[],
  highlighter: Highlighter,
  { clock, now }: Reader,
): HourSummary {
  const { zone } = clock;
  const isNow = hour.time <= now;
  const time = isNow ? 'Now' : shortTime(hour.time, clock);
  const opensDay = !isNow && hourOfDay(hour.time, zone) === 0;
  const temperature = highlighter.hour(hour, 'tempF');
  const values = fields.map((field) => ({ field, reading: highlighter.hour(hour, field) }));
  const parts = [
    withOtherDay(time, hour.time, now, zone),
    spoken(temperature),
    skyWords(hour),
    ...values.map(({ field, reading }) => spokenValue(field, hour, reading)),
  ];
  return {
    name: opensDay ? shortDay(localDate(hour.time, zone), localDate(now, zone)) : time,
    opensDay,
    temperature,
    values,
    sentence: joined(parts, ', '),
  };
}

/** Names the marked hour, or says why it cannot be shown. */
export function markWords(marked: number, isForecast: boolean, { clock, now }: Reader): string {
  const when = withOtherDay(zonedTime(marked, clock), marked, now, clock.zone);
  if (isForecast) return `Your alert is for ${when}`;
  return marked + HOUR <= now
    ? `That alert was for ${when}, which has passed`
    : `There’s no forecast for ${when} yet`;
}
