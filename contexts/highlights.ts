import { useMemo } from 'react';

import { createHighlighter, type Highlighter } from '@/core/alerts/highlight';
import type { Forecast } from '@/core/forecast/schema';
import type { Place } from '@/core/places';

import { useCustomAlerts } from './alerts';
import { useNow } from './clock';
import { usePreference } from './preferences';
import { useActiveIds } from './tier';

/** Words a place's forecast values, and marks those in the range of its alerts. */
export function useHighlighter({ id }: Place, { hours }: Pick<Forecast, 'hours'>): Highlighter {
  const alerts = useCustomAlerts();
  const active = useActiveIds();
  const [units] = usePreference('units');
  const now = useNow();
  return useMemo(() => {
    const rules = alerts.filter(
      (alert) => alert.locationId === id && alert.enabled && active.alerts.has(alert.id),
    );
    return createHighlighter(rules, hours, units, now);
  }, [alerts, active, id, hours, units, now]);
}
