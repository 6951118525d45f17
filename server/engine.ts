import { setTimeout as sleep } from 'node:timers/promises';

import pLimit from 'p-limit';

import { DAY, HOUR, SECOND } from '@/core/time/durations';

import { createCustomCheck } from './checks/customCheck';
import { createOfficialCheck } from './checks/officialCheck';
import { createPlaceResolver } from './checks/placeResolver';
import type { Context } from './context';
import { createOutbox } from './delivery/outbox';
import { createRelevance, type Relevance } from './delivery/relevance';
import { verifyDueReceipts } from './installs/subscriptions';
import type { CheckName } from './store/checks';

const HISTORY_LIFE = 90 * DAY;

/** The server's own work: the two checks, delivery and upkeep. */
export interface Engine {
  /** Runs everything at once, and from then on by the clock. */
  start(): void;
  /** Runs everything once, and waits for its pushes. */
  runOnce(): Promise<void>;
  /** Does what falls due between checks, such as a new alert or the end of quiet hours. */
  runDue(): Promise<void>;
  /** Starts on an install's new places and alerts, without making its request wait. */
  attendTo(install: number): void;
  /** Waits for the work under way. With `start`, that is until the server stops. */
  settled(): Promise<void>;
  relevance: Relevance;
}

export function createEngine(context: Context): Engine {
  const { store, now, timing, log, stopping } = context;
  const underWay = new Set<Promise<unknown>>();

  function report(err: unknown): false {
    log.error({ err }, 'A background task failed');
    return false;
  }

  function inBackground(task: () => Promise<unknown>): void {
    const running: Promise<unknown> = task()
      .catch(report)
      .finally(() => underWay.delete(running));
    underWay.add(running);
  }

  async function settled(): Promise<void> {
    while (underWay.size) await Promise.all(underWay);
  }

  const deliverSoon = (): void => inBackground(deliver);
  const custom = createCustomCheck(context, deliverSoon);
  const official = createOfficialCheck(context, deliverSoon);
  const relevance = createRelevance(context, official);
  const deliver = createOutbox(context, relevance);
  const resolvePlaces = createPlaceResolver(context);

  function exclusive(name: CheckName, check: () => Promise<boolean>): () => Promise<boolean> {
    const oneAtATime = pLimit(1);
    return () =>
      oneAtATime(async () => {
        const succeeded = await check();
        if (succeeded) store.checks.recordSuccess(name, now());
        return succeeded;
      });
  }
  const checkCustom = exclusive('custom', custom.runAll);
  const checkOfficial = exclusive('official', official.run);
  const verifyReceipts = (): Promise<void> => verifyDueReceipts(context);

  async function lookAtNewcomers(): Promise<void> {
    official.welcomeNewPlaces();
    inBackground(custom.runDue);
  }

  async function resolveAndLook(places: readonly number[]): Promise<void> {
    await resolvePlaces(places);
    await lookAtNewcomers();
  }
  const resolveDue = (): Promise<void> => resolveAndLook(store.places.dueForResolving(now()));

  async function prune(): Promise<void> {
    store.transact(() => {
      store.events.prune(now() - HISTORY_LIFE);
      store.hazards.prune(now() - HISTORY_LIFE);
      store.checks.pruneCells(now() - HISTORY_LIFE);
    });
  }

  /** A task that fails, or answers false, comes round again sooner. */
  function every(intervalMs: number, task: () => Promise<unknown>): void {
    inBackground(async () => {
      while (!stopping.aborted) {
        const began = performance.now();
        const failed = (await task().catch(report)) === false;
        const wait = failed
          ? Math.min(timing.retryMs, intervalMs)
          : intervalMs - (performance.now() - began);
        await sleep(Math.max(wait, 0), null, { signal: stopping }).catch(() => null);
      }
    });
  }

  return {
    start() {
      const tick = timing.retryMs / 4;
      every(tick, verifyReceipts);
      every(timing.officialMs, checkOfficial);
      every(timing.evaluateMs, checkCustom);
      every(tick, async () => resolveDue());
      every(tick, lookAtNewcomers);
      every(Math.min(tick, SECOND), deliver);
      every(HOUR, prune);
    },

    async runOnce() {
      await verifyReceipts();
      await resolvePlaces(store.places.dueForResolving(now()));
      await Promise.all([checkOfficial(), checkCustom(), prune()]);
      await deliver();
    },

    async runDue() {
      await verifyReceipts();
      await resolvePlaces(store.places.dueForResolving(now()));
      official.welcomeNewPlaces();
      await custom.runDue();
      await deliver();
    },

    attendTo(install) {
      const unresolved = store.places.of(install).filter(({ resolveAt }) => resolveAt <= now());
      // A polygon needs no look-up, so a place hears of a warning even while look-ups fail.
      inBackground(lookAtNewcomers);
      if (unresolved.length) inBackground(() => resolveAndLook(unresolved.map(({ pk }) => pk)));
    },

    settled,
    relevance,
  };
}
