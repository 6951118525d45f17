import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Setting } from '@/components/ui/Setting';
import { useClock } from '@/contexts/clock';
import { usePlaces } from '@/contexts/places';
import { usePreference } from '@/contexts/preferences';
import { myHoursWords } from '@/core/outdoor/myHours';

/** Where and when the user wants the weather. */
export function PersonalSettings(): ReactNode {
  const [myHours] = usePreference('myHours');
  const { hour12 } = useClock();
  const places = usePlaces();
  return (
    <>
      <Setting
        caption="My hours"
        value={myHoursWords(myHours, hour12)}
        onPress={() => router.push('/my-hours')}
      />
      <Setting
        caption="Locations"
        value={`${places.length} saved`}
        onPress={() => router.push('/locations')}
      />
    </>
  );
}
