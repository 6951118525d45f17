import type { ReactNode } from 'react';

/** A phone detaches a hidden tab by itself. */
export function Scene({ children }: { children: ReactNode }): ReactNode {
  return children;
}
