import { hasRoomForPlace, placeRoomWords } from './placeRoom';

test.each([
  ['free', 0, '0 of 1 used', true],
  ['free', 1, '1 of 1 used', false],
  ['basic', 1, '1 of 2 used', true],
  ['basic', 4, '2 of 4 active', false],
  ['advanced', 4, '4 of 5 used', true],
  ['advanced', 5, '5 of 5 used', false],
] as const)('%s with %i places has %s', (tier, held, words, hasRoom) => {
  expect([placeRoomWords(tier, held), hasRoomForPlace(tier, held)]).toEqual([words, hasRoom]);
});
