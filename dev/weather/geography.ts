import zoneAt from '@photostructure/tz-lookup';
import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';
import { lookupByCoords } from 'zipcodes';

import type { Position } from '@/core/places';

const US_ZONES = ['US', 'PR', 'VI', 'GU', 'MP', 'AS'].flatMap((country) =>
  moment.tz.zonesForCountry(country),
);
const CELL_DEGREES = 0.025;

export const OFFICE = 'FBL';

export interface Site extends Position {
  gridX: number;
  gridY: number;
  timeZone: string;
}

export function siteOfCell(gridX: number, gridY: number): Site {
  const lat = gridY * CELL_DEGREES - 90;
  const lon = gridX * CELL_DEGREES - 180;
  return { gridX, gridY, lat, lon, timeZone: zoneAt(lat, lon) };
}

/** The forecast cell around a position, or null outside the US. */
export function siteAt({ lat, lon }: Position): Site | null {
  const site = siteOfCell(
    Math.round((lon + 180) / CELL_DEGREES),
    Math.round((lat + 90) / CELL_DEGREES),
  );
  return US_ZONES.includes(site.timeZone) ? site : null;
}

/** Half-degree boxes stand in for forecast zones, counties and fire zones. */
export function zoneUrlsAt({
  lat,
  lon,
}: Position): Record<'forecastZone' | 'county' | 'fireWeatherZone', string> {
  const row = Math.floor((lat + 90) * 2);
  const area = String.fromCharCode(65 + Math.floor(row / 26), 65 + (row % 26));
  const column = String(Math.floor((lon + 180) * 2)).padStart(3, '0');
  const url = (kind: string, letter: string): string =>
    `https://api.weather.gov/zones/${kind}/${area}${letter}${column}`;
  return {
    forecastZone: url('forecast', 'Z'),
    county: url('county', 'C'),
    fireWeatherZone: url('fire', 'Z'),
  };
}

export function townNear({ lat, lon }: Position): { city: string; state: string } {
  const { city = 'Nowhere', state = 'US' } = lookupByCoords(lat, lon) ?? {};
  return { city, state };
}
