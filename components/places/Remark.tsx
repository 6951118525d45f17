import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Words } from '@/components/ui/Words';

/** Something in the way, said above what can still be done. */
export function Remark({ title, detail }: { title: string; detail: string }): ReactNode {
  return (
    <View accessible role="alert" style={styles.remark}>
      <Words tone="accent">{title}</Words>
      <Words size="caption" tone="muted">
        {detail}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({ remark: { gap: 2 } });
