import type { Plan } from './plans';
import { capitalized, counted, joined } from './text';
import { TIER_LIMITS, tierAllowing, type Tier, type TierLimits } from './tiers';

export const PERIOD_NOUNS: Record<Plan['period'], string> = { monthly: 'month', yearly: 'year' };

const LIMIT_NOUNS: Record<keyof TierLimits, string> = {
  places: 'location',
  alerts: 'custom alert',
};

/** "Advanced, yearly", or "Advanced" while the store has not named the plan. */
export function planName(tier: Tier, plan?: Plan): string {
  return joined([capitalized(tier), plan?.period], ', ');
}

/** "2 locations, 2 custom alerts". */
export function allowanceWords(tier: Tier): string {
  const { places, alerts } = TIER_LIMITS[tier];
  const amount = alerts === Infinity ? 'unlimited' : alerts || 'no';
  return `${counted(places, LIMIT_NOUNS.places)}, ${amount} custom alerts`;
}

/** Why the Paywall opened, and the tier that it starts on. */
export interface Offer {
  headline: string;
  detail: string;
  tier: Plan['tier'];
}

const ALWAYS_FREE = 'The forecast and official warnings for one place are always free.';
const FIRST_STEPS: Record<keyof TierLimits, string> = {
  places: 'A second location needs a plan.',
  alerts: 'Custom alerts need a plan.',
};

/** `held` is how many the user has; `limit` is the one that they tried to add to. */
export function offerFor(limit: keyof TierLimits | null, tier: Tier, held: TierLimits): Offer {
  const nextTier = tier === 'free' ? 'basic' : 'advanced';
  if (!limit || held[limit] < TIER_LIMITS[tier][limit]) {
    return { headline: 'More places, and your own alerts.', detail: ALWAYS_FREE, tier: nextTier };
  }
  const needed = tierAllowing(limit, held[limit] + 1);
  const mostOn = (each: Tier): string => counted(TIER_LIMITS[each][limit], LIMIT_NOUNS[limit]);
  if (needed === null) {
    return {
      headline: `${mostOn('advanced')} is the most on any plan.`,
      detail: 'Delete one to make room for another.',
      tier: 'advanced',
    };
  }
  return needed === 'basic'
    ? { headline: FIRST_STEPS[limit], detail: ALWAYS_FREE, tier: needed }
    : {
        headline: `More than ${mostOn('basic')} need Advanced.`,
        detail: ALWAYS_FREE,
        tier: 'advanced',
      };
}
