import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';

import { useOpenEvent } from '@/components/shell/useOpenEvent';
import { RailList } from '@/components/ui/RailList';
import { useMarkRead } from '@/contexts/history';
import type { NotificationEvent } from '@/core/events';

import { EventRow } from './EventRow';

/** Showing the list reads its entries, but each keeps its mark for this visit, until it is opened. */
export function EventList({ events }: { events: readonly NotificationEvent[] }): ReactNode {
  const markRead = useMarkRead();
  const openEvent = useOpenEvent();
  const [unmarked, setUnmarked] = useState(
    () => new Set(events.filter(({ read }) => read).map(({ id }) => id)),
  );

  useFocusEffect(useCallback(() => markRead(events.map(({ id }) => id)), [markRead, events]));

  function open(event: NotificationEvent): void {
    setUnmarked(new Set(unmarked).add(event.id));
    openEvent(event);
  }

  return (
    <RailList
      data={events}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <EventRow event={item} isNew={!unmarked.has(item.id)} onPress={() => open(item)} />
      )}
    />
  );
}
