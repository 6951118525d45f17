import * as SunCalc from 'suncalc';

import type { Position } from '@/core/places';
import { MINUTE } from '@/core/time/durations';
import { addDays, instantAt, type LocalDate } from '@/core/time/zone';

export interface SunDay {
  firstLight: number | null;
  sunrise: number | null;
  /** Can fall after midnight. */
  sunset: number | null;
  lastLight: number | null;
  /** Milliseconds from sunrise, or the day's start, to sunset, or the day's end. */
  daylight: number;
}

/** Degrees above the horizon. */
export function sunAltitude(time: number, { lat, lon }: Position): number {
  return SunCalc.getPosition(new Date(time), lat, lon).altitude;
}

const nearestMinute = (date: Date | null | undefined): number | null =>
  date ? Math.round(date.getTime() / MINUTE) * MINUTE : null;

export function sunDay(date: LocalDate, position: Position, zone: string): SunDay {
  // SunCalc answers for the solar day around the instant it is given.
  const noon = instantAt(date, 12 * 60, zone);
  const times = SunCalc.getTimes(new Date(noon), position.lat, position.lon);
  const sunrise = nearestMinute(times.sunrise);
  const sunset = nearestMinute(times.sunset);
  const up = sunrise ?? instantAt(date, 0, zone);
  const down = sunset ?? instantAt(addDays(date, 1), 0, zone);
  const staysDown = sunrise === null && sunset === null && !times.alwaysUp;
  return {
    firstLight: nearestMinute(times.dawn),
    sunrise,
    sunset,
    lastLight: nearestMinute(times.dusk),
    daylight: staysDown ? 0 : down - up,
  };
}

/** The apparent altitude of the sun's centre as its upper edge meets the horizon. */
const RISING_ALTITUDE = -0.35;

export function isSunUp(time: number, position: Position): boolean {
  return sunAltitude(time, position) > RISING_ALTITUDE;
}
