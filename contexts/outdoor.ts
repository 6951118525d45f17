import { useMemo } from 'react';

import type { Forecast } from '@/core/forecast/schema';
import { planWeek, type OutdoorWeek } from '@/core/outdoor/week';
import type { Position } from '@/core/places';

import { useNow } from './clock';
import { usePreference } from './preferences';
import { useHazards } from './weather';

export function useOutdoorWeek(position: Position, forecast: Forecast): OutdoorWeek {
  const { hazards } = useHazards(position);
  const [myHours] = usePreference('myHours');
  const now = useNow();
  return useMemo(
    () => planWeek({ forecast, position, hazards, myHours, now }),
    [forecast, position, hazards, myHours, now],
  );
}
