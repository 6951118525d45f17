import type { ReactNode } from 'react';

import { Words, type WordsProps } from '@/components/ui/Words';

/** Small print in the Editor, if there is any. A warning takes the accent. */
export function Hint({ warns, ...words }: WordsProps & { warns?: boolean }): ReactNode {
  if (!words.children) return null;
  return <Words size="caption" tone={warns ? 'accent' : 'muted'} {...words} />;
}
