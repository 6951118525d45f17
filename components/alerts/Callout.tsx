import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { useTheme } from '@/components/ui/theme';
import { Touch } from '@/components/ui/Touch';
import { Words } from '@/components/ui/Words';

interface Props {
  title: string;
  detail: string;
  /** Leads to the remedy, where the app has one. */
  onPress?(): void;
}

/** Something that keeps alerts from reaching the user. */
export function Callout({ title, detail, onPress }: Props): ReactNode {
  const frame = [styles.frame, { borderColor: useTheme().colors.hairline }];
  const words = (
    <View style={styles.words}>
      <Words tone="accent">{title}</Words>
      <Words size="caption">{detail}</Words>
    </View>
  );
  if (!onPress) return <View style={frame}>{words}</View>;
  return (
    <Touch onPress={onPress} style={frame}>
      {words}
      <Icon name="chevron-right" size={22} />
    </Touch>
  );
}

const styles = StyleSheet.create({
  frame: { flexDirection: 'row', alignItems: 'center', borderWidth: 1, padding: 8 },
  words: { flex: 1, paddingHorizontal: 6 },
});
