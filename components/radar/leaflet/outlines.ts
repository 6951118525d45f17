import * as L from 'leaflet';
import { mesh } from 'topojson-client';
import counties from 'us-atlas/counties-10m.json';

import type { HazardMessage } from '@/core/hazards/schema';

/** The name of the pane that lies below the tiles. */
export const UNDER_RADAR = 'borders';

type Shapes = NonNullable<Parameters<typeof mesh>[1]>;
const atlas = counties as unknown as Parameters<typeof mesh>[0] & {
  objects: Record<'counties' | 'states', Shapes>;
};

const toLines = (lines: number[][][]): L.LatLng[][] => L.GeoJSON.coordsToLatLngs(lines, 1);

/** The Aleutians cross the date line, and their far end belongs beside Alaska. */
const besideAlaska = ([lon = 0, lat = 0]: number[]): number[] => [lon > 170 ? lon - 360 : lon, lat];

const bordersOf = (shapes: Shapes): L.LatLng[][] =>
  toLines(mesh(atlas, shapes).coordinates.map((line) => line.map(besideAlaska)));

const COUNTY_LINES = bordersOf(atlas.objects.counties);
const STATE_LINES = bordersOf(atlas.objects.states);

/** State lines and coasts lie over the radar, or one storm would hide a whole island. */
export function borderLayer(stateColor: string, countyColor: string): L.Layer {
  const line = { weight: 1, interactive: false };
  return L.layerGroup([
    L.polyline(COUNTY_LINES, { ...line, color: countyColor, pane: UNDER_RADAR }),
    L.polyline(STATE_LINES, { ...line, color: stateColor }),
  ]);
}

/** Each outline has a casing, so that it shows over any colour of storm. */
export function hazardLayer(
  hazards: readonly HazardMessage[],
  color: string,
  casing: string,
): L.Layer {
  const rings = toLines(hazards.flatMap(({ polygons }) => polygons?.flat() ?? []));
  return L.layerGroup(
    rings.flatMap((ring) => [
      L.polyline(ring, { color: casing, weight: 5, interactive: false }),
      L.polyline(ring, { color, weight: 2, interactive: false }),
    ]),
  );
}
