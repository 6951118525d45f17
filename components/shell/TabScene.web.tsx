import { useIsFocused } from 'expo-router';

import type * as Native from './TabScene';

/** In a browser a hidden tab only lies behind the others, where the keyboard would still reach it. */
export const TabScene: typeof Native.TabScene = ({ children }) => {
  const visibility = useIsFocused() ? 'visible' : 'hidden';
  return <div style={{ display: 'flex', flex: 1, minHeight: 0, visibility }}>{children}</div>;
};
