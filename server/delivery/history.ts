import type { EventCursors, EventPage } from '@/core/events';
import { toIso } from '@/core/time/durations';
import type { Context } from '@/server/context';

import type { Relevance } from './relevance';

export function historyPage(
  { store, push }: Context,
  relevance: Relevance,
  install: number,
  { limit, ...cursors }: EventCursors & { limit: number },
): EventPage {
  const rows = store.events.page(install, cursors, limit + 1);
  const events = rows.slice(0, limit).map((row) => ({
    id: row.id,
    kind: row.kind,
    refId: row.refId,
    title: row.title,
    body: row.body,
    sentAt: toIso(row.sentAt),
    // Only the phone knows what has been read.
    read: false,
    locationId: row.locationId,
    hour: toIso(row.hour),
    official: row.officialJson === null ? null : JSON.parse(row.officialJson),
    // Once a push has failed, an open app had better not wait for it.
    byPush: Boolean(row.pushed || (push && row.pushToken && row.deliverAt && !row.attempts)),
    outdated: relevance(row) === 'over',
  }));
  return {
    events,
    newer: events[0]?.id ?? cursors.after ?? null,
    older: rows.length > limit ? (events.at(-1)?.id ?? null) : null,
  };
}
