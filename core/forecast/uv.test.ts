import { clearSkyUv, estimatedUv, typicalOzone } from './uv';

const denver = { lat: 39.74, lon: -104.99, elevationM: 1600 };
const noon = Date.parse('2027-06-21T19:00Z');

test('ozone matches the published check value', () => {
  expect(typicalOzone({ lat: 36, lon: -122 }, 185)).toBeCloseTo(321.2, 1);
});

test('UV is extreme at a high midsummer noon, and zero at night', () => {
  expect(clearSkyUv(noon, denver)).toBeGreaterThan(9);
  expect(clearSkyUv(Date.parse('2027-06-21T07:00Z'), denver)).toBe(0);
});

test.each([
  [24, 1],
  [25, 0.89],
  [50, 0.89],
  [51, 0.73],
  [100, 0.73],
])('%d%% cover passes %d of it', (cover, share) => {
  expect(estimatedUv(noon, denver, cover)).toBe(Math.round(clearSkyUv(noon, denver) * share));
});
