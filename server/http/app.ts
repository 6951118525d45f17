import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import Fastify, {
  LogController,
  type FastifyError,
  type FastifyInstance,
  type FastifyServerOptions,
} from 'fastify';

import { MINUTE, SECOND } from '@/core/time/durations';
import type { Settings } from '@/server/settings';

import { Refusal } from './refusal';

const BODY_LIMIT_BYTES = 512 * 1024;

export async function createHttpApp(
  settings: Settings,
  logger: FastifyServerOptions['logger'],
): Promise<FastifyInstance> {
  const app = Fastify({
    logger,
    // A request's path holds its install id, and its query what someone searched for.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: 30 * SECOND,
    trustProxy: settings.FAIRBELL_TRUSTED_PROXIES ?? false,
  });

  // Requests carry a bearer secret and no cookies, so any origin may ask.
  await app.register(cors, { methods: ['GET', 'PUT', 'DELETE'] });
  await app.register(rateLimit, { max: settings.FAIRBELL_REQUESTS_PER_MINUTE, timeWindow: MINUTE });

  app.setNotFoundHandler({ preHandler: app.rateLimit() }, async (_request, reply) =>
    reply.code(404).send({ message: 'No such route' }),
  );
  app.setErrorHandler<FastifyError>(async (error, _request, reply) => {
    const { statusCode = 500, message } = error;
    if (error instanceof Refusal) return reply.code(statusCode).send({ message, ...error.details });
    if (statusCode < 500) return reply.code(statusCode).send({ message });
    app.log.error({ err: error }, 'A request failed');
    return reply.code(500).send({ message: 'The server failed. Try again.' });
  });
  return app;
}
