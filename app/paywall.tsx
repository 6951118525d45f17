import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Paywall } from '@/components/plans/Paywall';
import { useCustomAlerts } from '@/contexts/alerts';
import { usePlaces } from '@/contexts/places';
import { useTier } from '@/contexts/tier';
import { offerFor } from '@/core/planWords';

export default function Plans(): ReactNode {
  const { limit } = useLocalSearchParams<{ limit?: string }>();
  const held = { places: usePlaces().length, alerts: useCustomAlerts().length };
  const reached = limit === 'places' || limit === 'alerts' ? limit : null;
  return <Paywall offer={offerFor(reached, useTier(), held)} />;
}
