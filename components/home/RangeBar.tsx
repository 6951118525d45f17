import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/components/ui/theme';
import type { Span } from '@/core/home/ranges';

const THICKNESS = 3;
const DOT = 7;

/** A day's temperatures on the line of the week's. A lone temperature is a dot. */
export function RangeBar({ span }: { span: Span | null }): ReactNode {
  const { colors } = useTheme();
  const size = span?.[0] === span?.[1] ? DOT : THICKNESS;
  return (
    <View style={[styles.week, { backgroundColor: colors.hairline }]}>
      {span && (
        <View
          style={{
            position: 'absolute',
            left: `${span[0] * 100}%`,
            right: `${(1 - span[1]) * 100}%`,
            top: (1 - size) / 2,
            height: size,
            marginHorizontal: -size / 2,
            borderRadius: size,
            backgroundColor: colors.ink,
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ week: { flex: 1, height: 1, marginHorizontal: 8 } });
