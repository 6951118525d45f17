import isEqual from 'fast-deep-equal';
import { Platform } from 'react-native';

import { alertSchema } from '@/core/alerts/schema';
import type { Install, Standing } from '@/core/install';
import { placeSchema } from '@/core/places';

import { phoneTime, usesHour12 } from './clock';
import type { Records } from './records';

function stateOf(records: Records, revision: number): Install {
  const { units, officialCategories, clock } = records.preferences.getState();
  const { pushToken, receipt } = records.account.getState();
  const locations = records.places.getState();
  const { zone, hour12 } = phoneTime();
  return {
    revision,
    platform: Platform.select<Install['platform']>({
      ios: 'ios',
      android: 'android',
      default: 'web',
    }),
    pushToken,
    receipt,
    timeZone: zone,
    hour12: usesHour12(clock, hour12),
    units,
    officialCategories,
    locations,
    alerts: records.alerts
      .getState()
      .filter((alert) => locations.some(({ id }) => id === alert.locationId)),
  };
}

/** Raises the revision if anything that the server should know has changed, and says if it did. */
export function reviseIfChanged(records: Records): boolean {
  const previous = records.outgoing.getState();
  const state = stateOf(records, previous?.revision ?? 0);
  // The server hears nothing of a phone until it has something to watch or verify.
  if (previous ? isEqual(state, previous) : state.locations.length === 0) return false;
  void records.outgoing.set({ ...state, revision: state.revision + 1 });
  return true;
}

/**
 * A server that is ahead holds edits that this phone failed to store. What they added is taken
 * back before the phone's state goes out above the server's revision.
 */
export async function catchUpWith(records: Records, server: Standing): Promise<void> {
  const withMissing = <Item extends { id: string }>(own: Item[], theirs: Item[]): Item[] => [
    ...own,
    ...theirs.filter((item) => !own.some(({ id }) => id === item.id)),
  ];
  const { places, alerts, outgoing } = records;
  await Promise.all([
    places.set(
      withMissing(
        places.getState(),
        server.locations.map((place) => placeSchema.parse(place)),
      ),
    ),
    alerts.set(
      withMissing(
        alerts.getState(),
        server.alerts.map((alert) => alertSchema.parse(alert)),
      ),
    ),
    outgoing.set(stateOf(records, server.revision + 1)),
  ]);
}
