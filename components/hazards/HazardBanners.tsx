import { router } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { useTheme } from '@/components/ui/theme';
import { Touch } from '@/components/ui/Touch';
import { Words } from '@/components/ui/Words';
import { useReader } from '@/contexts/clock';
import { useActiveIds } from '@/contexts/tier';
import { useForecast, useHazards, useRefresh } from '@/contexts/weather';
import { hazardPeriod, hazardTitle } from '@/core/hazards/words';
import type { Place } from '@/core/places';
import { capitalized } from '@/core/text';
import { SECOND } from '@/core/time/durations';
import { stamp } from '@/core/time/words';

interface BandProps {
  title: string;
  detail: string;
  /** Only an official alert is filled. */
  filled?: boolean;
  icon: 'chevron-right' | 'refresh';
  onPress(): void;
}

function Band({ title, detail, filled, icon, onPress }: BandProps): ReactNode {
  const { colors } = useTheme();
  const frame = filled
    ? { backgroundColor: colors.ink, borderColor: colors.ink }
    : { borderColor: colors.hairline };
  return (
    <Touch aria-label={`${title}. ${detail}`} onPress={onPress} style={[styles.band, frame]}>
      <View style={styles.words}>
        <Words size={filled ? 'body' : 'caption'} tone={filled ? 'paper' : 'ink'}>
          {title}
        </Words>
        <Words size="caption" tone={filled ? 'paper' : 'muted'}>
          {detail}
        </Words>
      </View>
      <Icon name={icon} size={22} tone={filled ? 'paper' : 'ink'} />
    </Touch>
  );
}

/** True once a wait is long enough to speak of. A quick one must not make the screen jump. */
function useDragsOn(waiting: boolean): boolean {
  const [late, setLate] = useState(false);
  useEffect(() => {
    if (!waiting) return;
    const timer = setTimeout(() => setLate(true), 3 * SECOND);
    return () => {
      clearTimeout(timer);
      setLate(false);
    };
  }, [waiting]);
  return late;
}

/** A place's official alerts, and anything that keeps their absence from being an all-clear. */
export function HazardBanners({ place }: { place: Place }): ReactNode {
  const { hazards, status, checkedAt } = useHazards(place);
  const { clock, now } = useReader(useForecast(place).forecast?.timeZone);
  const { refresh, refreshing } = useRefresh(place);
  const readOnly = !useActiveIds().places.has(place.id);
  const slow = useDragsOn(status === 'checking');
  const unchecked = slow || status === 'failed';
  if (hazards.length === 0 && !unchecked && !readOnly) return null;

  const lastChecked =
    checkedAt === null
      ? 'There may be some in force'
      : `Last checked ${stamp(checkedAt, now, clock)}`;
  return (
    <View style={styles.bands} aria-live="polite">
      {hazards.map((hazard) => (
        <Band
          key={hazard.id}
          filled
          title={hazardTitle(hazard)}
          detail={capitalized(hazardPeriod(hazard, now, clock))}
          icon="chevron-right"
          onPress={() =>
            router.push({ pathname: '/official', params: { id: hazard.id, place: place.id } })
          }
        />
      ))}
      {unchecked && (
        <Band
          title={slow ? 'Still checking official alerts' : 'Official alerts couldn’t be checked'}
          detail={refreshing ? 'Checking…' : lastChecked}
          icon="refresh"
          onPress={refresh}
        />
      )}
      {readOnly && (
        <Band
          title="Read-only on your plan"
          detail="This place sends no notifications"
          icon="chevron-right"
          onPress={() => router.push('/downgrade')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bands: { gap: 6, paddingBottom: 16 },
  band: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    paddingVertical: 8,
    paddingLeft: 14,
    paddingRight: 8,
  },
  words: { flex: 1 },
});
