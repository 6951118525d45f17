import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from './theme';

/** Marks the current choice. The line's room is always kept, so choosing moves nothing. */
export function Underlined({ on, children }: { on: boolean; children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.line, { borderColor: on ? colors.ink : 'transparent' }]}>{children}</View>
  );
}

const styles = StyleSheet.create({ line: { borderBottomWidth: 2, maxWidth: '100%' } });
