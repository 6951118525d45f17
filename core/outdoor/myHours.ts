import { z } from 'zod';

import { timeOfDay } from '@/core/time/words';

const hourOfDay = z.int().min(0).max(23);

/** When someone is free to go out. It may cross midnight; equal ends mean the whole day. */
export const myHoursSchema = z.object({ from: hourOfDay, to: hourOfDay, afterDark: z.boolean() });
export type MyHours = z.infer<typeof myHoursSchema>;

export const USUAL_HOURS: MyHours = { from: 6, to: 22, afterDark: false };

export function inMyHours({ from, to, afterDark }: MyHours, hour: number, sunUp: boolean): boolean {
  const length = (to - from + 24) % 24 || 24;
  return (hour - from + 24) % 24 < length && (sunUp || afterDark);
}

/** "6 AM–10 PM, in daylight". */
export function myHoursWords({ from, to, afterDark }: MyHours, hour12: boolean): string {
  const span =
    from === to ? 'Any time' : `${timeOfDay(from * 60, hour12)}–${timeOfDay(to * 60, hour12)}`;
  return afterDark ? span : `${span}, in daylight`;
}
