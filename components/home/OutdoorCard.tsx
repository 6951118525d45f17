import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CautionSign } from '@/components/outdoor/CautionSign';
import { RatingMark } from '@/components/outdoor/RatingMark';
import { Icon } from '@/components/ui/Icon';
import { Section } from '@/components/ui/Section';
import { Touch } from '@/components/ui/Touch';
import { Words } from '@/components/ui/Words';
import { useOutdoorWeek } from '@/contexts/outdoor';
import { CARD_NAMES } from '@/core/home/cards';
import { adviceFor, nowSentence, nowSummary } from '@/core/outdoor/advice';
import { cautionWords } from '@/core/outdoor/cautions';
import { joined } from '@/core/text';

import type { CardProps } from './cardProps';

/** The rating now and the best window. A strong caution leads, and the rating follows it. */
export function OutdoorCard({ place, forecast, reader: { units, clock } }: CardProps): ReactNode {
  const week = useOutdoorWeek(place, forecast);
  const summary = nowSummary(week);
  const { caution, rating, words } = summary;
  const { whyNot, when, note } = adviceFor(week, week.days[0], clock);
  return (
    <Section caption={CARD_NAMES.outdoor}>
      <Touch
        aria-label={joined(
          [CARD_NAMES.outdoor, nowSentence(summary, units), whyNot, when, note],
          '. ',
        )}
        onPress={() => router.navigate('/outdoor')}
      >
        <View style={styles.lead}>
          {caution ? (
            <CautionSign caution={caution} size={20} />
          ) : (
            <RatingMark rating={rating} size={20} />
          )}
          <Words size={caution ? 'row' : 'action'} style={styles.verdict}>
            {caution ? cautionWords(caution, units) : (rating ?? 'No data')}
          </Words>
          <Icon name="chevron-right" />
        </View>
        <Words>{joined([caution && rating, words], '. ')}</Words>
        {whyNot ? <Words>{whyNot}</Words> : null}
        {when ? <Words tone="accent">{when}</Words> : null}
        {note ? (
          <Words size="caption" tone="muted">
            {note}
          </Words>
        ) : null}
      </Touch>
    </Section>
  );
}

const styles = StyleSheet.create({
  lead: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingBottom: 2 },
  verdict: { flex: 1 },
});
