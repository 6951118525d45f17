import type { Position } from '@/core/places';
import { DAY } from '@/core/time/durations';

import { sunAltitude } from './sun';

export interface Site extends Position {
  elevationM: number;
}

const sine = (degrees: number): number => Math.sin((degrees * Math.PI) / 180);

function dayOfYear(time: number): number {
  return Math.floor((time - Date.UTC(new Date(time).getUTCFullYear(), 0, 0)) / DAY);
}

/** Typical ozone in Dobson units, after van Heuklon (1979). */
export function typicalOzone({ lat, lon }: Position, day: number): number {
  const season = 40 * sine(0.9865 * (day - 30));
  const longitude = 20 * sine(3 * (lon + (lon > 0 ? 20 : 0)));
  return 235 + (150 + season + longitude) * sine(1.28 * lat) ** 2;
}

/** After Madronich (2007), with 6% more per kilometre of height. */
export function clearSkyUv(time: number, site: Site): number {
  const altitude = sunAltitude(time, site);
  if (altitude <= 0) return 0;
  const day = dayOfYear(time);
  const ozone = (typicalOzone(site, day) / 300) ** -1.23;
  const height = 1 + (0.06 * site.elevationM) / 1000;
  const nearnessToSun = 1 + 0.033 * Math.cos((2 * Math.PI * day) / 365);
  return 12.5 * sine(altitude) ** 2.42 * ozone * height * nearnessToSun;
}

// Cover says nothing of thickness, so the EPA's overcast factor of 0.31 would hide high UV.
function cloudFactor(skyCoverPct: number): number {
  if (skyCoverPct < 25) return 1;
  return skyCoverPct <= 50 ? 0.89 : 0.73;
}

export function estimatedUv(time: number, site: Site, skyCoverPct: number): number {
  return Math.round(clearSkyUv(time, site) * cloudFactor(skyCoverPct));
}
