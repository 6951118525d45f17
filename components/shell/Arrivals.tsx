import { router } from 'expo-router';
import { useEffect } from 'react';

import { useToast } from '@/components/ui/Toasts';
import { useNotificationTaps, useUnshownEvents } from '@/contexts/notifications';
import { useFollowedPlace } from '@/contexts/places';
import { useStorageFailing } from '@/contexts/sync';

import { useOpenEvent } from './useOpenEvent';

const openHistory = (): void => router.push('/history');

/** Brings what happens outside the screens onto whichever one is open. */
export function Arrivals(): null {
  const toast = useToast();
  const openEvent = useOpenEvent();
  const followed = useFollowedPlace();
  const storageFailing = useStorageFailing();

  useNotificationTaps((event) => (event ? openEvent(event) : openHistory()));

  useUnshownEvents((events) => {
    const first = events.find(({ kind }) => kind === 'official') ?? events[0];
    if (!first) return;
    const more = events.length - 1;
    toast({
      title: first.title,
      body: more ? `${first.body} ${more} more in History.` : first.body,
      onOpen: more ? openHistory : () => openEvent(first),
      urgent: first.kind === 'official',
    });
  });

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
