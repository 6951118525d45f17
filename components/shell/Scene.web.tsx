import { useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';

import type * as Native from './Scene';

const isShown = (element: Element | null): boolean =>
  element !== document.body && Boolean(element?.checkVisibility({ visibilityProperty: true }));

/** In a browser a hidden screen only lies behind the others, where the keyboard would still reach it. */
export const Scene: typeof Native.Scene = ({ children }) => {
  const inFront = useIsFocused();
  const scene = useRef<HTMLDivElement>(null);
  const lastFocused = useRef<HTMLElement>(null);

  // Takes over the focus from a screen that has gone.
  useEffect(() => {
    if (!inFront || isShown(document.activeElement)) return;
    (isShown(lastFocused.current) ? lastFocused : scene).current?.focus({ preventScroll: true });
  }, [inFront]);

  const visibility = inFront ? 'visible' : 'hidden';
  return (
    <div
      ref={scene}
      tabIndex={-1}
      onFocus={({ target }) => (lastFocused.current = target)}
      style={{ display: 'flex', flex: 1, minHeight: 0, outline: 'none', visibility }}
    >
      {children}
    </div>
  );
};
