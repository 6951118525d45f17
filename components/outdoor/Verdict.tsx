import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TYPE } from '@/components/ui/tokens';
import { Words } from '@/components/ui/Words';
import { usePreference } from '@/contexts/preferences';
import type { Advice, Summary } from '@/core/outdoor/advice';
import { cautionWords } from '@/core/outdoor/cautions';

import { CautionSign } from './CautionSign';
import { RatingMark } from './RatingMark';

interface Props {
  summary: Summary;
  /** Null while loading. */
  advice: Advice | null;
}

/** The hero: how it is, why, and when to go. A strong caution takes the rating's place. */
export function Verdict({ summary: { caution, rating, words }, advice }: Props): ReactNode {
  const [units] = usePreference('units');
  const ratingWord = rating ?? (advice ? 'No data' : '');
  return (
    <View style={styles.verdict} accessible>
      {caution ? (
        <View style={styles.cautioned}>
          <CautionSign caution={caution} size={38} />
          <Words size="action" center>
            {cautionWords(caution, units)}
          </Words>
          <View style={styles.following}>
            <RatingMark rating={rating} size={16} />
            <Words size="row">{ratingWord}</Words>
          </View>
        </View>
      ) : (
        <View style={styles.hero}>
          <RatingMark rating={rating} size={48} />
          <Words size={rating ? 'hero' : 'display'}>{ratingWord}</Words>
        </View>
      )}
      <Words center>{words}</Words>
      {advice?.whyNot ? <Words center>{advice.whyNot}</Words> : null}
      {advice?.when === null ? null : (
        <Words center tone="accent">
          {advice?.when ?? ' '}
        </Words>
      )}
      {advice?.note ? (
        <Words center size="caption" tone="muted">
          {advice.note}
        </Words>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  // Tall enough for any day without a caution, so that the days below stay under the finger.
  verdict: { alignItems: 'center', justifyContent: 'center', minHeight: 184, paddingVertical: 8 },
  hero: { flexDirection: 'row', alignItems: 'center', gap: 16, height: TYPE.hero.line },
  cautioned: { alignItems: 'center', gap: 2, paddingBottom: 4 },
  following: { flexDirection: 'row', alignItems: 'center', gap: 8 },
});
