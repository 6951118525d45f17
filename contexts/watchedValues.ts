import { ALERT_KINDS, type AlertType } from '@/core/alerts/types';
import type { Reader } from '@/core/alerts/words';
import type { FailureKind } from '@/core/failure';
import { seriesOf, type Series } from '@/core/forecast/fields';
import type { Position } from '@/core/places';

import { useReader } from './clock';
import { useForecast } from './weather';

export interface WatchedValues {
  /** Null without any forecast hours: they are loading, or `failure` says why. */
  series: Series | null;
  failure: FailureKind | null;
  /** With the place's clock. */
  reader: Reader;
}

/** The hourly values that an alert of this type looks at. */
export function useWatchedValues(type: AlertType, position: Position): WatchedValues {
  const { forecast, failure } = useForecast(position);
  const reader = useReader(forecast?.timeZone);
  // A cache that has run out while offline does not mean that the place lacks data.
  const usable = forecast !== null && (forecast.hours.length > 0 || failure === null);
  const series = usable ? seriesOf(forecast.hours, ALERT_KINDS[type].field) : null;
  return { series, failure, reader };
}
