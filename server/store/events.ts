import { randomUUID } from 'node:crypto';

import type { Database } from 'better-sqlite3';

import type { QuietHours } from '@/core/alerts/quietHours';
import type { EventCursors } from '@/core/events';

export interface NewEvent {
  install: number;
  kind: 'custom' | 'official';
  refId: string;
  locationId: string;
  title: string;
  body: string;
  sentAt: number;
  /** A custom alert's first matching hour. */
  hour: number | null;
  /** When the weather that it tells of has passed. */
  usefulUntil: number;
  message: number | null;
}

export interface EventRow extends NewEvent, QuietHours {
  pk: number;
  id: string;
  attempts: number;
  /** It went to a push token. */
  pushed: 0 | 1;
  deliverAt: number | null;
  /** Whether the custom alert is still in the state that this event put it in. */
  isStanding: 0 | 1;
  hazardKey: string | null;
  unlistedAt: number | null;
  officialJson: string | null;
  installId: string;
  pushToken: string | null;
  platform: string;
  phoneZone: string;
}

export interface EventTable {
  /** Adds it to History and to the outbox. */
  add(event: NewEvent): number;
  /** The hours that a custom alert's event announced. */
  announced(event: number): { start: number; end: number } | undefined;
  /** Newest first. A cursor that is not one of the install's event ids is ignored. */
  page(install: number, cursors: EventCursors, limit: number): EventRow[];
  due(kind: NewEvent['kind'], now: number, limit: number): EventRow[];
  /** Stores how its delivery stands. A null `deliverAt` takes it out of the outbox for good. */
  saveDelivery(event: EventRow): void;
  prune(before: number): void;
}

export function eventTable(db: Database): EventTable {
  const select = `
    SELECT events.*, alerts.id IS NOT NULL AS isStanding, quietStart, quietEnd, hazardKey,
      unlistedAt, json AS officialJson, installs.id AS installId, pushToken, platform, phoneZone
    FROM events
    JOIN installs ON installs.pk = events.install
    LEFT JOIN hazardMessages ON hazardMessages.pk = message
    LEFT JOIN alerts ON alerts.install = events.install AND alerts.id = refId
      AND alerts.event = events.pk AND state = 'triggered'`;
  const add = db.prepare(`
    INSERT INTO events (id, install, kind, refId, locationId, title, body, sentAt, hour,
      usefulUntil, message, deliverAt)
    VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`);
  const announced = db.prepare<[number], { start: number; end: number }>(
    'SELECT hour AS start, usefulUntil AS end FROM events WHERE pk = ?',
  );
  const position = db
    .prepare<[number, string], number>(
      'SELECT pk FROM events WHERE install = ? AND id = ? ORDER BY pk DESC LIMIT 1',
    )
    .pluck();
  const page = db.prepare<[number, number, number, number], EventRow>(`${select}
    WHERE events.install = ? AND events.pk > ? AND events.pk < ? ORDER BY events.pk DESC LIMIT ?`);
  const due = db.prepare<[string, number, number], EventRow>(`${select}
    WHERE kind = ? AND deliverAt <= ? ORDER BY deliverAt LIMIT ?`);
  const saveDelivery = db.prepare(`
    UPDATE events SET deliverAt = ?, attempts = ?, pushed = ?
    WHERE pk = ? AND id = ? AND deliverAt IS NOT NULL`);
  // Events are in time order, so this reads only those that it deletes.
  const prune = db.prepare(`
    DELETE FROM events WHERE pk < coalesce(
      (SELECT pk FROM events WHERE sentAt >= ? ORDER BY pk LIMIT 1), 1e18)`);

  return {
    add: ({ install, kind, refId, locationId, title, body, sentAt, hour, usefulUntil, message }) =>
      Number(
        add.run(
          randomUUID(),
          install,
          kind,
          refId,
          locationId,
          title,
          body,
          sentAt,
          hour,
          usefulUntil,
          message,
          sentAt,
        ).lastInsertRowid,
      ),
    announced: (event) => announced.get(event),
    page(install, { after, before }, limit) {
      const at = (id: string | undefined): number | undefined =>
        id ? position.get(install, id) : undefined;
      return page.all(install, at(after) ?? 0, at(before) ?? Number.MAX_SAFE_INTEGER, limit);
    },
    due: (kind, now, limit) => due.all(kind, now, limit),
    saveDelivery: ({ pk, id, deliverAt, attempts, pushed }) =>
      saveDelivery.run(deliverAt, attempts, pushed, pk, id),
    prune: (before) => prune.run(before),
  };
}
