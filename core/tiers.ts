import { z } from 'zod';

export const tierSchema = z.enum(['free', 'basic', 'advanced']);
export type Tier = z.infer<typeof tierSchema>;

export interface TierLimits {
  places: number;
  alerts: number;
}

export const TIER_LIMITS: Record<Tier, TierLimits> = {
  free: { places: 1, alerts: 0 },
  basic: { places: 2, alerts: 2 },
  advanced: { places: 5, alerts: Infinity },
};

/** The cheapest tier that allows `count` places or alerts, if any does. */
export function tierAllowing(limit: keyof TierLimits, count: number): Tier | null {
  return tierSchema.options.find((tier) => TIER_LIMITS[tier][limit] >= count) ?? null;
}

interface Keepable {
  id: string;
  createdAt: string;
  kept?: boolean;
}

function firstKept(items: readonly Keepable[], limit: number): Set<string> {
  const ranked = [...items].sort(
    (a, b) =>
      Number(b.kept ?? false) - Number(a.kept ?? false) ||
      Date.parse(a.createdAt) - Date.parse(b.createdAt),
  );
  return new Set(ranked.slice(0, limit).map((item) => item.id));
}

export interface ActiveIds {
  places: Set<string>;
  alerts: Set<string>;
}

/** What a tier keeps active: what the user kept, then the oldest. The rest are suspended. */
export function activeIds(
  tier: Tier,
  places: readonly Keepable[],
  alerts: readonly (Keepable & { locationId: string })[],
): ActiveIds {
  const activePlaces = firstKept(places, TIER_LIMITS[tier].places);
  const onActivePlaces = alerts.filter((alert) => activePlaces.has(alert.locationId));
  return { places: activePlaces, alerts: firstKept(onActivePlaces, TIER_LIMITS[tier].alerts) };
}
