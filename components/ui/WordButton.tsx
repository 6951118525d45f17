import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from './Icon';
import type { Tone } from './theme';
import { TYPE, type TypeSize } from './tokens';
import { Touch, type TouchProps } from './Touch';
import { Words } from './Words';

interface Props extends TouchProps {
  label: string;
  size?: TypeSize;
  tone?: Tone;
  icon?: IconName;
}

/** Words are the buttons. */
export function WordButton({
  label,
  size = 'action',
  tone = 'ink',
  icon,
  style,
  ...rest
}: Props): ReactNode {
  const shownTone = rest.disabled ? 'dim' : tone;
  return (
    <Touch style={[styles.button, { gap: TYPE[size].size * 0.4 }, style]} {...rest}>
      {icon && <Icon name={icon} size={TYPE[size].size + 2} tone={shownTone} />}
      <Words size={size} tone={shownTone} style={styles.label}>
        {label}
      </Words>
    </Touch>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-start' },
  label: { flexShrink: 1 },
});
