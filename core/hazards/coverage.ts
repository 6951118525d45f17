import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';

import type { Position } from '@/core/places';

import type { HazardMessage } from './schema';

export interface ZonedPosition extends Position {
  zones: readonly string[];
}

export function inPolygons(coordinates: number[][][][], { lat, lon }: Position): boolean {
  return booleanPointInPolygon([lon, lat], { type: 'MultiPolygon', coordinates });
}

export function sharesZone(message: HazardMessage, zones: readonly string[]): boolean {
  return zones.some((zone) => message.zones.includes(zone));
}

/** A polygon decides where there is one; otherwise the zones do. */
export function covers(message: HazardMessage, place: ZonedPosition): boolean {
  return message.polygons ? inPolygons(message.polygons, place) : sharesZone(message, place.zones);
}

export interface Bounds {
  south: number;
  north: number;
  west: number;
  east: number;
}

export function boundsOf(polygons: number[][][][]): Bounds {
  const bounds = { south: 90, north: -90, west: 180, east: -180 };
  for (const [lon = 0, lat = 0] of polygons.flat(2)) {
    bounds.south = Math.min(bounds.south, lat);
    bounds.north = Math.max(bounds.north, lat);
    bounds.west = Math.min(bounds.west, lon);
    bounds.east = Math.max(bounds.east, lon);
  }
  return bounds;
}
