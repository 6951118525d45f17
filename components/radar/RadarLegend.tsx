import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Sentence } from '@/components/ui/Sentence';
import { Words } from '@/components/ui/Words';
import { usePreference } from '@/contexts/preferences';
import type { RadarSource } from '@/core/radar/sources';

import { RADAR_OPACITY } from './mapContract';

export function RadarLegend({ source }: { source: RadarSource }): ReactNode {
  const [units] = usePreference('units');
  const { bands, says } = source.legend(units);
  return (
    <Sentence says={`Legend. ${says}`} style={styles.legend}>
      {bands.map(({ label, colors }) => (
        <View key={label} style={styles.band}>
          <View style={styles.swatches}>
            {colors.map((color) => (
              <View key={color} style={[styles.swatch, { backgroundColor: color }]} />
            ))}
          </View>
          <Words size="label" tone="muted" selectable={false}>
            {label}
          </Words>
        </View>
      ))}
    </Sentence>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', gap: 3, marginTop: 6 },
  band: { flexGrow: 1, minWidth: 28, gap: 4 },
  swatches: { flexDirection: 'row', opacity: RADAR_OPACITY },
  swatch: { flexGrow: 1, height: 5 },
});
