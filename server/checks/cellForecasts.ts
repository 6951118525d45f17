import pLimit from 'p-limit';
import pMemoize from 'p-memoize';

import { failureKind } from '@/core/failure';
import { isStale } from '@/core/forecast/compose';
import type { CellForecast } from '@/core/forecast/fields';
import { HOUR } from '@/core/time/durations';
import type { Context } from '@/server/context';
import type { KnownCell } from '@/server/store/checks';

export const FORECASTS_AT_ONCE = 8;

/** How long the last good forecast may still trigger alerts while the source fails. */
const CACHE_LIFE = 6 * HOUR;

export interface CellWeather {
  cell: string;
  forecast: CellForecast;
  fetchedAt: number;
  /** Just fetched, under a day old and the newest seen: only then can it re-arm an alert. */
  current: boolean;
}

export interface CellForecasts {
  /** Asks the source, and falls back on the cache. Null if neither has anything usable. */
  fetch(known: KnownCell): Promise<CellWeather | null>;
  /** The same, but a forecast fetched moments ago will do. */
  recent(known: KnownCell): Promise<CellWeather | null>;
  dropExpired(): void;
}

/** A forecast dated in the future must not make every real one look overtaken. */
export function issueTime({ forecast, fetchedAt }: CellWeather): number {
  return Math.min(forecast.issuedAt, fetchedAt);
}

export function createCellForecasts({ store, weather, now, timing }: Context): CellForecasts {
  const cache = new Map<string, CellWeather>();
  const limit = pLimit(FORECASTS_AT_ONCE);

  async function fetchNewest(known: KnownCell): Promise<CellForecast | null> {
    const { cell, issuedAt } = known;
    try {
      const forecast = await limit(() => weather.gridSeries(cell, known, now()));
      const isEmpty = Object.values(forecast.series).every(({ values }) => values.length === 0);
      const held = cache.get(cell);
      const isOvertaken = forecast.issuedAt < (held ? issueTime(held) : issuedAt);
      return isEmpty || isOvertaken ? null : forecast;
    } catch (error) {
      if (failureKind(error) === 'noForecast') store.places.doubt(cell);
      return null;
    }
  }

  // Callers that ask for a cell at the same time share one request.
  const fetch = pMemoize(
    async (known: KnownCell): Promise<CellWeather | null> => {
      const { cell } = known;
      const forecast = await fetchNewest(known);
      if (forecast) {
        const fresh = {
          cell,
          forecast,
          fetchedAt: now(),
          current: !isStale(forecast.issuedAt, now()),
        };
        cache.set(cell, fresh);
        return fresh;
      }
      const held = cache.get(cell);
      return held && now() - held.fetchedAt <= CACHE_LIFE ? { ...held, current: false } : null;
    },
    { cache: false, cacheKey: ([{ cell }]) => cell },
  );

  return {
    fetch,
    async recent(known) {
      const held = cache.get(known.cell);
      return held && now() - held.fetchedAt < timing.retryMs ? held : fetch(known);
    },
    dropExpired() {
      for (const [cell, { fetchedAt }] of cache)
        if (now() - fetchedAt > CACHE_LIFE) cache.delete(cell);
    },
  };
}
