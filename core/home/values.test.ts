import { anHour } from '@/test/support/forecasts';
import { watching } from '@/test/support/readings';

import { extraFields, fallingName } from './values';

test('full detail leaves out only what the place has no data for', () => {
  expect(extraFields([anHour({ humidityPct: 40 })], 'full', watching({}))).toEqual([
    'windMph',
    'humidityPct',
    'uv',
  ]);
});

test('compact keeps only what is in an alert’s range', () => {
  const hours = [anHour({ visibilityMi: 10 }), anHour({ visibilityMi: 0.5 })];
  expect(extraFields(hours, 'compact', watching({ visibilityBelow: 1, windAbove: 5 }))).toEqual([
    'visibilityMi',
  ]);
});

test('the strip is named for what may fall in its wet hours', () => {
  const rain = anHour({ precipPct: 40 });
  expect(fallingName([anHour({ tempF: 20 }), rain])).toBe('Rain');
  expect(fallingName([rain, anHour({ tempF: 20, precipPct: 40 })])).toBe('Rain/snow');
});
