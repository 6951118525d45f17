import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { useTheme } from '@/components/ui/theme';
import { Touch } from '@/components/ui/Touch';

import type { MapControls } from './mapContract';

const STEPS = [
  { icon: 'remove', label: 'Zoom out', levels: -1 },
  { icon: 'add', label: 'Zoom in', levels: 1 },
] as const;

/** For whoever cannot pinch. Each has a disc behind it, so that it shows over a storm. */
export function ZoomButtons({ map }: { map: MapControls }): ReactNode {
  const { colors, gutter } = useTheme();
  const disc = { backgroundColor: colors.paper, borderColor: colors.hairline };
  return (
    <View style={[styles.corner, { right: gutter - 16 }]}>
      {STEPS.map(({ icon, label, levels }) => (
        <Touch key={icon} aria-label={label} onPress={() => map.zoomBy(levels)}>
          <View style={[styles.disc, disc]}>
            <Icon name={icon} size={20} />
          </View>
        </Touch>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', bottom: 4, flexDirection: 'row' },
  disc: { alignSelf: 'center', padding: 6, borderWidth: 1, borderRadius: 99 },
});
