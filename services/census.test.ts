import { readAddresses } from './census';

const match = (matchedAddress: string, y: number, x: number) => ({
  matchedAddress,
  coordinates: { x, y },
});
const read = (...addressMatches: unknown[]) => readAddresses({ result: { addressMatches } });

test('an address is read in mixed case, with y as its latitude', () => {
  expect(read(match('12B 3RD AVE NW, WINSTON-SALEM, NC, 27101', 36.1, -80.2))).toEqual([
    {
      name: '12B 3rd Ave NW',
      region: 'Winston-Salem, NC 27101',
      lat: 36.1,
      lon: -80.2,
      inUs: true,
    },
  ]);
});

test('a building that matches twice is listed once, and its namesake across town stays', () => {
  const found = read(
    match('1 ELM ST, AMES, IA, 50010', 42.02, -93.61),
    match('1 Elm St, AMES, IA, 50011', 42.02, -93.612),
    match('1 ELM ST, AMES, IA, 50014', 42.05, -93.69),
  );
  expect(found.map(({ region }) => region)).toEqual(['Ames, IA 50010', 'Ames, IA 50014']);
});

test('a match without a position is left out', () => {
  expect(read({ matchedAddress: '1 ELM ST, AMES, IA, 50010' })).toEqual([]);
});

test.each([{ errors: ['No'], status: '400' }, '<html></html>'])('%j is not “no match”', (body) => {
  expect(() => readAddresses(body)).toThrow();
});
