import pMemoize from 'p-memoize';

import type { Context } from '@/server/context';
import type { EventRow } from '@/server/store/events';
import { sharedCommits } from '@/server/store/sharedCommits';

import { attemptPush } from './attempt';
import type { Relevance } from './relevance';

const PUSHES_AT_ONCE = 50;

/** Returns a function that sends what is due, official alerts first, until nothing is. */
export function createOutbox(context: Context, relevance: Relevance): () => Promise<void> {
  const { store, now, stopping } = context;
  const underWay = new Map<number, Promise<void>>();
  const commit = sharedCommits(store, startDue);

  function deliver(event: EventRow): void {
    const saveLate = (delivered: EventRow): Promise<void> =>
      commit(() => store.events.saveDelivery(delivered));
    const delivery = attemptPush(context, relevance, event, saveLate).then((tried) =>
      commit(() => {
        store.events.saveDelivery(tried);
        underWay.delete(event.pk);
      }),
    );
    underWay.set(event.pk, delivery);
    delivery.catch(() => underWay.delete(event.pk));
  }

  /** Each push that ends makes room for the next, so a slow one holds up no other. */
  function startDue(): void {
    for (const kind of ['official', 'custom'] as const) {
      if (stopping.aborted || underWay.size === PUSHES_AT_ONCE) return;
      store.events
        .due(kind, now(), PUSHES_AT_ONCE)
        .filter(({ pk }) => !underWay.has(pk))
        .slice(0, PUSHES_AT_ONCE - underWay.size)
        .forEach(deliver);
    }
  }

  const emptied = pMemoize(
    async (): Promise<void> => {
      while (underWay.size) await Promise.all(underWay.values());
    },
    { cache: false },
  );

  return async () => {
    startDue();
    if (underWay.size) await emptied();
  };
}
