import type { ReactNode } from 'react';

import { RailScroll } from './RailScroll';
import { Screen, type ScreenProps } from './Screen';

/** A screen whose children are scrolling sections. */
export function Page({ children, ...frame }: ScreenProps): ReactNode {
  return (
    <Screen {...frame}>
      <RailScroll>{children}</RailScroll>
    </Screen>
  );
}
