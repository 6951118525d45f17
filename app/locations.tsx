import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { PlaceList } from '@/components/places/PlaceList';
import { Chip } from '@/components/ui/Chip';
import { Page } from '@/components/ui/Page';
import { Spread } from '@/components/ui/Spread';
import { WordButton } from '@/components/ui/WordButton';
import { Words } from '@/components/ui/Words';
import { usePlaces } from '@/contexts/places';
import { useSyncStatus } from '@/contexts/sync';
import { useTier } from '@/contexts/tier';
import { placeRoom } from '@/core/placeRoom';
import { TIER_LIMITS } from '@/core/tiers';

export default function Locations(): ReactNode {
  const held = usePlaces().length;
  const tier = useTier();
  const { pending } = useSyncStatus();
  const allowed = TIER_LIMITS[tier].places;
  const add = (): void =>
    router.push(placeRoom(tier, held) === 'needsPlan' ? '/paywall?limit=places' : '/add-location');

  const footer = (
    <Spread>
      <WordButton label="Add location" onPress={add} />
      {pending ? (
        <Chip label="Pending sync" />
      ) : (
        <Words size="caption" tone="muted">
          {held > allowed ? `${allowed} of ${held} active` : `${held} of ${allowed} used`}
        </Words>
      )}
    </Spread>
  );
  return (
    <Page title="Locations" footer={footer}>
      <PlaceList />
    </Page>
  );
}
