export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Every US time zone is a whole number of hours from UTC, so this needs no zone. */
export function startOfHour(time: number): number {
  return Math.floor(time / HOUR) * HOUR;
}

export function toIso(time: number): string;
export function toIso(time: number | null): string | null;
export function toIso(time: number | null): string | null {
  return time === null ? null : new Date(time).toISOString();
}
