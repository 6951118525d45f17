import { useStore } from 'zustand';

import type { Standing } from '@/core/install';
import { online } from '@/device/connections';
import { isPending } from '@/device/sync';

import { useDevice } from './device';

export interface SyncStatus {
  /** The server has yet to acknowledge the latest edits. */
  pending: boolean;
  /** Why the server turned them down, in its own words. */
  refusal: string | null;
  /** What the server holds, as of its last answer. */
  standing: Standing | null;
}

export function useSyncStatus(): SyncStatus {
  const { records, sync } = useDevice();
  const outgoing = useStore(records.outgoing);
  const standing = useStore(records.standing);
  const refusal = useStore(sync.refusal);
  return { pending: isPending(outgoing, standing), refusal: refusal?.reason ?? null, standing };
}

export function useIsOnline(): boolean {
  return useStore(online);
}

/** True while the phone cannot store the user's changes. */
export function useStorageFailing(): boolean {
  return useStore(useDevice().storage.failing);
}
