import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

/** A row with its parts pushed to the ends, which wraps when text is large. */
export function Spread({ style, ...rest }: ViewProps): ReactNode {
  return <View style={[styles.row, style]} {...rest} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
});
