import { HOUR, MINUTE, SECOND } from '@/core/time/durations';

import { frameAge, frameIndexAt, isDelayed, templatesToHold, thinnedTimes } from './frames';

const NOON = Date.parse('2027-04-15T12:00:00Z');
const scansUntil = (newest: number, count = 60) =>
  Array.from({ length: count }, (_, index) => newest - index * 2 * MINUTE);
const FRAMES = [...'abcde'].map((template, index) => ({
  template,
  time: NOON + index * 10 * MINUTE,
}));

describe('thinnedTimes', () => {
  test('keeps a listed time for each ten minutes, ending on the newest', () => {
    const minutes = thinnedTimes(scansUntil(NOON + 4 * MINUTE)).map(
      (time) => (time - NOON) / MINUTE,
    );
    expect(minutes).toEqual([-112, -102, -92, -82, -72, -62, -52, -42, -32, -22, -12, -2, 4]);
  });

  test('keeps the earlier frames when a new scan arrives', () => {
    const before = thinnedTimes(scansUntil(NOON + 2 * MINUTE));
    const after = thinnedTimes(scansUntil(NOON + 4 * MINUTE));
    expect(after.slice(0, -1)).toEqual(before.slice(0, -1));
  });

  test('goes back no further than two hours, and copes with short lists', () => {
    expect(thinnedTimes(scansUntil(NOON, 500))[0]).toBeGreaterThanOrEqual(NOON - 2 * HOUR);
    expect(thinnedTimes([NOON, NOON])).toEqual([NOON]);
    expect(thinnedTimes([])).toEqual([]);
  });
});

test('a frame that has left the list gives way to the next, or else the newest', () => {
  expect(frameIndexAt(FRAMES, NOON + 10 * MINUTE)).toBe(1);
  expect(frameIndexAt(FRAMES, NOON - HOUR)).toBe(0);
  expect(frameIndexAt(FRAMES, NOON + HOUR)).toBe(4);
  expect(frameIndexAt(FRAMES, null)).toBe(4);
});

test('the map holds the frames ahead, round the end of the loop, and only adds at the end', () => {
  expect(templatesToHold([], FRAMES, 4)).toEqual(['e', 'a', 'b']);
  expect(templatesToHold(['gone', 'e', 'a', 'b'], FRAMES, 0)).toEqual(['e', 'a', 'b', 'c']);
  expect(templatesToHold(['a'], [], -1)).toEqual([]);
});

test('radar is delayed once its newest frame is over 20 minutes old', () => {
  expect(isDelayed(FRAMES, NOON + 60 * MINUTE)).toBe(false);
  expect(isDelayed(FRAMES, NOON + 61 * MINUTE)).toBe(true);
  expect(isDelayed([], NOON)).toBe(false);
});

test.each([
  [-MINUTE, 'Just now'],
  [0, 'Just now'],
  [100 * SECOND, '2 min ago'],
  [HOUR, '1 h ago'],
  [112 * MINUTE, '1 h 52 min ago'],
])('a frame %d ms old is "%s"', (age, words) => {
  expect(frameAge(NOON - age, NOON)).toBe(words);
});
