import type { Ref } from 'react';

import type { HazardMessage } from '@/core/hazards/schema';
import type { Place } from '@/core/places';

/** Lets borders show through a storm. */
export const RADAR_OPACITY = 0.85;
/** The mosaic's cells are a kilometre wide, so there is nothing more to see closer in. */
export const ZOOM_RANGE = { min: 4, max: 11 };
export const MARKER_SIZE = 16;

export type MapFailure = 'noMapsKey' | 'mapDown' | 'tilesDown';

export interface MapControls {
  recenter(): void;
  zoomBy(levels: number): void;
}

/** What the phone's map and the browser's both take. Neither callback may change between renders. */
export interface RadarMapProps {
  ref: Ref<MapControls>;
  place: Place;
  zoom: number;
  /** Those with a polygon are outlined. */
  hazards: readonly HazardMessage[];
  /** The frames to keep loaded, by their tile templates. */
  templates: readonly string[];
  /** The one of them in view. */
  shown: string | undefined;
  /** Whether tiles are on their way, from a map that can tell. */
  onBusy(busy: boolean): void;
  onFailure(failure: MapFailure): void;
}
