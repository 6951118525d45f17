import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { StoppedCallout } from '@/components/plans/StoppedCallout';
import { useNotificationAccess } from '@/contexts/notifications';
import { useSyncStatus } from '@/contexts/sync';

import { Callout } from './Callout';

/** Everything that stands between an alert and the user. */
export function Obstacles(): ReactNode {
  const { permission, ask, openSettings } = useNotificationAccess();
  const { refusal } = useSyncStatus();
  const remedy = openSettings
    ? 'Open Settings to turn them on.'
    : 'Allow them in your browser’s site settings.';
  return (
    <View style={styles.callouts} aria-live="polite">
      {permission === 'denied' && (
        <Callout
          icon="notifications-off"
          title="Notifications are off"
          detail={`Alerts only show in History. ${remedy}`}
          onPress={openSettings ?? undefined}
        />
      )}
      {permission === 'unasked' && (
        <Callout
          icon="notifications-none"
          title="Turn on notifications"
          detail="Until you do, alerts only show in History."
          onPress={ask}
        />
      )}
      {refusal !== null && (
        <Callout
          icon="sync-problem"
          title="Your latest changes weren’t accepted"
          detail="They’re saved on this phone, but your alerts still run as they did before. Undo the last change, or update Fairbell."
        />
      )}
      <StoppedCallout />
    </View>
  );
}

const styles = StyleSheet.create({ callouts: { paddingBottom: 8 } });
