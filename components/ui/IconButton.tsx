import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { NewDot } from './NewDot';
import { Touch } from './Touch';

export interface IconAction {
  icon: IconName;
  /** What a screen reader calls it. */
  label: string;
  onPress(): void;
  disabled?: boolean;
  /** Something new lies behind it. */
  dot?: boolean;
}

export function IconButton({ icon, label, onPress, disabled, dot }: IconAction): ReactNode {
  return (
    <Touch aria-label={label} onPress={onPress} disabled={disabled} style={styles.button}>
      <View>
        <Icon name={icon} tone={disabled ? 'hairline' : 'ink'} />
        {dot && <NewDot />}
      </View>
    </Touch>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center' } });
