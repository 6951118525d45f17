import { clamped } from './numbers';

export interface DragLayout {
  /** How far each row is from where it rests. */
  shifts: number[];
  /** Where the dragged row would land. */
  to: number;
}

const total = (heights: readonly number[]): number => heights.reduce((sum, each) => sum + each, 0);

/** Rows of any heights, while the one at `from` is held `distance` below its place. */
export function dragLayout(heights: readonly number[], from: number, distance: number): DragLayout {
  const travel = clamped(distance, -total(heights.slice(0, from)), total(heights.slice(from + 1)));
  const direction = Math.sign(travel);
  let to = from;
  const shifts = heights.map((height, index) => {
    if (index === from) return travel;
    if (Math.sign(index - from) !== direction) return 0;
    const between = total(heights.slice(Math.min(index, from) + 1, Math.max(index, from)));
    const passed = (Math.abs(travel) - between) / height;
    if (passed > 0.5) to += direction;
    // A row gives way while the middle half of it is passed.
    return 0 - direction * (heights[from] ?? 0) * clamped(passed * 2 - 0.5, 0, 1);
  });
  return { shifts, to };
}
