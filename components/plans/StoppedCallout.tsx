import type { ReactNode } from 'react';

import { Callout } from '@/components/alerts/Callout';
import { useHoldings } from '@/contexts/holdings';
import { remedyWords, stoppedWords } from '@/core/downgrade';

import { openRemedy } from './openRemedy';

/** Stands for as long as the plan is too small for what the user has. */
export function StoppedCallout(): ReactNode {
  const holdings = useHoldings();
  const stopped = stoppedWords(holdings);
  if (!stopped) return null;
  return (
    <Callout
      icon="pause-circle-outline"
      title={stopped}
      detail={remedyWords(holdings)}
      onPress={() => openRemedy(holdings)}
    />
  );
}
