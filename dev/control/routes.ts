import { readFileSync } from 'node:fs';

import type { FastifyPluginAsync } from 'fastify';
import { z } from 'zod';

import type { Counts } from '@/dev/appAdapters';
import { SAMPLE_PLANS } from '@/dev/localStore';
import { checked, Refusal } from '@/server/http/refusal';

import { actionsOf, type Controlled } from './actions';

const hoursSchema = z.object({
  field: z.enum(['tempF', 'windMph', 'precipPct', 'humidityPct', 'skyPct', 'visibilityMi']),
  value: z.coerce.number(),
  inHours: z.coerce.number().int().min(0).max(170),
  count: z.coerce.number().int().min(1).max(170),
});

/** The control page, and the sample store as a phone's adapter calls it. */
export function controlRoutes(controlled: Controlled): FastifyPluginAsync {
  const { weather, store, push } = controlled;

  function whenOpen<Value>(answer: () => Value): Value {
    if (store.mood === 'fails') throw new Refusal(503, 'The sample store is failing');
    return answer();
  }

  return async (app) => {
    app.get('/', async (_request, reply) =>
      reply.type('text/html').send(readFileSync('dev/control/page.html')),
    );
    app.get('/state', async () => ({
      actions: actionsOf(controlled),
      pushes: push.sent.slice(-20).reverse(),
    }));
    app.get('/counts', async (): Promise<Counts> => ({
      pushes: push.sent.length,
      storeChanges: store.changes,
    }));

    app.post('/actions', async ({ body }) => {
      const { label } = checked(z.object({ label: z.string() }), body);
      const action = Object.values(actionsOf(controlled))
        .flat()
        .find((each) => each.label === label);
      if (!action) throw new Refusal(404, 'No such action');
      await action.run();
      return {};
    });
    app.post('/hours', async ({ body }) => {
      const { field, value, inHours, count } = checked(hoursSchema, body);
      weather.setHours(inHours, { [field]: value }, count);
      return {};
    });

    app.get('/store/plans', async () => (store.mood === 'unavailable' ? [] : SAMPLE_PLANS));
    app.get('/store/entitlement', async () => store.entitlement);
    app.post('/store/restore', async () => whenOpen(() => store.entitlement));
    app.post<{ Params: { planId: string } }>('/store/purchase/:planId', async ({ params }) =>
      whenOpen(() => (store.mood === 'cancels' ? null : store.grant(params.planId))),
    );
  };
}
