import { z } from 'zod';

import { alertSchema, alertStateSchema } from './alerts/schema';
import { categorySchema } from './hazards/categories';
import { placeSchema } from './places';
import { isoTimeSchema, zoneSchema } from './schemas';
import { tierSchema } from './tiers';
import { unitsSchema } from './units';

/** The most that one install can store, on any tier. */
export const INSTALL_LIMITS = { locations: 50, alerts: 1000 };

// The length is checked first, so that an oversized list is refused without being read.
function listOf<Item extends z.ZodType>(item: Item, limit: number): z.ZodType<z.output<Item>[]> {
  return z.array(z.any()).max(limit, `At most ${limit} per install`).pipe(z.array(item));
}

/** Everything that the phone tells the alert server: the body of `PUT /installs/{id}`. */
export const installSchema = z
  .object({
    revision: z.int().nonnegative(),
    platform: z.enum(['ios', 'android', 'web']),
    pushToken: z.string().min(1).max(4096).nullable(),
    receipt: z.string().min(1).max(65_536).nullable(),
    timeZone: zoneSchema,
    hour12: z.boolean().optional(),
    units: unitsSchema,
    officialCategories: listOf(categorySchema, 20),
    locations: listOf(placeSchema, INSTALL_LIMITS.locations),
    alerts: listOf(alertSchema, INSTALL_LIMITS.alerts),
  })
  .superRefine(
    (install, context) => {
      const fault = (message: string, ...path: (string | number)[]): void =>
        context.addIssue({ code: 'custom', message, path });
      for (const list of ['locations', 'alerts'] as const) {
        const ids = new Set<string>();
        install[list].forEach(({ id }, index) => {
          if (ids.has(id)) fault('This id is used twice', list, index, 'id');
          ids.add(id);
        });
      }
      install.alerts.forEach(({ locationId }, index) => {
        if (install.locations.some(({ id }) => id === locationId)) return;
        fault('No location has this id', 'alerts', index, 'locationId');
      });
    },
    { when: ({ issues }) => issues.length === 0 },
  );
export type Install = z.infer<typeof installSchema>;

/** The server's answer: what it holds, and what it alone decides. */
export const standingSchema = z.object({
  revision: z.int(),
  tier: tierSchema,
  tierExpiresAt: isoTimeSchema.nullable(),
  /** When the least recently checked of the install's active alerts last saw a forecast. */
  checkedAt: isoTimeSchema.nullable(),
  locations: z.array(
    placeSchema.extend({
      gridId: z.string().nullable(),
      gridX: z.int().nullable(),
      gridY: z.int().nullable(),
      timeZone: z.string().nullable(),
      readOnly: z.boolean(),
    }),
  ),
  alerts: z.array(
    alertSchema.safeExtend({ state: alertStateSchema, lastTriggeredAt: isoTimeSchema.nullable() }),
  ),
});
export type Standing = z.infer<typeof standingSchema>;
