import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Sentence } from '@/components/ui/Sentence';
import { useTheme } from '@/components/ui/theme';
import { Words } from '@/components/ui/Words';
import { ReadingWords } from '@/components/weather/ReadingWords';
import { SkyIcon } from '@/components/weather/SkyIcon';
import { FIELDS, type Field } from '@/core/forecast/fields';
import type { HourPoint } from '@/core/forecast/schema';
import { isSunUp } from '@/core/forecast/sun';
import { summarizeHour } from '@/core/home/hours';
import { HOUR } from '@/core/time/durations';

import type { CardProps } from './cardProps';

export const COLUMN = { width: 52, padding: 4, icon: 22 };

interface Props extends Pick<CardProps, 'place' | 'reader' | 'highlighter'> {
  hour: HourPoint;
  /** The values below the temperature. */
  fields: readonly Field[];
  isMarked: boolean;
}

export function HourColumn({
  hour,
  fields,
  isMarked,
  place,
  reader,
  highlighter,
}: Props): ReactNode {
  const { colors } = useTheme();
  const { name, opensDay, temperature, values, sentence } = summarizeHour(
    hour,
    fields,
    highlighter,
    reader,
  );
  const moment = hour.time <= reader.now ? reader.now : hour.time + HOUR / 2;
  return (
    <Sentence
      says={isMarked ? `${sentence}. The hour of your alert` : sentence}
      style={styles.column}
    >
      {isMarked && <View style={[styles.mark, { borderColor: colors.accent }]} />}
      <Words size="caption" tone={opensDay || isMarked ? 'ink' : 'muted'}>
        {name}
      </Words>
      <SkyIcon sky={hour} sunUp={isSunUp(moment, place)} size={COLUMN.icon} />
      <ReadingWords size="row" bell={temperature.bell}>
        {temperature.text}
      </ReadingWords>
      {values.map(({ field, reading }) => (
        <ReadingWords key={field} bell={reading.bell} tone={hour[field] ? 'ink' : 'muted'} tabular>
          {FIELDS[field].quantity === 'percent' ? reading.text : reading.figure}
        </ReadingWords>
      ))}
    </Sentence>
  );
}

const styles = StyleSheet.create({
  column: {
    minWidth: COLUMN.width,
    alignItems: 'center',
    paddingHorizontal: 5,
    paddingVertical: COLUMN.padding,
  },
  mark: { position: 'absolute', inset: 0, borderWidth: 1 },
});
