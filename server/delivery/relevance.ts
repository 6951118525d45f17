import { MINUTE } from '@/core/time/durations';
import { isInForceAt } from '@/server/checks/hazardFeed';
import type { OfficialCheck } from '@/server/checks/officialCheck';
import type { Context } from '@/server/context';
import type { EventRow } from '@/server/store/events';

/** One feed without a hazard may be a glitch. Missing for this long, it was cancelled. */
const ABSENCE_LIMIT = 10 * MINUTE;

/** Whether an event is still worth a notification. */
export type Relevance = (event: EventRow) => 'live' | 'unsure' | 'over';

export function createRelevance({ store, now }: Context, official: OfficialCheck): Relevance {
  return ({ usefulUntil, isStanding, hazardKey, install, locationId, unlistedAt }) => {
    const time = now();
    if (usefulUntil <= time) return 'over';
    if (hazardKey === null) return isStanding ? 'live' : 'over';

    const feed = official.feed();
    const places = store.recipients.watchedBy(install);
    if (feed && places.some((place) => isInForceAt(feed, hazardKey, place, time))) return 'live';
    const place = places.find(({ id }) => id === locationId);
    if (!place) return 'over';
    if (!feed) return 'live';
    // It has moved, and may turn out to be in the same zones.
    if (place.zones.length === 0) return 'unsure';
    return unlistedAt === null || time - unlistedAt >= ABSENCE_LIMIT ? 'over' : 'unsure';
  };
}
