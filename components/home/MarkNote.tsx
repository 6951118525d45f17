import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Words } from '@/components/ui/Words';

/** Says which hour a notification was about. */
export function MarkNote({ words, onDismiss }: { words: string; onDismiss(): void }): ReactNode {
  return (
    <View style={styles.note}>
      <Words size="caption" tone="accent" aria-live="polite" style={styles.words}>
        {words}
      </Words>
      <IconButton icon="close" label="Back to now" onPress={onDismiss} />
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', marginRight: -11 },
  words: { flex: 1 },
});
