import { distance } from '@turf/distance';
import { z } from 'zod';

import { rounded } from './numbers';
import { idSchema, isoTimeSchema, zoneSchema } from './schemas';

export const NAME_LIMIT = 40;

export const placeNameSchema = z
  .string()
  .overwrite((name) =>
    name
      .normalize('NFC')
      .replace(/[\s\p{Cc}]+/gu, ' ')
      .trim(),
  )
  .refine(
    (name) => name.length > 0 && [...name].length <= NAME_LIMIT,
    `Enter a name of 1–${NAME_LIMIT} characters`,
  );

export const positionSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});
export type Position = z.infer<typeof positionSchema>;

export const placeSchema = positionSchema.extend({
  id: idSchema,
  name: placeNameSchema,
  sortOrder: z.int(),
  /** Follows the phone when the app is opened somewhere else. */
  isCurrent: z.boolean(),
  createdAt: isoTimeSchema,
  /** Chosen to stay active when over the tier's limit. */
  kept: z.boolean().optional(),
});
export type Place = z.infer<typeof placeSchema>;

/** What the weather service knows a position as. */
export const pointSchema = z.object({
  /** The forecast cell, as "BOU/54,74", or null for a US place without a forecast. */
  cell: z.string().nullable(),
  timeZone: zoneSchema,
  /** Each zone is its kind and code, as "county/COC013": codes repeat between kinds. */
  forecastZone: z.string().nullable(),
  zones: z.array(z.string()),
  /** A town nearby, as "Boulder, CO". It can be across a river or a state line. */
  nearestTown: z.string().nullable(),
});
export type Point = z.infer<typeof pointSchema>;

/** Four decimals are about 10 m, and all that the weather service takes. */
export function roundedPosition({ lat, lon }: Position): Position {
  return { lat: rounded(lat, 4), lon: rounded(lon, 4) };
}

export function positionKey(position: Position): string {
  const { lat, lon } = roundedPosition(position);
  return `${lat},${lon}`;
}

const NEARBY = 'Near ';

/** A name for the phone's position. The town is only the nearest one, and the name says so. */
export function nameForPosition({ nearestTown }: Point): string {
  return nearestTown ? `${NEARBY}${nearestTown}`.slice(0, NAME_LIMIT) : 'My location';
}

/** A name that the user chose moves with the place; one that names the old town does not. */
export function nameAfterMoving(name: string, point: Point): string {
  return name.startsWith(NEARBY) ? nameForPosition(point) : name;
}

export function kilometresBetween(from: Position, to: Position): number {
  return distance([from.lon, from.lat], [to.lon, to.lat]);
}
