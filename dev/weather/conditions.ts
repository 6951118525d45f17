import type { SampleHour } from './climate';

/** What a test may set for an hour. Null takes a value out of the forecast. */
export type GivenHour = { [Name in keyof SampleHour]: number | null } & { thunder?: boolean };

export interface Condition {
  /** In the grid's codes. */
  weather: { coverage: string | null; weather: string | null }[];
  words: string;
}

const CHANCES: [from: number, coverage: string, words: string][] = [
  [75, 'definite', '%'],
  [55, 'likely', '% Likely'],
  [25, 'chance', 'Chance %'],
  [15, 'slight_chance', 'Slight Chance %'],
];

const SKIES: [from: number, day: string, night: string][] = [
  [88, 'Cloudy', 'Cloudy'],
  [70, 'Mostly Cloudy', 'Mostly Cloudy'],
  [26, 'Partly Sunny', 'Partly Cloudy'],
  [0, 'Sunny', 'Mostly Clear'],
];

function precipitation({ tempF, thunder }: GivenHour): [codes: string[], words: string] {
  if (thunder ?? (tempF ?? 0) >= 66)
    return [['thunderstorms', 'rain_showers'], 'Showers And Thunderstorms'];
  return (tempF ?? 50) <= 32
    ? [['snow_showers'], 'Snow Showers']
    : [['rain_showers'], 'Rain Showers'];
}

/** Describes an hour's numbers as a forecaster would. */
export function conditionOf(hour: GivenHour, isDaytime: boolean): Condition {
  const chance = CHANCES.find(([from]) => (hour.precipPct ?? 0) >= from);
  if (chance) {
    const [codes, words] = precipitation(hour);
    return {
      weather: codes.map((weather) => ({ coverage: chance[1], weather })),
      words: chance[2].replace('%', words),
    };
  }
  if ((hour.visibilityMi ?? 10) < 1)
    return { weather: [{ coverage: 'areas', weather: 'fog' }], words: 'Areas Of Fog' };
  const sky = SKIES.find(([from]) => (hour.skyPct ?? 0) >= from);
  return { weather: [{ coverage: null, weather: null }], words: sky?.[isDaytime ? 1 : 2] ?? '' };
}
