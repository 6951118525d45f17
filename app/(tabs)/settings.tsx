import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { SubscriptionSettings } from '@/components/plans/SubscriptionSettings';
import { DisplaySettings } from '@/components/settings/DisplaySettings';
import { NotificationSettings } from '@/components/settings/NotificationSettings';
import { PersonalSettings } from '@/components/settings/PersonalSettings';
import { Page } from '@/components/ui/Page';
import { WordButton } from '@/components/ui/WordButton';

export default function Settings(): ReactNode {
  return (
    <Page tab title="Settings">
      <DisplaySettings />
      <NotificationSettings />
      <PersonalSettings />
      <SubscriptionSettings />
      <WordButton label="About" onPress={() => router.push('/about')} />
    </Page>
  );
}
