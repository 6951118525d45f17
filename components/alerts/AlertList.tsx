import type { FlashListRef } from '@shopify/flash-list';
import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, type ReactElement, type ReactNode } from 'react';

import { RailList } from '@/components/ui/RailList';
import { useHoldings } from '@/contexts/holdings';
import { useSyncStatus } from '@/contexts/sync';
import { useActiveIds } from '@/contexts/tier';
import type { CustomAlert } from '@/core/alerts/schema';
import { isUnsynced, stateOnPhone, unsentWords } from '@/core/alerts/status';

import { AlertRow } from './AlertRow';
import { BrowseTypes } from './BrowseTypes';
import { useHeldAlerts } from './useHeldAlerts';

export function AlertList({ header }: { header: ReactElement }): ReactNode {
  const { tier, places, alerts } = useHoldings();
  const active = useActiveIds();
  const held = useHeldAlerts();
  const { refusal } = useSyncStatus();
  const list = useRef<FlashListRef<CustomAlert>>(null);
  const seenCount = useRef(alerts.length);

  // A new alert joins the end of the list, which may be out of sight.
  useFocusEffect(
    useCallback(() => {
      if (alerts.length > seenCount.current) list.current?.scrollToEnd({ animated: false });
      seenCount.current = alerts.length;
    }, [alerts.length]),
  );

  return (
    <RailList
      ref={list}
      data={alerts}
      keyExtractor={({ id }) => id}
      ListHeaderComponent={header}
      ListFooterComponent={tier === 'free' ? <BrowseTypes /> : null}
      renderItem={({ item }) => {
        const place = places.find(({ id }) => id === item.locationId);
        return place ? (
          <AlertRow
            alert={item}
            place={place}
            state={stateOnPhone(active.alerts.has(item.id), held.get(item.id))}
            unsent={isUnsynced(item, held.get(item.id)) ? unsentWords(refusal) : null}
          />
        ) : null;
      }}
    />
  );
}
