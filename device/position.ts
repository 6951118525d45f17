import * as Location from 'expo-location';
import pTimeout from 'p-timeout';

import { roundedPosition, type Position } from '@/core/places';
import { SECOND } from '@/core/time/durations';
import { adapters } from '@/device/adapters';

/** Indoors a fix may never come. */
const FIX_PATIENCE = 15 * SECOND;

async function locate(mayAsk: boolean): Promise<Position | null> {
  try {
    const { granted } = await (mayAsk
      ? Location.requestForegroundPermissionsAsync()
      : Location.getForegroundPermissionsAsync());
    if (!granted) return null;
    const fix = Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced });
    const { coords } = await pTimeout(fix, { milliseconds: FIX_PATIENCE });
    return roundedPosition({ lat: coords.latitude, lon: coords.longitude });
  } catch {
    return null;
  }
}

/** Null if refused or unavailable. It waits for as long as a permission prompt goes unanswered. */
export function findPosition({ mayAsk }: { mayAsk: boolean }): Promise<Position | null> {
  return adapters.position?.(() => locate(mayAsk)) ?? locate(mayAsk);
}
