import { useState } from 'react';

import type { OfficialAlert } from '@/core/hazards/schema';

import { useDevice } from './device';
import { useEvents } from './history';
import { usePlaces } from './places';

export interface OpenedAlert {
  alert: OfficialAlert;
  placeName: string | null;
  zone: string | null;
}

/** An official alert from a place's banners or, long after it has ended, from History. */
export function useOfficialAlert(id: string, placeId: string): OpenedAlert | null {
  const { hazards, forecasts } = useDevice();
  const place = usePlaces().find((each) => each.id === placeId);
  // Read once, so that the text does not vanish mid-sentence when an update replaces its message.
  const [listed] = useState(() => place && hazards.held(place)?.messages);
  const events = useEvents();
  const alert =
    listed?.find((message) => message.id === id) ??
    events.find(({ official }) => official?.id === id)?.official;
  if (!alert) return null;
  return {
    alert,
    placeName: place?.name ?? null,
    zone: (place && forecasts.held(place)?.point.timeZone) ?? null,
  };
}
