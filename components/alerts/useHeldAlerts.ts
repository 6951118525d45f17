import { useMemo } from 'react';

import { useSyncStatus } from '@/contexts/sync';
import type { HeldAlert } from '@/core/alerts/status';

/** The server's copies of the alerts, by id. */
export function useHeldAlerts(): ReadonlyMap<string, HeldAlert> {
  const { standing } = useSyncStatus();
  return useMemo(() => new Map(standing?.alerts.map((held) => [held.id, held])), [standing]);
}
