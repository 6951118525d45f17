import type { WatchedValues } from '@/core/alerts/status';
import { ALERT_KINDS, type AlertType } from '@/core/alerts/types';
import { isStale } from '@/core/forecast/compose';
import { seriesOf } from '@/core/forecast/fields';
import type { Position } from '@/core/places';

import { useReader } from './clock';
import { useForecast } from './weather';

export function useWatchedValues(type: AlertType, position: Position): WatchedValues {
  const { forecast, failure } = useForecast(position);
  const reader = useReader(forecast?.timeZone);
  // A cache that has run out while offline does not mean that the place lacks data.
  const usable = forecast !== null && (forecast.hours.length > 0 || failure === null);
  const series = usable ? seriesOf(forecast.hours, ALERT_KINDS[type].field) : null;
  const stale = usable && isStale(forecast.fetchedAt, reader.now);
  return { series, failure, stale, reader };
}
