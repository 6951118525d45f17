import type { Units } from '@/core/units';

import { heightLegend, KIND_LEGEND, STRENGTH_LEGEND, type Legend } from './legends';

export const TILE_SIZE = 256;

export interface RadarSource {
  id: string;
  name: string;
  shows: string;
  /** The service's name for it, from which each region's tile template is made. */
  product: string;
  legend(units: Units): Legend;
}

export const RADAR_SOURCES: readonly [RadarSource, ...RadarSource[]] = [
  {
    id: 'base',
    name: 'Base reflectivity',
    shows: 'Rain and snow nearest the ground',
    product: 'bref_qcd',
    legend: () => STRENGTH_LEGEND,
  },
  {
    id: 'composite',
    name: 'Composite reflectivity',
    shows: 'A storm’s full strength, at any height',
    product: 'cref_qcd',
    legend: () => STRENGTH_LEGEND,
  },
  {
    id: 'type',
    name: 'Precipitation type',
    shows: 'Whether it is rain, snow or hail',
    product: 'pcpn_typ',
    legend: () => KIND_LEGEND,
  },
  {
    id: 'tops',
    name: 'Echo tops',
    shows: 'How tall storms are. Taller is stronger',
    product: 'neet_v18',
    legend: heightLegend,
  },
];

/** The user's choice, or the first on offer when that is unknown or not offered. */
export function chosenSource(id: string, offered: readonly RadarSource[]): RadarSource {
  return offered.find((source) => source.id === id) ?? offered[0] ?? RADAR_SOURCES[0];
}
