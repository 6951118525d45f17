import { z } from 'zod';

import { officialAlertSchema } from './hazards/schema';
import { isoTimeSchema, validItems } from './schemas';

export const notificationEventSchema = z.object({
  id: z.string(),
  kind: z.enum(['custom', 'official']),
  /** The custom alert's id, or the official message's. */
  refId: z.string(),
  title: z.string(),
  body: z.string(),
  sentAt: isoTimeSchema,
  read: z.boolean(),
  locationId: z.string(),
  /** The first matching hour of a custom alert. */
  hour: isoTimeSchema.nullable(),
  official: officialAlertSchema.nullable(),
  /** A push carries it, so a phone that also polls must not raise it again. */
  byPush: z.boolean(),
  /** Its weather has passed or its alert is gone: it belongs in History, but not on the screen. */
  outdated: z.boolean(),
});
export type NotificationEvent = z.infer<typeof notificationEventSchema>;

/** Newest first. `newer` is the `after` for the next poll, `older` the `before` for the next page. */
export const eventPageSchema = z.object({
  events: validItems(notificationEventSchema),
  newer: z.string().nullable(),
  older: z.string().nullable(),
});
export type EventPage = z.infer<typeof eventPageSchema>;

export interface EventCursors {
  after?: string;
  before?: string;
}
