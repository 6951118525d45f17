import DataLoader from 'dataloader';
import pLimit from 'p-limit';

import type { Context } from '@/server/context';

import { createCellForecasts, FORECASTS_AT_ONCE, type CellWeather } from './cellForecasts';
import { bookNextLooks, evaluateCell } from './evaluate';

/** A commit waits for the disk, so cells that arrive close together share one. */
export const CELLS_PER_COMMIT = 250;
const COMMIT_DELAY_MS = 25;

export interface CustomCheck {
  /** Evaluates every active alert. False if there were cells and none could be fetched. */
  runAll(): Promise<boolean>;
  /** Evaluates the alerts that were just saved, or whose quiet hours have just ended. */
  runDue(): Promise<void>;
}

export function createCustomCheck(context: Context, onCommit: () => void): CustomCheck {
  const { store, now, timing, log, stopping } = context;
  const forecasts = createCellForecasts(context);

  const commits = new DataLoader<() => void, void>(
    async (writes) => {
      const results = store.transact(() => writes.map((write) => write()));
      onCommit();
      return results;
    },
    {
      cache: false,
      maxBatchSize: CELLS_PER_COMMIT,
      batchScheduleFn: (flush) => setTimeout(flush, COMMIT_DELAY_MS),
    },
  );

  /** Fetches a few cells at a time, and commits each without waiting for the others. */
  async function forEachCell(
    cells: readonly string[],
    fetch: (cell: string) => Promise<CellWeather | null>,
    write: (cell: string, weather: CellWeather | null) => void,
  ): Promise<void> {
    const limit = pLimit(FORECASTS_AT_ONCE);
    const outcomes = await Promise.allSettled(
      cells.map(async (cell) => {
        const weather = await limit(() => (stopping.aborted ? null : fetch(cell)));
        if (!stopping.aborted) await commits.load(() => write(cell, weather));
      }),
    );
    const failure = outcomes.find((outcome) => outcome.status === 'rejected');
    if (failure) throw failure.reason;
  }

  const underWay = new Set<string>();
  return {
    async runAll() {
      const cells = store.alerts.watchedCells();
      let fetched = 0;
      await forEachCell(cells, forecasts.fetch, (_cell, weather) => {
        if (weather) evaluateCell(store, weather, now());
        if (weather?.current) fetched++;
      });
      forecasts.dropExpired();
      log.info({ cells: cells.length, failed: cells.length - fetched }, 'Checked custom alerts');
      return cells.length === 0 || fetched > 0;
    },

    async runDue() {
      const cells = store.alerts.dueCells(now()).filter((cell) => !underWay.has(cell));
      cells.forEach((cell) => underWay.add(cell));
      try {
        await forEachCell(cells, forecasts.recent, (cell, weather) => {
          underWay.delete(cell);
          const time = now();
          if (weather) evaluateCell(store, weather, time);
          bookNextLooks(store, cell, time, weather ? null : time + timing.retryMs);
        });
      } finally {
        cells.forEach((cell) => underWay.delete(cell));
      }
    },
  };
}
