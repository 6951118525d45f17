import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Spread } from '@/components/ui/Spread';
import { useTheme } from '@/components/ui/theme';
import { Words } from '@/components/ui/Words';
import { WeatherGlyph } from '@/components/weather/WeatherGlyph';
import type { SunDay } from '@/core/forecast/sun';
import { daylightWords } from '@/core/forecast/sunWords';
import { capitalized, MISSING } from '@/core/text';
import { exactTime, type Clock } from '@/core/time/words';

interface Props {
  /** Null while loading. */
  sun: SunDay | null;
  isToday: boolean;
  clock: Clock;
}

export function SunTimes({ sun, isToday, clock }: Props): ReactNode {
  const { contentWidth, textScale, largeText } = useTheme();
  const fitsBetween = contentWidth / textScale >= 270;
  const lines = sun ? daylightWords(sun, isToday) : [];
  const daylight = (
    <Words size="caption" tone="muted" center={!largeText} style={!fitsBetween && styles.below}>
      {lines.join(fitsBetween ? '\n' : ' ')}
    </Words>
  );

  const event = (kind: 'sunrise' | 'sunset'): ReactNode => (
    <View accessible style={kind === 'sunset' && !largeText && styles.right}>
      <View style={styles.caption}>
        <WeatherGlyph name={kind} size={13} />
        <Words size="caption">{capitalized(kind)}</Words>
      </View>
      <Words size="row">{sun?.[kind] ? exactTime(sun[kind], clock) : MISSING}</Words>
    </View>
  );

  return (
    <Spread style={styles.row}>
      {event('sunrise')}
      {fitsBetween && daylight}
      {event('sunset')}
      {!fitsBetween && daylight}
    </Spread>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: 4 },
  caption: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  right: { alignItems: 'flex-end' },
  below: { width: '100%' },
});
