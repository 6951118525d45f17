import type { HourPoint } from '@/core/forecast/schema';
import { HOUR } from '@/core/time/durations';

import type { Caution } from './cautions';
import { ratingOf, type Rating, type Score } from './score';

export const WINDOW_RULES = { wetFromPct: 60, pointsFromTop: 10 } as const;

export interface OutdoorHour extends HourPoint {
  score: Score | null;
  cautions: Caution[];
  /** At the hour's midpoint. */
  sunUp: boolean;
  past: boolean;
  /** Still to come, and within "My hours". */
  usable: boolean;
}

export type ScoredHour = OutdoorHour & { score: Score };

export function isScored(hour: OutdoorHour): hour is ScoredHour {
  return hour.score !== null;
}

export function strongCaution(hour: OutdoorHour): Caution | undefined {
  return hour.cautions.find((caution) => caution.strong);
}

export type Obstacle = 'caution' | 'wet' | 'poor';

/** Why an hour cannot be in a best window, if it cannot. */
export function obstacleIn(hour: ScoredHour): Obstacle | null {
  if (strongCaution(hour)) return 'caution';
  if ((hour.precipPct ?? 0) >= WINDOW_RULES.wetFromPct) return 'wet';
  return hour.score.rating === 'Poor' ? 'poor' : null;
}

export interface BestWindow {
  start: number;
  end: number;
  rating: Rating;
  mean: number;
}

/** The longest run of the best hours; then the one with the highest mean; then the earliest. */
export function bestWindow(usable: readonly ScoredHour[]): BestWindow | null {
  const open = usable.filter((hour) => !obstacleIn(hour));
  const top = Math.max(...open.map((hour) => hour.score.total));
  const rating = ratingOf(top);

  const runs: { start: number; hours: number; sum: number }[] = [];
  for (const { time, score } of open) {
    if (score.rating !== rating || score.total < top - WINDOW_RULES.pointsFromTop) continue;
    const run = runs.at(-1);
    if (run && run.start + run.hours * HOUR === time) {
      run.hours += 1;
      run.sum += score.total;
    } else {
      runs.push({ start: time, hours: 1, sum: score.total });
    }
  }
  const [best] = runs.sort((a, b) => b.hours - a.hours || b.sum - a.sum || a.start - b.start);
  if (!best) return null;
  return {
    start: best.start,
    end: best.start + best.hours * HOUR,
    rating,
    mean: best.sum / best.hours,
  };
}
