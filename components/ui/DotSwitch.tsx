import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from './theme';
import { Touch } from './Touch';
import { Words } from './Words';

interface Props {
  label: string;
  /** A grey line below the label. */
  note?: string;
  /** Shows the switch alone, beside a row that has its own action. */
  bare?: boolean;
  on: boolean;
  disabled?: boolean;
  onChange(on: boolean): void;
}

/** A line with a dot: filled at its right end when on, hollow at its left when off. */
export function DotSwitch({ label, note, bare, on, disabled, onChange }: Props): ReactNode {
  const { colors } = useTheme();
  const color = disabled ? colors.dim : colors.ink;
  return (
    <Touch
      role="switch"
      aria-label={label}
      accessibilityHint={note}
      aria-checked={on}
      disabled={disabled}
      onPress={() => onChange(!on)}
      style={styles.row}
    >
      <Svg width={30} height={14} style={styles.graphic} aria-hidden>
        <Path d="M0 7h30" stroke={color} strokeWidth={2.2} />
        <Circle
          cx={on ? 23.5 : 6.5}
          cy={7}
          r={5.4}
          stroke={color}
          strokeWidth={2.2}
          fill={on ? color : colors.paper}
        />
      </Svg>
      {!bare && (
        <View style={styles.words}>
          <Words size="row" tone={disabled ? 'muted' : 'ink'}>
            {label}
          </Words>
          {note ? (
            <Words size="caption" tone="muted">
              {note}
            </Words>
          ) : null}
        </View>
      )}
    </Touch>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-start', gap: 18 },
  graphic: { flexShrink: 0 },
  words: { flex: 1 },
});
