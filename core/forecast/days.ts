import { HOUR } from '@/core/time/durations';
import { addDays, hourOfDay, instantAt, localDate, type LocalDate } from '@/core/time/zone';

import type { DayPoint, HalfDay, HourPoint } from './schema';

export const WEEK_DAYS = 7;
const MORNING_HOUR = 6;
const EVENING_HOUR = 18;

/** A night that starts after midnight ("Overnight") belongs to the date before. */
function dateOf(half: HalfDay, zone: string): LocalDate {
  const date = localDate(half.start, zone);
  return !half.isDaytime && hourOfDay(half.start, zone) < 12 ? addDays(date, -1) : date;
}

export function overnightHalf(
  halves: readonly HalfDay[],
  zone: string,
  now: number,
): HalfDay | null {
  return halves.find((half) => half.end > now && dateOf(half, zone) < localDate(now, zone)) ?? null;
}

function extreme(
  hours: readonly HourPoint[],
  field: 'tempF' | 'precipPct',
  pick: (...values: number[]) => number,
): number | null {
  const values = hours.flatMap((hour) => hour[field] ?? []);
  return values.length ? pick(...values) : null;
}

const between = (hours: readonly HourPoint[], start: number, end: number): HourPoint[] =>
  hours.filter(({ time }) => time >= start && time < end);

/** Stands in for the daily forecast, for halves whose hours all arrived. */
function halfFromHours(
  date: LocalDate,
  isDaytime: boolean,
  hours: readonly HourPoint[],
  zone: string,
): HalfDay | null {
  const evening = instantAt(date, EVENING_HOUR * 60, zone);
  const morning = instantAt(addDays(date, isDaytime ? 0 : 1), MORNING_HOUR * 60, zone);
  const [start, end] = isDaytime ? [morning, evening] : [evening, morning];
  const inside = between(hours, start, end);
  const precipPct = extreme(inside, 'precipPct', Math.max);
  const wettest = inside.find((hour) => hour.precipPct === precipPct);
  if (!wettest || inside.at(-1)?.time !== end - HOUR) return null;
  const { summary, cloud, weather } = wettest;
  const tempF = extreme(inside, 'tempF', isDaytime ? Math.max : Math.min);
  return { start, end, isDaytime, tempF, precipPct, summary, cloud, weather, narrative: '' };
}

/** Pairs each of the next seven dates' daytime with the night after it. */
export function pairDays(
  halves: readonly HalfDay[],
  hours: readonly HourPoint[],
  zone: string,
  now: number,
): DayPoint[] {
  const coming = halves.filter((half) => half.end > now);
  const halfOf = (date: LocalDate, isDaytime: boolean): HalfDay | null => {
    if (coming.length === 0) return halfFromHours(date, isDaytime, hours, zone);
    const half = coming.find((each) => each.isDaytime === isDaytime && dateOf(each, zone) === date);
    if (!half) return null;
    const hourly = extreme(between(hours, half.start, half.end), 'precipPct', Math.max);
    return { ...half, precipPct: hourly ?? half.precipPct };
  };

  const today = localDate(now, zone);
  return Array.from({ length: WEEK_DAYS }, (_, index) => addDays(today, index)).flatMap((date) => {
    const daytime = halfOf(date, true);
    const night = halfOf(date, false);
    const leading = daytime ?? night;
    if (!leading) return [];
    const chances = [daytime, night].flatMap((half) => half?.precipPct ?? []);
    return {
      date,
      highF: daytime?.tempF ?? null,
      lowF: night?.tempF ?? null,
      precipPct: chances.length ? Math.max(...chances) : null,
      summary: leading.summary,
      cloud: leading.cloud,
      weather: leading.weather,
      daytime,
      night,
    };
  });
}
