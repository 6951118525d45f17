import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Spread } from './Spread';
import { useTheme } from './theme';
import { Touch } from './Touch';
import { Underlined } from './Underlined';
import { Words } from './Words';

export interface Choice<Value> {
  value: Value;
  label: string;
  /** A grey line below. */
  note?: string;
  /** Only for choosing a colour. */
  color?: string;
}

export interface ChoicesProps<Value> {
  /** What is being chosen. */
  caption: string;
  choices: readonly Choice<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
  /** `row` suits a few short choices, `grid` many. */
  layout?: 'list' | 'row' | 'grid';
}

/** One of several, with the current one underlined. */
export function Choices<Value extends string | number>({
  caption,
  choices,
  value,
  onChange,
  layout = 'list',
}: ChoicesProps<Value>): ReactNode {
  const { largeText } = useTheme();
  const Group = layout === 'list' ? View : Spread;
  const cell = layout === 'grid' && (largeText ? styles.half : styles.third);
  return (
    <Group role="radiogroup" aria-label={caption} style={layout === 'list' && styles.list}>
      {choices.map((choice) => (
        <Touch
          key={choice.value}
          role="radio"
          aria-checked={choice.value === value}
          onPress={() => onChange(choice.value)}
          style={[styles.choice, cell]}
        >
          <Underlined on={choice.value === value}>
            <Words size="action" style={choice.color ? { color: choice.color } : null}>
              {choice.label}
            </Words>
          </Underlined>
          {choice.note ? (
            <Words size="caption" tone="muted">
              {choice.note}
            </Words>
          ) : null}
        </Touch>
      ))}
    </Group>
  );
}

const styles = StyleSheet.create({
  list: { gap: 14 },
  third: { minWidth: '28%' },
  half: { minWidth: '44%' },
  choice: { alignItems: 'flex-start', gap: 2 },
});
