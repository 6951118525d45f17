import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import type { PlaceRoom } from '@/core/placeRoom';
import { TIER_LIMITS } from '@/core/tiers';

/** Stands in for the search when there is no room for another place. */
export function PlaceLimit({ room }: { room: Exclude<PlaceRoom, 'open'> }): ReactNode {
  return (
    <Page title="Add location">
      {room === 'needsPlan' ? (
        <Notice
          icon="lock-outline"
          title="Your plan has no room for another location"
          detail="Choose a larger plan, or change a place that you have."
          action={{ label: 'See plans', onPress: () => router.push('/paywall?limit=places') }}
        />
      ) : (
        <Notice
          icon="wrong-location"
          title={`Fairbell watches up to ${TIER_LIMITS.advanced.places} locations`}
          detail="Delete or change one to make room for another."
          action={{ label: 'Your locations', onPress: () => router.dismissTo('/locations') }}
        />
      )}
    </Page>
  );
}
