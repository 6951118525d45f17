import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Paywall } from '@/components/plans/Paywall';
import { useOffer } from '@/contexts/holdings';

export default function Plans(): ReactNode {
  const { limit } = useLocalSearchParams<{ limit?: string }>();
  const offer = useOffer(limit === 'places' || limit === 'alerts' ? limit : null);
  return <Paywall offer={offer} />;
}
