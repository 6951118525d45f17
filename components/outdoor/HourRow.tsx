import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touch } from '@/components/ui/Touch';
import { Words } from '@/components/ui/Words';
import { ReadingWords } from '@/components/weather/ReadingWords';
import { SkyIcon } from '@/components/weather/SkyIcon';
import { spoken, type Highlighter } from '@/core/alerts/highlight';
import type { Reader } from '@/core/alerts/words';
import { precipitationName } from '@/core/forecast/sky';
import type { OutdoorHour } from '@/core/outdoor/bestWindow';
import { cautionWords } from '@/core/outdoor/cautions';
import { shownScore } from '@/core/outdoor/score';
import { joined } from '@/core/text';
import { shortTime } from '@/core/time/words';

import { CautionSign } from './CautionSign';
import { HourDetail } from './HourDetail';
import { RatingMark } from './RatingMark';
import { RowFrame } from './RowFrame';

interface Props {
  hour: OutdoorHour;
  isBest: boolean;
  open: boolean;
  reader: Reader;
  highlighter: Highlighter;
  onPress(): void;
}

export function HourRow({ hour, isBest, open, reader, highlighter, onPress }: Props): ReactNode {
  const { units, clock, now } = reader;
  const { score } = hour;
  const time = hour.time <= now ? 'Now' : shortTime(hour.time, clock);
  const falling = precipitationName(hour, hour.tempF);
  const values = [
    { shown: '', said: '', reading: highlighter.hour(hour, 'tempF') },
    { shown: '', said: 'wind ', reading: highlighter.hour(hour, 'windMph') },
    {
      shown: `${falling} `,
      said: `${falling.toLowerCase()} chance `,
      reading: highlighter.hour(hour, 'precipPct'),
    },
    { shown: 'UV ', said: 'estimated UV ', reading: highlighter.hour(hour, 'uv') },
  ];
  const sentence = joined(
    [
      time,
      score ? `${score.rating}, score ${shownScore(score)}` : 'No data',
      isBest && 'in the best window',
      ...values.map(({ said, reading }) => said + spoken(reading)),
      ...hour.cautions.map((caution) => cautionWords(caution, units)),
    ],
    ', ',
  );

  const lead = (
    <>
      <RatingMark rating={score?.rating ?? null} size={16} tone={isBest ? 'accent' : 'ink'} />
      <Words size="row" tone={score ? 'ink' : 'muted'} style={styles.rating}>
        {score?.rating ?? 'No data'}
      </Words>
      {score && (
        <Words size="row" tabular>
          {shownScore(score)}
        </Words>
      )}
    </>
  );
  return (
    <View>
      <Touch aria-label={sentence} aria-expanded={open} onPress={onPress}>
        <RowFrame time={<Words size="row">{time}</Words>} lead={lead}>
          <View style={styles.values}>
            <View style={styles.sign}>
              <SkyIcon sky={hour} sunUp={hour.sunUp} size={14} />
            </View>
            {values.map(({ shown, said, reading }, index) => (
              <Fragment key={said}>
                {index > 0 && (
                  <Words size="caption" tone="muted">
                    •
                  </Words>
                )}
                <ReadingWords bell={reading.bell} tone="muted">
                  {shown + reading.text}
                </ReadingWords>
              </Fragment>
            ))}
          </View>
          {hour.cautions.length > 0 && (
            <View style={[styles.values, styles.cautions]}>
              {hour.cautions.map((caution) => {
                const words = cautionWords(caution, units);
                const tone = caution.strong ? 'ink' : 'muted';
                return (
                  <View key={words} style={styles.caution}>
                    <View style={styles.sign}>
                      <CautionSign caution={caution} size={14} tone={tone} />
                    </View>
                    <Words size="caption" tone={tone} style={styles.cautionWords}>
                      {words}
                    </Words>
                  </View>
                );
              })}
            </View>
          )}
        </RowFrame>
      </Touch>
      {open && <HourDetail hour={hour} units={units} highlighter={highlighter} />}
    </View>
  );
}

const styles = StyleSheet.create({
  rating: { flexGrow: 1 },
  values: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 3,
    marginLeft: -2,
  },
  cautions: { columnGap: 8 },
  caution: { flexDirection: 'row', alignItems: 'center', gap: 3, maxWidth: '100%' },
  sign: { width: 20, marginRight: 4, alignItems: 'center' },
  cautionWords: { flexShrink: 1 },
});
