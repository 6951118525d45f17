import { failureKind } from '@/core/failure';
import type { Context } from '@/server/context';

import { announceHazards, audienceIn } from './announceHazards';
import { HAZARD_MEMORY, listFeed, type ListedMessage } from './hazardFeed';

export interface OfficialCheck {
  /** Fetches the national feed and announces what is new. False if it could not be fetched. */
  run(): Promise<boolean>;
  /** Tells places added since the last check of the hazards that it found. */
  welcomeNewPlaces(): void;
  /** The last good feed, or null before the first. */
  feed(): readonly ListedMessage[] | null;
}

export function createOfficialCheck(
  { store, weather, now, timing, log }: Context,
  onCommit: () => void,
): OfficialCheck {
  let held: { feed: ListedMessage[]; fetchedAt: number } | null = null;

  return {
    async run() {
      const messages = await weather.nationalHazards().catch(failureKind);
      if (typeof messages === 'string') {
        log.warn({ failure: messages }, 'Could not check official alerts');
        return false;
      }
      const time = now();
      const feed = store.transact(() => {
        const listed = listFeed(store, messages, time);
        announceHazards(store, listed, audienceIn(store), time);
        store.hazards.forgetTold(time - HAZARD_MEMORY);
        return listed;
      });
      held = { feed: feed.map((message) => ({ ...message, isNew: false })), fetchedAt: time };
      onCommit();
      return true;
    },

    welcomeNewPlaces() {
      // An old feed may list what has since been cancelled: the places wait for the next one.
      if (!held || now() - held.fetchedAt > 2 * timing.officialMs) return;
      const { feed } = held;
      store.transact(() => announceHazards(store, feed, audienceIn(store), now()));
      onCommit();
    },

    feed: () => held?.feed ?? null,
  };
}
