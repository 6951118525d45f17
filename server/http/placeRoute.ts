import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

import { QUERY_LIMIT } from '@/core/placeSearch';
import type { PlaceFinder } from '@/server/places/search';

import { checked } from './refusal';

const querySchema = z.object({
  q: z
    .string('Expected one text to search for')
    .trim()
    .max(QUERY_LIMIT, `Expected at most ${QUERY_LIMIT} characters`),
});

export function addPlaceRoute(app: FastifyInstance, places: PlaceFinder): void {
  app.get('/places', async (request) => places.search(checked(querySchema, request.query).q));
}
