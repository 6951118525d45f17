import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { useTheme } from '@/components/ui/theme';
import { Touch } from '@/components/ui/Touch';
import { Underlined } from '@/components/ui/Underlined';
import { Words } from '@/components/ui/Words';
import { usePreference } from '@/contexts/preferences';
import { cautionWords } from '@/core/outdoor/cautions';
import type { OutdoorDay, OutdoorWeek } from '@/core/outdoor/week';
import { joined } from '@/core/text';
import { shortDay, weekday } from '@/core/time/words';
import type { LocalDate } from '@/core/time/zone';

import { RatingMark } from './RatingMark';

const TARGET = 44;
export const WEEK_STRIP_HEIGHT = 60;

interface Props {
  week: OutdoorWeek;
  chosen: OutdoorDay;
  onChoose(date: LocalDate): void;
}

export function WeekStrip({ week: { days }, chosen, onChoose }: Props): ReactNode {
  const [units] = usePreference('units');
  const { contentWidth, textScale } = useTheme();
  // Seven targets need more than the column has on a small phone, so they reach into its margins.
  const width = Math.max(contentWidth + 12, days.length * TARGET);
  const size = textScale > 1.05 ? 'label' : 'body';
  return (
    <View role="radiogroup" aria-label="Day" style={[styles.strip, { width }]}>
      {days.map((day) => {
        const rating = day.typical?.score.rating ?? null;
        const name = day === days[0] ? 'Today' : weekday(day.date);
        const label = joined(
          [name, rating ?? 'no hours to rate', day.caution && cautionWords(day.caution, units)],
          ', ',
        );
        return (
          <Touch
            key={day.date}
            role="radio"
            aria-checked={day === chosen}
            aria-label={label}
            onPress={() => onChoose(day.date)}
            style={styles.day}
          >
            <Underlined on={day === chosen}>
              <Words size={contentWidth < 300 && size === 'body' ? 'caption' : size}>
                {shortDay(day.date, days[0].date)}
              </Words>
            </Underlined>
            <View style={styles.marks}>
              <RatingMark rating={rating} size={12} />
              {day.caution && <Icon name="warning-amber" size={14} />}
            </View>
          </Touch>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', alignSelf: 'center', height: WEEK_STRIP_HEIGHT },
  day: { flexGrow: 1, minWidth: TARGET, alignItems: 'center', gap: 5 },
  marks: { flexDirection: 'row', alignItems: 'center', gap: 2, height: 14 },
});
