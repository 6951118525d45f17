import { FIELDS, valueAt, type Series } from '@/core/forecast/fields';
import { HOUR } from '@/core/time/durations';
import { shortDay, shortTime } from '@/core/time/words';
import { hourOfDay, localDate } from '@/core/time/zone';

import type { AlertTerms } from './form';
import { inRange, windowIndices } from './match';
import { plain, quietUntil, type StatusLine } from './status';
import { ALERT_KINDS, type Rule } from './types';
import { outlookFor, type Reader } from './words';

/** The share of a temperature chart that lies below its lowest value. */
const FOOT = 0.25;
const LABELS = 4;

export interface WindowChart {
  hours: { time: number; value: number | null; matches: boolean; label: string | undefined }[];
  /** Holds every value and the threshold. */
  range: [number, number];
}

/** Round hours are labelled, and midnight by the day that it starts. */
function axisLabel(
  time: number,
  { windowHours }: Rule,
  { clock, now }: Reader,
): string | undefined {
  const hour = hourOfDay(time, clock.zone);
  if (time <= now || hour % Math.ceil(windowHours / LABELS) !== 0) return undefined;
  if (hour > 0) return shortTime(time, clock);
  return shortDay(localDate(time, clock.zone), localDate(now, clock.zone));
}

/** Exactly the hours that the match rule looks at. */
export function windowChart(rule: Rule, series: Series, reader: Reader): WindowChart {
  const [first, end] = windowIndices(rule, series.start, reader.now);
  const hours = Array.from({ length: end - first }, (_, index) => {
    const time = series.start + (first + index) * HOUR;
    const value = valueAt(series, time);
    return { time, value, matches: inRange(rule, value), label: axisLabel(time, rule, reader) };
  });
  const values = [rule.threshold, ...hours.flatMap(({ value }) => value ?? [])];
  const [low, high] = [Math.min(...values), Math.max(...values)];
  // Only temperature has no natural zero for its stems to stand on.
  const floats = FIELDS[ALERT_KINDS[rule.type].field].quantity === 'temp';
  return { hours, range: [floats ? low - Math.max(1, (high - low) * FOOT) : 0, high] };
}

/** Whether and when an alert would fire. One that is `announced` will not fire again for this spell. */
export function previewStatus(
  terms: AlertTerms,
  series: Series,
  announced: boolean,
  reader: Reader,
): StatusLine {
  const outlook = outlookFor(terms, series, reader);
  if (outlook.finding === 'unknown') return plain(`No data for the next ${terms.windowHours} h.`);
  if (outlook.finding === 'clear') return plain(`Wouldn’t alert now. ${outlook.words}`);
  const until = quietUntil(terms, reader);
  const when = until ? `after quiet hours, at ${until}, if it’s still ahead` : 'now';
  const lead = announced ? 'Already alerted' : `Would alert ${when}`;
  return { words: `${lead}: ${outlook.words}`, notable: true };
}
