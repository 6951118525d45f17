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
  /** Never in the future, or every real forecast would look overtaken. */
  issuedAt: number;
  checkedAt: number;
  /** When the cell last had a current forecast before that, or 0. */
  previousCheckAt: number;
  /** Just fetched, under a day old and the newest seen: only then can it re-arm an alert. */
  current: boolean;
}

export interface CellForecasts {
  /** Asks the source, and falls back on the cache. Null if neither has anything usable. */
  fetch(cell: string): Promise<CellWeather | null>;
  /** The same, but a forecast fetched moments ago will do. */
  recent(cell: string): Promise<CellWeather | null>;
  dropExpired(): void;
}

export function createCellForecasts({ store, weather, now, timing }: Context): CellForecasts {
  const cache = new Map<string, CellWeather & KnownCell>();
  const limit = pLimit(FORECASTS_AT_ONCE);

  async function fetchNewest(
    cell: string,
    { near, issuedAt }: KnownCell,
  ): Promise<CellForecast | null> {
    try {
      const forecast = await limit(() => weather.gridSeries(cell, near, now()));
      const isEmpty = Object.values(forecast.series).every(({ values }) => values.length === 0);
      return isEmpty || forecast.issuedAt < issuedAt ? null : forecast;
    } catch (error) {
      if (failureKind(error) === 'noForecast') store.places.doubt(cell);
      return null;
    }
  }

  // Callers that ask for a cell at the same time share one request.
  const fetch = pMemoize(
    async (cell: string): Promise<CellWeather | null> => {
      const held = cache.get(cell);
      const known = held ?? store.checks.describe(cell);
      const forecast = known && (await fetchNewest(cell, known));
      if (forecast) {
        const fresh = {
          cell,
          near: known.near,
          forecast,
          issuedAt: Math.min(forecast.issuedAt, now()),
          checkedAt: now(),
          previousCheckAt: held?.current === false ? held.previousCheckAt : known.checkedAt,
          current: !isStale(forecast.issuedAt, now()),
        };
        cache.set(cell, fresh);
        return fresh;
      }
      return held && now() - held.checkedAt <= CACHE_LIFE ? { ...held, current: false } : null;
    },
    { cache: false },
  );

  return {
    fetch,
    async recent(cell) {
      const held = cache.get(cell);
      return held && now() - held.checkedAt < timing.retryMs ? held : fetch(cell);
    },
    dropExpired() {
      for (const [cell, { checkedAt }] of cache)
        if (now() - checkedAt > CACHE_LIFE) cache.delete(cell);
    },
  };
}
