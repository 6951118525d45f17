import type { ReactNode } from 'react';

import { CategorySwitches } from '@/components/settings/CategorySwitches';
import { Chip } from '@/components/ui/Chip';
import { Page } from '@/components/ui/Page';
import { Spread } from '@/components/ui/Spread';
import { Words } from '@/components/ui/Words';
import { useSyncStatus } from '@/contexts/sync';

export default function Categories(): ReactNode {
  const { pending } = useSyncStatus();
  const status = pending && (
    <Spread>
      <Chip label="Pending sync" />
    </Spread>
  );
  return (
    <Page title="Official alerts" footer={status}>
      <Words tone="muted">
        A switch mutes notifications only. Every alert in force still shows above the forecast.
      </Words>
      <CategorySwitches />
    </Page>
  );
}
