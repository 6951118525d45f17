import type { FailureKind } from './failure';
import { isStale } from './forecast/compose';
import type { Forecast, HourPoint } from './forecast/schema';
import { skyWords } from './forecast/sky';
import type { HazardMessage } from './hazards/schema';
import { hazardTitle } from './hazards/words';
import { joined } from './text';

const NO_WEATHER: Record<FailureKind | 'loading', string> = {
  loading: 'Loading…',
  offline: 'Offline',
  sourceDown: 'Weather unavailable',
  noForecast: 'No forecast',
  outsideCoverage: 'No forecast',
};

/** A place's weather in one line. */
export interface Glance {
  /** The hour in progress. */
  hour: HourPoint | undefined;
  /** Its sky, or why there is none to tell of. */
  words: string;
}

export function glanceAt(
  forecast: Forecast | null,
  failure: FailureKind | null,
  now: number,
): Glance {
  const hour = forecast?.hours.find(({ time }) => time <= now);
  if (!forecast || !hour)
    return { hour, words: NO_WEATHER[failure ?? (forecast ? 'sourceDown' : 'loading')] };
  const age = isStale(forecast.fetchedAt, now) ? 'Stale' : failure === 'offline' && 'Offline';
  return { hour, words: joined([skyWords(hour), age]) };
}

/** "Tornado Warning • 2 more", given the most urgent first. */
export function hazardsInBrief([first, ...lesser]: readonly HazardMessage[]): string | null {
  return first ? joined([hazardTitle(first), lesser.length > 0 && `${lesser.length} more`]) : null;
}
