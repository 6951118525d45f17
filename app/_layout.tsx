import * as SplashScreen from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { Shell } from '@/components/shell/Shell';
import { DeviceProvider } from '@/contexts/device';

export { CrashPage as ErrorBoundary } from '@/components/shell/CrashPage';

void SplashScreen.preventAutoHideAsync();

export default function Root(): ReactNode {
  return (
    <GestureHandlerRootView>
      <DeviceProvider>
        <Shell />
      </DeviceProvider>
    </GestureHandlerRootView>
  );
}
