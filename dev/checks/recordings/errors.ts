import assert from 'node:assert/strict';
import { test } from 'node:test';

import Fastify from 'fastify';

import { failureKind } from '@/core/failure';
import { answerWith } from '@/dev/weather/faults';
import { createNwsClient } from '@/services/nws/client';
import { refreshForecast } from '@/services/refreshForecast';

import { namesIn, recordedPlace, textOf } from './files';

/** Any other body ends as the source being down, which leaves the cache on the screen. */
const OUTCOMES: Record<string, string> = {
  '200-points-null-grid.EDITED.json': 'noForecast',
  '301-too-many-decimals.json': 'a forecast',
  '301-trailing-zero.json': 'a forecast',
  '404-marine.json': 'noForecast',
  '404-outside-coverage.json': 'outsideCoverage',
};

for (const name of namesIn('nws/errors')) {
  const expected = OUTCOMES[name] ?? 'sourceDown';
  test(`${name} ends in ${expected}`, async () => {
    const { position, at, routes } = recordedPlace('wahoo-ne');
    const failing = /marine|503/.test(name) ? '/gridpoints' : `/points/${position.lat}`;
    const answer = {
      status: parseInt(name),
      type: name.endsWith('html') ? 'text/html' : 'application/problem+json',
      body: textOf(`nws/errors/${name}`),
    };
    const app = Fastify().addHook('onRequest', async ({ url }, reply) => {
      if (url.startsWith(failing))
        return answerWith(reply.header('Location', '/points/1,1'), answer);
    });
    const baseUrl = await app.register(routes).listen({ host: '127.0.0.1', port: 0 });

    const outcome = await refreshForecast(
      createNwsClient({ baseUrl, backoffMs: 1 }),
      position,
      null,
      at,
    ).then(() => 'a forecast', failureKind);
    await app.close();
    assert.equal(outcome, expected);
  });
}
