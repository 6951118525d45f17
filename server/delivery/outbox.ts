import { setImmediate as nextTurn } from 'node:timers/promises';

import pLimit from 'p-limit';
import pTimeout from 'p-timeout';

import { isQuiet, nextQuietEnd } from '@/core/alerts/quietHours';
import { SECOND, toIso } from '@/core/time/durations';
import type { Context } from '@/server/context';
import type { EventRow } from '@/server/store/events';

import type { Relevance } from './relevance';

const PUSHES_AT_ONCE = 50;

/** Returns a function that sends what is due, official alerts first, until nothing is. */
export function createOutbox(
  { store, push, now, timing, log, stopping }: Context,
  relevance: Relevance,
): () => Promise<void> {
  async function attempt(event: EventRow): Promise<EventRow> {
    const wait = (deliverAt: number | null): EventRow => ({ ...event, deliverAt });
    const standing = relevance(event);
    if (!push || standing === 'over') return wait(null);
    if (standing === 'unsure') return wait(now() + timing.retryMs);
    // A retry must not ring in the quiet hours that its first try came before.
    if (isQuiet(event, now(), event.phoneZone))
      return wait(nextQuietEnd(event, now(), event.phoneZone));

    const { id: eventId, installId, title, body, kind, pushToken: token, platform } = event;
    try {
      const sending = push.send(installId, title, body, {
        eventId,
        kind,
        token,
        platform,
        expiresAt: toIso(event.usefulUntil),
      });
      await pTimeout(Promise.resolve(sending), { milliseconds: timing.adapterTimeoutMs });
      return { ...wait(null), pushed: token === null ? 0 : 1 };
    } catch {
      const backoff = Math.min(SECOND * 2 ** event.attempts, timing.retryMs);
      return { ...wait(now() + backoff), attempts: event.attempts + 1 };
    }
  }

  async function drain(): Promise<void> {
    while (!stopping.aborted) {
      const official = store.events.due('official', now(), PUSHES_AT_ONCE);
      const due = official.length ? official : store.events.due('custom', now(), PUSHES_AT_ONCE);
      if (due.length === 0) return;

      const tried = await Promise.all(due.map(attempt));
      store.transact(() => tried.forEach(store.events.saveDelivery));
      const failed = tried.filter(
        ({ attempts }, index) => attempts !== due[index]?.attempts,
      ).length;
      if (failed) log.warn({ failed }, 'The push adapter failed; the pushes will be retried');
      await nextTurn();
    }
  }

  const oneAtATime = pLimit(1);
  return () => oneAtATime(drain);
}
