import type { HourPoint } from '@/core/forecast/schema';
import { clamped } from '@/core/numbers';

export const SCORING = {
  start: 100,
  temp: { low: 60, high: 80, perDegree: 2 },
  wind: { above: 10, perMph: 2 },
  precip: { perPoint: 0.5 },
  uv: { above: 5, perPoint: 5 },
  good: 70,
  fair: 40,
} as const;

export type Rating = 'Good' | 'Fair' | 'Poor';
export type Factor = 'cold' | 'heat' | 'wind' | 'precip' | 'uv';

export interface Deduction {
  factor: Factor;
  /** How far the value is past its limit, in canonical units. */
  excess: number;
  points: number;
}

export interface Score {
  /** Exact: it can end in a half, or be below zero. */
  total: number;
  rating: Rating;
  /** Those that cost something, largest first. */
  deductions: Deduction[];
}

export function ratingOf(total: number): Rating {
  if (total >= SCORING.good) return 'Good';
  return total >= SCORING.fair ? 'Fair' : 'Poor';
}

export type ScoredValues = Pick<HourPoint, 'tempF' | 'windMph' | 'precipPct' | 'uv'>;

/** Null when temperature, wind or precipitation chance is missing. Missing UV costs nothing. */
export function scoreHour({ tempF, windMph, precipPct, uv }: ScoredValues): Score | null {
  if (tempF === null || windMph === null || precipPct === null) return null;
  const deduction = (factor: Factor, excess: number, rate: number): Deduction => ({
    factor,
    excess,
    points: excess * rate,
  });
  const deductions = [
    deduction('cold', SCORING.temp.low - tempF, SCORING.temp.perDegree),
    deduction('heat', tempF - SCORING.temp.high, SCORING.temp.perDegree),
    deduction('wind', windMph - SCORING.wind.above, SCORING.wind.perMph),
    deduction('precip', precipPct, SCORING.precip.perPoint),
    deduction('uv', (uv ?? 0) - SCORING.uv.above, SCORING.uv.perPoint),
  ]
    .filter(({ points }) => points > 0)
    .sort((a, b) => b.points - a.points);
  const total = deductions.reduce<number>((left, { points }) => left - points, SCORING.start);
  return { total, rating: ratingOf(total), deductions };
}

/** Rounded down, so that a row never shows 70 beside Fair. */
export function shownScore({ total }: Score): number {
  return clamped(Math.floor(total), 0, SCORING.start);
}
