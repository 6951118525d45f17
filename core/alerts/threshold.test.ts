import fc from 'fast-check';

import { CANONICAL_UNITS as US } from '@/core/units';

import {
  boundsMessage,
  isWithinBounds,
  readThreshold,
  shownBounds,
  shownThreshold,
} from './threshold';
import { ALERT_TYPES } from './types';
import { alertTitle } from './words';

const METRIC = { temp: 'C', speed: 'kmh', distance: 'km' } as const;
const anyType = fc.constantFrom(...ALERT_TYPES);
const anyUnits = fc.constantFrom(US, METRIC);

test.each([
  ['-5', -5],
  ['−5', -5],
  [' – 5 ', -5],
  ['0,5', 0.5],
  ['.5', 0.5],
  ['+32.', 32],
  ['35 °f', 35],
  ['３５', 35],
  ['-0', 0],
])('"%s" is %d', (text, threshold) => {
  expect(readThreshold(text, 'tempBelow', US)).toEqual({ threshold });
});

test.each(['', '-', '.', 'cold', '1e1', '0x10', '1.2.3', '3 5', '5 °C', '131'])(
  '"%s" gets the bounds',
  (text) => {
    expect(readThreshold(text, 'tempBelow', US)).toEqual({ fault: 'Enter −60 to 130 °F' });
  },
);

test('a comma that may separate thousands is refused by name', () => {
  expect(readThreshold('1,000', 'windAbove', US).fault).toBe('Use at most 2 decimals');
});

test('0 °C is stored as 32 and shown as 0', () => {
  expect(readThreshold('0', 'tempBelow', METRIC)).toEqual({ threshold: 32 });
  expect(alertTitle({ type: 'tempBelow', threshold: 32 }, METRIC)).toBe('Temperature below 0 °C');
  expect(alertTitle({ type: 'tempBelow', threshold: 31.95 }, METRIC)).toBe(
    'Temperature below 0 °C',
  );
});

test('bounds are shown in the display unit, and each is accepted', () => {
  expect(boundsMessage('visibilityBelow', METRIC)).toBe('Enter 0.2–16 km');
  for (const type of ALERT_TYPES) {
    for (const units of [US, METRIC]) {
      for (const bound of shownBounds(type, units))
        expect(readThreshold(String(bound), type, units).fault).toBeUndefined();
    }
  }
});

test('a threshold reads back as it was typed, in any unit', () => {
  fc.assert(
    fc.property(anyType, anyUnits, fc.nat(10_000), (type, units, share) => {
      const [low, high] = shownBounds(type, units);
      const typed = (low + ((high - low) * share) / 10_000).toFixed(2);
      expect(shownThreshold({ type, ...readThreshold(typed, type, units) }, units)).toBe(
        Number(typed) + 0,
      );
    }),
    { seed: 3, numRuns: 1000 },
  );
});

test('any text gives a threshold within bounds or a message', () => {
  const text = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string({ unit: fc.constantFrom(...'0123456789.,-− ') }),
  );
  fc.assert(
    fc.property(text, anyType, anyUnits, (typed, type, units) => {
      const { threshold, fault } = readThreshold(typed, type, units);
      expect(fault ? /^(Enter|Use)/.test(fault) : isWithinBounds({ type, threshold })).toBe(true);
    }),
    { seed: 4, numRuns: 1000 },
  );
});
