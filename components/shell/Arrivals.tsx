import { router } from 'expo-router';
import { useEffect, useRef } from 'react';

import { useToast, useWithdrawToast, type Toast } from '@/components/ui/Toasts';
import { useEvents } from '@/contexts/history';
import { useNotificationTaps, useUnshownEvents } from '@/contexts/notifications';
import { useFollowedPlace } from '@/contexts/places';
import { useStorageFailing } from '@/contexts/sync';

import { useOpenEvent } from './useOpenEvent';

const openHistory = (): void => router.push('/history');

/** Brings what happens outside the screens onto whichever one is open. */
export function Arrivals(): null {
  const toast = useToast();
  const withdraw = useWithdrawToast();
  const eventIdsOf = useRef(new Map<Toast, string[]>());
  const history = useEvents();
  const openEvent = useOpenEvent();
  const followed = useFollowedPlace();
  const storageFailing = useStorageFailing();

  useNotificationTaps((event) => (event ? openEvent(event) : openHistory()));

  useUnshownEvents((events) => {
    const first = events.find(({ kind }) => kind === 'official') ?? events[0];
    if (!first) return;
    const more = events.length - 1;
    const news: Toast = {
      title: first.title,
      body: more ? `${first.body} ${more} more in History.` : first.body,
      onOpen: more ? openHistory : () => openEvent(first),
      urgent: first.kind === 'official',
    };
    toast(news);
    // An open History reads entries as they come, which must not take a warning away unseen.
    if (!news.urgent)
      eventIdsOf.current.set(
        news,
        events.map(({ id }) => id),
      );
  });

  useEffect(() => {
    for (const [news, ids] of eventIdsOf.current) {
      if (history.some(({ id, read }) => !read && ids.includes(id))) continue;
      withdraw(news);
      eventIdsOf.current.delete(news);
    }
  }, [history, withdraw]);

  useEffect(() => {
    if (followed)
      toast({
        title: 'Your location moved with you',
        body: `Forecast and alerts now follow “${followed.name}”.`,
      });
  }, [followed, toast]);

  useEffect(() => {
    if (storageFailing)
      toast({
        title: 'Your changes aren’t saved on this phone',
        body: 'Free up some storage. Fairbell keeps trying.',
      });
  }, [storageFailing, toast]);

  return null;
}
