import { z } from 'zod';

import { alertSchema, type CustomAlert } from '@/core/alerts/schema';
import { notificationEventSchema } from '@/core/events';
import { installSchema, standingSchema, type Install, type Standing } from '@/core/install';
import { placeSchema, type Place } from '@/core/places';
import { preferencesSchema, type Preferences } from '@/core/preferences';

import type { Storage, StoredRecord } from './storage';

const accountSchema = z.object({
  installId: z.string().nullable(),
  pushToken: z.string().nullable(),
  planId: z.string().nullable(),
  receipt: z.string().nullable(),
});
export type Account = z.infer<typeof accountSchema>;

const historySchema = z.object({
  /** Newest first. */
  events: z.array(notificationEventSchema),
  cursor: z.string().nullable(),
  /** The events that the system has lately shown as notifications. */
  shownIds: z.array(z.string()),
});
export type History = z.infer<typeof historySchema>;

/** Everything that the phone keeps, except weather and the install's secret. */
export interface Records {
  preferences: StoredRecord<Preferences>;
  places: StoredRecord<Place[]>;
  alerts: StoredRecord<CustomAlert[]>;
  account: StoredRecord<Account>;
  history: StoredRecord<History>;
  /** The latest revision of the state, whether or not the server has it yet. */
  outgoing: StoredRecord<Install | null>;
  /** The server's last answer. */
  standing: StoredRecord<Standing | null>;
}

const NO_ACCOUNT: Account = { installId: null, pushToken: null, planId: null, receipt: null };
const NO_HISTORY: History = { events: [], cursor: null, shownIds: [] };

export async function openRecords({ open }: Storage): Promise<Records> {
  const outgoing = await open({
    name: 'outgoing',
    schema: installSchema.nullable(),
    fallback: null,
  });
  // What is sent to the server doubles as a backup, so one unreadable record loses no alert.
  const {
    locations = [],
    alerts: sentAlerts = [],
    pushToken = null,
    receipt = null,
    units,
    officialCategories,
  } = outgoing.getState() ?? {};

  const [preferences, places, alerts, account, history, standing] = await Promise.all([
    open({
      name: 'preferences',
      schema: preferencesSchema,
      fallback: preferencesSchema.parse({ units, officialCategories }),
    }),
    open({ name: 'places', schema: z.array(placeSchema), fallback: locations }),
    open({ name: 'alerts', schema: z.array(alertSchema), fallback: sentAlerts }),
    open({
      name: 'account',
      schema: accountSchema,
      fallback: { ...NO_ACCOUNT, pushToken, receipt },
    }),
    open({ name: 'history', schema: historySchema, fallback: NO_HISTORY }),
    open({ name: 'standing', schema: standingSchema.nullable(), fallback: null }),
  ]);
  return { preferences, places, alerts, account, history, outgoing, standing };
}

export async function clearRecords(records: Records): Promise<void> {
  await Promise.all([
    records.alerts.set([]),
    records.places.set([]),
    records.preferences.set(preferencesSchema.parse({})),
    records.account.set(NO_ACCOUNT),
    records.history.set(NO_HISTORY),
    records.standing.set(null),
    records.outgoing.set(null),
  ]);
}
