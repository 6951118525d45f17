import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useTheme } from '@/components/ui/theme';
import { useRefresh } from '@/contexts/weather';
import type { Place } from '@/core/places';

/** The `refreshControl` for a list that shows a place's weather. */
export function usePullToRefresh(place: Place): ReactElement<RefreshControlProps> {
  const { colors } = useTheme();
  const { refreshing, refresh } = useRefresh(place);
  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={refresh}
      tintColor={colors.ink}
      colors={[colors.ink]}
      progressBackgroundColor={colors.paper}
    />
  );
}
