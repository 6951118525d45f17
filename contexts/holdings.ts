import { useEffect, useEffectEvent, useMemo } from 'react';

import { withKept, type Holdings } from '@/core/downgrade';
import { INSTALL_LIMITS } from '@/core/install';
import { offerFor, type Offer } from '@/core/planWords';
import { TIER_LIMITS, tierSchema, type ActiveIds, type Tier, type TierLimits } from '@/core/tiers';
import type { Device } from '@/device/device';

import { useCustomAlerts } from './alerts';
import { useDevice } from './device';
import { usePlaces } from './places';
import { useTier } from './tier';

export function useHoldings(): Holdings {
  const tier = useTier();
  const places = usePlaces();
  const alerts = useCustomAlerts();
  return useMemo(() => ({ tier, places, alerts }), [tier, places, alerts]);
}

/** What it takes to add one more place or alert. */
export function useOffer(limit: keyof TierLimits | null): Offer {
  const { tier, places, alerts } = useHoldings();
  return offerFor(limit, tier, { places: places.length, alerts: alerts.length });
}

/** Whether another custom alert can be added. No plan lifts `full`. */
export function useAlertRoom(): 'open' | 'needsPlan' | 'full' {
  const { tier, alerts } = useHoldings();
  if (alerts.length >= INSTALL_LIMITS.alerts) return 'full';
  return alerts.length < TIER_LIMITS[tier].alerts ? 'open' : 'needsPlan';
}

/** Stores which places and alerts stay active over the limit. */
export function useKeep(): (chosen: ActiveIds) => void {
  const { places, alerts } = useDevice().records;
  return (chosen) => {
    void places.set(withKept(places.getState(), chosen.places));
    void alerts.set(withKept(alerts.getState(), chosen.alerts));
  };
}

type TierListener = (holdings: Holdings, before: Tier) => void;

async function watchTier(
  { storage, records }: Device,
  onChange: TierListener,
): Promise<() => void> {
  const tierNow = (): Tier => records.standing.getState()?.tier ?? 'free';
  const atLaunch = tierNow();
  // Stored, because the background task can learn of an expiry while no screen is open.
  const seen = await storage.open<Tier>({
    name: 'seenTier',
    schema: tierSchema,
    fallback: atLaunch,
  });

  function see(tier: Tier): void {
    const before = seen.getState();
    void seen.set(tier);
    if (tier === before) return;
    onChange(
      { tier, places: records.places.getState(), alerts: records.alerts.getState() },
      before,
    );
  }
  see(atLaunch);
  see(tierNow());
  return records.standing.subscribe(() => see(tierNow()));
}

/** Calls `tell` once for each change of tier. */
export function useTierChanges(tell: TierListener): void {
  const device = useDevice();
  const onChange = useEffectEvent(tell);
  useEffect(() => {
    const watching = watchTier(device, (holdings, before) => onChange(holdings, before));
    return () => void watching.then((stop) => stop());
  }, [device]);
}
