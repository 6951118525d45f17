import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { WordButton } from '@/components/ui/WordButton';
import { Words } from '@/components/ui/Words';
import { usePlaceActions, usePlaces } from '@/contexts/places';
import { useActiveIds } from '@/contexts/tier';
import { counted } from '@/core/text';

import { PlaceRow } from './PlaceRow';
import { ReorderList } from './ReorderList';

export function PlaceList(): ReactNode {
  const places = usePlaces();
  const active = useActiveIds().places.size;
  const { move } = usePlaceActions();
  const [toggledId, setToggledId] = useState<string | null>();
  // With one place there is nothing to switch to, so its options are what the user came for.
  const openId = toggledId === undefined && places.length === 1 ? places[0]?.id : toggledId;

  if (places.length === 0) {
    return (
      <Notice
        icon="location-off"
        title="No locations yet"
        detail="Add one to get its forecast and official warnings."
      />
    );
  }
  const rows = places.map((place) => {
    const open = place.id === openId;
    const toggle = (): void => setToggledId(open ? null : place.id);
    return { id: place.id, content: <PlaceRow place={place} open={open} onToggle={toggle} /> };
  });
  return (
    <>
      <ReorderList rows={rows} onMove={move} />
      {active < places.length && (
        <View>
          <Words size="caption" tone="muted">
            Your plan watches {counted(active, 'location')}. A read-only one still shows its
            forecast.
          </Words>
          <WordButton
            size="body"
            label="Choose what stays active"
            onPress={() => router.push('/downgrade')}
          />
        </View>
      )}
    </>
  );
}
