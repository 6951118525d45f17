import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';

import type { NotificationEvent } from '@/core/events';
import { notifier, type NotificationPermission } from '@/device/notifier';
import { applyPermission } from '@/device/pushRegistration';

import { useDevice } from './device';

export interface NotificationAccess {
  /** Null until the system has answered. */
  permission: NotificationPermission | null;
  /** Shows the system's prompt, and resolves if and when it is answered. */
  ask(): Promise<void>;
  /** Null in a browser, whose settings a page cannot open. */
  openSettings: (() => Promise<void>) | null;
}

export function useNotificationAccess(): NotificationAccess {
  const device = useDevice();
  return {
    permission: useStore(device.permission),
    ask: async () =>
      void applyPermission(device, await notifier.ask().catch(() => 'denied' as const)),
    openSettings: notifier.openSettings,
  };
}

/** Calls `open` for each tapped notification: with its event, or null if that cannot be fetched. */
export function useNotificationTaps(open: (event: NotificationEvent | null) => void): void {
  const { tappedEventId, records, inbox } = useDevice();
  const eventId = useStore(tappedEventId);
  const onFound = useEffectEvent(open);

  useEffect(() => {
    if (eventId === null) return;
    const find = (): NotificationEvent | null =>
      records.history.getState().events.find(({ id }) => id === eventId) ?? null;
    tappedEventId.setState(null, true);
    void Promise.resolve(find() ?? inbox.poll('foreground').then(find)).then((event) =>
      onFound(event),
    );
  }, [eventId, tappedEventId, records, inbox]);
}

/** Calls `show` with new events, newest first, that the system could not show itself. */
export function useUnshownEvents(show: (events: NotificationEvent[]) => void): void {
  const { arrivals } = useDevice().inbox;
  const { unshown } = useStore(arrivals);
  const onArrival = useEffectEvent(show);
  useEffect(() => {
    if (unshown.length) onArrival(unshown);
  }, [unshown]);
}
