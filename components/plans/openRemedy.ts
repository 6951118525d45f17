import { router } from 'expo-router';

import { hasChoice, type Holdings } from '@/core/downgrade';

/** Opens the screen that can do something about a plan that is too small. */
export function openRemedy(holdings: Holdings): void {
  router.navigate(hasChoice(holdings) ? '/downgrade' : '/paywall');
}
