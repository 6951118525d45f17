import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';

/** Takes the search's place when a link leads past the limit, or the plan lapses meanwhile. */
export function PlaceLimit(): ReactNode {
  return (
    <Page title="Add location">
      <Notice
        icon="lock-outline"
        title="Your plan has no room for another location"
        detail="You can still change a place that you have."
        action={{ label: 'See plans', onPress: () => router.push('/paywall?limit=places') }}
      />
    </Page>
  );
}
