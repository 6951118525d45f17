import { FIELDS, type Field } from '@/core/forecast/fields';
import { unitFor, type Unit, type Units } from '@/core/units';

export interface AlertKind {
  field: Field;
  operator: 'below' | 'above';
  /** The threshold's range, in canonical units. */
  bounds: readonly [number, number];
  /** Where the Editor starts, in canonical units. */
  suggested: number;
  /** Completes "Tell me when". */
  when: string;
  /** What people use it for. */
  use: string;
}

const KINDS = {
  tempBelow: {
    field: 'tempF',
    operator: 'below',
    bounds: [-60, 130],
    suggested: 35,
    when: 'Temperature falls below',
    use: 'Frost in the garden, frozen pipes',
  },
  tempAbove: {
    field: 'tempF',
    operator: 'above',
    bounds: [-60, 130],
    suggested: 90,
    when: 'Temperature rises above',
    use: 'Pets, plants and work in the heat',
  },
  windAbove: {
    field: 'windMph',
    operator: 'above',
    bounds: [1, 150],
    suggested: 20,
    when: 'Wind goes above',
    use: 'Tents, boats and outdoor events',
  },
  precipAbove: {
    field: 'precipPct',
    operator: 'above',
    bounds: [1, 100],
    suggested: 50,
    when: 'Precipitation chance goes above',
    use: 'Rain or snow on your plans',
  },
  uvAbove: {
    field: 'uv',
    operator: 'above',
    bounds: [1, 15],
    suggested: 7,
    when: 'UV index goes above',
    use: 'Sunscreen and shade. UV is estimated',
  },
  visibilityBelow: {
    field: 'visibilityMi',
    operator: 'below',
    bounds: [0.1, 10],
    suggested: 1,
    when: 'Visibility drops below',
    use: 'Fog on the road or the water',
  },
  humidityBelow: {
    field: 'humidityPct',
    operator: 'below',
    bounds: [1, 99],
    suggested: 20,
    when: 'Humidity falls below',
    use: 'Fire weather, thirsty seedlings',
  },
  humidityAbove: {
    field: 'humidityPct',
    operator: 'above',
    bounds: [1, 99],
    suggested: 85,
    when: 'Humidity rises above',
    use: 'Paint, hay and muggy runs',
  },
} as const satisfies Record<string, AlertKind>;

export type AlertType = keyof typeof KINDS;

/** The one table behind the Editor, validation, matching, highlights and push text. */
export const ALERT_KINDS: Record<AlertType, AlertKind> = KINDS;
export const ALERT_TYPES = Object.keys(KINDS) as AlertType[];

export const WINDOWS = [6, 12, 24, 48] as const;
export type WindowHours = (typeof WINDOWS)[number];

/** At 24 h or more, several cold nights in a row are one push. */
export const USUAL_WINDOW: WindowHours = 12;

/** What decides whether a value is in an alert's range. */
export interface Limit {
  type: AlertType;
  threshold: number;
}

/** What decides whether an alert matches a forecast. */
export interface Rule extends Limit {
  windowHours: WindowHours;
}

export function alertUnit(type: AlertType, units: Units): Unit {
  return unitFor(FIELDS[ALERT_KINDS[type].field].quantity, units);
}
