import { z } from 'zod';

import { NAME_LIMIT, positionSchema } from './places';
import { validItems } from './schemas';

/** The most that the Census geocoder takes. */
export const QUERY_LIMIT = 100;

const foundPlaceSchema = positionSchema.extend({
  name: z.string(),
  /** What tells it from others of its name: "Colorado", "Colorado 80302", "France". */
  region: z.string(),
  /** A better name to save it under, as "Boulder, CO". */
  label: z.string().optional(),
  /** Absent for bare coordinates, which only the weather service can place. */
  inUs: z.boolean().optional(),
});
export type FoundPlace = z.infer<typeof foundPlaceSchema>;

export const findingsSchema = z.object({
  /** Best first. */
  places: validItems(foundPlaceSchema),
  /** The text looked like a street address, and could not be looked up as one. */
  addressSearchDown: z.boolean().optional(),
});
export type Findings = z.infer<typeof findingsSchema>;

export function suggestedName({ name, label = name }: FoundPlace): string {
  return [...(label.length > NAME_LIMIT ? name : label)].slice(0, NAME_LIMIT).join('').trim();
}
