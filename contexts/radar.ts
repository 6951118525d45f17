import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { failureKind, type FailureKind } from '@/core/failure';
import type { RadarRegion } from '@/core/radar/regions';
import { chosenSource, RADAR_SOURCES } from '@/core/radar/sources';
import { MINUTE } from '@/core/time/durations';
import { now } from '@/device/clock';
import { connectionTo, online } from '@/device/connections';
import { createRadarClient, RADAR_URL, type RadarLoop } from '@/services/radar/client';

import { useNow } from './clock';
import { usePreference } from './preferences';

/** The service adds a frame about this often. */
const REFRESH_INTERVAL = 2 * MINUTE;
/** The service answers a time that it has dropped with another frame, so an old list would lie. */
const LIST_LIFE = 10 * MINUTE;

export interface RadarState extends RadarLoop {
  /** Why there are no frames. With neither, they are loading. */
  failure: FailureKind | null;
  chooseSource(id: string): void;
  retry(): void;
}

/** The chosen source's last two hours over a region, kept fresh while it is in use. */
export function useRadar(region: RadarRegion): RadarState {
  const [sourceId, chooseSource] = usePreference('radarSourceId');
  const isOnline = useStore(online);
  const time = useNow();
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['radar', region.id, sourceId],
    async queryFn({ signal }) {
      const connection = connectionTo(process.env.EXPO_PUBLIC_RADAR_URL || RADAR_URL);
      const loop = await createRadarClient({ ...connection, signal }).loop(region, sourceId);
      return { ...loop, fetchedAt: now() };
    },
    refetchInterval: REFRESH_INTERVAL,
  });

  const offered = data?.offered ?? RADAR_SOURCES;
  const lastFailure = error && !isFetching ? failureKind(error) : null;
  return {
    offered,
    source: chosenSource(sourceId, offered),
    frames: data && !error && time - data.fetchedAt < LIST_LIFE ? data.frames : [],
    failure: isOnline ? lastFailure : 'offline',
    chooseSource,
    retry: () => void refetch(),
  };
}
