import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { PlanSummary } from '@/components/plans/PlanSummary';
import { RestorePurchases } from '@/components/plans/RestorePurchases';
import { StoppedCallout } from '@/components/plans/StoppedCallout';
import { Page } from '@/components/ui/Page';
import { WordButton } from '@/components/ui/WordButton';
import { Words } from '@/components/ui/Words';
import { useTier } from '@/contexts/tier';

export default function ManageSubscription(): ReactNode {
  const paid = useTier() !== 'free';
  return (
    <Page title="Subscription">
      <PlanSummary />
      <StoppedCallout />
      <WordButton
        label={paid ? 'Change plan' : 'See plans'}
        onPress={() => router.push('/paywall')}
      />
      <RestorePurchases />
      {paid && (
        <Words size="caption" tone="muted">
          Your plan renews until you cancel it in your app store’s subscription settings. If it
          ends, your locations and alerts stay saved.
        </Words>
      )}
    </Page>
  );
}
