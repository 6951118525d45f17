import { MINUTE } from '@/core/time/durations';

import type { SunDay } from './sun';

/** The day's length in two short lines: "13 h 17 min", "of daylight". */
export function daylightWords(
  { sunrise, sunset, daylight }: SunDay,
  isToday: boolean,
): [string, string] {
  if (sunrise === null && sunset === null) {
    return daylight > 0 ? ['Sun up', 'all day'] : ['No sunrise', isToday ? 'today' : 'that day'];
  }
  const minutes = Math.round(daylight / MINUTE);
  return [`${Math.floor(minutes / 60)} h ${minutes % 60} min`, 'of daylight'];
}
