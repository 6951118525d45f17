import { router } from 'expo-router';

import { useToast } from '@/components/ui/Toasts';
import { useTierFalls } from '@/contexts/holdings';
import { stoppedWords } from '@/core/downgrade';
import { planName } from '@/core/planWords';

/** Says once, on whichever screen is open, that a change of plan has stopped something. */
export function LapseNotice(): null {
  const toast = useToast();
  useTierFalls((holdings) => {
    const { tier } = holdings;
    const stopped = stoppedWords(holdings);
    if (!stopped) return;
    toast({
      title: tier === 'free' ? 'Your plan has ended' : `Your plan is now ${planName(tier)}`,
      body: `${stopped} Nothing was deleted.`,
      onOpen: () => router.navigate('/downgrade'),
    });
  });
  return null;
}
