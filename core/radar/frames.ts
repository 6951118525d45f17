import { joined } from '@/core/text';
import { HOUR, MINUTE } from '@/core/time/durations';

/** One picture of one source. */
export interface Frame {
  time: number;
  /** Its tiles' address. A map fills in {minX}, {minY}, {maxX} and {maxY}, in EPSG:3857 metres. */
  template: string;
}

const SPAN = 2 * HOUR;
const STEP = 10 * MINUTE;
const DELAYED_AFTER = 20 * MINUTE;
const FRAMES_AHEAD = 2;

/**
 * The last listed time in each ten minutes of the clock, over two hours, oldest first. Going by
 * the clock keeps the earlier picks, and so their loaded tiles, when the list moves on.
 */
export function thinnedTimes(listed: readonly number[]): number[] {
  const newest = Math.max(...listed);
  const recent = listed.filter((time) => newest - time <= SPAN).sort((a, b) => a - b);
  return [...new Map(recent.map((time) => [Math.floor(time / STEP), time])).values()];
}

/** The frame at `time`, or the next one once that has gone. Null means the newest. */
export function frameIndexAt(frames: readonly Frame[], time: number | null): number {
  const index = time === null ? -1 : frames.findIndex((frame) => frame.time >= time);
  return index < 0 ? frames.length - 1 : index;
}

/**
 * The templates that a map should hold: those it has that are still listed, then the frame in view
 * and the ones that play next. New ones only ever join at the end.
 */
export function templatesToHold(
  held: readonly string[],
  frames: readonly Frame[],
  index: number,
): string[] {
  const listed = frames.map(({ template }) => template);
  const wanted = [...listed, ...listed].slice(index, index + 1 + FRAMES_AHEAD);
  return [...new Set([...held.filter((template) => listed.includes(template)), ...wanted])];
}

/** Whether the service has stopped adding frames, so that its newest is not the weather now. */
export function isDelayed(frames: readonly Frame[], now: number): boolean {
  return now - (frames.at(-1)?.time ?? now) > DELAYED_AFTER;
}

/** "Just now", "8 min ago" or "1 h 52 min ago". */
export function frameAge(time: number, now: number): string {
  const minutes = Math.floor(now / MINUTE) - Math.floor(time / MINUTE);
  if (minutes < 1) return 'Just now';
  const [hours, rest] = [Math.floor(minutes / 60), minutes % 60];
  return joined([hours > 0 && `${hours} h`, rest > 0 && `${rest} min`, 'ago'], ' ');
}
