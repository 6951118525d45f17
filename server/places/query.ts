import type { Position } from '@/core/places';

import { positionIn } from './coordinates';
import { rephrased } from './rephrase';
import { wordsOf } from './words';

/** More than any town and its region have. */
const MOST_WORDS = 8;

export type Query =
  | { kind: 'coordinates'; position: Position }
  /** `town` is the words that may name a town and its region; `zip` can be just the start of one. */
  | { kind: 'town' | 'address'; town: string[]; zip: string | undefined };

/** Tells what kind of thing someone typed. */
export function readQuery(text: string): Query {
  const position = positionIn(text);
  if (position) return { kind: 'coordinates', position };

  const plain = rephrased(text);
  if (/^\d{3,4}$/.test(plain)) return { kind: 'town', town: [], zip: plain };

  const [, beforeZip = plain, zip] = /^(.*?)\b(\d{5})(?: ?\d{4})?$/.exec(plain) ?? [];
  const words = wordsOf(beforeZip);
  // In Puerto Rico the house number follows the street's name, but something always follows it.
  const hasHouseNumber = words.slice(0, -1).some((word) => /\d[a-z]?$/.test(word));
  if (words.length < 3 || !hasHouseNumber || !/[a-z]/.test(plain)) {
    return {
      kind: 'town',
      town: words.slice(0, MOST_WORDS),
      zip: zip ?? /^\d{5}\b/.exec(plain)?.[0],
    };
  }

  // A number and one word are the street, and so is a third that ends the text: "9 Main Street".
  const street = words.length > 3 || text.includes(',') ? 2 : 3;
  return { kind: 'address', town: words.slice(street).slice(-MOST_WORDS), zip };
}
