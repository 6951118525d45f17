import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Section } from '@/components/ui/Section';
import { Sentence } from '@/components/ui/Sentence';
import { useTheme } from '@/components/ui/theme';
import { Words } from '@/components/ui/Words';
import { ReadingWords } from '@/components/weather/ReadingWords';
import { spoken } from '@/core/alerts/highlight';
import { blankHour } from '@/core/forecast/schema';
import { sunDay } from '@/core/forecast/sun';
import { CARD_NAMES } from '@/core/home/cards';
import { hourDetails, sunDetails } from '@/core/home/details';
import { joined } from '@/core/text';
import { zoneName } from '@/core/time/words';
import { localDate } from '@/core/time/zone';

import type { CardProps } from './cardProps';

/** The hour in progress value by value, and today's sun. */
export function DetailsCard({
  place,
  forecast,
  reader,
  highlighter,
  detail,
}: CardProps): ReactNode {
  const { largeText } = useTheme();
  const { now, units, clock } = reader;
  const zone = zoneName(now, clock);
  const entries = [
    ...hourDetails(forecast.hours[0] ?? blankHour(now), detail, highlighter, units),
    ...sunDetails(sunDay(localDate(now, clock.zone), place, clock.zone), clock),
  ];
  return (
    <Section caption={CARD_NAMES.details} aside={zone && `Times in ${zone}`}>
      <View style={styles.entries}>
        {entries.map(({ name, reading, note }) => (
          <Sentence
            key={name}
            says={joined([`${name} ${spoken(reading)}`, note], '. ')}
            style={largeText ? styles.whole : styles.half}
          >
            <Words size="caption" tone="muted">
              {name}
            </Words>
            <ReadingWords size="action" bell={reading.bell}>
              {reading.text}
            </ReadingWords>
            {note ? (
              <Words size="caption" tone="muted">
                {note}
              </Words>
            ) : null}
          </Sentence>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  entries: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 16, paddingTop: 6 },
  half: { width: '50%', paddingRight: 6 },
  whole: { width: '100%' },
});
