import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { NewDot } from '@/components/ui/NewDot';
import { useTheme } from '@/components/ui/theme';
import { SPACE } from '@/components/ui/tokens';
import { Touch } from '@/components/ui/Touch';
import { Words } from '@/components/ui/Words';
import { useUnreadCount } from '@/contexts/history';

const TABS: { route: string; label: string; icon: IconName }[] = [
  { route: 'index', label: 'Forecast', icon: 'cloud' },
  { route: 'outdoor', label: 'Outdoor', icon: 'directions-walk' },
  { route: 'radar', label: 'Radar', icon: 'radar' },
  { route: 'alerts', label: 'Alerts', icon: 'notifications' },
  { route: 'settings', label: 'Settings', icon: 'settings' },
];

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { colors, gutter } = useTheme();
  const unread = useUnreadCount();
  return (
    <View role="navigation" style={{ backgroundColor: colors.paper, paddingBottom: insets.bottom }}>
      <View
        role="tablist"
        style={[styles.tabs, { paddingHorizontal: gutter - SPACE.narrowGutter }]}
      >
        {TABS.map(({ route, label, icon }) => {
          const selected = state.routes[state.index]?.name === route;
          const tone = selected ? 'ink' : 'muted';
          const hasNews = route === 'alerts' && unread > 0;
          return (
            <Touch
              key={route}
              role="tab"
              aria-selected={selected}
              aria-label={hasNews ? `${label}, ${unread} new` : label}
              onPress={() => navigation.navigate(route)}
              style={styles.tab}
            >
              <View>
                <Icon name={icon} size={28} tone={tone} />
                {hasNews && <NewDot />}
              </View>
              <Words size="label" tone={tone}>
                {label}
              </Words>
            </Touch>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: SPACE.column,
    alignSelf: 'center',
  },
  tab: { flex: 1, alignItems: 'center', paddingVertical: 9 },
});
