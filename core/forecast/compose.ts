import { DAY, HOUR, startOfHour } from '@/core/time/durations';

import { overnightHalf, pairDays } from './days';
import { blankHour, type Forecast, type ForecastCache, type HourPoint } from './schema';

/** A cached grid this far behind the hourly forecast no longer has the better numbers. */
const GRID_LAG_LIMIT = 6 * HOUR;
const LONGEST_FORECAST = 9 * DAY;

function overlaid(base: HourPoint | undefined, top: HourPoint): HourPoint {
  const present = Object.entries(top).filter(([, value]) => value !== null && value !== '');
  return { ...(base ?? top), ...Object.fromEntries(present) };
}

/** Joins the cached products into the forecast as it stands at `now`. */
export function composeForecast(cache: ForecastCache, now: number): Forecast | null {
  const { grid, hourly, daily, point } = cache;
  const gridLags = grid && hourly && hourly.issuedAt - grid.issuedAt > GRID_LAG_LIMIT;
  const [lesser, better] = gridLags ? [grid, hourly] : [hourly, grid];
  const source = better ?? lesser ?? daily;
  if (!source) return null;

  const byTime = new Map(lesser?.hours.map((hour) => [hour.time, hour]));
  for (const hour of better?.hours ?? []) {
    byTime.set(hour.time, overlaid(byTime.get(hour.time), hour));
  }

  const first = startOfHour(now);
  const last = Math.max(...[...byTime.keys()].filter((time) => time < first + LONGEST_FORECAST));
  const hours: HourPoint[] = [];
  for (let time = first; time <= last; time += HOUR) {
    hours.push(byTime.get(time) ?? blankHour(time));
  }

  return {
    timeZone: point.timeZone,
    fetchedAt: source.fetchedAt,
    issuedAt: source.issuedAt,
    hours,
    pastHours: [...byTime.values()].filter((hour) => hour.time < first),
    days: pairDays(daily?.halves ?? [], hours, point.timeZone, now),
    overnight: overnightHalf(daily?.halves ?? [], point.timeZone, now),
  };
}

/** A forecast is stale a day after it was fetched, or issued. */
export function isStale(since: number, now: number): boolean {
  return now - since >= DAY;
}
