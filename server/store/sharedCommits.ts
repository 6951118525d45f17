import DataLoader from 'dataloader';

import type { Store } from '.';

export const WRITES_PER_COMMIT = 500;
const COMMIT_DELAY_MS = 25;

/** A commit waits for the disk, so writes that arrive close together share one. */
export function sharedCommits(
  store: Store,
  onCommit: () => void,
): (write: () => void) => Promise<void> {
  const commits = new DataLoader<() => void, void>(
    async (writes) => {
      const results = store.transact(() => writes.map((write) => write()));
      onCommit();
      return results;
    },
    {
      cache: false,
      maxBatchSize: WRITES_PER_COMMIT,
      batchScheduleFn: (flush) => setTimeout(flush, COMMIT_DELAY_MS),
    },
  );
  return (write) => commits.load(write);
}
