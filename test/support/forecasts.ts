import { composeForecast } from '@/core/forecast/compose';
import { blankHour, type HourPoint } from '@/core/forecast/schema';
import { HOUR, startOfHour } from '@/core/time/durations';
import { MORNING } from '@/dev/samples';

export const DENVER = { zone: 'America/Denver', phoneZone: 'America/Denver', hour12: true };
export const POINT = {
  cell: 'BOU/1,1',
  timeZone: DENVER.zone,
  forecastZone: null,
  zones: [],
  nearestTown: null,
};

export const anHour = (given: Partial<HourPoint> = {}): HourPoint => ({
  ...blankHour(startOfHour(MORNING)),
  tempF: 70,
  windMph: 5,
  precipPct: 0,
  uv: 0,
  ...given,
});

/** A week of hours that score 100, but for what `change` gives for each index. */
export function aForecast(
  change: (index: number) => Partial<HourPoint> | undefined = () => ({}),
  now = MORNING,
  timeZone = DENVER.zone,
) {
  const hours = Array.from({ length: 170 }, (_, index) =>
    anHour({ time: startOfHour(now) + index * HOUR, ...change(index) }),
  );
  const grid = { issuedAt: now, fetchedAt: now, hours };
  return composeForecast(
    { point: { ...POINT, timeZone }, pointFetchedAt: now, grid, hourly: null, daily: null },
    now,
  )!;
}
