import { joined, sentenceCase } from '@/core/text';

import type { Phenomenon, Sky } from './schema';

type Cloud = NonNullable<Sky['cloud']>;

/** What an icon shows. */
export type SkyKind = Cloud | Phenomenon['kind'];

/** The first one present decides the icon. */
const PHENOMENON_WORDS: Record<Phenomenon['kind'], string> = {
  thunder: 'thunderstorms',
  freezingRain: 'freezing rain',
  sleet: 'sleet',
  snow: 'snow',
  rain: 'rain',
  fog: 'fog',
  smoke: 'smoke',
  dust: 'dust',
  haze: 'haze',
};
const BY_WEIGHT = Object.keys(PHENOMENON_WORDS) as Phenomenon['kind'][];

const CLOUD_WORDS: Record<Cloud, string> = {
  clear: 'clear',
  partly: 'partly cloudy',
  mostly: 'mostly cloudy',
  overcast: 'cloudy',
};

export function cloudFromCover(skyCoverPct: number): Cloud {
  if (skyCoverPct <= 25) return 'clear';
  if (skyCoverPct < 70) return 'partly';
  return skyCoverPct < 88 ? 'mostly' : 'overcast';
}

function has({ weather }: Sky, kind: Phenomenon['kind']): boolean {
  return weather?.some((phenomenon) => phenomenon.kind === kind) ?? false;
}

const leadingPhenomenon = (sky: Sky): Phenomenon['kind'] | undefined =>
  BY_WEIGHT.find((kind) => has(sky, kind));

export function skyKind(sky: Sky): SkyKind | null {
  return leadingPhenomenon(sky) ?? sky.cloud;
}

/** The forecaster's words, or plain ones of our own when only the numbers arrived. */
export function skyWords(sky: Sky): string {
  if (sky.summary) return sentenceCase(sky.summary);
  const leading = leadingPhenomenon(sky);
  const parts = [
    sky.cloud && CLOUD_WORDS[sky.cloud],
    leading && `${PHENOMENON_WORDS[leading]} possible`,
  ];
  return sentenceCase(joined(parts, ', '));
}

/** What would fall. Where the forecast names nothing, the temperature decides. */
export function precipitationName(sky: Sky, tempF: number | null): 'Rain' | 'Snow' | 'Ice' {
  if (has(sky, 'freezingRain') || has(sky, 'sleet')) return 'Ice';
  if (has(sky, 'snow')) return 'Snow';
  return has(sky, 'rain') || tempF === null || tempF > 32 ? 'Rain' : 'Snow';
}
