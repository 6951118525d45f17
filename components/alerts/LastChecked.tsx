import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Spread } from '@/components/ui/Spread';
import { Words } from '@/components/ui/Words';
import { useCustomAlerts } from '@/contexts/alerts';
import { useReader } from '@/contexts/clock';
import { useIsOnline, useSyncStatus } from '@/contexts/sync';
import { useActiveIds } from '@/contexts/tier';
import { checkStatus, isUnsynced, unsentWords } from '@/core/alerts/status';

import { CHIP_HEIGHT } from './AlertRow';
import { useHeldAlerts } from './useHeldAlerts';

/** When the server last looked, and any unsent change that no row shows, such as a deletion. */
export function LastChecked(): ReactNode {
  const alerts = useCustomAlerts();
  const active = useActiveIds();
  const held = useHeldAlerts();
  const { pending, refusal, standing } = useSyncStatus();
  const { words, notable } = checkStatus(standing?.checkedAt ?? null, useIsOnline(), useReader());
  const anyRunning = alerts.some(({ id, enabled }) => enabled && active.alerts.has(id));
  const pendingUnseen = pending && !alerts.some((alert) => isUnsynced(alert, held.get(alert.id)));
  return (
    <Spread style={styles.line}>
      {anyRunning && (
        <Words size="caption" tone={notable ? 'accent' : 'muted'}>
          {words}
        </Words>
      )}
      {pendingUnseen && <Chip label={unsentWords(refusal)} />}
    </Spread>
  );
}

const styles = StyleSheet.create({ line: { minHeight: CHIP_HEIGHT } });
