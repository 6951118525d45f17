import Database from 'better-sqlite3';

import { alertTable, type AlertTable } from './alerts';
import { checkTable, type CheckTable } from './checks';
import { eventTable, type EventTable } from './events';
import { hazardTable, type HazardTable } from './hazards';
import { installTable, type InstallTable } from './installs';
import { MIGRATIONS } from './migrations';
import { placeTable, type PlaceTable } from './places';
import { recipientTable, type RecipientTable } from './recipients';

export interface Store {
  installs: InstallTable;
  places: PlaceTable;
  recipients: RecipientTable;
  alerts: AlertTable;
  hazards: HazardTable;
  events: EventTable;
  checks: CheckTable;
  /** Runs `work` in one transaction, which is on disk when this returns. */
  transact<Result>(work: () => Result): Result;
  close(): void;
}

function migrate(db: Database.Database): void {
  const version = Number(db.pragma('user_version', { simple: true }));
  if (version > MIGRATIONS.length) throw new Error('it was written by a newer Fairbell');
  for (const migration of MIGRATIONS.slice(version)) db.exec(migration);
  db.pragma(`user_version = ${MIGRATIONS.length}`);
}

export function openStore(path: string): Store {
  const db = new Database(path);
  db.pragma('journal_mode = WAL');
  // A commit that a power cut could undo would send its push twice.
  db.pragma('synchronous = FULL');
  db.pragma('foreign_keys = ON');
  db.transaction(migrate).immediate(db);

  const inTransaction = db.transaction((work: () => unknown) => work());
  return {
    installs: installTable(db),
    places: placeTable(db),
    recipients: recipientTable(db),
    alerts: alertTable(db),
    hazards: hazardTable(db),
    events: eventTable(db),
    checks: checkTable(db),
    transact: <Result>(work: () => Result) => inTransaction.immediate(work) as Result,
    close: () => db.close(),
  };
}
