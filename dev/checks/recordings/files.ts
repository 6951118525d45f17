import { readdirSync, readFileSync } from 'node:fs';
import { resolve } from 'node:path';

import { parse } from 'csv-parse/sync';

import { openRecording, type Recording } from '@/dev/replay/recording';

const [folder] = process.argv.slice(2);
if (!folder) throw new Error('Usage: npm run check:recordings -- FOLDER');

const pathOf = (name: string): string => resolve(process.env.INIT_CWD ?? '.', folder, name);

export const namesIn = (name: string): string[] => readdirSync(pathOf(name));
export const textOf = (name: string): string => readFileSync(pathOf(name), 'utf8');
export const rowsOf = (name: string): Record<string, string>[] =>
  parse(textOf(name), { columns: true });

export const PLACES: { slug: string; clock: string }[] = JSON.parse(textOf('nws/index.json'));

export function recordedPlace(slug: string): Recording {
  return openRecording(
    pathOf(`nws/places/${slug}`),
    PLACES.find((place) => place.slug === slug)?.clock,
  );
}
