import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import type { NotificationEvent } from '@/core/events';
import { MINUTE } from '@/core/time/durations';

import { useDevice } from './device';

/** Newest first. */
export function useEvents(): NotificationEvent[] {
  return useStore(useDevice().records.history, ({ events }) => events);
}

export function useUnreadCount(): number {
  return useEvents().filter(({ read }) => !read).length;
}

export function useMarkRead(): (eventIds: readonly string[]) => void {
  return useDevice().inbox.markRead;
}

export interface HistoryCheck {
  /** The server could not be asked, so newer entries may be missing. */
  failed: boolean;
  retry(): void;
}

/** Asks for new entries as History opens, and again for as long as that fails. */
export function useHistoryCheck(): HistoryCheck {
  const { sync, inbox } = useDevice();
  const { data, isFetching, refetch } = useQuery({
    queryKey: ['history'],
    // The server has no History for an install that it has yet to hear of.
    queryFn: () => sync.send().then(() => inbox.poll('foreground')),
    refetchInterval: ({ state }) => state.data === false && MINUTE,
  });
  return { failed: data === false && !isFetching, retry: () => void refetch() };
}
