import { numeral } from '@/core/numbers';
import { kilometresBetween, type Position } from '@/core/places';
import type { Findings, FoundPlace } from '@/core/placeSearch';
import { joined } from '@/core/text';
import type { Log } from '@/server/context';
import type { AddressFinder } from '@/services/census';
import { statusOf } from '@/services/http';

import { openPlaceIndex, type PlaceIndex, type Town, type ZipCode } from './placeIndex';
import { readQuery, type Query } from './query';
import { rankTowns, townsAtEnd } from './rankTowns';

const MOST_RESULTS = 10;

function asFound(place: Town | ZipCode): FoundPlace {
  const { name, region, state, lat, lon } = place;
  return {
    name,
    region: 'zip' in place ? `${region} ${place.zip}` : region,
    lat,
    lon,
    label: joined([name, state], ', '),
    inUs: state !== null,
  };
}

function spotAt(index: PlaceIndex, position: Position): FoundPlace {
  const name = `${numeral(position.lat, 4)}, ${numeral(position.lon, 4)}`;
  const [nearest] = index
    .around(position)
    .map((town) => ({ town, km: kilometresBetween(town, position) }))
    .sort((a, b) => a.km - b.km);
  const region = nearest ? `Near ${nearest.town.name}, ${nearest.town.region}` : 'Coordinates';
  return { name, region, ...position };
}

function lookUp(index: PlaceIndex, query: Query): FoundPlace[] {
  if (query.kind === 'coordinates') return [spotAt(index, query.position)];
  const zipCodes = query.zip ? index.zipCodes(query.zip, MOST_RESULTS) : [];
  if (zipCodes.length > 0) return zipCodes.map(asFound);
  const named = query.kind === 'town' ? rankTowns(index, query.town) : [];
  const towns = named.length > 0 ? named : townsAtEnd(index, query.town);
  return towns.slice(0, MOST_RESULTS).map(asFound);
}

export interface PlaceFinder {
  search(text: string): Promise<Findings>;
  close(): void;
}

/** The index is opened by the first search, so that alerts run even without it. */
export function createPlaceFinder(
  indexPath: string,
  addresses: AddressFinder,
  log: Log,
): PlaceFinder {
  let index: PlaceIndex | undefined;
  return {
    async search(text) {
      const query = readQuery(text);
      const places = lookUp((index ??= openPlaceIndex(indexPath)), query);
      if (query.kind !== 'address') return { places };
      try {
        return { places: [...(await addresses.find(text)), ...places].slice(0, MOST_RESULTS) };
      } catch (error) {
        // The error itself holds the address.
        log.warn({ status: statusOf(error) }, 'The address geocoder failed');
        return { places, addressSearchDown: true };
      }
    },
    close: () => index?.close(),
  };
}
