import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Callout } from '@/components/alerts/Callout';
import { useHoldings } from '@/contexts/holdings';
import { stoppedWords } from '@/core/downgrade';

/** Stands for as long as the plan is too small for what the user has. */
export function StoppedCallout(): ReactNode {
  const stopped = stoppedWords(useHoldings());
  return (
    stopped && (
      <Callout
        title={stopped}
        detail="Renew, or choose what stays active."
        onPress={() => router.push('/downgrade')}
      />
    )
  );
}
