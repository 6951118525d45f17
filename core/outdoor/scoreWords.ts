import { precipitationName } from '@/core/forecast/sky';
import { numeral } from '@/core/numbers';
import { toDisplay, unitFor, withUnit, type Units } from '@/core/units';

import type { ScoredHour } from './bestWindow';
import { SCORING, type Deduction, type Factor } from './score';

/** From a small deduction to a large one. `%` stands for rain, snow or ice. */
const REASONS: Record<Factor, [string, string, string]> = {
  cold: ['a little cold', 'cold', 'very cold'],
  heat: ['a little warm', 'hot', 'very hot'],
  wind: ['breezy', 'windy', 'very windy'],
  precip: ['a small chance of %', 'a chance of %', '% likely'],
  uv: ['strong sun', 'very strong sun', 'extreme sun'],
};

/** The points at which each factor's second and third wording begin. */
const REASON_STEPS: Record<Factor, [number, number]> = {
  cold: [22, 60],
  heat: [16, 36],
  wind: [20, 40],
  precip: [15, 30],
  uv: [15, 30],
};

const NEGLIGIBLE_POINTS = 5;

/** What costs an hour the most, in plain words: "a little cold". */
export function mainReason(hour: ScoredHour): string {
  const [largest] = hour.score.deductions;
  if (!largest || largest.points < NEGLIGIBLE_POINTS) return 'comfortable';
  const step = REASON_STEPS[largest.factor].filter((points) => largest.points >= points).length;
  const falling = precipitationName(hour, hour.tempF).toLowerCase();
  return (REASONS[largest.factor][step] ?? '').replace('%', falling);
}

/** One line of an opened hour: "Wind 11 mph over 10". */
export function deductionWords(
  { factor, excess }: Deduction,
  hour: ScoredHour,
  units: Units,
): string {
  const unit = unitFor(factor === 'wind' ? 'speed' : 'temp', units);
  const amount = numeral(excess * unit.scale, 1);
  const limit = (canonical: number): string => numeral(toDisplay(canonical, unit), 1);
  switch (factor) {
    case 'cold':
      return `${amount}° colder than ${limit(SCORING.temp.low)}°`;
    case 'heat':
      return `${amount}° hotter than ${limit(SCORING.temp.high)}°`;
    case 'wind':
      return `Wind ${withUnit(amount, unit)} over ${limit(SCORING.wind.above)}`;
    case 'precip':
      return `${precipitationName(hour, hour.tempF)} chance ${excess}%`;
    case 'uv':
      return `Estimated UV ${excess} over ${SCORING.uv.above}`;
  }
}
