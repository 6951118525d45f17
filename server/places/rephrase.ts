import { wordsOf } from './words';

/** Nicknames, and well-known areas that are no town, with the town that the index has for each. */
const KNOWN_AS: Record<string, string> = {
  nyc: 'new york',
  sf: 'san francisco',
  slc: 'salt lake city',
  okc: 'oklahoma city',
  kc: 'kansas city',
  stl: 'saint louis',
  jax: 'jacksonville',
  mpls: 'minneapolis',
  pdx: 'portland',
  nola: 'new orleans',
  indy: 'indianapolis',
  philly: 'philadelphia',
  vegas: 'las vegas',
  '29 palms': 'twentynine palms',
  'cape cod': 'hyannis',
  'marthas vineyard': 'vineyard haven',
  'outer banks': 'nags head',
  'jackson hole': 'jackson wy',
  'washington state': 'seattle',
  oahu: 'honolulu',
  maui: 'kahului',
  kauai: 'lihue',
};
const NICKNAME = new RegExp(`^(${Object.keys(KNOWN_AS).join('|')})\\b`);

/** What someone typed, in the words that the index uses. */
export function rephrased(text: string): string {
  return (
    wordsOf(text)
      .join(' ')
      .replace(/^(weather|forecast)( in| for)? | (weather|forecast)$/, '')
      .replace(/^downtown /, '')
      .replace(/ (usa?|us a|united states( of america)?)$/, '')
      .replace(/ (uk|(?<!new )england)$/, ' united kingdom')
      .replace(/ (bc|british columbia)$/, ' canada')
      .replace(NICKNAME, (nickname) => KNOWN_AS[nickname] ?? nickname)
      // Only by itself, since La Crosse begins the same way.
      .replace(/^la( ca| california)?$/, 'los angeles ca')
      .replace(/^new york (c|ci|cit|city)\b/, 'new york')
  );
}
