import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AlertList } from '@/components/alerts/AlertList';
import { BrowseTypes } from '@/components/alerts/BrowseTypes';
import { LastChecked } from '@/components/alerts/LastChecked';
import { Obstacles } from '@/components/alerts/Obstacles';
import { Notice } from '@/components/ui/Notice';
import { RailScroll } from '@/components/ui/RailScroll';
import { Screen } from '@/components/ui/Screen';
import { useTheme } from '@/components/ui/theme';
import { useToast } from '@/components/ui/Toasts';
import { useCustomAlerts } from '@/contexts/alerts';
import { useUnreadCount } from '@/contexts/history';
import { useAlertRoom } from '@/contexts/holdings';
import { ALERTS_FULL } from '@/core/planWords';

export default function CustomAlerts(): ReactNode {
  const alerts = useCustomAlerts();
  const unread = useUnreadCount();
  const room = useAlertRoom();
  const toast = useToast();
  const { largeText } = useTheme();

  function add(): void {
    if (room === 'full') toast({ title: ALERTS_FULL, body: 'Delete one to add another.' });
    else router.push(room === 'open' ? '/alert-editor' : '/paywall?limit=alerts');
  }

  // In large text a pinned line would leave the list little room.
  const pinned = !largeText && alerts.length > 0;
  const header = (
    <View>
      <Obstacles />
      {!pinned && <LastChecked />}
    </View>
  );
  return (
    <Screen
      tab
      title={largeText ? 'Alerts' : 'Custom alerts'}
      left={{
        icon: 'history',
        label: unread ? `History, ${unread} new` : 'History',
        dot: unread > 0,
        onPress: () => router.push('/history'),
      }}
      right={{ icon: 'add', label: 'Add alert', onPress: add }}
      footer={pinned && <LastChecked />}
    >
      {alerts.length > 0 ? (
        <AlertList header={header} />
      ) : (
        <RailScroll contentContainerStyle={styles.empty}>
          {header}
          <Notice
            icon="notifications-none"
            title="No custom alerts yet"
            detail="Set a limit for frost, wind, rain and more. Fairbell watches the forecast so you don’t have to."
            action={{ label: 'Create', onPress: add }}
          />
          <BrowseTypes />
        </RailScroll>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ empty: { gap: 0 } });
