import { sunDay } from '@/core/forecast/sun';
import { anHour, DENVER } from '@/test/support/forecasts';
import { READER, watching } from '@/test/support/readings';

import { hourDetails, sunDetails, type NamedReading } from './details';

const lines = (entries: NamedReading[]) =>
  entries.map(({ name, reading, note }) => [name, reading.text, note].filter(Boolean));

test('each value comes with what helps to read it, and a missing one is a dash', () => {
  const hour = anHour({ windFromDeg: 270, gustMph: 18, humidityPct: 40, dewPointF: 45, uv: 8 });
  expect(lines(hourDetails(hour, 'full', watching({}), READER.units))).toEqual([
    ['Feels like', '–'],
    ['Rain chance', '0%'],
    ['Wind', '5 mph', 'From W, gusts 18'],
    ['Humidity', '40%', 'Dew point 45°'],
    ['Estimated UV', '8', 'Very high'],
    ['Visibility', '–', 'Not in this forecast'],
  ]);
});

test('an Alaskan summer sun sets after midnight, or not at all', () => {
  const clock = { ...DENVER, zone: 'America/Anchorage' };
  const at = (lat: number) =>
    lines(sunDetails(sunDay('2026-06-12', { lat, lon: -147.72 }, clock.zone), clock));

  expect(at(64.84)[1]).toEqual(['Sunset', expect.stringMatching(/^12:\d\d AM/), 'After midnight']);
  expect(at(70)).toEqual([
    ['Sunrise', '–', 'Sun up all day'],
    ['Sunset', '–'],
  ]);
});
