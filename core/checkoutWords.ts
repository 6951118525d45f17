import type { Plan } from './plans';
import { priceWords } from './planWords';
import { capitalized } from './text';

export const UNAVAILABLE = 'Purchases are unavailable';

const WAITING = 'Waiting for the store…';

/** What came of asking the store. */
export const OUTCOME_WORDS = {
  purchase: {
    waiting: WAITING,
    active: 'Your plan is active.',
    unconfirmed:
      'Your purchase went through, but isn’t confirmed yet. Fairbell keeps trying, so don’t buy it again.',
    none: 'Purchase canceled. You weren’t charged.',
    failed: 'The purchase didn’t go through. Check your connection and try again.',
  },
  restore: {
    waiting: WAITING,
    active: 'Your plan is restored.',
    unconfirmed: 'The store found a purchase, but it isn’t confirmed yet. Fairbell keeps trying.',
    none: 'Nothing to restore. This store account has no active plan.',
    failed: 'Purchases couldn’t be restored. Check your connection and try again.',
  },
};

export function buyLabel(chosen: Plan | undefined, current: Plan | undefined): string {
  if (!chosen) return 'Loading prices…';
  if (chosen === current) return 'This is your plan';
  return `Get ${capitalized(chosen.tier)}, ${priceWords(chosen)}`;
}
