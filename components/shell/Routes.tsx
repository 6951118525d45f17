import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '@/components/ui/theme';

/** The stack of screens, with the system's bars and ground matched to the theme. */
export function Routes(): ReactNode {
  const { colors, scheme } = useTheme();
  const animation = useReducedMotion() ? 'none' : 'default';

  useEffect(() => SplashScreen.hide(), []);
  useEffect(() => void SystemUI.setBackgroundColorAsync(colors.paper), [colors.paper]);

  return (
    <>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <Stack
        screenOptions={{
          headerShown: false,
          animation,
          contentStyle: { backgroundColor: colors.paper },
        }}
      />
    </>
  );
}
