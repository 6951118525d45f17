import { HOUR, startOfHour, toIso } from '@/core/time/durations';
import { toDisplay, UNITS } from '@/core/units';

import { conditionOf, type GivenHour } from './conditions';
import { OFFICE, type Site } from './geography';

/** One issue of a cell's forecast. */
export interface Issue {
  site: Site;
  now: number;
  issuedAt: number;
  hourAt(time: number): GivenHour;
}

const HOURS_BEHIND = 7;
const HOURS = 180;
/** As in real grids, visibility reaches only a day or two ahead. */
const VISIBILITY_HOURS = 44;

export const utcStamp = (time: number): string => toIso(time).replace(/\.\d+Z$/, '+00:00');
export const celsius = (tempF: number | null): number | null =>
  tempF === null ? null : toDisplay(Math.round(tempF), UNITS.C);
const kmh = (mph: number | null): number | null => mph && toDisplay(Math.round(mph), UNITS.kmh);

export function dewPointF({ tempF, humidityPct }: GivenHour): number | null {
  return tempF === null || humidityPct === null ? null : tempF - (100 - humidityPct) * 0.4;
}

function feelsLikeF({ tempF, windMph, humidityPct }: GivenHour): number | null {
  if (tempF === null) return null;
  if (tempF <= 50) return tempF - (windMph ?? 0) / 2;
  return tempF >= 80 ? tempF + Math.max(0, (humidityPct ?? 0) - 40) / 6 : tempF;
}

type Reading = (hour: GivenHour, index: number) => unknown;

const LAYERS: Record<string, [uom: string | null, read: Reading]> = {
  temperature: ['degC', (hour) => celsius(hour.tempF)],
  dewpoint: ['degC', (hour) => celsius(dewPointF(hour))],
  relativeHumidity: ['percent', (hour) => hour.humidityPct],
  apparentTemperature: ['degC', (hour) => celsius(feelsLikeF(hour))],
  skyCover: ['percent', (hour) => hour.skyPct],
  windDirection: ['degree_(angle)', (hour) => (200 + (hour.windMph ?? 0) * 5) % 360],
  windSpeed: ['km_h-1', (hour) => kmh(hour.windMph)],
  windGust: ['km_h-1', (hour) => kmh(hour.windMph && hour.windMph * 1.45)],
  weather: [
    null,
    (hour) =>
      conditionOf(hour, true).weather.map((each) => ({ ...each, intensity: null, attributes: [] })),
  ],
  probabilityOfPrecipitation: ['percent', (hour) => hour.precipPct],
  visibility: [
    'm',
    (hour, index) =>
      index < VISIBILITY_HOURS ? hour.visibilityMi && hour.visibilityMi * 1609.344 : undefined,
  ],
  // Fairbell reads none of these. They give the body its real size.
  mixingHeight: ['m', (hour, index) => ((hour.tempF ?? 0) * 40 + index) * 0.3048],
  transportWindSpeed: ['km_h-1', (hour) => kmh(hour.windMph && hour.windMph * 1.2)],
};

/** Equal hours in a row become one interval, as in the real grid. */
function layer(values: unknown[], start: number): object[] {
  const runs: { first: number; hours: number; value: unknown }[] = [];
  values.forEach((value, first) => {
    const run = runs.at(-1);
    if (run && JSON.stringify(run.value) === JSON.stringify(value)) run.hours++;
    else if (value !== undefined) runs.push({ first, hours: 1, value });
  });
  return runs.map(({ first, hours, value }) => {
    const duration = `P${hours >= 24 ? `${Math.floor(hours / 24)}D` : ''}${hours % 24 ? `T${hours % 24}H` : ''}`;
    return { validTime: `${utcStamp(start + first * HOUR)}/${duration}`, value };
  });
}

export function gridBody({ site, now, issuedAt, hourAt }: Issue): object {
  const start = startOfHour(now) - HOURS_BEHIND * HOUR;
  const hours = Array.from({ length: HOURS }, (_, index) => hourAt(start + index * HOUR));
  const corners = [
    [-1, 1],
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
  ] as const;
  const layers = Object.entries(LAYERS).map(([name, [uom, read]]) => [
    name,
    { uom: uom ? `wmoUnit:${uom}` : undefined, values: layer(hours.map(read), start) },
  ]);
  return {
    type: 'Feature',
    geometry: {
      type: 'Polygon',
      coordinates: [corners.map(([east, north]) => [site.lon + east / 80, site.lat + north / 80])],
    },
    properties: {
      updateTime: utcStamp(issuedAt),
      validTimes: `${utcStamp(start)}/P7DT12H`,
      elevation: { unitCode: 'wmoUnit:m', value: site.lon > -115 && site.lon < -103 ? 1650 : 150 },
      gridId: OFFICE,
      gridX: site.gridX,
      gridY: site.gridY,
      ...Object.fromEntries(layers),
    },
  };
}
