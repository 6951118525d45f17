import { regionAt } from './regions';

test.each([
  ['Boulder', 40.01, -105.27, 'conus'],
  ['Key West, which the Caribbean mosaic covers too', 24.56, -81.78, 'conus'],
  ['Ketchikan', 55.34, -131.65, 'alaska'],
  ['Honolulu', 21.31, -157.86, 'hawaii'],
  ['San Juan', 18.47, -66.11, 'carib'],
  ['Saipan', 15.21, 145.75, 'guam'],
  ['Pago Pago', -14.28, -170.7, undefined],
  ['Attu, across the date line', 52.9, 172.9, undefined],
])('the radar region of %s', (_name, lat, lon, id) => {
  expect(regionAt({ lat, lon })?.id).toBe(id);
});
