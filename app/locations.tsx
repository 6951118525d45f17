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
import { hasRoomForPlace, placeRoomWords } from '@/core/placeRoom';

export default function Locations(): ReactNode {
  const held = usePlaces().length;
  const tier = useTier();
  const { pending } = useSyncStatus();
  const add = (): void =>
    router.push(hasRoomForPlace(tier, held) ? '/add-location' : '/paywall?limit=places');

  const footer = (
    <Spread>
      <WordButton label="Add location" onPress={add} />
      {pending ? (
        <Chip label="Pending sync" />
      ) : (
        <Words size="caption" tone="muted">
          {placeRoomWords(tier, held)}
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
