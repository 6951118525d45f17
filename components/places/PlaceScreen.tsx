import { Fragment, type ReactNode } from 'react';

import type { IconAction } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { useSelectedPlace } from '@/contexts/places';
import type { Place } from '@/core/places';

import { PlaceSwitcher } from './PlaceSwitcher';

interface Props {
  right: IconAction;
  children(place: Place): ReactNode;
}

/** A tab about the selected place. Its content starts afresh when the place changes. */
export function PlaceScreen({ right, children }: Props): ReactNode {
  const place = useSelectedPlace();
  if (!place) return null;
  return (
    <Screen tab title={<PlaceSwitcher place={place} />} right={right}>
      <Fragment key={place.id}>{children(place)}</Fragment>
    </Screen>
  );
}
