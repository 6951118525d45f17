import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/components/ui/theme';
import { Words } from '@/components/ui/Words';
import type { DayPoint } from '@/core/forecast/schema';
import { dayPassages } from '@/core/home/narrative';
import { localDate } from '@/core/time/zone';

import type { CardProps } from './cardProps';

type Props = Pick<CardProps, 'forecast' | 'reader'> & { day: DayPoint };

/** An opened day: its daytime and its night, in sentences. */
export function DayNarrative({ day, forecast, reader: { now, clock, units } }: Props): ReactNode {
  const { colors } = useTheme();
  const passages = dayPassages(day, localDate(now, clock.zone), forecast.overnight, units);
  return (
    <View style={[styles.narrative, { borderColor: colors.ink }]}>
      {passages.map(({ name, words }) => (
        <View key={name} accessible>
          <Words size="caption" tone="muted">
            {name}
          </Words>
          <Words size="caption">{words}</Words>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  narrative: { borderLeftWidth: 1, paddingLeft: 12, marginBottom: 10, gap: 10 },
});
