const EARTH_RADIUS_KM = 6378.137;

/** East and north, in kilometres of the Mercator map. */
export type Spot = readonly [x: number, y: number];
/** Its south-west corner, then its north-east. */
export type Area = readonly [...Spot, ...Spot];

export function spotAt(lon: number, lat: number): Spot {
  const radians = Math.PI / 180;
  return [EARTH_RADIUS_KM * lon * radians, EARTH_RADIUS_KM * Math.asinh(Math.tan(lat * radians))];
}
