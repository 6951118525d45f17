import { z } from 'zod';

import { valueAt, type CellForecast, type Series } from '@/core/forecast/fields';
import type { HourPoint, Phenomenon } from '@/core/forecast/schema';
import { cloudFromCover } from '@/core/forecast/sky';
import { estimatedUv, type Site } from '@/core/forecast/uv';
import { boundsOf } from '@/core/hazards/coverage';
import type { Position } from '@/core/places';
import { instantFromIso, validItems } from '@/core/schemas';
import { HOUR, startOfHour } from '@/core/time/durations';
import type { IssuedHours } from '@/services/weather';

import { indicesOf, LAYER_KINDS, readLayer, type Reach } from './layers';
import { phenomenaIn } from './phenomena';

const HOURS_AHEAD = 8 * 24;
const HOURS_BEHIND = 24;

const gridBody = z.object({
  geometry: z
    .object({ coordinates: z.array(z.array(z.array(z.number())).min(1)).min(1) })
    .nullable()
    .catch(null),
  properties: z.looseObject({
    updateTime: instantFromIso,
    elevation: z.object({ value: z.number() }).catch({ value: 0 }),
  }),
});
type Grid = z.infer<typeof gridBody>;

const weatherLayer = z
  .object({
    values: validItems(
      z.object({
        validTime: z.string(),
        value: z.array(z.object({ coverage: z.string().nullish(), weather: z.string().nullish() })),
      }),
    ),
  })
  .catch({ values: [] });

/** The cell's own centre, so that UV is the same for the server and every phone in the cell. */
function siteOf({ geometry, properties }: Grid, near: Position): Site {
  const elevationM = properties.elevation.value;
  if (!geometry) return { lat: near.lat, lon: near.lon, elevationM };
  const { south, north, west, east } = boundsOf([geometry.coordinates]);
  return { lat: (south + north) / 2, lon: (west + east) / 2, elevationM };
}

function uvFrom({ start, values }: Series, site: Site): Series {
  const atMidpoint = (cover: number, index: number): number =>
    Number.isNaN(cover) ? NaN : estimatedUv(start + (index + 0.5) * HOUR, site, cover);
  return { start, values: new Float32Array(values).map(atMidpoint) };
}

function watchedSeries(grid: Grid, near: Position, reach: Reach): CellForecast['series'] {
  const layers = grid.properties;
  return {
    tempF: readLayer(layers.temperature, LAYER_KINDS.temp, reach),
    windMph: readLayer(layers.windSpeed, LAYER_KINDS.speed, reach),
    precipPct: readLayer(layers.probabilityOfPrecipitation, LAYER_KINDS.percent, reach),
    humidityPct: readLayer(layers.relativeHumidity, LAYER_KINDS.percent, reach),
    visibilityMi: readLayer(layers.visibility, LAYER_KINDS.distance, reach),
    uv: uvFrom(readLayer(layers.skyCover, LAYER_KINDS.percent, reach), siteOf(grid, near)),
  };
}

export function readGridSeries(body: unknown, near: Position, now: number): CellForecast {
  const grid = gridBody.parse(body);
  const series = watchedSeries(grid, near, { start: startOfHour(now), hours: HOURS_AHEAD });
  return { issuedAt: grid.properties.updateTime, series };
}

export function readGridHours(body: unknown, near: Position, now: number): IssuedHours {
  const grid = gridBody.parse(body);
  const layers = grid.properties;
  const reach = {
    start: startOfHour(now) - HOURS_BEHIND * HOUR,
    hours: HOURS_BEHIND + HOURS_AHEAD,
  };
  const watched = watchedSeries(grid, near, reach);
  const feelsLike = readLayer(layers.apparentTemperature, LAYER_KINDS.temp, reach);
  const dewPoint = readLayer(layers.dewpoint, LAYER_KINDS.temp, reach);
  const gust = readLayer(layers.windGust, LAYER_KINDS.speed, reach);
  const windFrom = readLayer(layers.windDirection, LAYER_KINDS.angle, reach);
  const skyCover = readLayer(layers.skyCover, LAYER_KINDS.percent, reach);

  const weather = new Array<Phenomenon[] | null>(reach.hours).fill(null);
  for (const { validTime, value } of weatherLayer.parse(layers.weather).values) {
    const phenomena = value.flatMap((each) => phenomenaIn(`${each.coverage} ${each.weather}`));
    weather.fill(phenomena, ...indicesOf(validTime, reach));
  }

  const hours = weather.map((phenomena, index): HourPoint => {
    const time = reach.start + index * HOUR;
    const cover = valueAt(skyCover, time);
    return {
      time,
      tempF: valueAt(watched.tempF, time),
      windMph: valueAt(watched.windMph, time),
      precipPct: valueAt(watched.precipPct, time),
      humidityPct: valueAt(watched.humidityPct, time),
      uv: valueAt(watched.uv, time),
      visibilityMi: valueAt(watched.visibilityMi, time),
      feelsLikeF: valueAt(feelsLike, time),
      dewPointF: valueAt(dewPoint, time),
      gustMph: valueAt(gust, time),
      windFromDeg: valueAt(windFrom, time),
      summary: '',
      cloud: cover === null ? null : cloudFromCover(cover),
      weather: phenomena,
    };
  });
  const columns = Object.values(watched);
  return {
    issuedAt: layers.updateTime,
    hours: hours.filter(({ time }) => columns.some((series) => valueAt(series, time) !== null)),
  };
}
