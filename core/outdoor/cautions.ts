import type { HourPoint, Phenomenon } from '@/core/forecast/schema';
import { isWarning } from '@/core/hazards/categories';
import type { HazardMessage } from '@/core/hazards/schema';
import { HOUR } from '@/core/time/durations';
import { degrees, measure, type Units } from '@/core/units';

export const CAUTION_LIMITS = { feelsLikeF: 100, gustMph: 30 } as const;

const STRONG_WATCHES = ['Tornado Watch', 'Severe Thunderstorm Watch'];

/** Something that the score cannot see. A strong one keeps an hour out of the best window. */
export type Caution = { strong: boolean } & (
  | { kind: 'official'; event: string }
  | { kind: 'thunder' | 'freezingRain' | 'smoke' | 'dust' | 'fog' }
  | { kind: 'heat' | 'gusts'; value: number }
);

function isOver(hazard: HazardMessage, hourStart: number, now: number): boolean {
  // With no stated end it holds now, and for as long as its message vouches for it.
  const end = hazard.ends ? Date.parse(hazard.ends) : Math.max(hazard.expires ?? 0, now + 1);
  return Date.parse(hazard.onset) < hourStart + HOUR && end > hourStart;
}

/** An hour's cautions, strong ones first. */
export function cautionsFor(
  hour: HourPoint,
  hazards: readonly HazardMessage[],
  now: number,
): Caution[] {
  const forecast = (kind: Phenomenon['kind']): Phenomenon[] =>
    hour.weather?.filter((phenomenon) => phenomenon.kind === kind) ?? [];
  const isMarked = (kind: Phenomenon['kind']): boolean =>
    forecast(kind).some(({ slight }) => !slight);

  const events = hazards
    .filter((hazard) => isOver(hazard, hour.time, now))
    .map(({ event }) => event);
  const cautions = [...new Set(events)].map<Caution>((event) => ({
    kind: 'official',
    event,
    strong: isWarning(event) || STRONG_WATCHES.includes(event),
  }));
  if (forecast('thunder').length) cautions.push({ kind: 'thunder', strong: isMarked('thunder') });
  if (forecast('freezingRain').length) cautions.push({ kind: 'freezingRain', strong: true });
  if (isMarked('smoke')) cautions.push({ kind: 'smoke', strong: true });
  if (isMarked('dust')) cautions.push({ kind: 'dust', strong: true });
  const feelsLikeF = hour.feelsLikeF ?? hour.tempF;
  if (feelsLikeF !== null && feelsLikeF >= CAUTION_LIMITS.feelsLikeF) {
    cautions.push({ kind: 'heat', value: feelsLikeF, strong: true });
  }
  if (forecast('fog').length) cautions.push({ kind: 'fog', strong: false });
  if (hour.gustMph !== null && hour.gustMph >= CAUTION_LIMITS.gustMph) {
    cautions.push({ kind: 'gusts', value: hour.gustMph, strong: false });
  }
  return cautions.sort((a, b) => Number(b.strong) - Number(a.strong));
}

const PLAIN_WORDS = {
  freezingRain: 'Freezing rain',
  smoke: 'Smoke',
  dust: 'Blowing dust',
  fog: 'Fog',
};

export function cautionWords(caution: Caution, units: Units): string {
  switch (caution.kind) {
    case 'official':
      return caution.event;
    case 'thunder':
      return caution.strong ? 'Thunderstorms possible' : 'Slight chance of thunder';
    case 'heat':
      return `Feels like ${degrees(caution.value, units)}`;
    case 'gusts':
      return `Gusts to ${measure(caution.value, 'speed', units)}`;
    default:
      return PLAIN_WORDS[caution.kind];
  }
}
