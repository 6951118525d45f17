import type { Database } from 'better-sqlite3';

import type { QuietHours } from '@/core/alerts/quietHours';
import type { AlertState } from '@/core/alerts/schema';
import type { Rule } from '@/core/alerts/types';

/** As little of an alert as a check needs to tell whether anything changes. */
export interface Watch extends Rule {
  cell: string;
  install: number;
  /** Its position in the install's list: a smaller key than its id. */
  slot: number;
  state: AlertState;
}

export interface AlertDetails extends QuietHours {
  id: string;
  place: number;
  /** The event of its last trigger. */
  event: number | null;
}

export interface AlertRow extends Watch, AlertDetails {
  /** Switched on and not suspended. */
  watched: number;
  /** When it needs a look between checks: on being saved, and when its quiet hours end. */
  dueAt: number | null;
  triggeredAt: number | null;
}

export interface AlertTable {
  of(install: number): AlertRow[];
  replace(install: number, alerts: readonly AlertRow[]): void;
  watchedCells(): string[];
  dueCells(now: number): string[];
  watchesIn(cell: string): Watch[];
  dueIn(cell: string, now: number): (AlertRow & { phoneZone: string })[];
  details(watch: Watch): AlertDetails;
  trigger(watch: Watch, event: number, now: number): void;
  rearm(watch: Watch): void;
  setDue(watch: Watch, dueAt: number | null): void;
}

type Key = [cell: string, install: number, slot: number];

/** The driver passes values to an SQL function in half the time that it takes to build rows. */
function watchReader(db: Database): (cell: string) => Watch[] {
  let cell = '';
  let watches: Watch[] = [];
  db.function('collectWatch', (install, slot, type, threshold, windowHours, state) => {
    watches.push({ cell, install, slot, type, threshold, windowHours, state } as Watch);
  });
  const collect = db
    .prepare<[string]>(
      `
    SELECT count(collectWatch(install, slot, type, threshold, windowHours, state))
    FROM alerts WHERE cell = ?`,
    )
    .pluck();
  return (wanted) => {
    [cell, watches] = [wanted, []];
    collect.get(cell);
    return watches;
  };
}

export function alertTable(db: Database): AlertTable {
  const byKey = 'WHERE cell = ? AND install = ? AND slot = ?';
  const of = db.prepare<[number], AlertRow>('SELECT * FROM alerts WHERE install = ?');
  const clear = db.prepare('DELETE FROM alerts WHERE install = ?');
  const insert = db.prepare<[AlertRow]>(`
    INSERT INTO alerts VALUES (@cell, @install, @slot, @type, @threshold, @windowHours, @state, @id,
      @place, @watched, @quietStart, @quietEnd, @dueAt, @triggeredAt, @event)`);
  const watchedCells = db
    .prepare<[], string>("SELECT DISTINCT cell FROM alerts WHERE cell > ''")
    .pluck();
  const dueCells = db
    .prepare<[number], string>(
      "SELECT DISTINCT cell FROM alerts INDEXED BY alertsDue WHERE dueAt <= ? AND cell != ''",
    )
    .pluck();
  const dueIn = db.prepare<[string, number], AlertRow & { phoneZone: string }>(`
    SELECT alerts.*, phoneZone FROM alerts JOIN installs ON installs.pk = install
    WHERE cell = ? AND dueAt <= ?`);
  const details = db.prepare<Key, AlertDetails>(
    `SELECT id, place, quietStart, quietEnd, event FROM alerts ${byKey}`,
  );
  const trigger = db.prepare(
    `UPDATE alerts SET state = 'triggered', event = ?, triggeredAt = ? ${byKey}`,
  );
  const rearm = db.prepare(`UPDATE alerts SET state = 'armed' ${byKey}`);
  const setDue = db.prepare(`UPDATE alerts SET dueAt = ? ${byKey}`);

  return {
    of: (install) => of.all(install),
    replace(install, alerts) {
      clear.run(install);
      for (const alert of alerts) insert.run(alert);
    },
    watchedCells: () => watchedCells.all(),
    dueCells: (now) => dueCells.all(now),
    watchesIn: watchReader(db),
    dueIn: (cell, now) => dueIn.all(cell, now),
    details({ cell, install, slot }) {
      const row = details.get(cell, install, slot);
      if (!row) throw new Error('A watch was used outside the transaction that read it');
      return row;
    },
    trigger: ({ cell, install, slot }, event, now) => trigger.run(event, now, cell, install, slot),
    rearm: ({ cell, install, slot }) => rearm.run(cell, install, slot),
    setDue: ({ cell, install, slot }, dueAt) => setDue.run(dueAt, cell, install, slot),
  };
}
