import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme, type Tone } from './theme';
import { Words } from './Words';

/** A state in an outline: "Pending sync", "Stale". */
export function Chip({ label, tone = 'muted' }: { label: string; tone?: Tone }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.chip, { borderColor: colors[tone] }]}>
      <Words size="caption" tone={tone}>
        {label}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { borderWidth: 1, borderRadius: 99, paddingHorizontal: 9 },
});
