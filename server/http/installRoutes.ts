import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';

import { installSchema } from '@/core/install';
import { idSchema } from '@/core/schemas';
import type { Context } from '@/server/context';
import { historyPage } from '@/server/delivery/history';
import type { Engine } from '@/server/engine';
import { callerWith, ownInstall, type Caller } from '@/server/installs/access';
import { saveInstall } from '@/server/installs/save';
import { standingOf } from '@/server/installs/standing';

import { checked, Refusal } from './refusal';

const paramsSchema = z.object({ id: idSchema });

const eventQuerySchema = z.object({
  after: idSchema.optional(),
  before: idSchema.optional(),
  limit: z.coerce.number().int().min(1).max(200).default(100),
});

function callerOf(request: FastifyRequest): Caller {
  const [, secret] = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '') ?? [];
  if (!secret) throw new Refusal(401, 'Send the install’s secret as "Authorization: Bearer …"');
  return callerWith(checked(paramsSchema, request.params).id, secret);
}

export function addInstallRoutes(app: FastifyInstance, context: Context, engine: Engine): void {
  const { store } = context;

  app.put('/installs/:id', async (request) => {
    const caller = callerOf(request);
    await saveInstall(context, caller, checked(installSchema, request.body));
    const install = ownInstall(store, caller);
    engine.attendTo(install.pk);
    return standingOf(store, install);
  });

  app.get('/installs/:id', async (request) =>
    standingOf(store, ownInstall(store, callerOf(request))),
  );

  app.get('/installs/:id/events', async (request) => {
    const install = ownInstall(store, callerOf(request));
    return historyPage(
      context,
      engine.relevance,
      install.pk,
      checked(eventQuerySchema, request.query),
    );
  });

  app.delete('/installs/:id', async (request, reply) => {
    store.installs.remove(ownInstall(store, callerOf(request)).pk);
    return reply.code(204).send();
  });
}
