import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Touch } from '@/components/ui/Touch';
import { Words } from '@/components/ui/Words';
import type { Place } from '@/core/places';

/** A screen's title that names its place, and opens the list of places to switch. */
export function PlaceSwitcher({ place }: { place: Place }): ReactNode {
  return (
    <Touch
      aria-label={`${place.name}. Switch location`}
      onPress={() => router.push('/locations')}
      style={styles.switcher}
    >
      {place.isCurrent && <Icon name="near-me" size={15} />}
      <Words numberOfLines={1} style={styles.name}>
        {place.name}
      </Words>
      <Icon name="expand-more" size={20} />
    </Touch>
  );
}

const styles = StyleSheet.create({
  switcher: { flexDirection: 'row', alignItems: 'center', gap: 4, maxWidth: '100%' },
  name: { flexShrink: 1 },
});
