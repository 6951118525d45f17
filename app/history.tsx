import { useState, type ReactNode } from 'react';

import { EventList } from '@/components/history/EventList';
import { MissingEntries } from '@/components/history/MissingEntries';
import type { IconAction } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { Screen } from '@/components/ui/Screen';
import { useEvents, useMarkRead } from '@/contexts/history';

export default function History(): ReactNode {
  const events = useEvents();
  const markRead = useMarkRead();
  // Seeing an entry reads it, but its mark stays for this visit.
  const [unmarked, setUnmarked] = useState(
    () => new Set(events.filter(({ read }) => read).map(({ id }) => id)),
  );
  const marked = events.map(({ id }) => id).filter((id) => !unmarked.has(id));

  function unmark(ids: string[]): void {
    markRead(ids);
    setUnmarked(new Set([...unmarked, ...ids]));
  }

  if (events.length === 0) {
    return (
      <Page title="History" footer={<MissingEntries />}>
        <Notice
          icon="history"
          title="No notifications yet"
          detail="Official warnings and your custom alerts are kept here once they’re sent."
        />
      </Page>
    );
  }
  const readAll: IconAction = {
    icon: 'done-all',
    label: 'Mark all as read',
    onPress: () => unmark(marked),
  };
  return (
    <Screen
      title="History"
      right={marked.length > 0 ? readAll : undefined}
      footer={<MissingEntries />}
    >
      <EventList events={events} unmarked={unmarked} onOpen={(id) => unmark([id])} />
    </Screen>
  );
}
