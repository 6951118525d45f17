import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Words } from '@/components/ui/Words';
import { useCatalog, type Checkout } from '@/contexts/billing';

export const UNAVAILABLE = 'Purchases are unavailable';

const WAITING = 'Waiting for the store…';

const OUTCOMES: Record<Checkout['errand'], Record<NonNullable<Checkout['outcome']>, string>> = {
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

/** What came of a purchase or a restore. */
export function CheckoutOutcome({ checkout }: { checkout: Checkout }): ReactNode {
  const { errand, outcome } = checkout;
  const storeless = useCatalog().status === 'unavailable' && outcome === 'none';
  const words = storeless ? `${UNAVAILABLE}.` : outcome && OUTCOMES[errand][outcome];

  useEffect(() => {
    if (words) AccessibilityInfo.announceForAccessibility(words);
  }, [words]);

  return words ? (
    <Words size="caption" tone={outcome === 'waiting' ? 'muted' : 'accent'} role="alert">
      {words}
    </Words>
  ) : null;
}
