import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { goBack } from '@/components/ui/goBack';
import { Icon } from '@/components/ui/Icon';
import { Touch } from '@/components/ui/Touch';
import { usePlaceActions, useSelectedPlace } from '@/contexts/places';
import type { Place } from '@/core/places';

import { DeletePlace } from './DeletePlace';
import { PlaceOptions } from './PlaceOptions';
import { PlaceSummary } from './PlaceSummary';
import { RenamePlace } from './RenamePlace';
import { SwipeToDelete } from './SwipeToDelete';

interface Props {
  place: Place;
  /** Shows its options. */
  open: boolean;
  onToggle(): void;
}

export function PlaceRow({ place, open, onToggle }: Props): ReactNode {
  const { select } = usePlaceActions();
  const selected = useSelectedPlace()?.id === place.id;
  const [task, setTask] = useState<'rename' | 'delete' | null>(null);

  function show(): void {
    select(place.id);
    goBack();
  }

  return (
    <>
      <View style={styles.row}>
        <View style={styles.summary}>
          <SwipeToDelete onDelete={() => setTask('delete')}>
            {(swiping) => (
              <PlaceSummary place={place} selected={selected} onPress={() => swiping || show()} />
            )}
          </SwipeToDelete>
        </View>
        <Touch
          aria-label={`Options for ${place.name}`}
          aria-expanded={open}
          onPress={onToggle}
          style={styles.toggle}
        >
          <Icon name={open ? 'expand-less' : 'more-vert'} size={22} />
        </Touch>
      </View>
      {open && (
        <PlaceOptions
          place={place}
          onRename={() => setTask('rename')}
          onDelete={() => setTask('delete')}
        />
      )}
      {task === 'rename' && <RenamePlace place={place} onClose={() => setTask(null)} />}
      {task === 'delete' && <DeletePlace place={place} onClose={() => setTask(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  summary: { flex: 1 },
  toggle: { alignItems: 'center' },
});
