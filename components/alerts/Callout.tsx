import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { useTheme } from '@/components/ui/theme';
import { SPACE } from '@/components/ui/tokens';
import { Touch } from '@/components/ui/Touch';
import { Words } from '@/components/ui/Words';

interface Props {
  icon: IconName;
  title: string;
  detail: string;
  /** Leads to the remedy, where the app has one. */
  onPress?(): void;
}

/** Something that keeps alerts from reaching the user. Its words line up with the rows below. */
export function Callout({ icon, title, detail, onPress }: Props): ReactNode {
  const { colors, largeText } = useTheme();
  const band = [styles.band, { borderColor: colors.hairline }];
  const content = (
    <>
      {!largeText && (
        <View style={styles.icon}>
          <Icon name={icon} tone="accent" />
        </View>
      )}
      <View style={styles.words}>
        <Words tone="accent">{title}</Words>
        <Words size="caption">{detail}</Words>
      </View>
    </>
  );
  if (!onPress) return <View style={band}>{content}</View>;
  return (
    <Touch onPress={onPress} style={band}>
      {content}
      <Icon name="chevron-right" size={22} />
    </Touch>
  );
}

const styles = StyleSheet.create({
  band: { flexDirection: 'row', alignItems: 'center', borderBottomWidth: 1, paddingVertical: 12 },
  icon: { width: SPACE.touch, alignSelf: 'flex-start' },
  words: { flex: 1 },
});
