import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Setting } from '@/components/ui/Setting';
import { useSubscription } from '@/contexts/billing';
import { planName } from '@/core/planWords';

import { RestorePurchases } from './RestorePurchases';

/** The two sections of Settings that are about the plan. */
export function SubscriptionSettings(): ReactNode {
  const { tier, plan } = useSubscription();
  return (
    <>
      <Setting
        caption="Subscription"
        value={planName(tier, plan)}
        onPress={() => router.push('/subscription')}
      />
      <RestorePurchases />
    </>
  );
}
