import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { Reader } from '@/core/alerts/words';
import type { Clock } from '@/core/time/words';
import { usesHour12 } from '@/device/clock';

import { useDevice } from './device';
import { usePreference } from './preferences';

/** The time, moving on each minute. */
export function useNow(): number {
  return useStore(useDevice().time, ({ now }) => now);
}

/** How to word times in `zone`, by default the phone's own. */
export function useClock(zone?: string | null): Clock {
  const { time } = useDevice();
  const [choice] = usePreference('clock');
  const phoneZone = useStore(time, (phone) => phone.zone);
  const hour12 = useStore(time, (phone) => usesHour12(choice, phone.hour12));
  return useMemo(() => ({ zone: zone ?? phoneZone, phoneZone, hour12 }), [zone, phoneZone, hour12]);
}

/** The user's units, clock and time together, as the wording functions take them. */
export function useReader(zone?: string | null): Reader {
  const [units] = usePreference('units');
  const clock = useClock(zone);
  const now = useNow();
  return useMemo(() => ({ units, clock, now }), [units, clock, now]);
}
