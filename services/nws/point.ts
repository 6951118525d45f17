import { z } from 'zod';

import type { Point } from '@/core/places';
import { zoneSchema } from '@/core/schemas';

/** "https://api.weather.gov/zones/county/COC013" becomes "county/COC013". */
export function zoneFromUrl(url: string): string {
  return url.slice(url.lastIndexOf('/zones/') + '/zones/'.length);
}

const zoneUrl = z.string().transform(zoneFromUrl).nullable().catch(null);

const pointBody = z.object({
  properties: z.object({
    gridId: z.string().regex(/^\w+$/).nullish(),
    gridX: z.int().nullish(),
    gridY: z.int().nullish(),
    timeZone: zoneSchema,
    forecastZone: zoneUrl,
    county: zoneUrl,
    fireWeatherZone: zoneUrl,
    relativeLocation: z
      .object({ properties: z.object({ city: z.string(), state: z.string() }) })
      .nullable()
      .catch(null),
  }),
});

export function readPoint(body: unknown): Point {
  const { gridId, gridX, gridY, ...point } = pointBody.parse(body).properties;
  const town = point.relativeLocation?.properties;
  return {
    cell:
      gridId && typeof gridX === 'number' && typeof gridY === 'number'
        ? `${gridId}/${gridX},${gridY}`
        : null,
    timeZone: point.timeZone,
    forecastZone: point.forecastZone,
    zones: [point.forecastZone, point.county, point.fireWeatherZone].filter(
      (zone) => zone !== null,
    ),
    nearestTown: town ? `${town.city}, ${town.state}` : null,
  };
}
