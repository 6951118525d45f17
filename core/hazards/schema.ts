import { z } from 'zod';

import { isoTimeSchema } from '@/core/schemas';

import { categorySchema } from './categories';

/** From the least severe, so that an index is a rank. */
export const severitySchema = z.enum(['Unknown', 'Minor', 'Moderate', 'Severe', 'Extreme']);

/** What a person reads of an official alert. */
export const officialAlertSchema = z.object({
  id: z.string(),
  event: z.string(),
  category: categorySchema,
  severity: severitySchema,
  headline: z.string().nullable(),
  description: z.string().nullable(),
  instruction: z.string().nullable(),
  sender: z.string().nullable(),
  onset: isoTimeSchema,
  ends: isoTimeSchema.nullable(),
});
export type OfficialAlert = z.infer<typeof officialAlertSchema>;

/** From the least damaging, so that an index is a rank. */
export const DAMAGE_THREATS = ['none', 'considerable', 'destructive', 'catastrophic'] as const;

/** One message about a hazard. A warning is issued, updated and ended in several. */
const hazardMessageSchema = officialAlertSchema.extend({
  /** The same for every message about one hazard. */
  hazardKey: z.string(),
  /** Earlier messages of the same hazard, where only they can identify it. */
  continues: z.array(z.string()),
  /** After `expiring` a hazard still runs until it ends; after `cancelled` it is over. */
  ending: z.enum(['cancelled', 'expiring']).nullable(),
  damageThreat: z.enum(DAMAGE_THREATS),
  sent: z.number(),
  /** When the message is due for renewal, which is not when the hazard ends. */
  expires: z.number().nullable(),
  zones: z.array(z.string()),
  /** GeoJSON MultiPolygon coordinates: polygons, of rings, of [lon, lat]. */
  polygons: z.array(z.array(z.array(z.array(z.number())))).nullable(),
});
export type HazardMessage = z.infer<typeof hazardMessageSchema>;

export const hazardCacheSchema = z.object({
  fetchedAt: z.number(),
  messages: z.array(hazardMessageSchema),
});
export type HazardCache = z.infer<typeof hazardCacheSchema>;
