import { Failure, type FailureKind } from '@/core/failure';
import { inPolygons } from '@/core/hazards/coverage';
import { positionKey } from '@/core/places';
import { createHttp, statusOf, type HttpSettings } from '@/services/http';
import type { WeatherService } from '@/services/weather';

import { readHazards } from './alerts';
import { readGridHours, readGridSeries } from './grid';
import { readDaily, readHourly } from './periods';
import { readPoint } from './point';

export const NWS_URL = 'https://api.weather.gov';

/** The NWS refuses a request that does not name its app, and asks for a contact. */
export function nwsUserAgent(version: string, contact: string | undefined): string {
  return `Fairbell/${version} (${contact || 'US weather alerts app'})`;
}

export function createNwsClient(settings: HttpSettings): WeatherService {
  const http = createHttp(settings);

  async function get<Value>(
    path: string,
    read: (body: unknown) => Value,
    notFound: FailureKind,
  ): Promise<Value> {
    try {
      const { data } = await http.get<unknown>(path, {
        headers: { Accept: 'application/geo+json' },
      });
      return read(data);
    } catch (error) {
      if (statusOf(error) === 404) throw new Failure(notFound);
      throw new Failure(settings.isOnline?.() === false ? 'offline' : 'sourceDown');
    }
  }

  return {
    point: (position) => get(`/points/${positionKey(position)}`, readPoint, 'outsideCoverage'),
    gridSeries: (cell, near, now) =>
      get(`/gridpoints/${cell}`, (body) => readGridSeries(body, near, now), 'noForecast'),
    gridHours: (cell, near, now) =>
      get(`/gridpoints/${cell}`, (body) => readGridHours(body, near, now), 'noForecast'),
    hourly: (cell) => get(`/gridpoints/${cell}/forecast/hourly`, readHourly, 'noForecast'),
    daily: (cell) => get(`/gridpoints/${cell}/forecast`, readDaily, 'noForecast'),
    async hazardsAt(position) {
      const messages = await get(
        `/alerts/active?point=${positionKey(position)}`,
        readHazards,
        'sourceDown',
      );
      return messages.filter(
        ({ polygons, ending }) => ending || !polygons || inPolygons(polygons, position),
      );
    },
    nationalHazards: () => get('/alerts/active?status=actual', readHazards, 'sourceDown'),
  };
}
