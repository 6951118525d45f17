import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Section } from '@/components/ui/Section';
import { Words } from '@/components/ui/Words';
import { usePreference } from '@/contexts/preferences';
import { numeral } from '@/core/numbers';
import { WINDOW_RULES } from '@/core/outdoor/bestWindow';
import { CAUTION_LIMITS } from '@/core/outdoor/cautions';
import { SCORING, type Rating } from '@/core/outdoor/score';
import { measure, toDisplay, unitFor } from '@/core/units';

import { RatingMark } from './RatingMark';

const BANDS: [Rating, string][] = [
  ['Good', `${SCORING.good} or more`],
  ['Fair', `${SCORING.fair}–${SCORING.good - 1}`],
  ['Poor', `Below ${SCORING.fair}`],
];

export function ScoringGuide(): ReactNode {
  const [units] = usePreference('units');
  const { temp, wind, precip, uv } = SCORING;
  const degree = unitFor('temp', units);
  const speed = unitFor('speed', units);
  const mild = [temp.low, temp.high].map((limit) => numeral(toDisplay(limit, degree), 1)).join('–');
  const costs: [name: string, points: number, per: string][] = [
    ['Temperature', temp.perDegree / degree.scale, `degree outside ${mild} ${degree.label}`],
    [
      'Wind',
      wind.perMph / speed.scale,
      `${speed.label} above ${numeral(toDisplay(wind.above, speed), 1)}`,
    ],
    ['Rain, snow or ice', precip.perPoint, 'percent of chance'],
    ['UV index', uv.perPoint, `point above ${uv.above}`],
  ];

  return (
    <>
      <Section caption={`Each hour starts at ${SCORING.start} and loses points for`}>
        {costs.map(([name, points, per]) => (
          <View key={name} accessible style={styles.cost}>
            <View style={styles.line}>
              <Words size="row" style={styles.name}>
                {name}
              </Words>
              <Words size="row" tabular>
                {numeral(-points, 2)}
              </Words>
            </View>
            <Words size="caption" tone="muted">
              For each {per}
            </Words>
          </View>
        ))}
      </Section>
      <Section caption="What is left is its rating">
        {BANDS.map(([rating, scores]) => (
          <View key={rating} accessible style={[styles.line, styles.cost]}>
            <RatingMark rating={rating} size={16} />
            <Words size="row" style={styles.name}>
              {rating}
            </Words>
            <Words tone="muted">{scores}</Words>
          </View>
        ))}
      </Section>
      <Section caption="The best window">
        <Words>
          The longest run of your hours within {WINDOW_RULES.pointsFromTop} points of the day’s top
          score. It leaves out Poor hours, and any with a {WINDOW_RULES.wetFromPct}% chance of rain
          or more. A day’s mark is the rating of its middle-scoring hour.
        </Words>
      </Section>
      <Section caption="Cautions">
        <Words>
          They never change a score. Thunderstorms, freezing rain, smoke, dust, a feels-like of{' '}
          {measure(CAUTION_LIMITS.feelsLikeF, 'temp', units)}, an official warning or a storm watch
          keep an hour out of the best window.
        </Words>
      </Section>
      <Section caption="UV is estimated">
        <Words>
          The forecast has no UV index, so Fairbell works it out from the sun’s height, the
          elevation and the clouds.
        </Words>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  cost: { paddingVertical: 3 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 10 },
  name: { flexGrow: 1, flexShrink: 1 },
});
