import { createContext, use, useMemo, type ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';

import type { Accent, Preferences } from '@/core/preferences';

import { browserTextScale } from './browserTextScale';
import { ACCENTS, GROUNDS, SPACE, type Scheme } from './tokens';

/** `dim` is for lines and marks only: it is too faint for text. */
export type Tone = keyof typeof GROUNDS.dark | 'accent';

export interface Theme {
  scheme: Scheme;
  colors: Record<Tone, string>;
  /** The page's side margin. */
  gutter: number;
  /** What is left of the column between the margins. */
  contentWidth: number;
  /** How much the user has enlarged text, up to 2. */
  textScale: number;
  /** Text is so large that side-by-side parts should stack. */
  largeText: boolean;
}

const ThemeContext = createContext<Theme | null>(null);

interface Props {
  choice: Preferences['theme'];
  accent: Accent;
  children: ReactNode;
}

export function ThemeProvider({ choice, accent, children }: Props): ReactNode {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const { width, fontScale } = useWindowDimensions();
  const scheme = choice === 'system' ? system : choice;
  const theme = useMemo<Theme>(() => {
    const gutter = width < SPACE.narrowBelow ? SPACE.narrowGutter : SPACE.gutter;
    const textScale = Math.min(fontScale * browserTextScale, 2);
    return {
      scheme,
      colors: { ...GROUNDS[scheme], accent: ACCENTS[accent][scheme] },
      gutter,
      contentWidth: Math.min(width, SPACE.column) - 2 * gutter,
      textScale,
      largeText: textScale > 1.3,
    };
  }, [scheme, accent, width, fontScale]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  const theme = use(ThemeContext);
  if (!theme) throw new Error('useTheme needs a ThemeProvider above it');
  return theme;
}
