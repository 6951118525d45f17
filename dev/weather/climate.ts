import { clamped } from '@/core/numbers';
import { HOUR } from '@/core/time/durations';
import { dayNumber, hourOfDay } from '@/core/time/zone';

import type { Site } from './geography';

/** An hour of sample weather. */
export interface SampleHour {
  tempF: number;
  windMph: number;
  precipPct: number;
  humidityPct: number;
  skyPct: number;
  visibilityMi: number;
}

interface SampleDay {
  low: number;
  high: number;
  /** The wettest hour's chance, and how many hours either side it fades over. */
  shower: [chance: number, spread: number];
  breeze: number;
}

/** A changeable week, starting today. */
const WEEK: SampleDay[] = [
  { low: 37, high: 76, shower: [55, 2], breeze: 16 },
  { low: 38, high: 72, shower: [4, 3], breeze: 9 },
  { low: 37, high: 58, shower: [35, 5], breeze: 17 },
  { low: 36, high: 54, shower: [85, 4], breeze: 18 },
  { low: 36, high: 55, shower: [18, 4], breeze: 13 },
  { low: 38, high: 68, shower: [0, 1], breeze: 8 },
  { low: 38, high: 81, shower: [24, 2], breeze: 12 },
];
const TROPICAL_DAY: SampleDay = { low: 75, high: 88, shower: [80, 2], breeze: 19 };
const TROPICS_BELOW_LAT = 28;

const swell = (distance: number, spread: number): number => Math.exp(-((distance / spread) ** 2));

/** Every 24 hours hold all three ratings: a raw dawn, or in the tropics a squall, is Poor. */
export function usualHour({ lat, timeZone }: Site, time: number, firstDayAt: number): SampleHour {
  const tropical = lat < TROPICS_BELOW_LAT;
  const hour = hourOfDay(time, timeZone);
  // A sample day runs from one dawn to the next.
  const dayIndex = dayNumber(time - 5 * HOUR, timeZone) - dayNumber(firstDayAt, timeZone);
  const { low, high, shower, breeze } =
    (!tropical && WEEK.at(dayIndex % WEEK.length)) || TROPICAL_DAY;
  const sinceDawn = (hour + 19) % 24;
  const warmth =
    sinceDawn <= 10
      ? Math.sin((sinceDawn / 20) * Math.PI)
      : (1 + Math.cos(((sinceDawn - 10) / 14) * Math.PI)) / 2;
  const precipPct = shower[0] * swell(hour - 16, shower[1]);
  const dawnWind = tropical ? 0 : 14 * swell(hour - 5, 1.6);
  return {
    tempF: low + (high - low) * warmth,
    windMph: 5 + dawnWind + (breeze - 5) * swell(hour - 16, 3),
    precipPct,
    humidityPct: clamped(
      (tropical ? 82 : 70) - (tropical ? 22 : 40) * warmth + precipPct * 0.4,
      25,
      84,
    ),
    skyPct: clamped(12 + precipPct * 1.3, 0, 100),
    visibilityMi: 10 - precipPct / 20,
  };
}

/** Each builds from two hours after it is picked, holds, and fades. */
export const SCENARIOS = {
  usual: {},
  frost: { tempF: 26, windMph: 3, precipPct: 0, skyPct: 3 },
  heat: { tempF: 104, humidityPct: 14, precipPct: 0, skyPct: 2 },
  wind: { windMph: 34 },
  fog: { visibilityMi: 0.25, humidityPct: 99, windMph: 2, skyPct: 100 },
  storm: { precipPct: 90, windMph: 26, skyPct: 98, humidityPct: 90, tempF: 68, visibilityMi: 3 },
} satisfies Record<string, Partial<SampleHour>>;
export type Scenario = keyof typeof SCENARIOS;

export function withScenario(hour: SampleHour, scenario: Scenario, hoursIn: number): SampleHour {
  const weight = clamped(Math.min(hoursIn - 1, 12 - hoursIn) / 3, 0, 1);
  const blended = { ...hour };
  for (const [name, target] of Object.entries(SCENARIOS[scenario]) as [
    keyof SampleHour,
    number,
  ][]) {
    blended[name] += (target - hour[name]) * weight;
  }
  return blended;
}
