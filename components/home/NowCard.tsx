import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Sentence } from '@/components/ui/Sentence';
import { TYPE } from '@/components/ui/tokens';
import { Words, type WordsProps } from '@/components/ui/Words';
import { ReadingWords } from '@/components/weather/ReadingWords';
import { SkyIcon } from '@/components/weather/SkyIcon';
import { skyKind } from '@/core/forecast/sky';
import { isSunUp } from '@/core/forecast/sun';
import type { NamedReading } from '@/core/home/details';
import { summarizeNow } from '@/core/home/now';

import type { CardProps } from './cardProps';

const HERO_GAP = 4;
export const NOW_HEIGHT = TYPE.hero.line + HERO_GAP + 2 * TYPE.body.line + TYPE.caption.line;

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
  const { hour, temperature, words, range, others, sentence } = summarizeNow(
    forecast,
    detail,
    highlighter,
    reader,
  );
  return (
    <Sentence says={sentence} style={styles.now}>
      <View style={styles.hero}>
        {skyKind(hour) && <SkyIcon sky={hour} sunUp={isSunUp(reader.now, place)} size={58} />}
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
    paddingBottom: HERO_GAP,
  },
  facts: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 12 },
});
