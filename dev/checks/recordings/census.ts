import assert from 'node:assert/strict';
import { test } from 'node:test';

import Fastify from 'fastify';

import type { FoundPlace } from '@/core/placeSearch';
import { answerWith } from '@/dev/weather/faults';
import { createCensusClient } from '@/services/census';

import { namesIn, textOf } from './files';

const OUTAGE = 'an outage';

const OUTCOMES: Record<string, string> = {
  'error-400.json': OUTAGE,
  'match-la-fortaleza.json': '63 Cll De La Fortaleza, San Juan, PR 00901 at 18.4644, -66.1185',
  'match-locations-2017.json':
    '1600 Pennsylvania Ave NW, Washington, DC 20502 at 38.8988, -77.0353',
  'match-white-house.json': '1600 Pennsylvania Ave NW, Washington, DC 20500 at 38.8987, -77.0352',
  'match-wyoming-capitol.json': '200 W 24th St, Cheyenne, WY 82001 at 41.1399, -104.8200',
  'no-match.json': 'no address',
  'rejected.html': OUTAGE,
  // Both of its matches are one building.
  'several-matches.json': '1600 Pennsylvania Ave NW, Washington, DC 20037 at 38.8987, -77.0380',
};

const inWords = ({ name, region, lat, lon }: FoundPlace): string =>
  `${name}, ${region} at ${lat.toFixed(4)}, ${lon.toFixed(4)}`;

for (const name of namesIn('census').filter((each) => !each.endsWith('.md'))) {
  test(`${name} gives ${OUTCOMES[name]}`, async () => {
    const answer = {
      status: name.startsWith('error') ? 400 : 200,
      type: name.endsWith('html') ? 'text/html' : 'application/json',
      body: textOf(`census/${name}`),
    };
    const app = Fastify().get('/geocoder/locations/onelineaddress', async (_request, reply) =>
      answerWith(reply, answer),
    );
    const baseUrl = await app.listen({ host: '127.0.0.1', port: 0 });

    const outcome = await createCensusClient({ baseUrl, retries: 0 })
      .find('an address')
      .then(
        (found) => found.map(inWords).join('; ') || 'no address',
        () => OUTAGE,
      );
    await app.close();
    assert.equal(outcome, OUTCOMES[name]);
  });
}
