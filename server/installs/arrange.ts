import { nextQuietEnd } from '@/core/alerts/quietHours';
import type { CustomAlert } from '@/core/alerts/schema';
import { editRearms } from '@/core/alerts/states';
import type { Install } from '@/core/install';
import { positionKey } from '@/core/places';
import { activeIds, type Tier } from '@/core/tiers';
import type { Store } from '@/server/store';
import type { AlertRow } from '@/server/store/alerts';

interface Change {
  install: number;
  before: Install | null;
  after: Install;
  tier: Tier;
  now: number;
}

interface ArrangedPlace {
  pk: number;
  cell: string | null;
  /** The user put it somewhere else, as opposed to it following the phone. */
  replaced: boolean;
}

function arrangePlaces(
  { places }: Store,
  change: Change,
  active: Set<string>,
): Map<string, ArrangedPlace> {
  const { install, before, after } = change;
  const held = new Map(places.of(install).map((row) => [row.id, row]));
  const unmuted = after.officialCategories.some(
    (each) => !before?.officialCategories.includes(each),
  );
  const arranged = new Map<string, ArrangedPlace>();

  for (const place of after.locations) {
    const row = held.get(place.id);
    const isActive = active.has(place.id);
    const pk = places.save(install, place, isActive);
    const moved = row !== undefined && positionKey(row) !== positionKey(place);
    const following =
      place.isCurrent &&
      (before?.locations.some(({ id, isCurrent }) => id === place.id && isCurrent) ?? false);
    if (moved) places.unresolve(pk, following);
    if (isActive && (!row?.active || moved || unmuted)) places.markUnmatched(pk);
    arranged.set(place.id, {
      pk,
      cell: moved ? null : (row?.cell ?? null),
      replaced: moved && !following,
    });
  }
  for (const row of held.values()) if (!arranged.has(row.id)) places.remove(row.pk);
  return arranged;
}

/** Brings an install's places and alerts in line with what it sent and what its tier allows. */
export function arrangeInstall(store: Store, change: Change): void {
  const { install, before, after, tier, now } = change;
  const active = activeIds(tier, after.locations, after.alerts);
  const places = arrangePlaces(store, change, active.places);
  const held = new Map(store.alerts.of(install).map((row) => [row.id, row]));
  const sentBefore = new Map(before?.alerts.map((alert) => [alert.id, alert]));

  function toRow(alert: CustomAlert, slot: number): AlertRow | [] {
    const place = places.get(alert.locationId);
    if (!place) return [];
    const row = held.get(alert.id);
    const previous = sentBefore.get(alert.id);
    const isActive = active.alerts.has(alert.id);
    const watched = isActive && alert.enabled;
    const carriesOn =
      row &&
      previous &&
      row.state !== 'suspended' &&
      !place.replaced &&
      !editRearms(previous, alert);
    const sameQuiet =
      row?.quietStart === alert.quietStart &&
      row.quietEnd === alert.quietEnd &&
      (!alert.quietEnd || before?.timeZone === after.timeZone);
    const dueAt =
      carriesOn && sameQuiet ? (row.dueAt ?? nextQuietEnd(alert, now, after.timeZone)) : now;
    const activeState = carriesOn ? row.state : 'armed';
    return {
      ...alert,
      cell: (watched && place.cell) || '',
      install,
      slot,
      place: place.pk,
      watched: Number(watched),
      state: isActive ? activeState : 'suspended',
      dueAt: watched ? dueAt : null,
      triggeredAt: row?.triggeredAt ?? null,
      event: row?.event ?? null,
    };
  }
  store.alerts.replace(install, after.alerts.flatMap(toRow));
}
