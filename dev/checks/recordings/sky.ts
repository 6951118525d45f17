import assert from 'node:assert/strict';
import { test } from 'node:test';

import { sunDay } from '@/core/forecast/sun';
import { clearSkyUv } from '@/core/forecast/uv';
import { SECOND } from '@/core/time/durations';
import { localDate } from '@/core/time/zone';

import { rowsOf } from './files';

test('sun times are within 60 s of the Naval Observatory’s, up to latitude 60', (context) => {
  const errors = rowsOf('sun/usno.csv')
    .filter(({ lat }) => Number(lat) <= 60)
    .map(({ lat, lon, utc = '', event }) => {
      const zone = Number(lon) < -60 ? 'America/New_York' : 'UTC';
      const sun = sunDay(
        localDate(Date.parse(utc), zone),
        { lat: Number(lat), lon: Number(lon) },
        zone,
      );
      return (
        Math.abs(((event === 'rise' ? sun.sunrise : sun.sunset) ?? 0) - Date.parse(utc)) / SECOND
      );
    });
  context.diagnostic(
    `${errors.length} events, ${errors.filter((error) => !error).length} to the minute, worst ${Math.max(...errors)} s`,
  );
  assert.ok(errors.length > 0 && Math.max(...errors) <= 60);
});

test('clear-sky UV has a mean error of at most 0.55 against NOAA’s', (context) => {
  const errors = rowsOf('uv/noaa-noon-2007.csv').map((row) => {
    const site = {
      lat: Number(row.lat),
      lon: Number(row.lon),
      elevationM: Number(row.elevation_m),
    };
    return Math.abs(clearSkyUv(Date.parse(row.utc ?? ''), site) - Number(row.uv_clear_sky));
  });
  const mean = errors.reduce((sum, error) => sum + error) / errors.length;
  context.diagnostic(`${errors.length} values, mean error ${mean.toFixed(3)}`);
  assert.ok(mean <= 0.55);
});
