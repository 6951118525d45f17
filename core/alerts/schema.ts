import { z } from 'zod';

import { idSchema, isoTimeSchema } from '@/core/schemas';
import { CANONICAL_UNITS } from '@/core/units';

import { boundsMessage, isWithinBounds } from './threshold';
import { ALERT_TYPES, WINDOWS } from './types';

export const SAME_QUIET_TIMES = 'Quiet hours must start and end at different times';

const quietTime = z
  .string()
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Expected HH:MM')
  .nullable();

export const alertSchema = z
  .object({
    id: idSchema,
    locationId: idSchema,
    type: z.enum(ALERT_TYPES),
    /** In canonical units: °F, mph, %, UV index or miles. */
    threshold: z.number(),
    windowHours: z.literal(WINDOWS),
    quietStart: quietTime,
    quietEnd: quietTime,
    enabled: z.boolean(),
    /** When it was last switched back on. */
    enabledAt: isoTimeSchema.optional(),
    createdAt: isoTimeSchema,
    /** Chosen to stay active when over the tier's limit. */
    kept: z.boolean().optional(),
  })
  .superRefine((alert, context) => {
    const fault = (field: string, message: string): void =>
      context.addIssue({ code: 'custom', path: [field], message });
    if (!isWithinBounds(alert)) fault('threshold', boundsMessage(alert.type, CANONICAL_UNITS));
    if ((alert.quietStart === null) !== (alert.quietEnd === null)) {
      fault('quietEnd', 'Give both quietStart and quietEnd, or neither');
    } else if (alert.quietStart && alert.quietStart === alert.quietEnd) {
      fault('quietEnd', SAME_QUIET_TIMES);
    }
  });
export type CustomAlert = z.infer<typeof alertSchema>;

export const alertStateSchema = z.enum(['armed', 'triggered', 'suspended']);
export type AlertState = z.infer<typeof alertStateSchema>;
