import type { ReactNode } from 'react';

import { ScoringGuide } from '@/components/outdoor/ScoringGuide';
import { Page } from '@/components/ui/Page';

export default function Scoring(): ReactNode {
  return (
    <Page title="How hours are scored">
      <ScoringGuide />
    </Page>
  );
}
