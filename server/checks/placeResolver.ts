import pLimit from 'p-limit';
import pMemoize from 'p-memoize';

import { failureKind } from '@/core/failure';
import { positionKey, type Point, type Position } from '@/core/places';
import { DAY } from '@/core/time/durations';
import type { Context } from '@/server/context';
import type { Store } from '@/server/store';
import type { AlertRow } from '@/server/store/alerts';
import type { PlaceRow } from '@/server/store/places';

const LOOKUPS_AT_ONCE = 4;

/** Gives a place its cell and zones, and moves its alerts there. Call it in a transaction. */
export function locatePlace(store: Store, place: PlaceRow, point: Point, now: number): void {
  store.places.resolve(place.pk, point, now + DAY);
  store.places.markUnmatched(place.pk);
  const leftItsZone = place.movedFromZone !== null && place.movedFromZone !== point.forecastZone;
  if (point.cell === place.cell && !leftItsZone) return;

  const moved = (alert: AlertRow): AlertRow =>
    alert.place === place.pk && alert.watched
      ? { ...alert, cell: point.cell ?? '', state: leftItsZone ? 'armed' : alert.state, dueAt: now }
      : alert;
  store.alerts.replace(place.install, store.alerts.of(place.install).map(moved));
}

/** Looks places up with the weather service. A place that fails is tried again soon. */
export function createPlaceResolver({
  store,
  weather,
  now,
  timing,
  log,
  stopping,
}: Context): (places: readonly number[]) => Promise<void> {
  const limit = pLimit(LOOKUPS_AT_ONCE);
  const lookUp = pMemoize((position: Position) => limit(() => weather.point(position)), {
    cache: false,
    cacheKey: ([position]) => positionKey(position),
  });

  async function resolve(pk: number): Promise<void> {
    const asked = store.places.find(pk);
    if (!asked || asked.resolveAt > now() || stopping.aborted) return;
    const answer = await lookUp(asked).catch(failureKind);
    if (answer === 'sourceDown') log.warn({ failure: answer }, 'Could not look up a place');
    store.transact(() => {
      const place = store.places.find(pk);
      // It may have been deleted or moved while the request was out.
      if (!place || positionKey(place) !== positionKey(asked) || stopping.aborted) return;
      if (typeof answer === 'object') locatePlace(store, place, answer, now());
      else
        store.places.postpone(
          pk,
          now() + (answer === 'outsideCoverage' ? timing.evaluateMs : timing.retryMs),
        );
    });
  }

  // Each caller queues a few at a time, so that a new place never waits behind the daily round.
  return async (places) => void (await pLimit(LOOKUPS_AT_ONCE).map(places, resolve));
}
