import { CANONICAL_UNITS } from '@/core/units';

import { heightLegend } from './legends';

test.each([
  ['mi', '0, 10k, 20k, 30k, 40k, 50k, 60k ft'],
  ['km', '0, 3, 6, 9, 12, 15, 18 km'],
] as const)('storm heights follow the distance unit %s', (distance, labels) => {
  const { bands } = heightLegend({ ...CANONICAL_UNITS, distance });
  expect(bands.map(({ label }) => label).join(', ')).toBe(labels);
});
