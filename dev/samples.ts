import { randomUUID } from 'node:crypto';

import type { CustomAlert } from '@/core/alerts/schema';
import type { Install } from '@/core/install';
import type { Place } from '@/core/places';
import { preferencesSchema } from '@/core/preferences';
import { BOULDER } from '@/dev/weather/sampleWeather';

/** Thursday 15 April 2027, 8:20 AM in Boulder. */
export const MORNING = Date.parse('2027-04-15T14:20:00Z');

/** Weather that scores 100 and matches no usual alert. */
export const MILD = {
  tempF: 65,
  windMph: 5,
  precipPct: 0,
  humidityPct: 50,
  skyPct: 100,
  visibilityMi: 10,
};

let made = 0;
/** Each sample is newer than the last. */
const identity = (): { id: string; createdAt: string } => ({
  id: randomUUID(),
  createdAt: new Date(Date.UTC(2021, 0, 1) + ++made * 1000).toISOString(),
});

export const aPlace = (given: Partial<Place> = {}): Place => ({
  ...identity(),
  ...BOULDER,
  name: 'Boulder',
  sortOrder: 0,
  isCurrent: false,
  ...given,
});

export const anAlert = (place: Place, given: Partial<CustomAlert> = {}): CustomAlert => ({
  ...identity(),
  locationId: place.id,
  type: 'tempBelow',
  threshold: 35,
  windowHours: 12,
  quietStart: null,
  quietEnd: null,
  enabled: true,
  ...given,
});

export function anInstall(given: Partial<Install> = {}): Install {
  const { units, officialCategories } = preferencesSchema.parse({});
  return {
    revision: 1,
    platform: 'ios',
    pushToken: null,
    receipt: null,
    timeZone: 'America/Denver',
    units,
    officialCategories,
    locations: [],
    alerts: [],
    ...given,
  };
}
