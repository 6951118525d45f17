import { spoken, type Highlighter, type Reading } from '@/core/alerts/highlight';
import type { Reader } from '@/core/alerts/words';
import type { Field } from '@/core/forecast/fields';
import {
  blankHour,
  type DayPoint,
  type Forecast,
  type HalfDay,
  type HourPoint,
} from '@/core/forecast/schema';
import { skyWords } from '@/core/forecast/sky';
import type { Preferences } from '@/core/preferences';
import { joined, MISSING } from '@/core/text';
import { localDate } from '@/core/time/zone';

import { feelsLike, type NamedReading } from './details';
import { extraFields, valueName } from './values';

export interface Conditions {
  hour: HourPoint;
  temperature: Reading;
  words: string;
  /** The coming high and low, in the order they come. */
  range: NamedReading[];
  others: NamedReading[];
  sentence: string;
}

const isKnown = ({ reading }: NamedReading): boolean => reading.text !== MISSING;

function comingRange(
  today: DayPoint,
  overnight: HalfDay | null,
  highlighter: Highlighter,
): NamedReading[] {
  const high = { name: 'High', reading: highlighter.day(today, 'highF') };
  if (overnight) {
    const reading = highlighter.day({ ...today, night: overnight, lowF: overnight.tempF }, 'lowF');
    return [{ name: 'Overnight low', reading }, high];
  }
  const name = today.highF === null ? 'Low tonight' : 'Low';
  return [high, { name, reading: highlighter.day(today, 'lowF') }];
}

function tellingFields(
  hour: HourPoint,
  detail: Preferences['detail'],
  highlighter: Highlighter,
): Field[] {
  const fields = new Set<Field>([detail === 'full' ? 'windMph' : 'precipPct']);
  if (hour.precipPct) fields.add('precipPct');
  for (const matched of extraFields([hour], 'compact', highlighter)) fields.add(matched);
  return [...fields];
}

/** The hour in progress, with any of its values that are in an alert's range. */
export function summarizeNow(
  { hours, days, overnight }: Forecast,
  detail: Preferences['detail'],
  highlighter: Highlighter,
  { now, units, clock }: Reader,
): Conditions {
  const hour = hours[0] ?? blankHour(now);
  const today = days.find(({ date }) => date === localDate(now, clock.zone));
  const temperature = highlighter.hour(hour, 'tempF');
  const words = skyWords(hour) || (hour.tempF === null ? 'No forecast for this hour' : '');
  const range = today ? comingRange(today, overnight, highlighter).filter(isKnown) : [];
  const others = [
    feelsLike(hour, units),
    ...tellingFields(hour, detail, highlighter).map((field) => ({
      name: valueName(field, hour),
      reading: highlighter.hour(hour, field),
    })),
  ].filter(isKnown);
  const said = [...range, ...others].map(({ name, reading }) => `${name} ${spoken(reading)}`);
  const sentence = joined([`Now ${spoken(temperature)}`, words, ...said], '. ');
  return { hour, temperature, words, range, others, sentence };
}
