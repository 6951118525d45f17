import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/components/ui/theme';
import { TYPE } from '@/components/ui/tokens';

const TIME_WIDTH = 76;
const LEAD_WIDTH = 130;

/** How far a row's second line is set in: under the rating where there is room, else not at all. */
export function useRowIndent(): number {
  const { contentWidth, textScale } = useTheme();
  return contentWidth / textScale >= 320 ? TIME_WIDTH * textScale : 0;
}

interface Props {
  time: ReactNode;
  /** Beside the time. */
  lead: ReactNode;
  /** Below the lead, or below both where the column is narrow. */
  children?: ReactNode;
}

/** The two-line shape that hours and sun events share in the timeline. */
export function RowFrame({ time, lead, children }: Props): ReactNode {
  const { contentWidth, textScale } = useTheme();
  const scale = Math.min(textScale, TYPE.row.mostScale);
  // Where the widest lead would wrap, all do, so that the rows keep one shape.
  const timeWidth = (TIME_WIDTH + LEAD_WIDTH) * scale > contentWidth ? '100%' : TIME_WIDTH * scale;
  const paddingLeft = useRowIndent();
  return (
    <View style={styles.row}>
      <View style={styles.top}>
        <View style={{ minWidth: timeWidth }}>{time}</View>
        <View style={styles.lead}>{lead}</View>
      </View>
      <View style={{ paddingLeft }}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 6 },
  top: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  lead: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: 10 },
});
