// This build carries its own rules, so nothing depends on Hermes' partial Intl.
import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';

import { DAY, MINUTE } from './durations';

/** A calendar date, as YYYY-MM-DD. */
export type LocalDate = string;

// The library's own look-up uses a plain object, where "constructor" is always found.
const ZONE_NAMES = new Set(moment.tz.names().map((name) => name.toLowerCase()));

// It also folds the name on every call, which costs more than the offset itself.
const rulesByName = new Map<string, moment.MomentZone | null>();

export function isKnownZone(zone: string): boolean {
  return ZONE_NAMES.has(zone.toLowerCase());
}

function rulesOf(zone: string): moment.MomentZone {
  if (!rulesByName.has(zone)) rulesByName.set(zone, moment.tz.zone(zone));
  const rules = rulesByName.get(zone);
  if (!rules) throw new RangeError(`Unknown time zone: ${zone}`);
  return rules;
}

/** The zone's wall clock at `time`, as the instant at which UTC would read the same. */
function wallClock(time: number, zone: string): number {
  return time - rulesOf(zone).utcOffset(time) * MINUTE;
}

/** The local date as a count of days since 1970, for comparing days. */
export function dayNumber(time: number, zone: string): number {
  return Math.floor(wallClock(time, zone) / DAY);
}

export function localDate(time: number, zone: string): LocalDate {
  return new Date(wallClock(time, zone)).toISOString().slice(0, 10);
}

export function minuteOfDay(time: number, zone: string): number {
  return Math.floor((wallClock(time, zone) - dayNumber(time, zone) * DAY) / MINUTE);
}

export function hourOfDay(time: number, zone: string): number {
  return Math.floor(minuteOfDay(time, zone) / 60);
}

/** The instant of a wall-clock time. A time that a clock change skips moves forward. */
export function instantAt(date: LocalDate, minutes: number, zone: string): number {
  const wall = Date.parse(date) + minutes * MINUTE;
  return wall + rulesOf(zone).parse(wall) * MINUTE;
}

export function addDays(date: LocalDate, days: number): LocalDate {
  return localDate(Date.parse(date) + days * DAY, 'UTC');
}

/** "MDT" when the zone's clock differs from the phone's, otherwise null. */
export function foreignZoneName(time: number, zone: string, phoneZone: string): string | null {
  return wallClock(time, zone) === wallClock(time, phoneZone) ? null : rulesOf(zone).abbr(time);
}
