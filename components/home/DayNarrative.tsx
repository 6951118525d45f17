import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/components/ui/theme';
import { Words } from '@/components/ui/Words';
import type { DayPoint } from '@/core/forecast/schema';
import { halfDayWords } from '@/core/home/narrative';
import { weekday } from '@/core/time/words';
import type { Units } from '@/core/units';

interface Props {
  day: DayPoint;
  isToday: boolean;
  units: Units;
}

/** An opened day: its daytime and its night, in sentences. */
export function DayNarrative({ day, isToday, units }: Props): ReactNode {
  const { colors } = useTheme();
  const halves = [
    { name: isToday ? 'Today' : weekday(day.date), half: day.daytime },
    { name: isToday ? 'Tonight' : `${weekday(day.date)} night`, half: day.night },
  ];
  return (
    <View style={[styles.narrative, { borderColor: colors.ink }]}>
      {halves.map(
        ({ name, half }) =>
          half && (
            <View key={name} accessible>
              <Words size="caption" tone="muted">
                {name}
              </Words>
              <Words size="caption">{halfDayWords(half, units)}</Words>
            </View>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  narrative: { borderLeftWidth: 1, paddingLeft: 12, marginBottom: 10, gap: 10 },
});
