import { spanInWeek } from './ranges';

test.each([
  ['a usual day', 40, 70, [0.25, 1]],
  ['a night warmer than its day', 50, 40, [0.25, 0.5]],
  ['a lone temperature', 50, null, [0.5, 0.5]],
  ['no temperature', null, null, null],
])('%s in a week from 30 to 70', (_name, lowF, highF, span) => {
  expect(spanInWeek({ lowF, highF }, [{ lowF: 30, highF: 70 }])).toEqual(span);
});

test('a week of one temperature sits in the middle', () => {
  const day = { lowF: 60, highF: 60 };
  expect(spanInWeek(day, [day])).toEqual([0.5, 0.5]);
});
