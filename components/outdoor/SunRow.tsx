import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Sentence } from '@/components/ui/Sentence';
import { Words } from '@/components/ui/Words';
import { WeatherGlyph } from '@/components/weather/WeatherGlyph';
import { capitalized } from '@/core/text';
import { exactTime, type Clock } from '@/core/time/words';

import { RowFrame } from './RowFrame';

const TWILIGHT = { sunrise: 'First light', sunset: 'Last light' };

interface Props {
  kind: 'sunrise' | 'sunset';
  time: number;
  twilight: number | null;
  clock: Clock;
}

export function SunRow({ kind, time, twilight, clock }: Props): ReactNode {
  const at = exactTime(time, clock);
  const light =
    twilight === null ? 'Twilight all night' : `${TWILIGHT[kind]} ${exactTime(twilight, clock)}`;
  const lead = (
    <>
      <View style={styles.glyph}>
        <WeatherGlyph name={kind} size={15} />
      </View>
      <Words>{capitalized(kind)}</Words>
    </>
  );
  return (
    <Sentence says={`${capitalized(kind)} at ${at}. ${light}`}>
      <RowFrame time={<Words>{at}</Words>} lead={lead}>
        <Words size="caption" tone="muted">
          {light}
        </Words>
      </RowFrame>
    </Sentence>
  );
}

const styles = StyleSheet.create({ glyph: { width: 16, alignItems: 'center' } });
