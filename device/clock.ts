import { getCalendars } from 'expo-localization';

import type { Preferences } from '@/core/preferences';
import { isKnownZone } from '@/core/time/zone';
import { adapters } from '@/device/adapters';

export function now(): number {
  return adapters.now?.() ?? Date.now();
}

/** How the phone tells the time. */
export interface PhoneTime {
  now: number;
  zone: string;
  hour12: boolean;
}

export function phoneTime(): PhoneTime {
  const [{ timeZone, uses24hourClock }] = getCalendars();
  return {
    now: now(),
    zone: timeZone && isKnownZone(timeZone) ? timeZone : 'UTC',
    hour12: !uses24hourClock,
  };
}

export function usesHour12(choice: Preferences['clock'], phoneHour12: boolean): boolean {
  return choice === 'system' ? phoneHour12 : choice === '12';
}
