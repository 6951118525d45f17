import { useRecyclingState } from '@shopify/flash-list';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touch } from '@/components/ui/Touch';
import { Words } from '@/components/ui/Words';
import { ReadingWords } from '@/components/weather/ReadingWords';
import { SkyIcon } from '@/components/weather/SkyIcon';
import type { Reading } from '@/core/alerts/highlight';
import { dayPeaks, daySentence, type DayLine } from '@/core/home/days';

import type { CardProps } from './cardProps';
import type { DayColumns } from './dayColumns';
import { DayNarrative } from './DayNarrative';
import { RangeBar } from './RangeBar';

function Temperature({ reading, minWidth }: { reading: Reading; minWidth: number }): ReactNode {
  return (
    <View style={[styles.temperature, { minWidth }]}>
      <ReadingWords size="body" bell={reading.bell} tabular>
        {reading.text}
      </ReadingWords>
    </View>
  );
}

interface Props extends CardProps {
  line: DayLine;
  columns: DayColumns;
}

/** A day in one line, which opens the forecaster's words. */
export function DayRow({ line, columns, forecast, reader, highlighter }: Props): ReactNode {
  const { day, name, chance, low, high, span } = line;
  const { nameSize, stacked, hasBar, widths } = columns;
  const [open, setOpen] = useRecyclingState(false, [day.date]);
  const peaks = useMemo(
    () => dayPeaks(day, forecast.hours, highlighter, reader),
    [day, forecast.hours, highlighter, reader],
  );
  return (
    <>
      <Touch
        aria-label={daySentence(line, peaks)}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={styles.day}
      >
        <View style={!stacked && styles.line}>
          <View style={styles.line}>
            <Words size={nameSize} style={{ minWidth: widths.name }}>
              {name}
            </Words>
            <SkyIcon sky={day} sunUp={day.daytime !== null} size={20} />
            <View style={[styles.chance, { minWidth: widths.chance }]}>
              {chance && (
                <ReadingWords bell={chance.bell} tone="muted" tabular>
                  {chance.text}
                </ReadingWords>
              )}
            </View>
          </View>
          <View style={[styles.line, styles.range]}>
            <Temperature reading={low} minWidth={widths.low} />
            {hasBar && <RangeBar span={span} />}
            <Temperature reading={high} minWidth={widths.high} />
          </View>
        </View>
        {peaks.map(({ text, bell }) => (
          <ReadingWords key={text} bell={bell} style={styles.peak}>
            {text}
          </ReadingWords>
        ))}
      </Touch>
      {open && <DayNarrative day={day} forecast={forecast} reader={reader} />}
    </>
  );
}

const styles = StyleSheet.create({
  day: { paddingVertical: 9 },
  line: { flexDirection: 'row', alignItems: 'center' },
  chance: { paddingLeft: 4 },
  range: { flexGrow: 1, justifyContent: 'space-between' },
  temperature: { alignItems: 'flex-end' },
  peak: { flexShrink: 1, marginRight: 2 },
});
