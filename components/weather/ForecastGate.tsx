import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { HazardBanners } from '@/components/hazards/HazardBanners';
import type { IconName } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { RailScroll } from '@/components/ui/RailScroll';
import { useForecast, useRefresh } from '@/contexts/weather';
import { FAILURE_WORDS, type FailureKind } from '@/core/failure';
import type { Forecast } from '@/core/forecast/schema';
import type { Place } from '@/core/places';

import { Freshness } from './Freshness';
import { usePullToRefresh } from './usePullToRefresh';

const FAILURES: Record<FailureKind, { icon: IconName; detail: string; lasting?: boolean }> = {
  offline: { icon: 'wifi-off', detail: 'The forecast will load when you’re connected again.' },
  sourceDown: {
    icon: 'cloud-off',
    detail: 'This usually passes within minutes. Fairbell keeps trying.',
  },
  noForecast: {
    icon: 'location-off',
    detail: 'A spot nearby, on land, may have one.',
    lasting: true,
  },
  outsideCoverage: {
    icon: 'location-off',
    detail: 'Choose a place in the states or territories.',
    lasting: true,
  },
};

interface Props {
  place: Place;
  /** The screen's shape without its numbers, so that nothing jumps when they arrive. */
  loading: ReactNode;
  children(forecast: Forecast): ReactNode;
}

/** Shows a place's forecast, or why there is none. Official alerts show either way. */
export function ForecastGate({ place, loading, children }: Props): ReactNode {
  const { forecast, failure } = useForecast(place);
  const { refresh } = useRefresh(place);
  const refreshControl = usePullToRefresh(place);
  if (forecast && (forecast.hours.length || forecast.days.length)) return children(forecast);

  const action =
    failure && FAILURES[failure].lasting
      ? { label: 'Locations', onPress: () => router.push('/locations') }
      : { label: 'Try again', onPress: refresh };
  return (
    <RailScroll refreshControl={refreshControl} contentContainerStyle={{ gap: 0, paddingTop: 0 }}>
      <HazardBanners place={place} />
      {failure ? (
        <Notice {...FAILURES[failure]} title={FAILURE_WORDS[failure]} action={action} />
      ) : (
        loading
      )}
      <Freshness place={place} />
    </RailScroll>
  );
}
