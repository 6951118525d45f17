import type { ReactNode } from 'react';

import { NotificationStep } from '@/components/onboarding/NotificationStep';
import { WelcomeStep } from '@/components/onboarding/WelcomeStep';
import { usePlaces } from '@/contexts/places';

export default function Onboarding(): ReactNode {
  return usePlaces().length === 0 ? <WelcomeStep /> : <NotificationStep />;
}
