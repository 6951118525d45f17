import { useCallback } from 'react';
import { useStore } from 'zustand';

import type { Preferences } from '@/core/preferences';
import { update } from '@/device/storage';

import { useDevice } from './device';

/** One preference and its setter. A change shows at once, everywhere, and is stored. */
export function usePreference<Name extends keyof Preferences>(
  name: Name,
): [Preferences[Name], (value: Preferences[Name]) => void] {
  const { preferences } = useDevice().records;
  const value = useStore(preferences, (all) => all[name]);
  const set = useCallback(
    (next: Preferences[Name]) => void update(preferences, { [name]: next }),
    [preferences, name],
  );
  return [value, set];
}
