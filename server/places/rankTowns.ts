import type { IndexedTown, PlaceIndex } from './placeIndex';
import { nameKey, soundKey, standsFor } from './words';

/** What each kind of fit adds to a town's weight. One point is worth ten times the population. */
const FIT = {
  wholeName: 3,
  /** "Florida" means the state's cities sooner than the village of that name. */
  regionAlone: 2,
  startOfName: 1.5,
  /** After a whole name. After part of one, "new or" more likely begins New Orleans. */
  wholeRegion: 2,
  startOfRegion: -1.5,
  /** The words are all there, in some other order. */
  scattered: -0.5,
};

/** A shorter sound is shared by too many names to be a guess at one. */
const SHORTEST_SOUND = 3;

const begins = (typed: readonly string[], words: readonly string[]): boolean =>
  typed.every((each, index) => standsFor(each, words[index]));

/** The best fit over each way to read `typed` as a name and then a region. */
function fitOf(town: IndexedTown, typed: readonly string[], keyOf = nameKey): number {
  const nameWords = town.nameWords.split(' ');
  const regionWords = town.regionWords.split(' ');
  const state = town.state?.toLowerCase();

  const fits = typed.map((_word, last) => {
    const name = typed.slice(0, last + 1);
    const region = typed.slice(last + 1);
    const isWhole = keyOf(name) === keyOf(nameWords);
    if (!isWhole && !begins(name, nameWords)) return FIT.scattered;

    const nameFit = isWhole ? FIT.wholeName : FIT.startOfName;
    if (region.length === 0) return nameFit;
    if (region.join('') === state || nameKey(region) === nameKey(regionWords))
      return nameFit + (isWhole ? FIT.wholeRegion : FIT.startOfRegion);
    return begins(region, regionWords) ? nameFit + FIT.startOfRegion : FIT.scattered;
  });
  return Math.max(...fits, nameKey(typed) === nameKey(regionWords) ? FIT.regionAlone : -Infinity);
}

function ranked(towns: IndexedTown[], typed: readonly string[], keyOf = nameKey): IndexedTown[] {
  const distinct = new Map(towns.map((town) => [`${town.name} ${town.lat} ${town.lon}`, town]));
  return [...distinct.values()]
    .map((town) => ({ town, rank: town.weight + fitOf(town, typed, keyOf) }))
    .sort((a, b) => b.rank - a.rank)
    .map(({ town }) => town);
}

/** The towns whose whole name `typed` starts with. */
function namesakes(index: PlaceIndex, typed: readonly string[]): IndexedTown[] {
  return typed.flatMap((_word, last) => index.named(typed.slice(0, last + 1)));
}

/** The towns of the likeliest name that `typed` misspells. */
function soundalikes(index: PlaceIndex, typed: readonly string[]): IndexedTown[] {
  const alike = typed
    .map((_word, last) => typed.slice(0, last + 1))
    .filter((name) => soundKey(name).length >= SHORTEST_SOUND)
    .flatMap((name) => index.soundingLike(name))
    .filter((town) => fitOf(town, typed, soundKey) > FIT.scattered);
  const guesses = ranked(alike, typed, soundKey);
  return guesses.filter(({ nameWords }) => nameWords === guesses[0]?.nameWords);
}

/** The towns that `typed` names or begins to name, best first. */
export function rankTowns(index: PlaceIndex, typed: readonly string[]): IndexedTown[] {
  if (typed.length === 0) return [];
  const named = namesakes(index, typed);
  const fitting = [
    ...named.filter((town) => fitOf(town, typed) > FIT.scattered),
    ...index.holding(typed),
  ];
  if (fitting.length > 0) return ranked(fitting, typed);

  const misspelled = soundalikes(index, typed);
  // "Toronto, Ontario" has a region that the index lacks, and its name still counts.
  return misspelled.length > 0 ? misspelled : ranked(named, typed);
}

/** The towns named by the longest ending of `words` that names any, as an address's does. */
export function townsAtEnd(index: PlaceIndex, words: readonly string[]): IndexedTown[] {
  if (words.length === 0) return [];
  const towns = namesakes(index, words).filter((town) => fitOf(town, words) >= FIT.wholeName);
  return towns.length > 0 ? ranked(towns, words) : townsAtEnd(index, words.slice(1));
}
