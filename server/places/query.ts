import { positionSchema, type Position } from '@/core/places';

import { wordsOf } from './words';

/** More than any town and its region have. */
const MOST_WORDS = 8;

const NICKNAMES: Record<string, string> = {
  nyc: 'new york',
  sf: 'san francisco',
  slc: 'salt lake city',
  okc: 'oklahoma city',
  philly: 'philadelphia',
  vegas: 'las vegas',
};
const NICKNAME = new RegExp(`^(${Object.keys(NICKNAMES).join('|')})\\b`);

const DEGREES = String.raw`([-+]?\d{1,3}(?:\.\d*)?)\s*°?\s*`;
const COORDINATES = new RegExp(String.raw`^\(?${DEGREES}([ns])?[\s,;]+${DEGREES}([ew])?\)?$`, 'i');

export type Query =
  | { kind: 'coordinates'; position: Position }
  /** `town` is the words that may name a town and its region; `zip` can be just the start of one. */
  | { kind: 'town' | 'address'; town: string[]; zip: string | undefined };

function positionIn(text: string): Position | undefined {
  const [, lat, northSouth, lon, eastWest] = COORDINATES.exec(text.replace(/[−–]/g, '-')) ?? [];
  const signed = (degrees: string | undefined, side = ''): number =>
    /[sw]/i.test(side) ? -Math.abs(Number(degrees)) : Number(degrees);
  return positionSchema.safeParse({ lat: signed(lat, northSouth), lon: signed(lon, eastWest) })
    .data;
}

/** Tells what kind of thing someone typed. */
export function readQuery(text: string): Query {
  const position = positionIn(text);
  if (position) return { kind: 'coordinates', position };

  const plain = wordsOf(text)
    .join(' ')
    .replace(NICKNAME, (nickname) => NICKNAMES[nickname] ?? nickname)
    .replace(/^new york (c|ci|cit|city)\b/, 'new york')
    .replace(/ (usa?|us a|united states( of america)?)$/, '');
  if (/^\d{3,4}$/.test(plain)) return { kind: 'town', town: [], zip: plain };

  const [, beforeZip = plain, zip] = /^(.*?)\b(\d{5})(?: ?\d{4})?$/.exec(plain) ?? [];
  const words = wordsOf(beforeZip);
  // In Puerto Rico the house number follows the street's name, but something always follows it.
  const isAddress = words.length >= 3 && words.slice(0, -1).some((word) => /\d[a-z]?$/.test(word));
  if (!isAddress) return { kind: 'town', town: words.slice(0, MOST_WORDS), zip };

  // A number and one word are the street, and so is a third that ends the text: "9 Main Street".
  const street = words.length > 3 || text.includes(',') ? 2 : 3;
  return { kind: 'address', town: words.slice(street).slice(-MOST_WORDS), zip };
}
