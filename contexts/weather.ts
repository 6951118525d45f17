import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useCallback, useMemo, useState } from 'react';

import { failureKind, type FailureKind } from '@/core/failure';
import { composeForecast } from '@/core/forecast/compose';
import type { Forecast, ForecastCache } from '@/core/forecast/schema';
import { hazardsInForce } from '@/core/hazards/lifeCycle';
import type { HazardMessage } from '@/core/hazards/schema';
import { positionKey, type Position } from '@/core/places';
import { MINUTE, startOfHour } from '@/core/time/durations';
import type { PositionCache } from '@/device/positionCache';

import { useNow } from './clock';
import { useDevice } from './device';

const INTERVALS = { forecast: 15 * MINUTE, hazards: 5 * MINUTE };
const RETRY_INTERVAL = MINUTE;

/** Paints what is stored at once, and fetches behind it. */
function useCached<Value>(
  kind: keyof typeof INTERVALS,
  cache: PositionCache<Value>,
  position: Position,
): UseQueryResult<Value> {
  return useQuery<Value>({
    queryKey: ['weather', positionKey(position), kind],
    queryFn: () => cache.refresh(position),
    initialData: () => cache.held(position) ?? undefined,
    initialDataUpdatedAt: 0,
    staleTime: INTERVALS[kind] / 5,
    refetchInterval: ({ state }) => (state.error ? RETRY_INTERVAL : INTERVALS[kind]),
    // A screen that shows a failure mounts parts that use the same query.
    retryOnMount: false,
  });
}

export interface ForecastState {
  /** Null while there is nothing to show: then it is loading, or `failure` says why. */
  forecast: Forecast | null;
  /** Why the last fetch failed. The cached forecast still shows. */
  failure: FailureKind | null;
}

// Every row of a list asks for its place's forecast, and they can share one.
const composed = new WeakMap<ForecastCache, { hour: number; forecast: Forecast | null }>();

function sharedForecast(cache: ForecastCache, hour: number): Forecast | null {
  const held = composed.get(cache);
  if (held?.hour === hour) return held.forecast;
  const forecast = composeForecast(cache, hour);
  composed.set(cache, { hour, forecast });
  return forecast;
}

export function useForecast(position: Position): ForecastState {
  const { data, error } = useCached('forecast', useDevice().forecasts, position);
  const hour = startOfHour(useNow());
  const forecast = data ? sharedForecast(data, hour) : null;
  return { forecast, failure: error && failureKind(error) };
}

export interface HazardState {
  /** In force, most urgent first. */
  hazards: HazardMessage[];
  /** Only `checked` makes an empty list an all-clear. */
  status: 'checked' | 'checking' | 'failed';
  checkedAt: number | null;
}

export function useHazards(position: Position): HazardState {
  const device = useDevice();
  const { data, error } = useCached('hazards', device.hazards, position);
  const zones = useCached('forecast', device.forecasts, position).data?.point.zones;
  const now = useNow();
  const isRecent = data !== undefined && Math.abs(now - data.fetchedAt) < 2 * INTERVALS.hazards;
  const checked = isRecent && !error;
  const hazards = useMemo(
    () => hazardsInForce(data?.messages ?? [], zones ?? [], now, checked),
    [data, zones, now, checked],
  );
  const unchecked = error ? 'failed' : 'checking';
  return { hazards, status: checked ? 'checked' : unchecked, checkedAt: data?.fetchedAt ?? null };
}

export interface Refresh {
  /** True only for a refresh that the user asked for. */
  refreshing: boolean;
  refresh(): void;
}

/** Fetches a place's forecast and official alerts again. */
export function useRefresh(position: Position): Refresh {
  const client = useQueryClient();
  const [refreshing, setRefreshing] = useState(false);
  const key = positionKey(position);
  const refresh = useCallback(() => {
    setRefreshing(true);
    void client
      .invalidateQueries({ queryKey: ['weather', key] })
      .finally(() => setRefreshing(false));
  }, [client, key]);
  return { refreshing, refresh };
}
