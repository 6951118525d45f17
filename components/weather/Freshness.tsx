import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Touch } from '@/components/ui/Touch';
import { Words } from '@/components/ui/Words';
import { useReader } from '@/contexts/clock';
import { useForecast, useRefresh } from '@/contexts/weather';
import { isStale } from '@/core/forecast/compose';
import type { Place } from '@/core/places';
import { joined } from '@/core/text';
import { stamp } from '@/core/time/words';

/** When the forecast was fetched. Pressing it fetches again, for those who cannot pull. */
export function Freshness({ place }: { place: Place }): ReactNode {
  const { forecast, failure } = useForecast(place);
  const { refreshing, refresh } = useRefresh(place);
  const { clock, now } = useReader();
  if (!forecast) return null;

  const stale = isStale(forecast.fetchedAt, now);
  const words = joined([
    `Updated ${stamp(forecast.fetchedAt, now, clock)}`,
    !stale && isStale(forecast.issuedAt, now) && `Issued ${stamp(forecast.issuedAt, now, clock)}`,
    failure && (failure === 'offline' ? 'Offline' : 'Couldn’t refresh'),
  ]);
  return (
    <Touch
      aria-label={`${stale ? 'Stale. ' : ''}${words}. Refresh`}
      onPress={refresh}
      style={styles.row}
    >
      {stale && <Chip label="Stale" tone="accent" />}
      <Words size="caption" tone="muted" center style={styles.words}>
        {refreshing ? 'Updating…' : words}
      </Words>
      <Icon name="refresh" size={16} tone="muted" />
    </Touch>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  words: { flexShrink: 1 },
});
