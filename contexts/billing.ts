import { useMutation, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { isLowerTier } from '@/core/downgrade';
import type { Plan } from '@/core/plans';
import type { Tier } from '@/core/tiers';
import { adapters } from '@/device/adapters';
import { redeem, type StoreOutcome } from '@/device/purchases';

import { useDevice } from './device';
import { useTier } from './tier';

export interface Catalog {
  plans: Plan[];
  status: 'loading' | 'ready' | 'unavailable' | 'failed';
  retry(): void;
}

/** What the store sells. */
export function useCatalog(): Catalog {
  const { data, isPending, refetch } = useQuery({
    queryKey: ['plans'],
    queryFn: () => adapters.billing.getPlans(),
  });
  const retry = (): void => void refetch();
  if (!data) return { plans: [], status: isPending ? 'loading' : 'failed', retry };
  return { plans: data, status: data.length ? 'ready' : 'unavailable', retry };
}

/** The plan on the phone's receipt, whether or not the server has verified it. */
function useBoughtPlan(): Plan | undefined {
  const planId = useStore(useDevice().records.account, (account) => account.planId);
  return useCatalog().plans.find(({ id }) => id === planId);
}

export interface Subscription {
  tier: Tier;
  /** Undefined on the free tier, and while the store is out of reach. */
  plan: Plan | undefined;
  expiresAt: number | null;
}

export function useSubscription(): Subscription {
  const tier = useTier();
  const bought = useBoughtPlan();
  const expiry = useStore(useDevice().records.standing, (standing) => standing?.tierExpiresAt);
  return {
    tier,
    plan: bought?.tier === tier ? bought : undefined,
    expiresAt: expiry ? Date.parse(expiry) : null,
  };
}

export interface Checkout {
  /** What was last asked of the store. */
  errand: 'purchase' | 'restore';
  /** Null until something is asked. */
  outcome: StoreOutcome | 'waiting' | null;
  purchase(plan: Plan): void;
  restore(): void;
}

export function useCheckout(): Checkout {
  const device = useDevice();
  const { billing } = adapters;
  const { data, isPending, variables, mutate } = useMutation({
    mutationFn: (plan: Plan | null) =>
      redeem(device, () => (plan ? billing.purchase(plan.id) : billing.restore())),
  });
  // The server may confirm a purchase later, and until then an upgrade leaves the old tier in force.
  const confirmed = !isLowerTier(useTier(), useBoughtPlan()?.tier ?? 'basic');

  function outcome(): Checkout['outcome'] {
    if (isPending) return 'waiting';
    if (data === 'active' || data === 'unconfirmed') return confirmed ? 'active' : 'unconfirmed';
    return data ?? null;
  }

  return {
    errand: variables ? 'purchase' : 'restore',
    outcome: outcome(),
    purchase: (plan) => mutate(plan),
    restore: () => mutate(null),
  };
}
