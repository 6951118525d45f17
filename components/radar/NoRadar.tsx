import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { HazardBanners } from '@/components/hazards/HazardBanners';
import { Notice } from '@/components/ui/Notice';
import { RailScroll } from '@/components/ui/RailScroll';
import type { Place } from '@/core/places';

export function NoRadar({ place }: { place: Place }): ReactNode {
  return (
    <RailScroll>
      <HazardBanners place={place} />
      <Notice
        icon="radar"
        title="No radar for this place"
        detail="National Weather Service radar doesn’t reach here. Official alerts still do."
        action={{ label: 'Locations', onPress: () => router.push('/locations') }}
      />
    </RailScroll>
  );
}
