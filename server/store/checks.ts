import type { Database } from 'better-sqlite3';

import type { Position } from '@/core/places';

export type CheckName = 'custom' | 'official';

export interface CellCheck {
  /** Of the newest forecast seen, so that an older one is known for what it is after a restart. */
  issuedAt: number;
  checkedAt: number;
}

/** Its times are 0 before its first check. */
export interface KnownCell extends CellCheck {
  /** Any place in it. */
  near: Position;
}

export interface CheckTable {
  lastSuccess(name: CheckName): number | null;
  recordSuccess(name: CheckName, now: number): void;
  ofCell(cell: string): CellCheck | undefined;
  /** Undefined once no place is in the cell. */
  describe(cell: string): KnownCell | undefined;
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
  const describe = db
    .prepare<
      [string],
      [lat: number, lon: number, issuedAt: number | null, checkedAt: number | null]
    >(
      'SELECT lat, lon, issuedAt, checkedAt FROM places LEFT JOIN cells USING (cell) WHERE cell = ?',
    )
    .raw();
  const recordCell = db.prepare(`
    INSERT INTO cells VALUES (?, ?, ?)
    ON CONFLICT DO UPDATE SET issuedAt = excluded.issuedAt, checkedAt = excluded.checkedAt`);
  const pruneCells = db.prepare('DELETE FROM cells WHERE checkedAt < ?');
  return {
    lastSuccess: (name) => lastSuccess.get(name) ?? null,
    recordSuccess: (name, now) => recordSuccess.run(name, now),
    ofCell: (cell) => ofCell.get(cell),
    describe(cell) {
      const row = describe.get(cell);
      if (!row) return undefined;
      const [lat, lon, issuedAt, checkedAt] = row;
      return { near: { lat, lon }, issuedAt: issuedAt ?? 0, checkedAt: checkedAt ?? 0 };
    },
    recordCell: (cell, { issuedAt, checkedAt }) => recordCell.run(cell, issuedAt, checkedAt),
    pruneCells: (before) => pruneCells.run(before),
  };
}
