import { useLocalSearchParams, useNavigation } from 'expo-router';
import type { BottomTabNavigationProp } from 'expo-router/js-tabs';
import { useCallback, useEffect } from 'react';

import { linkedHour } from '@/core/home/hours';

type Params = { hour?: string };

export interface MarkedHour {
  marked: number | null;
  unmark(): void;
}

/** The hour that a notification opened. Leaving drops it, so it never carries to another place. */
export function useMarkedHour(): MarkedHour {
  const marked = linkedHour(useLocalSearchParams<Params>().hour);
  const navigation = useNavigation<BottomTabNavigationProp<{ index: Params }>>();
  const unmark = useCallback(() => navigation.setParams({ hour: undefined }), [navigation]);
  useEffect(
    () => (marked === null ? undefined : navigation.addListener('blur', unmark)),
    [marked, navigation, unmark],
  );
  return { marked, unmark };
}
