import { router } from 'expo-router';

import { useMarkRead } from '@/contexts/history';
import { usePlaceActions, usePlaces } from '@/contexts/places';
import type { NotificationEvent } from '@/core/events';

/** Opens what an event is about: an official alert's text, or Home at that place and hour. */
export function useOpenEvent(): (event: NotificationEvent) => void {
  const markRead = useMarkRead();
  const places = usePlaces();
  const { select } = usePlaceActions();
  return ({ id, official, locationId, hour }) => {
    markRead([id]);
    if (official) {
      router.push({ pathname: '/official', params: { id: official.id, place: locationId } });
      return;
    }
    const placeRemains = places.some((place) => place.id === locationId);
    if (placeRemains) select(locationId);
    if (router.canDismiss()) router.dismissAll();
    router.navigate({ pathname: '/', params: placeRemains && hour ? { hour } : {} });
  };
}
