import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { useTheme } from '@/components/ui/theme';
import { TYPE } from '@/components/ui/tokens';
import { Touch } from '@/components/ui/Touch';
import { Underlined } from '@/components/ui/Underlined';
import { Words } from '@/components/ui/Words';
import { ReadingWords } from '@/components/weather/ReadingWords';
import { SkyIcon } from '@/components/weather/SkyIcon';
import { useNow } from '@/contexts/clock';
import { useHighlighter } from '@/contexts/highlights';
import { useActiveIds } from '@/contexts/tier';
import { useForecast, useHazards } from '@/contexts/weather';
import { spoken } from '@/core/alerts/highlight';
import { isSunUp } from '@/core/forecast/sun';
import { glanceAt, hazardsInBrief } from '@/core/placeGlance';
import type { Place } from '@/core/places';
import { joined, MISSING } from '@/core/text';

const NO_FORECAST = { hours: [] };

function Fact({ sign, children }: { sign: ReactNode; children: string }): ReactNode {
  const { textScale } = useTheme();
  return (
    <View style={styles.fact}>
      <View style={[styles.sign, { height: TYPE.caption.line * textScale }]}>{sign}</View>
      <Words size="caption" tone="muted" style={styles.shrinks}>
        {children}
      </Words>
    </View>
  );
}

interface Props {
  place: Place;
  selected: boolean;
  onPress(): void;
}

/** A place with its weather now and its most urgent official alert. */
export function PlaceSummary({ place, selected, onPress }: Props): ReactNode {
  const { colors, largeText } = useTheme();
  const now = useNow();
  const { forecast, failure } = useForecast(place);
  const { hazards, status } = useHazards(place);
  const highlighter = useHighlighter(place, forecast ?? NO_FORECAST);
  const readOnly = !useActiveIds().places.has(place.id);

  const { hour, words: sky } = glanceAt(forecast, failure, now);
  const temperature = hour && highlighter.hour(hour, 'tempF');
  const warning = hazardsInBrief(hazards);
  const notes: [IconName, string][] = [];
  if (status === 'failed') notes.push(['error-outline', 'Official alerts not checked']);
  if (place.isCurrent) notes.push(['near-me', 'Follows your position']);
  if (readOnly) notes.push(['notifications-off', 'Read-only, no notifications']);
  const sentence = [
    place.name,
    selected && 'selected',
    temperature && spoken(temperature),
    sky,
    warning,
    ...notes.map(([, note]) => note),
  ];

  const size = largeText ? 'body' : 'row';
  const skySign = hour ? (
    <SkyIcon sky={hour} sunUp={isSunUp(now, place)} size={14} />
  ) : (
    <Icon name={failure ? 'cloud-off' : 'more-horiz'} size={15} tone="muted" />
  );
  return (
    <Touch aria-label={joined(sentence, ', ')} onPress={onPress} style={styles.summary}>
      <View style={largeText ? styles.stacked : styles.lead}>
        <View style={styles.name}>
          <Underlined on={selected}>
            <Words size={size}>{place.name}</Words>
          </Underlined>
        </View>
        <View style={!largeText && styles.temperature}>
          <ReadingWords
            size={size}
            tabular
            tone={hour ? 'ink' : 'muted'}
            bell={temperature?.bell ?? null}
          >
            {temperature?.text ?? MISSING}
          </ReadingWords>
        </View>
      </View>
      <Fact sign={skySign}>{sky}</Fact>
      {notes.map(([icon, note]) => (
        <Fact key={icon} sign={<Icon name={icon} size={15} />}>
          {note}
        </Fact>
      ))}
      {warning ? (
        <Words size="caption" tone="paper" style={[styles.band, { backgroundColor: colors.ink }]}>
          {warning}
        </Words>
      ) : null}
    </Touch>
  );
}

const styles = StyleSheet.create({
  summary: { paddingTop: 10, gap: 3 },
  lead: { flexDirection: 'row', justifyContent: 'space-between', gap: 8 },
  stacked: { alignItems: 'flex-start' },
  name: { flexShrink: 1, maxWidth: '100%' },
  // Its room is kept while it loads, so that a long name does not wrap anew.
  temperature: { minWidth: 42, alignItems: 'flex-end' },
  shrinks: { flexShrink: 1 },
  fact: { flexDirection: 'row', gap: 6 },
  sign: { width: 20, alignItems: 'center', justifyContent: 'center' },
  band: { alignSelf: 'flex-start', marginTop: 4, paddingHorizontal: 8, paddingVertical: 2 },
});
