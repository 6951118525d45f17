import { TILE_SIZE } from '@/core/radar/sources';
import { HOUR } from '@/core/time/durations';
import { MORNING } from '@/dev/samples';
import { SampleWeather } from '@/dev/weather/sampleWeather';

import { spotAt } from './mercator';
import { SampleRadar } from './sampleRadar';
import { echoesOver, type Sighting } from './storms';

function strongest(lat: number, lon: number, km: number, time: number, severe: Sighting[] = []) {
  const [x, y] = spotAt(lon, lat);
  const echoes = echoesOver([x - km, y - km, x + km, y + km], time, severe);
  return echoes.sort()[TILE_SIZE ** 2 - 1];
}

test.each([
  ['Boulder', 40.01, -105.27],
  ['Fairbanks', 64.84, -147.72],
  ['Guam', 13.45, 144.76],
])('a phone’s view of %s holds a storm, morning and night', (_name, lat, lon) => {
  expect(strongest(lat, lon, 240, MORNING)).toBeGreaterThan(35);
  expect(strongest(lat, lon, 240, MORNING + 12 * HOUR)).toBeGreaterThan(35);
});

test('a warning with a polygon brings a severe storm', () => {
  const weather = new SampleWeather(() => MORNING);
  const radar = new SampleRadar(weather);
  const overVail = () => strongest(39.64, -106.37, 15, MORNING, radar.severeStorms());

  weather.issueWarning({ lat: 39.64, lon: -106.37 }, { byZone: true });
  expect(overVail()).toBeLessThan(20);
  weather.issueWarning({ lat: 39.64, lon: -106.37 });
  expect(overVail()).toBeGreaterThan(55);
});
