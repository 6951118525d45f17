import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { SPACE } from './tokens';
import { WordButton } from './WordButton';
import { Words } from './Words';

interface Props {
  icon: IconName;
  /** What happened. */
  title: string;
  /** Why, or what to do. */
  detail?: string;
  /** The next step. */
  action?: { label: string; onPress(): void };
}

/** An empty, offline or error state, in the middle of the room it is given. */
export function Notice({ icon, title, detail, action }: Props): ReactNode {
  return (
    <View style={styles.notice}>
      <Icon name={icon} size={56} />
      <Words size="row" center aria-live="polite">
        {title}
      </Words>
      {detail ? (
        <Words tone="muted" center>
          {detail}
        </Words>
      ) : null}
      {action && <WordButton {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    paddingVertical: SPACE.section,
  },
  action: { marginTop: 12 },
});
