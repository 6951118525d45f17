import type { Database } from 'better-sqlite3';

import type { Place, Point, Position } from '@/core/places';

export interface PlaceRow extends Position {
  pk: number;
  install: number;
  id: string;
  active: 0 | 1;
  cell: string | null;
  timeZone: string | null;
  /** The forecast zone that the current-position place left, until its new one is known. */
  movedFromZone: string | null;
  resolveAt: number;
}

export interface PlaceTable {
  find(place: number): PlaceRow | undefined;
  of(install: number): PlaceRow[];
  dueForResolving(now: number): number[];
  save(install: number, place: Place, active: boolean): number;
  remove(place: number): void;
  /** Forgets where a moved place was. `following` keeps its zone, to compare with the new one. */
  unresolve(place: number, following: boolean): void;
  resolve(place: number, point: Point, againAt: number): void;
  postpone(place: number, until: number): void;
  /** Has the cell's places resolved again, now that the cell has no forecast. */
  doubt(cell: string): void;
  /** Has the place compared with the hazards already running. */
  markUnmatched(place: number): void;
}

export function placeTable(db: Database): PlaceTable {
  const find = db.prepare<[number], PlaceRow>('SELECT * FROM places WHERE pk = ?');
  const of = db.prepare<[number], PlaceRow>('SELECT * FROM places WHERE install = ?');
  const due = db
    .prepare<[number], number>(
      'SELECT pk FROM places WHERE resolveAt <= ? ORDER BY cell IS NOT NULL, resolveAt LIMIT 1000',
    )
    .pluck();
  const upsert = db
    .prepare<[object], number>(
      `
    INSERT INTO places (install, id, name, lat, lon, active)
    VALUES (@install, @id, @name, @lat, @lon, @active)
    ON CONFLICT (install, id) DO UPDATE SET name = @name, lat = @lat, lon = @lon, active = @active
    RETURNING pk`,
    )
    .pluck();
  const remove = db.prepare('DELETE FROM places WHERE pk = ?');
  const unresolve = db.prepare(`
    UPDATE places SET cell = NULL, timeZone = NULL, forecastZone = NULL, resolveAt = 0,
      movedFromZone = iif(?, coalesce(movedFromZone, forecastZone), NULL)
    WHERE pk = ?`);
  const resolve = db.prepare(`
    UPDATE places SET cell = ?, timeZone = ?, forecastZone = ?, movedFromZone = NULL, resolveAt = ?
    WHERE pk = ?`);
  const clearZones = db.prepare('DELETE FROM placeZones WHERE place = ?');
  const addZone = db.prepare('INSERT OR IGNORE INTO placeZones (zone, place) VALUES (?, ?)');
  const postpone = db.prepare('UPDATE places SET resolveAt = ? WHERE pk = ?');
  const doubt = db.prepare('UPDATE places SET resolveAt = 0 WHERE cell = ?');
  const markUnmatched = db.prepare('INSERT OR IGNORE INTO unmatchedPlaces (place) VALUES (?)');

  return {
    find: (place) => find.get(place),
    of: (install) => of.all(install),
    dueForResolving: (now) => due.all(now),
    save: (install, place, active) =>
      Number(upsert.get({ ...place, install, active: Number(active) })),
    remove: (place) => remove.run(place),
    unresolve(place, following) {
      unresolve.run(Number(following), place);
      clearZones.run(place);
    },
    resolve(place, { cell, timeZone, forecastZone, zones }, againAt) {
      resolve.run(cell, timeZone, forecastZone, againAt, place);
      clearZones.run(place);
      for (const zone of zones) addZone.run(zone, place);
    },
    postpone: (place, until) => postpone.run(until, place),
    doubt: (cell) => doubt.run(cell),
    markUnmatched: (place) => markUnmatched.run(place),
  };
}
