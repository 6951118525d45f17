import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme, type Tone } from '@/components/ui/theme';
import { Words } from '@/components/ui/Words';
import { ReadingWords } from '@/components/weather/ReadingWords';
import type { Highlighter, Reading } from '@/core/alerts/highlight';
import { skyWords } from '@/core/forecast/sky';
import { numeral } from '@/core/numbers';
import { isScored, type OutdoorHour } from '@/core/outdoor/bestWindow';
import { SCORING } from '@/core/outdoor/score';
import { deductionWords } from '@/core/outdoor/scoreWords';
import { degrees, measure, type Units } from '@/core/units';

import { useRowIndent } from './RowFrame';

interface LineProps extends Partial<Pick<Reading, 'bell'>> {
  name: string;
  text: string;
  tone?: Tone;
}

function Line({ name, text, bell = null, tone }: LineProps): ReactNode {
  return (
    <View style={styles.line} accessible>
      <Words size="caption" tone={tone} style={styles.name}>
        {name}
      </Words>
      <ReadingWords bell={bell} tone={tone} tabular>
        {text}
      </ReadingWords>
    </View>
  );
}

interface Props {
  hour: OutdoorHour;
  units: Units;
  highlighter: Highlighter;
}

/** An opened hour: the sum behind its score, then what the score leaves out. */
export function HourDetail({ hour, units, highlighter }: Props): ReactNode {
  const { colors } = useTheme();
  const marginLeft = useRowIndent();
  const words = skyWords(hour);
  return (
    <View style={[styles.detail, { borderColor: colors.ink, marginLeft }]}>
      {isScored(hour) ? (
        <View>
          <Line name="Start" text={numeral(SCORING.start)} />
          {hour.score.deductions.map((deduction) => (
            <Line
              key={deduction.factor}
              name={deductionWords(deduction, hour, units)}
              text={numeral(-deduction.points, 1)}
            />
          ))}
          <View style={[styles.total, { borderColor: colors.hairline }]}>
            <Line name="Score" text={numeral(hour.score.total, 1)} />
          </View>
        </View>
      ) : (
        <Words size="caption">A score needs temperature, wind and precipitation chance.</Words>
      )}
      <View>
        {words ? <Words size="caption">{words}</Words> : null}
        <Line tone="muted" name="Feels like" text={degrees(hour.feelsLikeF, units)} />
        <Line tone="muted" name="Gusts" text={measure(hour.gustMph, 'speed', units)} />
        <Line tone="muted" name="Humidity" {...highlighter.hour(hour, 'humidityPct')} />
        {hour.visibilityMi !== null && (
          <Line tone="muted" name="Visibility" {...highlighter.hour(hour, 'visibilityMi')} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  detail: { borderLeftWidth: 1, paddingLeft: 12, marginBottom: 10, gap: 10 },
  line: { flexDirection: 'row', gap: 12 },
  name: { flex: 1 },
  total: { borderTopWidth: 1, marginTop: 3, paddingTop: 3 },
});
