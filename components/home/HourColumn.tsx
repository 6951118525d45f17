import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Sentence } from '@/components/ui/Sentence';
import { useTheme } from '@/components/ui/theme';
import { Words } from '@/components/ui/Words';
import { ReadingWords } from '@/components/weather/ReadingWords';
import { SkyIcon } from '@/components/weather/SkyIcon';
import { spoken } from '@/core/alerts/highlight';
import { FIELDS, type Field } from '@/core/forecast/fields';
import type { HourPoint } from '@/core/forecast/schema';
import { skyWords } from '@/core/forecast/sky';
import { isSunUp } from '@/core/forecast/sun';
import { spokenValue } from '@/core/home/values';
import { joined } from '@/core/text';
import { HOUR } from '@/core/time/durations';
import { shortDay, shortTime, withOtherDay } from '@/core/time/words';
import { hourOfDay, localDate } from '@/core/time/zone';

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
  const { clock, now } = reader;
  const isNow = hour.time <= now;
  const time = isNow ? 'Now' : shortTime(hour.time, clock);
  const opensDay = !isNow && hourOfDay(hour.time, clock.zone) === 0;
  const temperature = highlighter.hour(hour, 'tempF');
  const values = fields.map((field) => ({ field, reading: highlighter.hour(hour, field) }));
  const sentence = joined(
    [
      withOtherDay(time, hour.time, now, clock.zone),
      isMarked && 'the hour of your alert',
      spoken(temperature),
      skyWords(hour),
      ...values.map(({ field, reading }) => spokenValue(field, hour, reading)),
    ],
    ', ',
  );

  return (
    <Sentence says={sentence} style={styles.column}>
      {isMarked && <View style={[styles.mark, { borderColor: colors.accent }]} />}
      <Words size="caption" tone={opensDay || isMarked ? 'ink' : 'muted'}>
        {opensDay ? shortDay(localDate(hour.time, clock.zone), localDate(now, clock.zone)) : time}
      </Words>
      <SkyIcon
        sky={hour}
        sunUp={isSunUp(isNow ? now : hour.time + HOUR / 2, place)}
        size={COLUMN.icon}
      />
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
