import * as Haptics from 'expo-haptics';
import type { ReactNode } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { SPACE } from './tokens';

export interface TouchProps extends Omit<PressableProps, 'style' | 'onPress' | 'children'> {
  onPress(): void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Anything that can be pressed: thumb-sized, with a light haptic, and dimmed while held. */
export function Touch({ onPress, role = 'button', style, ...rest }: TouchProps): ReactNode {
  function press(): void {
    if (Platform.OS !== 'web')
      void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(() => null);
    onPress();
  }

  // In a browser, the space bar presses only buttons unless told otherwise.
  function onKeyDown(event: KeyboardEvent): void {
    if (event.key !== ' ' || rest.disabled) return;
    event.preventDefault();
    press();
  }
  const keys: object = Platform.OS === 'web' && role !== 'button' ? { onKeyDown } : {};

  return (
    <Pressable
      role={role}
      onPress={press}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...keys}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: SPACE.touch, minWidth: SPACE.touch, justifyContent: 'center' },
  pressed: { opacity: 0.55 },
});
