import { useState } from 'react';

import { useHoldings } from '@/contexts/holdings';
import { useSelectedPlace } from '@/contexts/places';
import { usePreference } from '@/contexts/preferences';
import { useActiveIds } from '@/contexts/tier';
import { suggestedTerms } from '@/core/alerts/form';
import { ALERT_TYPES } from '@/core/alerts/types';

import type { Subject } from './AlertEditor';

export type EditorParams = { id?: string; type?: string };

/** The alert that a link names, or a new one. Read once, so that it outlasts its own deletion. */
export function useSubject({ id, type }: EditorParams): Subject | undefined {
  const { places, alerts } = useHoldings();
  const selected = useSelectedPlace();
  const active = useActiveIds();
  const [units] = usePreference('units');

  const [subject] = useState((): Subject | undefined => {
    if (id !== undefined) {
      const saved = alerts.find((alert) => alert.id === id);
      return saved && { opening: saved, saved };
    }
    const place = [selected, ...places].find((each) => each && active.places.has(each.id));
    const known = ALERT_TYPES.find((each) => each === type) ?? 'tempBelow';
    return place && { opening: suggestedTerms(known, place.id, units) };
  });
  return subject;
}
