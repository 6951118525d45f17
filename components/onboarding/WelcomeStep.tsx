import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { WordButton } from '@/components/ui/WordButton';
import { usePlaceCheck } from '@/contexts/placeCheck';
import { usePlaceActions } from '@/contexts/places';

import { StepPage } from './StepPage';

export function WelcomeStep(): ReactNode {
  const { save } = usePlaceActions();
  const { checking, check, abandon } = usePlaceCheck(
    ({ draft }) => save(draft),
    (trouble) => router.push({ pathname: '/add-location', params: { trouble } }),
  );

  function search(): void {
    abandon();
    router.push('/add-location');
  }

  return (
    <StepPage
      title="Fairbell"
      lead="Know the best hours to be outside, and hear when the weather turns."
      reason="Your position picks the forecast and the warnings for where you are. No account needed."
    >
      <WordButton
        label={checking ? 'Finding you…' : 'Use my location'}
        aria-busy={checking !== null}
        onPress={() => checking ?? check('position')}
      />
      <WordButton label="Search for a place" tone="muted" onPress={search} />
    </StepPage>
  );
}
