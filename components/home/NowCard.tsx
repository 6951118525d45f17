import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Sentence } from '@/components/ui/Sentence';
import { TYPE } from '@/components/ui/tokens';
import { Words, type WordsProps } from '@/components/ui/Words';
import { ReadingWords } from '@/components/weather/ReadingWords';
import { SkyIcon } from '@/components/weather/SkyIcon';
import { spoken } from '@/core/alerts/highlight';
import type { Field } from '@/core/forecast/fields';
import { blankHour } from '@/core/forecast/schema';
import { skyKind, skyWords } from '@/core/forecast/sky';
import { isSunUp } from '@/core/forecast/sun';
import { feelsLike, type NamedReading } from '@/core/home/details';
import { extraFields, valueName } from '@/core/home/values';
import { joined, MISSING } from '@/core/text';
import { localDate } from '@/core/time/zone';

import type { CardProps } from './cardProps';

export const NOW_HEIGHT = TYPE.hero.line + 2 * TYPE.body.line + TYPE.caption.line;

const known = (facts: NamedReading[]): NamedReading[] =>
  facts.filter(({ reading }) => reading.text !== MISSING);

function Facts({ facts, ...words }: { facts: NamedReading[] } & WordsProps): ReactNode {
  return (
    <View style={styles.facts}>
      {facts.map(({ name, reading: { text, bell } }) => (
        <ReadingWords key={name} bell={bell} {...words}>
          {`${name} ${text}`}
        </ReadingWords>
      ))}
    </View>
  );
}

/** The hero: the hour in progress, with today's high and low. */
export function NowCard({ place, forecast, reader, highlighter, detail }: CardProps): ReactNode {
  const { now, units, clock } = reader;
  const hour = forecast.hours[0] ?? blankHour(now);
  const today = forecast.days.find(({ date }) => date === localDate(now, clock.zone));
  const temperature = highlighter.hour(hour, 'tempF');
  const words = skyWords(hour) || (hour.tempF === null ? 'No forecast for this hour' : '');

  const range = today
    ? known([
        { name: 'High', reading: highlighter.day(today, 'highF') },
        {
          name: today.highF === null ? 'Low tonight' : 'Low',
          reading: highlighter.day(today, 'lowF'),
        },
      ])
    : [];
  const usual: Field[] = detail === 'full' ? ['windMph'] : ['precipPct'];
  const fields = new Set([...usual, ...extraFields([hour], 'compact', highlighter)]);
  if (hour.precipPct) fields.add('precipPct');
  const others = known([
    feelsLike(hour, units),
    ...[...fields].map((field) => ({
      name: valueName(field, hour),
      reading: highlighter.hour(hour, field),
    })),
  ]);
  const said = [...range, ...others].map(({ name, reading }) => `${name} ${spoken(reading)}`);

  return (
    <Sentence
      says={joined([`Now ${spoken(temperature)}`, words, ...said], '. ')}
      style={styles.now}
    >
      <View style={styles.hero}>
        {skyKind(hour) && <SkyIcon sky={hour} sunUp={isSunUp(now, place)} size={58} />}
        <ReadingWords size="hero" bell={temperature.bell}>
          {temperature.text}
        </ReadingWords>
      </View>
      {words ? <Words center>{words}</Words> : null}
      <Facts facts={range} size="body" />
      <Facts facts={others} size="caption" tone="muted" />
    </Sentence>
  );
}

const styles = StyleSheet.create({
  now: { minHeight: NOW_HEIGHT },
  hero: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 10,
  },
  facts: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 12 },
});
