import type { ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { ThemeProvider } from '@/components/ui/theme';

import { useBundledFonts } from './useBundledFonts';

/** Stands alone, since whatever failed may be the app's state. */
export function CrashPage({ retry }: ErrorBoundaryProps): ReactNode {
  useEffect(() => SplashScreen.hide(), []);
  if (!useBundledFonts()) return null;
  return (
    <ThemeProvider choice="system" accent="amber">
      <Page title="Fairbell" left={null}>
        <Notice
          icon="error-outline"
          title="Something went wrong"
          detail="This screen couldn’t be shown. Your locations and alerts are still saved."
          action={{ label: 'Try again', onPress: retry }}
        />
      </Page>
    </ThemeProvider>
  );
}
