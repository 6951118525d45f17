import type { Highlighter, Reading } from '@/core/alerts/highlight';
import { compassPoint } from '@/core/forecast/compass';
import type { HourPoint } from '@/core/forecast/schema';
import type { SunDay } from '@/core/forecast/sun';
import { daylightWords } from '@/core/forecast/sunWords';
import type { Preferences } from '@/core/preferences';
import { capitalized, joined, MISSING } from '@/core/text';
import { exactTime, type Clock } from '@/core/time/words';
import { hourOfDay } from '@/core/time/zone';
import { degrees, figure, type Units } from '@/core/units';

import { EXTRA_FIELDS, extraFields, valueName, type ExtraField } from './values';

export interface NamedReading {
  name: string;
  reading: Reading;
  note?: string;
}

/** A value that no alert can watch. */
const unwatched = (text: string): Reading => ({ text, figure: text, bell: null });

export function feelsLike({ feelsLikeF }: HourPoint, units: Units): NamedReading {
  return { name: 'Feels like', reading: unwatched(degrees(feelsLikeF, units)) };
}

/** The World Health Organization's bands. */
const UV_BANDS: [from: number, words: string][] = [
  [11, 'Extreme'],
  [8, 'Very high'],
  [6, 'High'],
  [3, 'Moderate'],
  [0, 'Low'],
];

/** Miles per hour above the sustained wind. */
const NOTABLE_GUST = 5;

const NOTES: Record<ExtraField, (value: number, hour: HourPoint, units: Units) => string> = {
  windMph(mph, { windFromDeg, gustMph }, units) {
    const from = mph > 0 && windFromDeg !== null && `from ${compassPoint(windFromDeg)}`;
    const gusts =
      gustMph !== null &&
      gustMph >= mph + NOTABLE_GUST &&
      `gusts ${figure(gustMph, 'speed', units)}`;
    return capitalized(joined([from, gusts], ', '));
  },
  humidityPct: (_percent, { dewPointF }, units) =>
    dewPointF === null ? '' : `Dew point ${degrees(dewPointF, units)}`,
  uv: (index) => UV_BANDS.find(([from]) => index >= from)?.[1] ?? '',
  visibilityMi: () => '',
};

/** An hour's values at a level of detail, each with what helps to read it. */
export function hourDetails(
  hour: HourPoint,
  detail: Preferences['detail'],
  highlighter: Highlighter,
  units: Units,
): NamedReading[] {
  const fields = detail === 'full' ? EXTRA_FIELDS : extraFields([hour], detail, highlighter);
  return [
    feelsLike(hour, units),
    { name: valueName('precipPct', hour), reading: highlighter.hour(hour, 'precipPct') },
    ...fields.map((field) => {
      const value = hour[field];
      return {
        name: valueName(field, hour),
        reading: highlighter.hour(hour, field),
        note: value === null ? 'Not in this forecast' : NOTES[field](value, hour, units),
      };
    }),
  ];
}

export function sunDetails(sun: SunDay, clock: Clock): NamedReading[] {
  const at = (time: number | null): Reading =>
    unwatched(time === null ? MISSING : exactTime(time, clock));
  const setsLate = sun.sunset !== null && hourOfDay(sun.sunset, clock.zone) < 6;
  return [
    { name: 'Sunrise', reading: at(sun.sunrise), note: daylightWords(sun, true).join(' ') },
    { name: 'Sunset', reading: at(sun.sunset), note: setsLate ? 'After midnight' : '' },
  ];
}
