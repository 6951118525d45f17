import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/components/ui/theme';
import { TYPE } from '@/components/ui/tokens';
import { Words } from '@/components/ui/Words';
import type { HourPoint } from '@/core/forecast/schema';
import { fallingName, type ExtraField } from '@/core/home/values';
import { unitFor, type Units } from '@/core/units';

import { COLUMN } from './HourColumn';

interface Props {
  hours: readonly HourPoint[];
  fields: readonly (ExtraField | 'precipPct')[];
  units: Units;
}

/** Names the strip's lines, and stays put while the hours scroll. */
export function HourLegend({ hours, fields, units }: Props): ReactNode {
  const height = TYPE.caption.line * useTheme().textScale;
  const names = {
    precipPct: fallingName(hours),
    windMph: `Wind ${unitFor('speed', units).label}`,
    humidityPct: 'Humidity',
    uv: 'UV estimated',
    visibilityMi: `Visibility ${unitFor('distance', units).label}`,
  };
  return (
    <View style={styles.legend} aria-hidden>
      {fields.map((field) => (
        <View key={field} style={[styles.line, { height }]}>
          <Words size="label" tone="muted">
            {names[field]}
          </Words>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { justifyContent: 'flex-end', paddingBottom: COLUMN.padding, paddingRight: 8 },
  line: { justifyContent: 'center' },
});
