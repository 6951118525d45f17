import { Failure, failureKind } from '@/core/failure';
import type { ForecastCache } from '@/core/forecast/schema';
import type { Position } from '@/core/places';
import { DAY, HOUR } from '@/core/time/durations';

import type { IssuedHours, WeatherService } from './weather';

/**
 * Fetches a place's three forecast products on top of what is held. A product that fails, is empty
 * or is older than the held one leaves that one in place. Rejects only if all three fail.
 */
export async function refreshForecast(
  weather: WeatherService,
  position: Position,
  held: ForecastCache | null,
  now: number,
): Promise<ForecastCache> {
  const reusesPoint = held?.point.cell && Math.abs(now - held.pointFetchedAt) < DAY;
  const point = reusesPoint ? held.point : await resolve(weather, position, held);
  if (!point.cell) throw new Failure('noForecast');

  const failures: unknown[] = [];
  async function newest<Part extends { issuedAt: number }>(
    request: Promise<Part>,
    previous: (Part & { fetchedAt: number }) | null | undefined,
    hasForecast: (part: Part) => boolean,
  ): Promise<(Part & { fetchedAt: number }) | null> {
    try {
      const part = await request;
      if (!hasForecast(part)) throw new Failure('noForecast');
      const sameCell = held?.point.cell === point.cell;
      if (sameCell && previous && part.issuedAt < previous.issuedAt && previous.issuedAt <= now) {
        throw new Failure('sourceDown');
      }
      return { ...part, fetchedAt: now };
    } catch (error) {
      failures.push(error);
      return previous ?? null;
    }
  }

  const hasComingHours = ({ hours }: IssuedHours): boolean =>
    hours.some(
      (hour) => hour.time + HOUR > now && (hour.tempF ?? hour.windMph ?? hour.precipPct) !== null,
    );
  const [grid, hourly, daily] = await Promise.all([
    newest(weather.gridHours(point.cell, position, now), held?.grid, hasComingHours),
    newest(weather.hourly(point.cell), held?.hourly, hasComingHours),
    newest(weather.daily(point.cell), held?.daily, ({ halves }) =>
      halves.some(({ end, tempF }) => end > now && tempF !== null),
    ),
  ]);

  // Grid numbers move, so a missing forecast sends the place back to its coordinates.
  const missing = failures.find((error) => failureKind(error) === 'noForecast');
  if (failures.length === 3) {
    if (!missing || !reusesPoint) throw missing ?? failures[0];
    return refreshForecast(weather, position, { ...held, pointFetchedAt: 0 }, now);
  }
  const pointFetchedAt = reusesPoint ? held.pointFetchedAt : now;
  return { point, pointFetchedAt: missing ? 0 : pointFetchedAt, grid, hourly, daily };
}

async function resolve(
  weather: WeatherService,
  position: Position,
  held: ForecastCache | null,
): Promise<ForecastCache['point']> {
  try {
    return await weather.point(position);
  } catch (error) {
    if (held && failureKind(error) === 'sourceDown') return held.point;
    throw error;
  }
}
