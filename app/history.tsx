import type { ReactNode } from 'react';

import { EventList } from '@/components/history/EventList';
import { MissingEntries } from '@/components/history/MissingEntries';
import { Notice } from '@/components/ui/Notice';
import { RailScroll } from '@/components/ui/RailScroll';
import { Screen } from '@/components/ui/Screen';
import { useEvents } from '@/contexts/history';

export default function History(): ReactNode {
  const events = useEvents();
  return (
    <Screen title="History" footer={<MissingEntries />}>
      {events.length > 0 ? (
        <EventList events={events} />
      ) : (
        <RailScroll>
          <Notice
            icon="history"
            title="No notifications yet"
            detail="Official warnings and your custom alerts are kept here once they’re sent."
          />
        </RailScroll>
      )}
    </Screen>
  );
}
