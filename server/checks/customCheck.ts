import { setImmediate as nextTurn } from 'node:timers/promises';

import pMap from 'p-map';

import type { Context } from '@/server/context';
import { sharedCommits } from '@/server/store/sharedCommits';

import {
  createCellForecasts,
  FORECASTS_AT_ONCE,
  type CellForecasts,
  type CellWeather,
} from './cellForecasts';
import { bookNextLooks, evaluateCell } from './evaluate';

export interface CustomCheck {
  /** Evaluates every active alert. False if there were cells and none could be fetched. */
  runAll(): Promise<boolean>;
  /** Evaluates the alerts that were just saved, or whose quiet hours have just ended. */
  runDue(): Promise<void>;
}

/** Grids that arrive together would be read back to back, while phones wait for an answer. */
async function* onePerTurn<Item>(items: readonly Item[]): AsyncGenerator<Item> {
  for (const item of items) yield nextTurn(item);
}

export function createCustomCheck(context: Context, onCommit: () => void): CustomCheck {
  const { store, now, timing, log, stopping } = context;
  const forecasts = createCellForecasts(context);
  const commit = sharedCommits(store, onCommit);

  /** Fetches a few cells at a time, and commits each without waiting for the others. */
  async function forEachCell(
    cells: readonly string[],
    fetch: CellForecasts['fetch'],
    write: (cell: string, weather: CellWeather | null) => void,
  ): Promise<void> {
    const committing: Promise<unknown>[] = [];
    const failures: unknown[] = [];
    await pMap(
      onePerTurn(cells),
      async (cell) => {
        const weather = stopping.aborted ? null : await fetch(cell);
        if (stopping.aborted) return;
        const committed = commit(() => write(cell, weather));
        committing.push(committed.catch((error: unknown) => failures.push(error)));
      },
      { concurrency: FORECASTS_AT_ONCE, stopOnError: false },
    ).finally(() => Promise.all(committing));
    if (failures.length) throw failures[0];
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
