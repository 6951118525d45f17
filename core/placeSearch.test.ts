import { suggestedName } from './placeSearch';

const named = (name: string, label?: string) =>
  suggestedName({ name, label, region: '', lat: 0, lon: 0 });

test('a suggested name drops its state, then its end, to fit the limit', () => {
  expect(named('Boulder', 'Boulder, CO')).toBe('Boulder, CO');
  expect(named('x'.repeat(38), `${'x'.repeat(38)}, CO`)).toBe('x'.repeat(38));
  expect(named('x'.repeat(50))).toBe('x'.repeat(40));
});
