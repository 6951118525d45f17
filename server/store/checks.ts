import type { Database } from 'better-sqlite3';

import type { Position } from '@/core/places';

export type CheckName = 'custom' | 'official';

export interface CellCheck {
  /** Of the newest forecast seen, so that an older one is known for what it is after a restart. */
  issuedAt: number;
  checkedAt: number;
}

/** A cell, with the position of any place in it and the date of its newest forecast so far. */
export interface KnownCell extends Position {
  cell: string;
  issuedAt: number;
}

export interface CheckTable {
  lastSuccess(name: CheckName): number | null;
  recordSuccess(name: CheckName, now: number): void;
  ofCell(cell: string): CellCheck | undefined;
  describe(cells: readonly string[]): KnownCell[];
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
  const describe = db.prepare<[string], KnownCell>(`
    SELECT value AS cell, lat, lon, coalesce(issuedAt, 0) AS issuedAt FROM json_each(?)
    JOIN places ON pk = (SELECT pk FROM places WHERE cell = value LIMIT 1)
    LEFT JOIN cells ON cells.cell = value`);
  const recordCell = db.prepare(`
    INSERT INTO cells VALUES (?, ?, ?)
    ON CONFLICT DO UPDATE SET issuedAt = excluded.issuedAt, checkedAt = excluded.checkedAt`);
  const pruneCells = db.prepare('DELETE FROM cells WHERE checkedAt < ?');
  return {
    lastSuccess: (name) => lastSuccess.get(name) ?? null,
    recordSuccess: (name, now) => recordSuccess.run(name, now),
    ofCell: (cell) => ofCell.get(cell),
    describe: (cells) => describe.all(JSON.stringify(cells)),
    recordCell: (cell, { issuedAt, checkedAt }) => recordCell.run(cell, issuedAt, checkedAt),
    pruneCells: (before) => pruneCells.run(before),
  };
}
