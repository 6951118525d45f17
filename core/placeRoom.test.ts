import { placeRoom } from './placeRoom';

test.each([
  ['free', 0, 'open'],
  ['free', 1, 'needsPlan'],
  ['basic', 1, 'open'],
  ['basic', 4, 'needsPlan'],
  ['advanced', 4, 'open'],
  ['advanced', 5, 'full'],
  ['free', 5, 'full'],
] as const)('%s with %i places is %s', (tier, held, room) => {
  expect(placeRoom(tier, held)).toBe(room);
});
