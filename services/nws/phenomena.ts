import type { Phenomenon, Sky } from '@/core/forecast/schema';

/** Each pattern reads the grid's codes ("rain_showers") and the forecast's words alike. */
const PHENOMENA: [Phenomenon['kind'], RegExp][] = [
  ['thunder', /thunderstorm|t-storm/],
  ['freezingRain', /freezing.(rain|drizzle)/],
  ['sleet', /sleet|ice.pellets|wintry.mix/],
  ['snow', /snow|flurries|blizzard/],
  ['rain', /(?<!freezing.)(rain|drizzle)|(?<!snow.)showers/],
  ['fog', /fog/],
  ['smoke', /smoke/],
  ['dust', /dust|blowing.sand|volcanic.ash/],
  ['haze', /haze/],
];

const CLOUDS: [NonNullable<Sky['cloud']>, RegExp][] = [
  ['partly', /partly/],
  ['mostly', /mostly cloudy/],
  ['overcast', /cloudy/],
  ['clear', /sunny|clear/],
];

export function phenomenaIn(words: string): Phenomenon[] {
  const slight = /slight.chance|isolated|patchy/.test(words);
  return PHENOMENA.filter(([, pattern]) => pattern.test(words)).map(([kind]) => ({ kind, slight }));
}

/** Reads a short forecast, such as "Patchy Fog then Partly Sunny". */
export function skyFromWords(summary: string): Sky {
  const words = summary.toLowerCase();
  return {
    summary,
    cloud: CLOUDS.find(([, pattern]) => pattern.test(words))?.[0] ?? null,
    weather: words ? words.split(' then ').flatMap(phenomenaIn) : null,
  };
}
