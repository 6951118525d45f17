import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Words } from '@/components/ui/Words';
import { useCatalog, type Checkout } from '@/contexts/billing';
import { OUTCOME_WORDS, UNAVAILABLE } from '@/core/checkoutWords';

/** What came of a purchase or a restore. */
export function CheckoutOutcome({ checkout }: { checkout: Checkout }): ReactNode {
  const { errand, outcome } = checkout;
  const storeless = useCatalog().status === 'unavailable' && outcome === 'none';
  const words = storeless ? `${UNAVAILABLE}.` : outcome && OUTCOME_WORDS[errand][outcome];

  useEffect(() => {
    if (words) AccessibilityInfo.announceForAccessibility(words);
  }, [words]);

  return words ? (
    <Words size="caption" tone={outcome === 'waiting' ? 'muted' : 'accent'} role="alert">
      {words}
    </Words>
  ) : null;
}
