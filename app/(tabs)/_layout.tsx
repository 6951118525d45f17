import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { Scene } from '@/components/shell/Scene';
import { TabBar } from '@/components/shell/TabBar';
import { usePlaces } from '@/contexts/places';

export default function MainTabs(): ReactNode {
  if (usePlaces().length === 0) return <Redirect href="/onboarding" />;
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <Scene>{children}</Scene>}
      tabBar={(props) => <TabBar {...props} />}
    />
  );
}
