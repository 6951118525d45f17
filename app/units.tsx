import type { ReactNode } from 'react';

import { UnitChoices } from '@/components/settings/UnitChoices';
import { Page } from '@/components/ui/Page';

export default function Units(): ReactNode {
  return (
    <Page title="Units">
      <UnitChoices caption="Temperature" quantity="temp" />
      <UnitChoices caption="Wind speed" quantity="speed" />
      <UnitChoices caption="Distance" quantity="distance" />
    </Page>
  );
}
