import { covers, sharesZone, type ZonedPosition } from '@/core/hazards/coverage';
import { hazardsInForce } from '@/core/hazards/lifeCycle';
import type { HazardMessage } from '@/core/hazards/schema';
import { DAY } from '@/core/time/durations';
import type { Store } from '@/server/store';

/** Hazard numbers restart each year, so a hazard is forgotten this long after it leaves the feed. */
export const HAZARD_MEMORY = DAY;

export interface ListedMessage extends HazardMessage {
  pk: number;
  /** No place has been compared with it yet. */
  isNew: boolean;
}

/** Records which messages a good feed lists, and which hazard each belongs to. */
export function listFeed(
  { hazards }: Store,
  messages: readonly HazardMessage[],
  now: number,
): ListedMessage[] {
  const wereListed = new Map(hazards.listed().map((row) => [row.id, row]));

  // Oldest first, so that a message finds the one that it continues.
  const listed = [...messages]
    .sort((a, b) => a.sent - b.sent)
    .map((message): ListedMessage => {
      const known = wereListed.get(message.id) ?? hazards.find(message.id);
      wereListed.delete(message.id);
      if (known) {
        const { pk, hazardKey, unlistedAt } = known;
        if (unlistedAt !== null) hazards.setUnlisted(pk, null);
        // Back after a gap, it may cover places added meanwhile. Back after days, it is a stale copy.
        return {
          ...message,
          pk,
          hazardKey,
          isNew: unlistedAt !== null && now - unlistedAt < HAZARD_MEMORY,
        };
      }
      const earlier = message.continues
        .map(hazards.find)
        .find((row) => row?.event === message.event);
      const hazardKey = earlier?.hazardKey ?? message.hazardKey;
      return { ...message, pk: hazards.add(message, hazardKey), hazardKey, isNew: true };
    });

  for (const { pk } of wereListed.values()) hazards.setUnlisted(pk, now);
  return listed;
}

export function isInForceAt(
  feed: readonly HazardMessage[],
  hazardKey: string,
  place: ZonedPosition,
  now: number,
): boolean {
  const here = feed.filter(
    (message) =>
      message.hazardKey === hazardKey &&
      (covers(message, place) || (message.ending && sharesZone(message, place.zones))),
  );
  return hazardsInForce(here, place.zones, now, true).length > 0;
}
