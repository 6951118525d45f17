import type { ReactNode } from 'react';

import { useActiveIds } from '@/contexts/tier';
import { useWatchedValues } from '@/contexts/watchedValues';
import { placeWarning } from '@/core/alerts/editorWords';
import type { AlertType } from '@/core/alerts/types';
import type { Place } from '@/core/places';

import { Hint } from './Hint';

export function PlaceWarning({ type, place }: { type: AlertType; place: Place }): ReactNode {
  const { series } = useWatchedValues(type, place);
  const active = useActiveIds().places.has(place.id);
  return (
    <Hint warns role="alert">
      {placeWarning(type, series, active)}
    </Hint>
  );
}
