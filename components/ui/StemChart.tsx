import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { clamped } from '@/core/numbers';

import { Sentence } from './Sentence';
import { useTheme, type Tone } from './theme';
import { Words } from './Words';

export interface Stem {
  /** Null leaves only a speck on the baseline. */
  value: number | null;
  tone: Tone;
  /** Shown below the stem. */
  label?: string;
}

export interface Guide {
  value: number;
  /** Shown at the line's right end. */
  label?: string;
  dashed?: boolean;
}

interface Props {
  /** The chart in a sentence, for a screen reader. */
  says: string;
  stems: readonly Stem[];
  /** The values at the baseline and at the top. */
  range: readonly [number, number];
  guides: readonly Guide[];
  onPick?(index: number): void;
}

const HEIGHT = 88;
const DOT = 3.4;
const LABEL_WIDTH = 60;
const LABEL_LINE = 20;
const GUIDE_LABEL_WIDTH = 40;

/** Stems with a dot, across the page's column. */
export function StemChart({ says, stems, range: [low, high], guides, onPick }: Props): ReactNode {
  const { colors, contentWidth } = useTheme();
  const width = contentWidth - (guides.some(({ label }) => label) ? GUIDE_LABEL_WIDTH : 0);
  const step = width / stems.length;
  const x = (index: number): number => (index + 0.5) * step;
  const y = (value: number): number =>
    HEIGHT - DOT - clamped((value - low) / (high - low), 0, 1) * (HEIGHT - 2 * DOT);

  // One path for each colour draws far faster than a line and a circle for each hour.
  const paths = new Map<Tone, string>();
  stems.forEach(({ value, tone }, index) => {
    const radius = value === null ? 1 : Math.min(DOT, step * 0.42);
    const top = value === null ? HEIGHT - 1 : y(value);
    const dot = `M${x(index) - radius} ${top}a${radius} ${radius} 0 1 1 0 0.01Z`;
    paths.set(tone, `${paths.get(tone) ?? ''}${dot}M${x(index) - 1} ${top}h2V${HEIGHT}h-2Z`);
  });

  return (
    <Sentence says={says} style={styles.chart}>
      <Svg width={width} height={HEIGHT}>
        {guides.map(({ value, dashed }) => (
          <Path
            key={value}
            d={`M0 ${y(value)}h${width}`}
            stroke={dashed ? colors.muted : colors.hairline}
            strokeDasharray={dashed ? '3 4' : undefined}
          />
        ))}
        {[...paths].map(([tone, outline]) => (
          <Path key={tone} d={outline} fill={colors[tone]} />
        ))}
      </Svg>
      {guides.map(({ value, label }) =>
        label ? (
          <Words
            key={value}
            size="label"
            tone="muted"
            style={[styles.guideLabel, { top: y(value) - 8 }]}
          >
            {label}
          </Words>
        ) : null,
      )}
      {stems.map(({ label }, index) =>
        label ? (
          <Words
            key={index}
            size="label"
            tone="muted"
            center
            style={[styles.stemLabel, { left: x(index) - LABEL_WIDTH / 2 }]}
          >
            {label}
          </Words>
        ) : null,
      )}
      {onPick && (
        <View style={[styles.targets, { width }]} aria-hidden>
          {stems.map((_stem, index) => (
            <Pressable
              key={index}
              tabIndex={-1}
              style={styles.target}
              onPress={() => onPick(index)}
            />
          ))}
        </View>
      )}
    </Sentence>
  );
}

const styles = StyleSheet.create({
  chart: { height: HEIGHT + 6 + LABEL_LINE },
  guideLabel: { position: 'absolute', right: 0 },
  stemLabel: { position: 'absolute', top: HEIGHT + 6, width: LABEL_WIDTH },
  targets: { position: 'absolute', top: 0, bottom: 0, flexDirection: 'row' },
  target: { flex: 1 },
});
