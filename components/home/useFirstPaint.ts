import { startTransition, useState } from 'react';

/** Far enough to hold every row, so that none is recycled out of a screen reader's order. */
const WHOLE_LIST = 10_000;

interface FirstPaint {
  painted: boolean;
  listProps: { drawDistance: number; onLoad(): void };
}

/** Has a short FlashList draw what is in view first, and the rest once that is on screen. */
export function useFirstPaint(): FirstPaint {
  const [painted, setPainted] = useState(false);
  return {
    painted,
    listProps: {
      drawDistance: painted ? WHOLE_LIST : 0,
      onLoad: () => startTransition(() => setPainted(true)),
    },
  };
}
