import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';

export default function UnknownRoute(): ReactNode {
  return (
    <Page title="Fairbell">
      <Notice
        icon="explore-off"
        title="There’s no such page"
        detail="The link may be mistyped or out of date."
        action={{ label: 'Open the forecast', onPress: () => router.replace('/') }}
      />
    </Page>
  );
}
