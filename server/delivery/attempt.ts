import pTimeout, { TimeoutError } from 'p-timeout';

import { isQuiet, nextQuietEnd } from '@/core/alerts/quietHours';
import { SECOND, toIso } from '@/core/time/durations';
import type { Context } from '@/server/context';
import type { EventRow } from '@/server/store/events';

import type { Relevance } from './relevance';

/**
 * Tries one push, and returns how its delivery then stands. `onLate` gets the delivered event if
 * the adapter succeeds after its time is up.
 */
export async function attemptPush(
  { push, now, timing, log }: Context,
  relevance: Relevance,
  event: EventRow,
  onLate: (delivered: EventRow) => Promise<void>,
): Promise<EventRow> {
  const wait = (deliverAt: number | null): EventRow => ({ ...event, deliverAt });
  const standing = relevance(event);
  if (!push || standing === 'over') return wait(null);
  if (standing === 'unsure') return wait(now() + timing.retryMs);
  // A retry must not ring in the quiet hours that its first try came before.
  if (isQuiet(event, now(), event.phoneZone))
    return wait(nextQuietEnd(event, now(), event.phoneZone));

  const { id: eventId, installId, title, body, kind, pushToken: token, platform } = event;
  const details = { eventId, kind, token, platform, expiresAt: toIso(event.usefulUntil) };
  const send = async (): Promise<EventRow> => {
    await push.send(installId, title, body, details);
    return { ...wait(null), pushed: token === null ? 0 : 1 };
  };

  const sending = send();
  try {
    return await pTimeout(sending, { milliseconds: timing.adapterTimeoutMs });
  } catch (error) {
    const mayYetArrive = error instanceof TimeoutError;
    sending.then(onLate).catch(() => null);
    if (event.attempts === 0)
      log.warn({ failure: mayYetArrive ? 'timeout' : 'rejected' }, 'A push will be retried');
    const backoff = Math.max(SECOND * 2 ** event.attempts, mayYetArrive ? timing.retryMs / 2 : 0);
    return { ...wait(now() + Math.min(backoff, timing.retryMs)), attempts: event.attempts + 1 };
  }
}
