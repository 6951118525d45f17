import type { Database } from 'better-sqlite3';

import type { Gravity } from '@/core/hazards/lifeCycle';
import { officialAlertSchema, type HazardMessage } from '@/core/hazards/schema';

export interface MessageRow {
  pk: number;
  id: string;
  event: string;
  hazardKey: string;
  /** When a good feed first lacked it. Null while it is listed. */
  unlistedAt: number | null;
}

export interface HazardTable {
  listed(): MessageRow[];
  find(id: string): MessageRow | undefined;
  add(message: HazardMessage, hazardKey: string): number;
  setUnlisted(message: number, at: number | null): void;
  told(hazardKey: string, place: number): Gravity | undefined;
  tell(message: number, place: number, gravity: Gravity): void;
  /** Forgets who was told of messages that left the feed before `before`. */
  forgetTold(before: number): void;
  prune(before: number): void;
}

const READABLE_FIELDS = Object.keys(officialAlertSchema.shape);

export function hazardTable(db: Database): HazardTable {
  const select = 'SELECT pk, id, event, hazardKey, unlistedAt FROM hazardMessages';
  const listed = db.prepare<[], MessageRow>(`${select} WHERE unlistedAt IS NULL`);
  const find = db.prepare<[string], MessageRow>(`${select} WHERE id = ?`);
  const add = db.prepare(
    'INSERT INTO hazardMessages (id, event, hazardKey, json) VALUES (?, ?, ?, ?)',
  );
  const setUnlisted = db.prepare('UPDATE hazardMessages SET unlistedAt = ? WHERE pk = ?');
  const told = db.prepare<[string, number], Gravity>(`
    SELECT max(severity) AS severity, max(threat) AS threat
    FROM hazardMessages CROSS JOIN hazardsTold ON message = pk
    WHERE hazardKey = ? AND place = ? HAVING count(*) > 0`);
  const tell = db.prepare('INSERT OR REPLACE INTO hazardsTold VALUES (?, ?, ?, ?)');
  const forgetTold = db.prepare(`
    DELETE FROM hazardsTold WHERE message IN (
      SELECT pk FROM hazardMessages WHERE unlistedAt < ?)`);
  const prune = db.prepare('DELETE FROM hazardMessages WHERE unlistedAt < ?');

  return {
    listed: () => listed.all(),
    find: (id) => find.get(id),
    add: (message, hazardKey) =>
      Number(
        add.run(message.id, message.event, hazardKey, JSON.stringify(message, READABLE_FIELDS))
          .lastInsertRowid,
      ),
    setUnlisted: (message, at) => setUnlisted.run(at, message),
    told: (hazardKey, place) => told.get(hazardKey, place),
    tell: (message, place, { severity, threat }) => tell.run(message, place, severity, threat),
    forgetTold: (before) => forgetTold.run(before),
    prune: (before) => prune.run(before),
  };
}
