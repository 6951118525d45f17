import { spoken, type Highlighter, type Reading } from '@/core/alerts/highlight';
import { FIELDS, type Field } from '@/core/forecast/fields';
import type { HourPoint } from '@/core/forecast/schema';
import { precipitationName } from '@/core/forecast/sky';
import type { Preferences } from '@/core/preferences';

/** What full detail adds to temperature and precipitation chance. */
export const EXTRA_FIELDS = ['windMph', 'humidityPct', 'uv', 'visibilityMi'] as const;
export type ExtraField = (typeof EXTRA_FIELDS)[number];

/** The extra values worth showing for `hours`. Compact keeps only those in an alert's range. */
export function extraFields(
  hours: readonly HourPoint[],
  detail: Preferences['detail'],
  highlighter: Highlighter,
): ExtraField[] {
  return EXTRA_FIELDS.filter((field) =>
    hours.some((hour) =>
      detail === 'full' ? hour[field] !== null : highlighter.hour(hour, field).bell,
    ),
  );
}

/** "Wind", "Snow chance" or "Estimated UV". */
export function valueName(field: Field, hour: HourPoint): string {
  if (field === 'precipPct') return `${precipitationName(hour, hour.tempF)} chance`;
  return field === 'uv' ? 'Estimated UV' : FIELDS[field].name;
}

export function spokenValue(field: Field, hour: HourPoint, reading: Reading): string {
  return `${valueName(field, hour)} ${spoken(reading)}`;
}

/** What may fall in any of `hours`: "Rain", or "Rain/snow". */
export function fallingName(hours: readonly HourPoint[]): string {
  const wet = hours.filter(({ precipPct }) => precipPct);
  const telling = wet.length ? wet : hours.slice(0, 1);
  const [first = 'Rain', ...others] = new Set(
    telling.map((hour) => precipitationName(hour, hour.tempF)),
  );
  if (others.length > 1) return 'Wintry mix';
  return [first, ...others.map((name) => name.toLowerCase())].join('/');
}

const EXTREMITY: Record<ExtraField, (value: number) => number> = {
  windMph: (mph) => mph,
  humidityPct: (percent) => Math.abs(percent - 50),
  uv: (index) => index,
  visibilityMi: (miles) => -miles,
};

export interface MatchedPeak {
  field: ExtraField;
  hour: HourPoint;
  reading: Reading;
}

/** The most extreme matched value of each extra kind. One inside its alert's window comes first. */
export function matchedPeaks(hours: readonly HourPoint[], highlighter: Highlighter): MatchedPeak[] {
  const isDue = ({ reading }: MatchedPeak): number => Number(reading.bell === 'filled');
  const extremity = ({ field, hour }: MatchedPeak): number => EXTREMITY[field](hour[field] ?? 0);
  return EXTRA_FIELDS.flatMap((field) =>
    hours
      .map((hour) => ({ field, hour, reading: highlighter.hour(hour, field) }))
      .filter(({ reading }) => reading.bell)
      .sort((a, b) => isDue(b) - isDue(a) || extremity(b) - extremity(a))
      .slice(0, 1),
  );
}
