import { router } from 'expo-router';

import { useToast } from '@/components/ui/Toasts';
import { useTierChanges } from '@/contexts/holdings';
import { tierChangeNews } from '@/core/downgrade';

import { openRemedy } from './openRemedy';

/** Says once, on whichever screen is open, that a change of plan has stopped or restored something. */
export function PlanChangeNotice(): null {
  const toast = useToast();
  useTierChanges((holdings, before) => {
    const news = tierChangeNews(holdings, before);
    if (!news) return;
    const { title, body, needsRemedy } = news;
    toast({
      title,
      body,
      onOpen: () => (needsRemedy ? openRemedy(holdings) : router.navigate('/subscription')),
    });
  });
  return null;
}
