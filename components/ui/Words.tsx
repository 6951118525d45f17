import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';

import { browserTextScale } from './browserTextScale';
import { useTheme, type Tone } from './theme';
import { TYPE, TYPEFACE, type TypeSize } from './tokens';

export function typeStyle(name: TypeSize): TextStyle {
  const { size, line, mostScale } = TYPE[name];
  const scale = Math.min(browserTextScale, mostScale);
  return { fontFamily: TYPEFACE, fontSize: size * scale, lineHeight: line * scale };
}

export interface WordsProps extends TextProps {
  size?: TypeSize;
  tone?: Tone;
  center?: boolean;
  /** Figures of one width, for columns. */
  tabular?: boolean;
}

/** All of the app's text. */
export function Words({
  size = 'body',
  tone = 'ink',
  center,
  tabular,
  style,
  ...rest
}: WordsProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={TYPE[size].mostScale}
      style={[
        typeStyle(size),
        { color: colors[tone] },
        center && styles.center,
        tabular && styles.tabular,
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  center: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
