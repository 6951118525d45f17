import type { Database } from 'better-sqlite3';

export type CheckName = 'custom' | 'official';

export interface CellCheck {
  /** Of the newest forecast seen, so that an older one is known for what it is after a restart. */
  issuedAt: number;
  checkedAt: number;
}

export interface CheckTable {
  lastSuccess(name: CheckName): number | null;
  recordSuccess(name: CheckName, now: number): void;
  ofCell(cell: string): CellCheck | undefined;
  recordCell(cell: string, check: CellCheck): void;
  pruneCells(before: number): void;
}

export function checkTable(db: Database): CheckTable {
  const lastSuccess = db
    .prepare<[string], number>('SELECT succeededAt FROM checks WHERE name = ?')
    .pluck();
  const recordSuccess = db.prepare('INSERT OR REPLACE INTO checks VALUES (?, ?)');
  const ofCell = db.prepare<[string], CellCheck>(
    'SELECT issuedAt, checkedAt FROM cells WHERE cell = ?',
  );
  const recordCell = db.prepare('INSERT OR REPLACE INTO cells VALUES (?, ?, ?)');
  const pruneCells = db.prepare('DELETE FROM cells WHERE checkedAt < ?');
  return {
    lastSuccess: (name) => lastSuccess.get(name) ?? null,
    recordSuccess: (name, now) => recordSuccess.run(name, now),
    ofCell: (cell) => ofCell.get(cell),
    recordCell: (cell, { issuedAt, checkedAt }) => recordCell.run(cell, issuedAt, checkedAt),
    pruneCells: (before) => pruneCells.run(before),
  };
}
