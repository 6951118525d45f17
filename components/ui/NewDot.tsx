import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from './theme';

/** Sits on the corner of an icon that leads to something new. */
export function NewDot(): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.dot, { backgroundColor: colors.accent, borderColor: colors.paper }]} />
  );
}

const styles = StyleSheet.create({
  dot: {
    position: 'absolute',
    top: -1,
    right: -2,
    width: 12,
    height: 12,
    borderRadius: 6,
    borderWidth: 2,
  },
});
