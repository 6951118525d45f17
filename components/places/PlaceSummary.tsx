import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { useTheme } from '@/components/ui/theme';
import { Touch } from '@/components/ui/Touch';
import { Underlined } from '@/components/ui/Underlined';
import { Words } from '@/components/ui/Words';
import { SkyIcon } from '@/components/weather/SkyIcon';
import { useReader } from '@/contexts/clock';
import { useActiveIds } from '@/contexts/tier';
import { useForecast, useHazards } from '@/contexts/weather';
import type { FailureKind } from '@/core/failure';
import { isStale } from '@/core/forecast/compose';
import { skyWords } from '@/core/forecast/sky';
import { isSunUp } from '@/core/forecast/sun';
import { hazardTitle } from '@/core/hazards/words';
import type { Place } from '@/core/places';
import { joined } from '@/core/text';
import { degrees } from '@/core/units';

const NO_WEATHER: Record<FailureKind | 'loading', string> = {
  loading: 'Loading…',
  offline: 'Offline',
  sourceDown: 'Weather unavailable',
  noForecast: 'No forecast',
  outsideCoverage: 'No forecast',
};
const FOLLOWS = 'Follows your position';
const READ_ONLY = 'Read-only, no notifications';

function Fact({ sign, children }: { sign: ReactNode; children: string }): ReactNode {
  return (
    <View style={styles.fact}>
      <View style={styles.sign}>{sign}</View>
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
  const { units, now } = useReader();
  const { forecast, failure } = useForecast(place);
  const [hazard, ...lesser] = useHazards(place).hazards;
  const readOnly = !useActiveIds().places.has(place.id);

  const hour = forecast?.hours.find(({ time }) => time <= now);
  const temperature = degrees(hour?.tempF ?? null, units);
  const sky =
    forecast && hour
      ? joined([
          skyWords(hour),
          isStale(forecast.fetchedAt, now) ? 'Stale' : failure === 'offline' && 'Offline',
        ])
      : NO_WEATHER[failure ?? (forecast ? 'sourceDown' : 'loading')];
  const warning =
    hazard && joined([hazardTitle(hazard), lesser.length > 0 && `${lesser.length} more`]);
  const sentence = joined(
    [
      place.name,
      selected && 'selected',
      hour && temperature,
      sky,
      warning,
      place.isCurrent && FOLLOWS,
      readOnly && READ_ONLY,
    ],
    ', ',
  );

  const skySign = hour ? (
    <SkyIcon sky={hour} sunUp={isSunUp(now, place)} size={14} />
  ) : (
    <Icon name={failure ? 'cloud-off' : 'more-horiz'} size={15} tone="muted" />
  );
  return (
    <Touch aria-label={sentence} onPress={onPress} style={styles.summary}>
      <View style={largeText ? styles.stacked : styles.lead}>
        <View style={styles.name}>
          <Underlined on={selected}>
            <Words size="row">{place.name}</Words>
          </Underlined>
        </View>
        <Words size="row" tabular tone={hour ? 'ink' : 'muted'}>
          {temperature}
        </Words>
      </View>
      <Fact sign={skySign}>{sky}</Fact>
      {place.isCurrent && <Fact sign={<Icon name="near-me" size={15} />}>{FOLLOWS}</Fact>}
      {readOnly && <Fact sign={<Icon name="notifications-off" size={15} />}>{READ_ONLY}</Fact>}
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
  lead: { flexDirection: 'row', justifyContent: 'space-between', gap: 12 },
  stacked: { alignItems: 'flex-start' },
  name: { flexShrink: 1, maxWidth: '100%' },
  shrinks: { flexShrink: 1 },
  fact: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  sign: { width: 20, alignItems: 'center' },
  band: { alignSelf: 'flex-start', marginTop: 4, paddingHorizontal: 8, paddingVertical: 2 },
});
