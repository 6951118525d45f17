import type { ReactNode } from 'react';

import type { Tone } from './theme';
import { Touch } from './Touch';
import { Words } from './Words';

interface Props {
  caption: string;
  value: string;
  tone?: Tone;
  onPress(): void;
}

/** A small caption over its large value. */
export function Setting({ caption, value, tone, onPress }: Props): ReactNode {
  return (
    <Touch aria-label={`${caption}: ${value}`} onPress={onPress}>
      <Words size="caption">{caption}</Words>
      <Words size="action" tone={tone}>
        {value}
      </Words>
    </Touch>
  );
}
