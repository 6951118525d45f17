import { existsSync, mkdirSync, renameSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import Database from 'better-sqlite3';

import type { Position } from '@/core/places';

import { nameKey, soundKey, spelledOut, wordsOf } from './words';

export interface Town extends Position {
  name: string;
  /** The state or territory, or abroad the country. */
  region: string;
  /** The postal code of the state or territory, and null abroad. */
  state: string | null;
  /** How likely it is to be the one meant, on a scale of powers of ten. */
  weight: number;
}

export interface IndexedTown extends Town {
  /** Folded, spelled out and joined by spaces. */
  nameWords: string;
  regionWords: string;
}

export interface ZipCode extends Omit<Town, 'weight'> {
  zip: string;
}

export interface PlaceIndex {
  named(words: readonly string[]): IndexedTown[];
  soundingLike(words: readonly string[]): IndexedTown[];
  /** The weightiest towns that have, in their name or region, a word for each of `words`. */
  holding(words: readonly string[]): IndexedTown[];
  around(position: Position): IndexedTown[];
  zipCodes(start: string, limit: number): ZipCode[];
  close(): void;
}

/** The package's root is one folder above the bundle, and two above this file. */
export function placeIndexPath(folder = __dirname): string {
  const isRoot = existsSync(join(folder, 'package.json')) || folder === dirname(folder);
  return isRoot ? join(folder, 'dist', 'places.db') : placeIndexPath(dirname(folder));
}

const TABLES = `
  CREATE TABLE towns (name, region, state, lat, lon, weight, key, sound, nameWords, regionWords);
  CREATE TABLE zipCodes (zip TEXT PRIMARY KEY, name, region, state, lat, lon) WITHOUT ROWID;
`;
const INDEXES = `
  CREATE INDEX townsByKey ON towns (key);
  CREATE INDEX townsBySound ON towns (sound);
  CREATE INDEX townsByPosition ON towns (lat, lon);
  CREATE VIRTUAL TABLE townWords USING fts5(
    nameWords, regionWords, state,
    content = towns, detail = none, prefix = '1 2 3 4', tokenize = 'unicode61 remove_diacritics 2'
  );
  INSERT INTO townWords (townWords) VALUES ('rebuild'), ('optimize');
`;

export function writePlaceIndex(path: string, towns: Town[], zipCodes: ZipCode[]): void {
  const db = new Database(':memory:').exec(TABLES);
  const addTown = db.prepare(
    `INSERT INTO towns VALUES
       (:name, :region, :state, :lat, :lon, :weight, :key, :sound, :nameWords, :regionWords)`,
  );
  const addZipCode = db.prepare(
    'INSERT OR IGNORE INTO zipCodes VALUES (:zip, :name, :region, :state, :lat, :lon)',
  );

  // With the weightiest first, a search can stop at its first few matches.
  for (const town of [...towns].sort((a, b) => b.weight - a.weight)) {
    const words = wordsOf(town.name);
    addTown.run({
      ...town,
      key: nameKey(words),
      sound: soundKey(words),
      nameWords: words.map(spelledOut).join(' '),
      regionWords: wordsOf(town.region).join(' '),
    });
  }
  for (const zipCode of zipCodes) addZipCode.run(zipCode);

  // A half-written file never bears the name that the server opens.
  const draft = `${path}.${process.pid}`;
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(draft, db.exec(INDEXES).serialize(), { flush: true });
  renameSync(draft, path);
  db.close();
}

export function openPlaceIndex(path: string): PlaceIndex {
  if (!existsSync(path)) throw new Error(`${path} is missing. Build it with "npm run places".`);
  const db = new Database(path, { readonly: true });
  const named = db.prepare<[string], IndexedTown>('SELECT * FROM towns WHERE key = ?');
  const sounding = db.prepare<[string], IndexedTown>('SELECT * FROM towns WHERE sound = ?');
  const holding = db.prepare<[string], IndexedTown>(
    `SELECT * FROM towns WHERE rowid IN
       (SELECT rowid FROM townWords WHERE townWords MATCH ? ORDER BY rowid LIMIT 40)`,
  );
  const around = db.prepare<Position, IndexedTown>(
    `SELECT * FROM towns
     WHERE lat BETWEEN :lat - 0.2 AND :lat + 0.2 AND lon BETWEEN :lon - 0.2 AND :lon + 0.2`,
  );
  const zipCodes = db.prepare<[string, string, number], ZipCode>(
    'SELECT * FROM zipCodes WHERE zip BETWEEN ? AND ? ORDER BY zip LIMIT ?',
  );
  return {
    named: (words) => named.all(nameKey(words)),
    soundingLike: (words) => sounding.all(soundKey(words)),
    // Words hold only letters and digits, and the quotes keep "near" or "not" from being operators.
    holding: (words) =>
      holding.all(words.map((word) => `("${word}"* OR "${spelledOut(word)}")`).join(' AND ')),
    around: ({ lat, lon }) => around.all({ lat, lon }),
    zipCodes: (start, limit) => zipCodes.all(start.padEnd(5, '0'), start.padEnd(5, '9'), limit),
    close: () => db.close(),
  };
}
