import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Spread } from './Spread';
import { Words } from './Words';

interface Props {
  caption: string;
  /** Grey words across from the caption. */
  aside?: string | null;
  children?: ReactNode;
}

export function Section({ caption, aside, children }: Props): ReactNode {
  return (
    <View style={styles.section}>
      <Spread>
        <Words size="caption" role="heading" aria-level={2}>
          {caption}
        </Words>
        {aside ? (
          <Words size="caption" tone="muted">
            {aside}
          </Words>
        ) : null}
      </Spread>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: 4 } });
