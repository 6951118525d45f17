import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { useTheme } from '@/components/ui/theme';
import { TYPE } from '@/components/ui/tokens';
import { Words, type WordsProps } from '@/components/ui/Words';
import type { Reading } from '@/core/alerts/highlight';

/** A forecast value. One in an alert's range takes the accent and a bell. */
export function ReadingWords({
  bell,
  size = 'caption',
  tone,
  ...words
}: WordsProps & Pick<Reading, 'bell'>): ReactNode {
  const scale = Math.min(useTheme().textScale, TYPE[size].mostScale);
  if (!bell) return <Words size={size} tone={tone} {...words} />;
  return (
    <View style={styles.reading} testID={`bell-${bell}`}>
      <Words size={size} tone="accent" {...words} />
      <Icon
        name={bell === 'filled' ? 'notifications' : 'notifications-none'}
        size={Math.max(13, TYPE[size].size / 3) * scale}
        tone="accent"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  reading: { flexDirection: 'row', alignItems: 'center', gap: 1 },
});
