import type { ReactNode } from 'react';

import { PlanChangeNotice } from '@/components/plans/PlanChangeNotice';
import { ThemeProvider } from '@/components/ui/theme';
import { Toasts } from '@/components/ui/Toasts';
import { usePreference } from '@/contexts/preferences';

import { Arrivals } from './Arrivals';
import { Routes } from './Routes';
import { useBundledFonts } from './useBundledFonts';

/** Everything around the screens. */
export function Shell(): ReactNode {
  const [theme] = usePreference('theme');
  const [accent] = usePreference('accent');
  if (!useBundledFonts()) return null;
  return (
    <ThemeProvider choice={theme} accent={accent}>
      <Toasts>
        <Routes />
        <PlanChangeNotice />
        <Arrivals />
      </Toasts>
    </ThemeProvider>
  );
}
