import * as L from 'leaflet';
import { merge, mesh } from 'topojson-client';
import counties from 'us-atlas/counties-10m.json';

import type { Theme } from '@/components/ui/theme';
import type { HazardMessage } from '@/core/hazards/schema';

/** The name of the pane that lies below the tiles. */
export const UNDER_RADAR = 'ground';
/** Further out than this, counties and small towns are clutter. */
export const LOCAL_ZOOM = 6;

type Shapes = {
  type: 'GeometryCollection';
  geometries: Extract<Parameters<typeof merge>[1], unknown[]>;
};
const atlas = counties as unknown as Parameters<typeof mesh>[0] & {
  objects: Record<'counties' | 'states', Shapes>;
};

/** The Aleutians cross the date line, and their far end belongs beside Alaska. */
const toLatLng = ([lon = 0, lat = 0]: number[]): L.LatLng =>
  L.latLng(lat, lon > 170 ? lon - 360 : lon);
const toLines = (lines: number[][][]): L.LatLng[][] => lines.map((line) => line.map(toLatLng));

const LAND = merge(atlas, atlas.objects.states.geometries).coordinates.map(toLines);
const COUNTY_LINES = toLines(mesh(atlas, atlas.objects.counties).coordinates);
const STATE_LINES = toLines(mesh(atlas, atlas.objects.states).coordinates);

const LINE = { weight: 1, interactive: false };

/** The land and its borders. Coasts lie over the radar, or one storm would hide a whole island. */
export class GroundLayer extends L.LayerGroup {
  private readonly counties: L.Layer;

  constructor({ paper, muted, hairline }: Pick<Theme['colors'], 'paper' | 'muted' | 'hairline'>) {
    super([
      L.polygon(LAND, { ...LINE, color: paper, fillOpacity: 1, pane: UNDER_RADAR }),
      L.polyline(STATE_LINES, { ...LINE, color: muted }),
    ]);
    this.counties = L.polyline(COUNTY_LINES, { ...LINE, color: hairline, pane: UNDER_RADAR });
    this.on('add', () => this.matchZoom());
  }

  override getEvents(): Record<string, L.LeafletEventHandlerFn> {
    return { zoomend: () => this.matchZoom() };
  }

  private matchZoom(): void {
    if (this._map.getZoom() < LOCAL_ZOOM) this.removeLayer(this.counties);
    else this.addLayer(this.counties);
  }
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
      L.polyline(ring, { ...LINE, color: casing, weight: 5 }),
      L.polyline(ring, { ...LINE, color, weight: 2 }),
    ]),
  );
}
