import type { Ref } from 'react';

import type { HazardMessage } from '@/core/hazards/schema';
import type { Place } from '@/core/places';
import type { MapFailure } from '@/core/radar/failures';

/** Lets borders show through a storm. */
export const RADAR_OPACITY = 0.85;
/** The first view holds the storms within a few hours. Closer than `max` there is no more detail. */
export const ZOOM = { min: 4, first: 7, max: 11 };
export const MARKER_SIZE = 16;
/** Just enough off the ground's colour to tell a bay from a peninsula. */
export const WATER = { dark: '#171717', light: '#F0F0F0' };

export interface MapControls {
  recenter(): void;
  zoomBy(levels: number): void;
}

/** What the phone's map and the browser's both take. Neither callback may change between renders. */
export interface RadarMapProps {
  ref: Ref<MapControls>;
  place: Place;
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
