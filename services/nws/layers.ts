import { z } from 'zod';

import type { Series } from '@/core/forecast/fields';
import { rounded } from '@/core/numbers';
import { validItems } from '@/core/schemas';
import { HOUR } from '@/core/time/durations';
import { toCanonical, UNITS, type Unit } from '@/core/units';

import { readInterval } from './intervals';

/** The hours to read from a grid. Bounding them keeps a 100-year interval harmless. */
export interface Reach {
  start: number;
  hours: number;
}

interface LayerKind {
  /** By `uom`, without its namespace. */
  units: Record<string, Unit>;
  /** What is physically possible, in canonical units. */
  range: [number, number];
  decimals: number;
}

const unit = (scale: number): Unit => ({ label: '', scale, zero: 0 });

export const LAYER_KINDS = {
  temp: { units: { degC: UNITS.C, degF: UNITS.F }, range: [-150, 180], decimals: 0 },
  speed: { units: { 'km_h-1': UNITS.kmh, 'm_s-1': unit(0.44704) }, range: [0, 300], decimals: 0 },
  percent: { units: { percent: UNITS.percent }, range: [0, 100], decimals: 0 },
  distance: { units: { m: unit(1609.344), km: UNITS.km }, range: [0, 200], decimals: 2 },
  angle: { units: { 'degree_(angle)': unit(1) }, range: [0, 360], decimals: 0 },
} satisfies Record<string, LayerKind>;

/** The indices from `reach.start` that an interval covers. The second is exclusive. */
export function indicesOf(validTime: string, { start, hours }: Reach): [number, number] {
  const span = readInterval(validTime);
  if (!span) return [0, 0];
  const index = (hour: number): number => Math.min(Math.max(hour - start / HOUR, 0), hours);
  return [index(span.first), index(span.end)];
}

const numberLayer = z.object({
  uom: z.string(),
  values: validItems(z.object({ validTime: z.string(), value: z.number().nullable() })),
});

/** Expands a layer to hours, in canonical units. An absent layer or an unknown unit gives none. */
export function readLayer(layer: unknown, kind: LayerKind, reach: Reach): Series {
  const parsed = numberLayer.safeParse(layer).data;
  const from = parsed && kind.units[parsed.uom.slice(parsed.uom.indexOf(':') + 1)];
  if (!from) return { start: reach.start, values: [] };

  const values = new Float64Array(reach.hours).fill(NaN);
  let length = 0;
  for (const { validTime, value } of parsed.values) {
    if (value === null) continue;
    const canonical = rounded(toCanonical(value, from), kind.decimals);
    if (canonical < kind.range[0] || canonical > kind.range[1]) continue;
    const [first, end] = indicesOf(validTime, reach);
    values.fill(canonical, first, end);
    length = Math.max(length, end);
  }
  // Whole numbers are exact in half the space, and the server holds a forecast for every cell.
  const filled = values.subarray(0, length);
  return { start: reach.start, values: kind.decimals ? filled.slice() : new Float32Array(filled) };
}
