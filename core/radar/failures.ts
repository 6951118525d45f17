import { FAILURE_WORDS, type FailureKind } from '@/core/failure';

export type MapFailure = 'noMapsKey' | 'mapDown' | 'tilesDown';
export type RadarFailure = FailureKind | MapFailure;

export const RADAR_FAILURE_WORDS: Record<RadarFailure, string> = {
  ...FAILURE_WORDS,
  tilesDown: 'The radar pictures didn’t load.',
  mapDown: 'The map didn’t load.',
  noMapsKey: 'This version of Fairbell came without a map.',
};
