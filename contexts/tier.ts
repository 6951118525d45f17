import { useMemo } from 'react';
import { useStore } from 'zustand';

import { activeIds, type ActiveIds, type Tier } from '@/core/tiers';

import { useCustomAlerts } from './alerts';
import { useDevice } from './device';
import { usePlaces } from './places';

/** The tier as the server last gave it. */
export function useTier(): Tier {
  return useStore(useDevice().records.standing, (standing) => standing?.tier ?? 'free');
}

/** The places that send pushes and the alerts that are not suspended. */
export function useActiveIds(): ActiveIds {
  const tier = useTier();
  const places = usePlaces();
  const alerts = useCustomAlerts();
  return useMemo(() => activeIds(tier, places, alerts), [tier, places, alerts]);
}
