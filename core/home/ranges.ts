import type { DayPoint } from '@/core/forecast/schema';

type Temperatures = Pick<DayPoint, 'lowF' | 'highF'>;

/** Fractions of the week's range, from its coldest to its warmest. */
export type Span = readonly [from: number, to: number];

const known = ({ lowF, highF }: Temperatures): number[] =>
  [lowF, highF].filter((value) => value !== null);

/** Where a day lies in its week. With one temperature it is a point, and with none, null. */
export function spanInWeek(day: Temperatures, week: readonly Temperatures[]): Span | null {
  const own = known(day);
  if (own.length === 0) return null;
  const all = week.flatMap(known);
  const coldest = Math.min(...all);
  const width = Math.max(...all) - coldest;
  const fraction = (value: number): number => (width ? (value - coldest) / width : 0.5);
  // A warm front can leave the night's low above the day's high.
  return [fraction(Math.min(...own)), fraction(Math.max(...own))];
}
