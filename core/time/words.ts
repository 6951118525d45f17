import { DAY } from './durations';
import { dayNumber, foreignZoneName, minuteOfDay, type LocalDate } from './zone';

/** How to word times for one reader and one place. */
export interface Clock {
  /** The zone that times are given in. */
  zone: string;
  phoneZone: string;
  hour12: boolean;
}

const WEEKDAYS = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];
const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];

const twoDigits = (value: number): string => String(value).padStart(2, '0');

/** "3 PM", "3:20 PM" or "15:00". `exact` keeps the minutes on the hour too. */
export function timeOfDay(minutes: number, hour12: boolean, exact = false): string {
  const hour = Math.floor(minutes / 60) % 24;
  const minute = minutes % 60;
  if (!hour12) return `${twoDigits(hour)}:${twoDigits(minute)}`;
  const fraction = exact || minute ? `:${twoDigits(minute)}` : '';
  return `${hour % 12 || 12}${fraction} ${hour < 12 ? 'AM' : 'PM'}`;
}

/** "3 PM" on the hour, otherwise "3:20 PM". */
export function shortTime(time: number, clock: Clock): string {
  return timeOfDay(minuteOfDay(time, clock.zone), clock.hour12);
}

/** Always with minutes: "3:00 PM". */
export function exactTime(time: number, clock: Clock): string {
  return timeOfDay(minuteOfDay(time, clock.zone), clock.hour12, true);
}

/** The place's zone as "MDT", or null when its clock reads as the phone's does. */
export function zoneName(time: number, clock: Clock): string | null {
  return foreignZoneName(time, clock.zone, clock.phoneZone);
}

/** "3 PM", or "3 PM MDT" for a reader in another zone. */
export function zonedTime(time: number, clock: Clock): string {
  const zone = zoneName(time, clock);
  return zone ? `${shortTime(time, clock)} ${zone}` : shortTime(time, clock);
}

/** "1–5 PM", "9 AM–12 PM" or "13:00–17:00". */
export function timeRange(start: number, end: number, clock: Clock): string {
  const from = shortTime(start, clock);
  const to = shortTime(end, clock);
  const sameHalf = clock.hour12 && from.slice(-2) === to.slice(-2) && end - start < DAY / 2;
  return `${sameHalf ? from.slice(0, -3) : from}–${to}`;
}

const weekdayOf = (day: number): string => WEEKDAYS[new Date(day * DAY).getUTCDay()] ?? '';

export function weekday(date: LocalDate): string {
  return weekdayOf(Date.parse(date) / DAY);
}

/** "Today" or "Fri". */
export function shortDay(date: LocalDate, today: LocalDate): string {
  return date === today ? 'Today' : weekday(date).slice(0, 3);
}

/** "today", "Tuesday" or, over a week away, "Mar 4". Never "tomorrow": a push is read later. */
export function dayName(time: number, now: number, zone: string): string {
  const day = dayNumber(time, zone);
  const distance = Math.abs(day - dayNumber(now, zone));
  if (distance === 0) return 'today';
  if (distance < 7) return weekdayOf(day);
  if (distance === 7 && time > now) return `next ${weekdayOf(day)}`;
  const date = new Date(day * DAY);
  return `${MONTHS[date.getUTCMonth()]} ${date.getUTCDate()}`;
}

/** As `dayName`, but not "today" while the reader's own calendar is on another day. */
export function readersDayName(time: number, now: number, { zone, phoneZone }: Clock): string {
  const name = dayName(time, now, zone);
  const day = dayNumber(time, zone);
  return name === 'today' && day !== dayNumber(now, phoneZone) ? weekdayOf(day) : name;
}

/** Adds the day to a worded time unless it is the day of `reference`: "8 PM Tuesday". */
export function withOtherDay(words: string, time: number, reference: number, zone: string): string {
  const day = dayName(time, reference, zone);
  return day === 'today' ? words : `${words} ${day}`;
}

/** When something happened, by the phone's clock: "1:00 PM" or "Monday 6:00 AM". */
export function stamp(time: number, now: number, clock: Clock): string {
  const day = dayName(time, now, clock.phoneZone);
  const words = exactTime(time, { ...clock, zone: clock.phoneZone });
  return day === 'today' ? words : `${day} ${words}`;
}
