import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from './theme';
import { SPACE } from './tokens';
import { useScrollRail } from './useScrollRail';

const KEEP_OFFSET = { disabled: true };

/** A long list between the page's margins. */
export function RailList<Item>({
  onScroll,
  ...rest
}: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }): ReactNode {
  const { gutter } = useTheme();
  const { scrollProps, rail } = useScrollRail();
  return (
    <View style={styles.fill}>
      <FlashList
        contentContainerStyle={{ paddingHorizontal: gutter, paddingBottom: SPACE.section }}
        // By default a new first row would arrive out of sight, above the top.
        maintainVisibleContentPosition={KEEP_OFFSET}
        {...scrollProps}
        onScroll={(event) => {
          scrollProps.onScroll?.(event);
          onScroll?.(event);
        }}
        {...rest}
      />
      {rail}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
