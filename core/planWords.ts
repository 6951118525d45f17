import { INSTALL_LIMITS } from './install';
import type { Plan } from './plans';
import { capitalized, counted, joined } from './text';
import { TIER_LIMITS, tierAllowing, type Tier, type TierLimits } from './tiers';
import { dayName } from './time/words';
import { dayNumber, localDate } from './time/zone';

export const PERIOD_NOUNS: Record<Plan['period'], string> = { monthly: 'month', yearly: 'year' };

export const ALERTS_FULL = `${INSTALL_LIMITS.alerts} custom alerts is the most that one phone can have.`;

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

/** "$7.99 a year". */
export function priceWords({ price, period }: Plan): string {
  return `${price} a ${PERIOD_NOUNS[period]}`;
}

/** "1 of 2". */
export function usageWords(used: number, limit: number): string {
  if (limit === 0) return 'Not included';
  return limit === Infinity ? `${used}, no limit` : `${used} of ${limit}`;
}

/** The store, not Fairbell, knows whether the plan will renew. */
export function expiryWords(expiresAt: number, now: number, zone: string): string {
  if (expiresAt <= now) return 'Waiting for the store to confirm a renewal.';
  const daysLeft = dayNumber(expiresAt, zone) - dayNumber(now, zone);
  const year = daysLeft > 7 && localDate(expiresAt, zone).slice(0, 4);
  return `Paid until ${joined([dayName(expiresAt, now, zone), year], ', ')}.`;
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
  if (!limit || held[limit] < TIER_LIMITS[tier][limit]) {
    const { places, alerts } = TIER_LIMITS.basic;
    const basicWillDo = tier === 'free' && held.places <= places && held.alerts <= alerts;
    const nextTier = basicWillDo ? 'basic' : 'advanced';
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
