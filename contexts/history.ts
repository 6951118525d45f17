import { useStore } from 'zustand';

import type { NotificationEvent } from '@/core/events';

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
