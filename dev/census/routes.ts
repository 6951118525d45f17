import type { FastifyPluginAsync } from 'fastify';

import { QUERY_LIMIT } from '@/core/placeSearch';
import { answerWith, type Fault } from '@/dev/weather/faults';
import { wordsOf } from '@/server/places/words';

/** Government buildings, as address, latitude and longitude. */
const ADDRESSES: [string, number, number][] = [
  ['1777 BROADWAY, BOULDER, CO, 80302', 40.0153, -105.2795],
  ['200 E COLFAX AVE, DENVER, CO, 80203', 39.74, -104.9848],
  ['200 W 24TH ST, CHEYENNE, WY, 82001', 41.1399, -104.82],
  ['1600 PENNSYLVANIA AVE NW, WASHINGTON, DC, 20500', 38.8987, -77.0352],
  ['63 CLL DE LA FORTALEZA, SAN JUAN, PR, 00901', 18.4644, -66.1185],
];

/** The house number and the street's own name must be there, however the rest is abbreviated. */
function isAskedFor(known: string, asked: string): boolean {
  const street = wordsOf(known.slice(0, known.indexOf(',')));
  return street.every(
    (word, index) => (index > 0 && word.length < 4) || wordsOf(asked).includes(word),
  );
}

/** How the stand-in behaves, which tests change. */
export interface SampleCensus {
  fault: Fault | null;
}

/** Stands in for the Census geocoder, with a fixed list. */
export const censusRoutes: FastifyPluginAsync<{ census: SampleCensus }> = async (
  app,
  { census },
) => {
  app.get<{ Querystring: { address?: string; benchmark?: string } }>(
    '/geocoder/locations/onelineaddress',
    async ({ query: { address = '', benchmark } }, reply) => {
      if (census.fault) return answerWith(reply, census.fault);
      const refuse = (error: string): unknown =>
        reply.code(400).send({ errors: [error], status: '400' });
      if (!benchmark) return refuse('A benchmark is required');
      if (!address.trim() || address.length > QUERY_LIMIT)
        return refuse('Address cannot be empty and cannot exceed 100 characters');

      const addressMatches = ADDRESSES.filter(([known]) => isAskedFor(known, address)).map(
        ([matchedAddress, y, x]) => ({ matchedAddress, coordinates: { x, y } }),
      );
      const input = { address: { address }, benchmark: { benchmarkName: benchmark } };
      return { result: { input, addressMatches } };
    },
  );
};
