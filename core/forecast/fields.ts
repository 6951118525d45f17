import { HOUR } from '@/core/time/durations';
import type { Quantity } from '@/core/units';

import type { HourPoint } from './schema';

/** The forecast values that an alert can watch. */
export const FIELDS = {
  tempF: { name: 'Temperature', quantity: 'temp' },
  windMph: { name: 'Wind', quantity: 'speed' },
  precipPct: { name: 'Precipitation chance', quantity: 'percent' },
  uv: { name: 'UV index', quantity: 'index' },
  visibilityMi: { name: 'Visibility', quantity: 'distance' },
  humidityPct: { name: 'Humidity', quantity: 'percent' },
} as const satisfies Record<string, { name: string; quantity: Quantity }>;
export type Field = keyof typeof FIELDS;

/** One value for each hour from `start`. A missing hour is NaN, which compares false both ways. */
export interface Series {
  start: number;
  values: ArrayLike<number>;
}

/** A cell's forecast as the server holds it: columns take a tenth of the memory of hours. */
export interface CellForecast {
  issuedAt: number;
  series: Record<Field, Series>;
}

/** `hours` must be consecutive, as a Forecast's are. */
export function seriesOf(hours: readonly HourPoint[], field: Field): Series {
  return { start: hours[0]?.time ?? 0, values: hours.map((hour) => hour[field] ?? NaN) };
}

export function valueAt({ start, values }: Series, time: number): number | null {
  const value = values[Math.floor((time - start) / HOUR)] ?? NaN;
  return Number.isNaN(value) ? null : value;
}
