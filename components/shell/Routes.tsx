import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '@/components/ui/theme';

import { Scene } from './Scene';

// By default a browser gives a covered screen no size, and a list on it then draws all its rows.
const PRESENTATION = Platform.OS === 'web' ? 'transparentModal' : 'card';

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
          presentation: PRESENTATION,
          contentStyle: { backgroundColor: colors.paper },
        }}
        screenLayout={({ children }) => <Scene>{children}</Scene>}
      />
    </>
  );
}
