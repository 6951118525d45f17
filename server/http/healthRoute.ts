import type { FastifyInstance } from 'fastify';

import { toIso } from '@/core/time/durations';
import type { Context } from '@/server/context';
import type { CheckName } from '@/server/store/checks';

/** A check is overdue once it has missed two turns in a row. */
const OVERDUE_INTERVALS = 2.5;

export function addHealthRoute(app: FastifyInstance, { store, now, timing }: Context): void {
  const startedAt = now();

  function statusOf(
    name: CheckName,
    intervalMs: number,
  ): { succeededAt: string | null; overdue: boolean } {
    const last = store.checks.lastSuccess(name);
    return {
      succeededAt: toIso(last),
      overdue: now() - (last ?? startedAt) > OVERDUE_INTERVALS * intervalMs,
    };
  }

  app.get('/health', { config: { rateLimit: false } }, async (_request, reply) => {
    const custom = statusOf('custom', timing.evaluateMs);
    const official = statusOf('official', timing.officialMs);
    return reply.code(custom.overdue || official.overdue ? 503 : 200).send({ custom, official });
  });
}
