import type { ViewToken } from '@shopify/flash-list';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';

import { useOpenEvent } from '@/components/shell/useOpenEvent';
import { RailList } from '@/components/ui/RailList';
import { useMarkRead } from '@/contexts/history';
import type { NotificationEvent } from '@/core/events';

import { EventRow } from './EventRow';

interface Props {
  events: readonly NotificationEvent[];
  /** The entries that are not marked "New". */
  unmarked: ReadonlySet<string>;
  onOpen(id: string): void;
}

/** An entry counts as read once it has been on the screen. */
export function EventList({ events, unmarked, onOpen }: Props): ReactNode {
  const markRead = useMarkRead();
  const openEvent = useOpenEvent();
  // Positions, not ids: the list reports nothing when an arrival takes a row that was in view.
  const [rowsInView, setRowsInView] = useState<number[]>([]);
  const noteRows = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<NotificationEvent>[] }) =>
      setRowsInView(viewableItems.flatMap(({ index }) => index ?? [])),
    [],
  );

  useFocusEffect(
    useCallback(
      () => markRead(rowsInView.flatMap((row) => events[row]?.id ?? [])),
      [markRead, rowsInView, events],
    ),
  );

  return (
    <RailList
      data={events}
      keyExtractor={({ id }) => id}
      onViewableItemsChanged={noteRows}
      renderItem={({ item }) => (
        <EventRow
          event={item}
          isNew={!unmarked.has(item.id)}
          onPress={() => {
            onOpen(item.id);
            openEvent(item);
          }}
        />
      )}
    />
  );
}
