import { z } from 'zod';

import { numeral, rounded } from './numbers';
import { MISSING } from './text';

export const unitsSchema = z.object({
  temp: z.enum(['F', 'C']),
  speed: z.enum(['mph', 'kmh']),
  distance: z.enum(['mi', 'km']),
});
export type Units = z.infer<typeof unitsSchema>;

export const CANONICAL_UNITS: Units = { temp: 'F', speed: 'mph', distance: 'mi' };

export type Quantity = keyof Units | 'percent' | 'index';

/** A display unit: shown = (canonical − zero) × scale. */
export interface Unit {
  label: string;
  scale: number;
  zero: number;
}

const KM_PER_MILE = 1.609344;

export const UNITS = {
  F: { label: '°F', scale: 1, zero: 0 },
  C: { label: '°C', scale: 5 / 9, zero: 32 },
  mph: { label: 'mph', scale: 1, zero: 0 },
  kmh: { label: 'km/h', scale: KM_PER_MILE, zero: 0 },
  mi: { label: 'mi', scale: 1, zero: 0 },
  km: { label: 'km', scale: KM_PER_MILE, zero: 0 },
  percent: { label: '%', scale: 1, zero: 0 },
  index: { label: '', scale: 1, zero: 0 },
} satisfies Record<string, Unit>;

export function unitFor(quantity: Quantity, units: Units): Unit {
  return UNITS[quantity === 'percent' || quantity === 'index' ? quantity : units[quantity]];
}

export function toDisplay(canonical: number, unit: Unit): number {
  return (canonical - unit.zero) * unit.scale;
}

/** Rounded past any real precision, so that 35 °C is exactly 95 °F and equality holds. */
export function toCanonical(shown: number, unit: Unit): number {
  return rounded(shown / unit.scale + unit.zero, 6);
}

export function withUnit(number: string, unit: Unit): string {
  return unit.label.length > 1 ? `${number} ${unit.label}` : number + unit.label;
}

/** Only visibility is worth a decimal, and only when it is short. */
export function usualDecimals(quantity: Quantity, shown: number): number {
  return quantity === 'distance' && shown < 10 ? 1 : 0;
}

/** The bare number in the user's unit: "24". */
export function figure(value: number | null, quantity: Quantity, units: Units): string {
  if (value === null) return MISSING;
  const shown = toDisplay(value, unitFor(quantity, units));
  return numeral(shown, usualDecimals(quantity, shown));
}

/** "29 °F", "24 mph", "40%" or "–". */
export function measure(value: number | null, quantity: Quantity, units: Units): string {
  if (value === null) return MISSING;
  return withUnit(figure(value, quantity, units), unitFor(quantity, units));
}

/** "54°" or "–". */
export function degrees(tempF: number | null, units: Units): string {
  return tempF === null ? MISSING : `${figure(tempF, 'temp', units)}°`;
}
