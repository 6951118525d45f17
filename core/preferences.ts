import { z } from 'zod';

import { categorySchema } from './hazards/categories';
import { myHoursSchema, USUAL_HOURS } from './outdoor/myHours';
import { CANONICAL_UNITS, unitsSchema } from './units';

export const accentSchema = z.enum(['amber', 'coral', 'rose', 'violet', 'sky', 'mint']);
export type Accent = z.infer<typeof accentSchema>;

export const homeCardSchema = z.enum(['now', 'hours', 'days', 'outdoor', 'details']);
export type HomeCard = z.infer<typeof homeCardSchema>;

export const preferencesSchema = z.object({
  units: unitsSchema.default(CANONICAL_UNITS),
  clock: z.enum(['system', '12', '24']).default('system'),
  theme: z.enum(['system', 'light', 'dark']).default('system'),
  accent: accentSchema.default('amber'),
  /** Every card, in the user's order, so that a hidden one keeps its position. */
  homeCards: z.array(homeCardSchema).default(homeCardSchema.options),
  hiddenCards: z.array(homeCardSchema).default([]),
  detail: z.enum(['compact', 'full']).default('full'),
  officialCategories: z.array(categorySchema).default(categorySchema.options),
  radarSourceId: z.string().default('base'),
  myHours: myHoursSchema.default(USUAL_HOURS),
  selectedPlaceId: z.string().nullable().default(null),
});
export type Preferences = z.infer<typeof preferencesSchema>;
