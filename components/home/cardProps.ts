import type { Highlighter } from '@/core/alerts/highlight';
import type { Reader } from '@/core/alerts/words';
import type { Forecast } from '@/core/forecast/schema';
import type { Place } from '@/core/places';
import type { Preferences } from '@/core/preferences';

/** What every card is drawn from. */
export interface CardProps {
  place: Place;
  forecast: Forecast;
  reader: Reader;
  highlighter: Highlighter;
  detail: Preferences['detail'];
}
