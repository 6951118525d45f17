import type { Database } from 'better-sqlite3';

import type { Bounds, ZonedPosition } from '@/core/hazards/coverage';
import type { Position } from '@/core/places';
import type { Clock } from '@/core/time/words';
import type { Units } from '@/core/units';

/** An active place, with what it takes to word a push for its owner. */
export interface Recipient {
  install: number;
  locationId: string;
  name: string;
  clock: Clock;
  units: Units;
  /** The official categories that are on, joined with commas. */
  categories: string;
}

export interface WatchedPlace extends ZonedPosition {
  pk: number;
  id: string;
}

/** Finds the places that an alert reaches. */
export interface RecipientTable {
  /** Undefined for a read-only place. */
  find(place: number): Recipient | undefined;
  inZones(zones: readonly string[]): number[];
  inBounds(bounds: Bounds): (Position & { pk: number })[];
  watched(place: number): WatchedPlace[];
  watchedBy(install: number): WatchedPlace[];
  /** Hands over, and unmarks, the places not yet compared with running hazards. */
  takeUnmatched(): WatchedPlace[];
}

type RecipientRow = [
  install: number,
  locationId: string,
  name: string,
  zone: string,
  phoneZone: string,
  hour12: number,
  temp: Units['temp'],
  speed: Units['speed'],
  distance: Units['distance'],
  categories: string,
];
type WatchedRow = Omit<WatchedPlace, 'zones'> & { zones: string | null };

export function recipientTable(db: Database): RecipientTable {
  const find = db
    .prepare<[number], RecipientRow>(
      `
    SELECT install, places.id, name, coalesce(timeZone, phoneZone), phoneZone, hour12, temp, speed,
      distance, categories
    FROM places JOIN installs ON installs.pk = install WHERE places.pk = ? AND active`,
    )
    .raw();
  const inZones = db
    .prepare<[string], number>(
      'SELECT DISTINCT place FROM placeZones WHERE zone IN (SELECT value FROM json_each(?))',
    )
    .pluck();
  const inBounds = db.prepare<[Bounds], Position & { pk: number }>(`
    SELECT pk, lat, lon FROM places
    WHERE lat BETWEEN @south AND @north AND lon BETWEEN @west AND @east`);
  const clearUnmatched = db.prepare('DELETE FROM unmatchedPlaces');

  function watchedWhere(condition: string): (...values: number[]) => WatchedPlace[] {
    const select = db.prepare<number[], WatchedRow>(`
      SELECT pk, id, lat, lon, (SELECT group_concat(zone) FROM placeZones WHERE place = pk) AS zones
      FROM places WHERE active AND ${condition}`);
    return (...values) =>
      select.all(...values).map((row) => ({ ...row, zones: row.zones?.split(',') ?? [] }));
  }
  const unmatched = watchedWhere('pk IN unmatchedPlaces');

  return {
    find(place) {
      const row = find.get(place);
      if (!row) return undefined;
      const [
        install,
        locationId,
        name,
        zone,
        phoneZone,
        hour12,
        temp,
        speed,
        distance,
        categories,
      ] = row;
      const clock = { zone, phoneZone, hour12: hour12 === 1 };
      return { install, locationId, name, clock, units: { temp, speed, distance }, categories };
    },
    inZones: (zones) => inZones.all(JSON.stringify(zones)),
    inBounds: (bounds) => inBounds.all(bounds),
    watched: watchedWhere('pk = ?'),
    watchedBy: watchedWhere('install = ?'),
    takeUnmatched() {
      const places = unmatched();
      clearUnmatched.run();
      return places;
    },
  };
}
