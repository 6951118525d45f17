import { useRecyclingState } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/components/ui/theme';
import { Touch } from '@/components/ui/Touch';
import { Words } from '@/components/ui/Words';
import { ReadingWords } from '@/components/weather/ReadingWords';
import { SkyIcon } from '@/components/weather/SkyIcon';
import { spoken } from '@/core/alerts/highlight';
import type { DayPoint } from '@/core/forecast/schema';
import { skyWords } from '@/core/forecast/sky';
import { spanInWeek } from '@/core/home/ranges';
import { matchedPeaks, spokenValue, valueName } from '@/core/home/values';
import { joined } from '@/core/text';
import { shortDay, shortTime, weekday } from '@/core/time/words';
import { addDays, instantAt, localDate } from '@/core/time/zone';

import type { CardProps } from './cardProps';
import { DayNarrative } from './DayNarrative';
import { RangeBar } from './RangeBar';

/** Smaller chances are left out, so that the wet days stand out. */
const NOTABLE_CHANCE = 10;
const WIDTHS = { name: 66, narrowName: 50, value: 46, roomyRow: 310, oneLine: 265 };

/** A day in one line, which opens the forecaster's words. */
export function DayRow({
  day,
  forecast,
  reader,
  highlighter,
}: CardProps & { day: DayPoint }): ReactNode {
  const { contentWidth, textScale } = useTheme();
  const [open, setOpen] = useRecyclingState(false, [day.date]);
  const { clock, now } = reader;
  const today = localDate(now, clock.zone);
  const chance = highlighter.day(day, 'precipPct');
  const low = highlighter.day(day, 'lowF');
  const high = highlighter.day(day, 'highF');
  const start = instantAt(day.date, 0, clock.zone);
  const end = instantAt(addDays(day.date, 1), 0, clock.zone);
  const peaks = matchedPeaks(
    forecast.hours.filter(({ time }) => time >= start && time < end),
    highlighter,
  );
  const sentence = joined(
    [
      day.date === today ? 'Today' : weekday(day.date),
      skyWords(day),
      day.highF !== null && `high ${spoken(high)}`,
      day.lowF !== null && `low ${spoken(low)}`,
      `precipitation chance ${spoken(chance)}`,
      ...peaks.map(
        ({ field, hour, reading }) =>
          `${spokenValue(field, hour, reading)} at ${shortTime(hour.time, clock)}`,
      ),
    ],
    ', ',
  );

  const room = contentWidth / textScale;
  const isRoomy = room >= WIDTHS.roomyRow;
  const cell = { minWidth: WIDTHS.value * textScale };
  const nameCell = { minWidth: (isRoomy ? WIDTHS.name : WIDTHS.narrowName) * textScale };
  return (
    <>
      <Touch
        aria-label={sentence}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={styles.day}
      >
        <View style={room >= WIDTHS.oneLine && styles.line}>
          <View style={styles.line}>
            <Words size={isRoomy ? 'row' : 'body'} style={nameCell}>
              {shortDay(day.date, today)}
            </Words>
            <SkyIcon sky={day} sunUp={day.daytime !== null} size={20} />
            <View style={[styles.chance, cell]}>
              {(chance.bell || (day.precipPct ?? Infinity) >= NOTABLE_CHANCE) && (
                <ReadingWords bell={chance.bell} tone="muted" tabular>
                  {chance.text}
                </ReadingWords>
              )}
            </View>
          </View>
          <View style={[styles.line, styles.range]}>
            <View style={[styles.temperature, cell]}>
              <ReadingWords size="body" bell={low.bell} tabular>
                {low.text}
              </ReadingWords>
            </View>
            <RangeBar span={spanInWeek(day, forecast.days)} />
            <View style={[styles.temperature, cell]}>
              <ReadingWords size="body" bell={high.bell} tabular>
                {high.text}
              </ReadingWords>
            </View>
          </View>
        </View>
        {peaks.map(({ field, hour, reading }) => (
          <ReadingWords key={field} bell={reading.bell} style={styles.peak}>
            {`${valueName(field, hour)} ${reading.text} at ${shortTime(hour.time, clock)}`}
          </ReadingWords>
        ))}
      </Touch>
      {open && <DayNarrative day={day} isToday={day.date === today} units={reader.units} />}
    </>
  );
}

const styles = StyleSheet.create({
  day: { paddingVertical: 9 },
  line: { flexDirection: 'row', alignItems: 'center' },
  chance: { paddingLeft: 4 },
  range: { flexGrow: 1 },
  temperature: { alignItems: 'flex-end' },
  peak: { flexShrink: 1, marginRight: 2 },
});
