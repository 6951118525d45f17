import { z } from 'zod';

import { pointSchema } from '@/core/places';

const reading = z.number().nullable();

const phenomenonSchema = z.object({
  kind: z.enum([
    'thunder',
    'rain',
    'snow',
    'sleet',
    'freezingRain',
    'fog',
    'smoke',
    'dust',
    'haze',
  ]),
  /** Forecast as a slight chance, isolated or patchy. */
  slight: z.boolean(),
});
export type Phenomenon = z.infer<typeof phenomenonSchema>;

const skySchema = z.object({
  summary: z.string(),
  cloud: z.enum(['clear', 'partly', 'mostly', 'overcast']).nullable(),
  weather: z.array(phenomenonSchema).nullable(),
});
export type Sky = z.infer<typeof skySchema>;

const hourPointSchema = skySchema.extend({
  time: z.number(),
  tempF: reading,
  windMph: reading,
  precipPct: reading,
  humidityPct: reading,
  uv: reading,
  visibilityMi: reading,
  feelsLikeF: reading,
  dewPointF: reading,
  gustMph: reading,
  windFromDeg: reading,
});
export type HourPoint = z.infer<typeof hourPointSchema>;

export function blankHour(time: number): HourPoint {
  return {
    time,
    tempF: null,
    windMph: null,
    precipPct: null,
    humidityPct: null,
    uv: null,
    visibilityMi: null,
    feelsLikeF: null,
    dewPointF: null,
    gustMph: null,
    windFromDeg: null,
    summary: '',
    cloud: null,
    weather: null,
  };
}

const halfDaySchema = skySchema.extend({
  start: z.number(),
  end: z.number(),
  isDaytime: z.boolean(),
  /** The high by day, the low by night. */
  tempF: reading,
  precipPct: reading,
  /** The forecaster's full sentences. */
  narrative: z.string(),
});
export type HalfDay = z.infer<typeof halfDaySchema>;

/** A date's daytime and the night that follows it. */
export interface DayPoint extends Sky {
  date: string;
  highF: number | null;
  lowF: number | null;
  precipPct: number | null;
  daytime: HalfDay | null;
  night: HalfDay | null;
}

const dated = z.object({ issuedAt: z.number(), fetchedAt: z.number() });
const hoursPart = dated.extend({ hours: z.array(hourPointSchema) });

/** The three products are kept apart, so that one failing leaves the last good copy of it. */
export const forecastCacheSchema = z.object({
  point: pointSchema,
  pointFetchedAt: z.number(),
  grid: hoursPart.nullable(),
  hourly: hoursPart.nullable(),
  daily: dated.extend({ halves: z.array(halfDaySchema) }).nullable(),
});
export type ForecastCache = z.infer<typeof forecastCacheSchema>;

export interface Forecast {
  timeZone: string;
  fetchedAt: number;
  issuedAt: number;
  /** Consecutive, from the hour in progress. */
  hours: HourPoint[];
  /** Only for dimming in a chart: never shown as forecast. */
  pastHours: HourPoint[];
  /** From today, at most seven. */
  days: DayPoint[];
  /** After midnight, the rest of the night that began yesterday. */
  overnight: HalfDay | null;
}
