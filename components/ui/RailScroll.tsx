import type { ReactNode, Ref } from 'react';
import { Platform, ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';

import { useTheme } from './theme';
import { SPACE } from './tokens';
import { useScrollRail } from './useScrollRail';

/** Scrolling sections between the page's margins. */
export function RailScroll({
  contentContainerStyle,
  ...rest
}: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactNode {
  const { gutter } = useTheme();
  const { scrollProps, rail } = useScrollRail();
  return (
    <View style={styles.fill}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        // A page of plain text has nothing else for a keyboard to scroll by.
        tabIndex={Platform.OS === 'web' ? 0 : undefined}
        contentContainerStyle={[
          styles.content,
          { paddingHorizontal: gutter },
          contentContainerStyle,
        ]}
        {...scrollProps}
        {...rest}
      />
      {rail}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: SPACE.section, paddingTop: 4, paddingBottom: SPACE.section },
});
