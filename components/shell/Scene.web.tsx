import { useIsFocused } from 'expo-router';

import type * as Native from './Scene';

/** In a browser a hidden screen only lies behind the others, where the keyboard would still reach it. */
export const Scene: typeof Native.Scene = ({ children }) => {
  const visibility = useIsFocused() ? 'visible' : 'hidden';
  return <div style={{ display: 'flex', flex: 1, minHeight: 0, visibility }}>{children}</div>;
};
