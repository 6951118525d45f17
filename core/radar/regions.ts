import type { Position } from '@/core/places';

export interface RadarRegion {
  id: string;
  /** What its mosaic covers. */
  bounds: readonly [west: number, south: number, east: number, north: number];
}

/** The lower 48 come first, so that they win where two overlap. */
export const RADAR_REGIONS: readonly RadarRegion[] = [
  { id: 'conus', bounds: [-130, 20, -60, 55] },
  { id: 'alaska', bounds: [-176, 50, -126, 72] },
  { id: 'hawaii', bounds: [-164, 15, -151, 26] },
  { id: 'carib', bounds: [-90, 10, -60, 25] },
  { id: 'guam', bounds: [140, 9, 150, 18] },
];

/** Null where no radar reaches, as in American Samoa. */
export function regionAt({ lat, lon }: Position): RadarRegion | null {
  const covers = ({ bounds: [west, south, east, north] }: RadarRegion): boolean =>
    lon >= west && lon <= east && lat >= south && lat <= north;
  return RADAR_REGIONS.find(covers) ?? null;
}
