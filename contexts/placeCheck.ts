import { useMutation } from '@tanstack/react-query';
import pTimeout from 'p-timeout';

import { failureKind } from '@/core/failure';
import { nameForPosition, type Point, type Position } from '@/core/places';
import { suggestedName, type FoundPlace } from '@/core/placeSearch';
import type { PlaceTrouble } from '@/core/placeTrouble';
import { joined } from '@/core/text';
import { SECOND } from '@/core/time/durations';
import { findPosition } from '@/device/position';
import type { WeatherService } from '@/services/weather';

import { useDevice } from './device';
import type { PlaceDraft } from './places';

/** A place known to be in the US is saved without an answer, so it waits less for one. */
const PATIENCE = { inUs: 2.5 * SECOND, unknown: 10 * SECOND };

/** A search result, or where the phone is. */
export type PlaceSource = FoundPlace | 'position';

/** A place that is fit to save. */
export interface Candidate {
  draft: PlaceDraft;
  /** Where it is, in words. */
  whereabouts: string;
  lacksForecast: boolean;
}

function pointAt(
  weather: WeatherService,
  position: Position,
  milliseconds: number,
): Promise<Point | PlaceTrouble> {
  return pTimeout(weather.point(position), { milliseconds }).catch(failureKind);
}

async function checkPosition(weather: WeatherService): Promise<Candidate | PlaceTrouble> {
  const position = await findPosition({ mayAsk: true });
  if (!position) return 'noPosition';
  const point = await pointAt(weather, position, PATIENCE.unknown);
  if (typeof point === 'string') return point;
  const name = nameForPosition(point);
  return {
    draft: { ...position, name, isCurrent: true },
    whereabouts: name,
    lacksForecast: point.cell === null,
  };
}

async function checkFound(
  weather: WeatherService,
  found: FoundPlace,
): Promise<Candidate | PlaceTrouble> {
  const { name, region, lat, lon, inUs } = found;
  if (inUs === false) return 'outsideCoverage';
  const point = await pointAt(weather, found, inUs ? PATIENCE.inUs : PATIENCE.unknown);
  const answered = typeof point !== 'string';
  if (!answered && (point === 'outsideCoverage' || !inUs)) return point;
  return {
    draft: { lat, lon, name: suggestedName(found), isCurrent: false },
    whereabouts: joined([name, region], inUs ? ', ' : ' • '),
    lacksForecast: answered && point.cell === null,
  };
}

export interface PlaceCheck {
  checking: PlaceSource | null;
  /** Takes the place of any check under way. */
  check(source: PlaceSource): void;
  /** Drops the check under way, such as one whose permission prompt is still unanswered. */
  abandon(): void;
}

/** Finds out whether the weather service covers a place, before it is saved. */
export function usePlaceCheck(
  onFit: (candidate: Candidate) => void,
  onTrouble: (trouble: PlaceTrouble) => void,
): PlaceCheck {
  const { weather } = useDevice();
  const { mutate, reset, isPending, variables } = useMutation({
    mutationFn: (source: PlaceSource) =>
      source === 'position' ? checkPosition(weather) : checkFound(weather, source),
  });
  return {
    checking: isPending ? variables : null,
    check: (source) =>
      mutate(source, {
        onSuccess: (outcome) => (typeof outcome === 'string' ? onTrouble(outcome) : onFit(outcome)),
      }),
    abandon: reset,
  };
}
