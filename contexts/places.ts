import { randomUUID } from 'expo-crypto';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { roundedPosition, type Place } from '@/core/places';
import { toIso } from '@/core/time/durations';
import { now } from '@/device/clock';
import type { Records } from '@/device/records';
import { update } from '@/device/storage';

import { useDevice } from './device';
import { usePreference } from './preferences';

/** In the user's order. */
export function usePlaces(): Place[] {
  return useStore(useDevice().records.places);
}

/** The place that Home, Outdoor and Radar show. Undefined only when there is none. */
export function useSelectedPlace(): Place | undefined {
  const places = usePlaces();
  const [selectedId] = usePreference('selectedPlaceId');
  return places.find(({ id }) => id === selectedId) ?? places[0];
}

/** The current-position place as of its last move with the phone, since the app was started. */
export function useFollowedPlace(): Place | null {
  return useStore(useDevice().followed);
}

export type PlaceDraft = Pick<Place, 'name' | 'lat' | 'lon' | 'isCurrent'>;

export interface PlaceActions {
  select(id: string): void;
  /** Adds and selects a place, or with `id` changes that one, whose alerts stay with it. */
  save(draft: PlaceDraft, id?: string): void;
  /** Its alerts go with it. */
  remove(id: string): void;
  move(id: string, toIndex: number): void;
}

function placeActions({ places, alerts, preferences }: Records): PlaceActions {
  const store = (ordered: Place[]): void =>
    void places.set(ordered.map((place, sortOrder) => ({ ...place, sortOrder })));
  const select = (selectedPlaceId: string): void => void update(preferences, { selectedPlaceId });
  const without = (id: string): Place[] => places.getState().filter((place) => place.id !== id);

  return {
    select,
    save({ name, isCurrent, ...position }, id = randomUUID()) {
      const fields = { id, name, isCurrent, ...roundedPosition(position) };
      const held = places.getState();
      const all = held.some((place) => place.id === id)
        ? held
        : [...held, { ...fields, sortOrder: 0, createdAt: toIso(now()) }];
      // Only one place can follow the phone.
      store(
        all.map((place) =>
          place.id === id
            ? { ...place, ...fields }
            : { ...place, isCurrent: place.isCurrent && !isCurrent },
        ),
      );
      select(id);
    },
    remove(id) {
      void alerts.set(alerts.getState().filter((alert) => alert.locationId !== id));
      store(without(id));
    },
    move(id, toIndex) {
      const ordered = without(id);
      ordered.splice(toIndex, 0, ...places.getState().filter((place) => place.id === id));
      store(ordered);
    },
  };
}

export function usePlaceActions(): PlaceActions {
  const { records } = useDevice();
  return useMemo(() => placeActions(records), [records]);
}
