import { z } from 'zod';

import { COMPASS_POINTS } from '@/core/forecast/compass';
import { blankHour } from '@/core/forecast/schema';
import { rounded } from '@/core/numbers';
import { instantFromIso, validItems } from '@/core/schemas';
import { startOfHour } from '@/core/time/durations';
import { toCanonical, UNITS } from '@/core/units';
import type { IssuedHalves, IssuedHours } from '@/services/weather';

import { skyFromWords } from './phenomena';

const quantity = z
  .object({ value: z.number() })
  .transform(({ value }) => value)
  .nullable()
  .catch(null);

const period = z.object({
  startTime: instantFromIso,
  endTime: instantFromIso,
  isDaytime: z.boolean().catch(true),
  temperature: z.number().nullable().catch(null),
  temperatureUnit: z.enum(['F', 'C']).catch('F'),
  probabilityOfPrecipitation: quantity,
  relativeHumidity: quantity,
  /** Always in °C. */
  dewpoint: quantity,
  windSpeed: z.string().catch(''),
  windDirection: z.string().catch(''),
  shortForecast: z.string().catch(''),
  detailedForecast: z.string().catch(''),
});

const forecastBody = z.object({
  properties: z.object({ updateTime: instantFromIso, periods: validItems(period) }),
});

function wholeF(value: number | null, unit: 'F' | 'C'): number | null {
  return value === null ? null : rounded(toCanonical(value, UNITS[unit]));
}

/** The top of "15 mph" or "10 to 25 mph". */
function windMph(words: string): number | null {
  const [, speed] = /(\d+) mph/.exec(words) ?? [];
  return speed ? Number(speed) : null;
}

export function readHourly(body: unknown): IssuedHours {
  const { updateTime, periods } = forecastBody.parse(body).properties;
  const hours = periods.map((each) => {
    const direction = COMPASS_POINTS.indexOf(each.windDirection);
    return {
      ...blankHour(startOfHour(each.startTime)),
      ...skyFromWords(each.shortForecast),
      tempF: wholeF(each.temperature, each.temperatureUnit),
      dewPointF: wholeF(each.dewpoint, 'C'),
      windMph: windMph(each.windSpeed),
      windFromDeg: direction < 0 ? null : (direction * 360) / COMPASS_POINTS.length,
      precipPct: each.probabilityOfPrecipitation,
      humidityPct: each.relativeHumidity,
    };
  });
  return { issuedAt: updateTime, hours };
}

export function readDaily(body: unknown): IssuedHalves {
  const { updateTime, periods } = forecastBody.parse(body).properties;
  const halves = periods.map((each) => ({
    ...skyFromWords(each.shortForecast),
    start: each.startTime,
    end: each.endTime,
    isDaytime: each.isDaytime,
    tempF: wholeF(each.temperature, each.temperatureUnit),
    precipPct: each.probabilityOfPrecipitation,
    narrative: each.detailedForecast,
  }));
  return { issuedAt: updateTime, halves };
}
