import { kilometresBetween, nameAfterMoving, type Place } from '@/core/places';
import type { WeatherService } from '@/services/weather';

import { findPosition } from './position';
import type { Records } from './records';

const FOLLOW_FROM_KM = 1;

/** Moves the current-position place to the phone, if it has gone far enough. Returns it if moved. */
export async function followPhone(
  { places }: Records,
  weather: WeatherService,
): Promise<Place | null> {
  const following = (): Place | undefined => places.getState().find(({ isCurrent }) => isCurrent);
  const before = following();
  const position = before && (await findPosition({ mayAsk: false }));
  if (!position || kilometresBetween(before, position) <= FOLLOW_FROM_KM) return null;

  // Abroad or offline it stays where it has a forecast and warnings.
  const point = await weather.point(position).catch(() => null);
  const place = following();
  if (!point || !place) return null;
  const moved = { ...place, ...position, name: nameAfterMoving(place.name, point) };
  await places.set(places.getState().map((each) => (each === place ? moved : each)));
  return moved;
}
