import { dragLayout } from './reorder';

const HEIGHTS = [60, 200, 80];

test('a row lands beyond each row whose middle it has passed', () => {
  expect([99, 101, 239, 241].map((down) => dragLayout(HEIGHTS, 0, down).to)).toEqual([0, 1, 1, 2]);
  expect([99, 101, 231].map((up) => dragLayout(HEIGHTS, 2, -up).to)).toEqual([2, 1, 0]);
});

test('passed rows give way by the height of the dragged one, which stays within the list', () => {
  expect(dragLayout(HEIGHTS, 0, 200).shifts).toEqual([200, -60, 0]);
  expect(dragLayout(HEIGHTS, 2, -900).shifts).toEqual([80, 80, -260]);
});
