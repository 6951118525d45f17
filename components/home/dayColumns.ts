import type { Theme } from '@/components/ui/theme';
import { TYPE, type TypeSize } from '@/components/ui/tokens';
import type { DayLine } from '@/core/home/days';

/** Widths in the typeface, as fractions of its size. */
const EM = { letter: 0.56, figure: 0.68 };
const BELL = 14;
const GAP = 6;
const ICON = 30;
/** Any shorter, and a bar reads as a minus sign. */
const SHORTEST_BAR = 48;

export interface DayColumns {
  nameSize: TypeSize;
  /** The temperatures need a line of their own. */
  stacked: boolean;
  hasBar: boolean;
  widths: Record<'name' | 'chance' | 'low' | 'high', number>;
}

/** Sizes each column for the week's widest value, so that all the range bars share one scale. */
export function dayColumns(
  week: readonly DayLine[],
  { contentWidth, textScale }: Theme,
): DayColumns {
  const points = (size: TypeSize): number =>
    TYPE[size].size * Math.min(textScale, TYPE[size].mostScale);

  function widest(column: 'chance' | 'low' | 'high', size: TypeSize): number {
    const widths = week
      .flatMap((line) => line[column] ?? [])
      .map(
        ({ text, bell }) => text.length * EM.figure * points(size) + (bell ? BELL * textScale : 0),
      );
    return Math.max(0, ...widths);
  }

  const chance = widest('chance', 'caption') + 2 * GAP;
  const low = widest('low', 'body');
  const high = widest('high', 'body');
  const besideTemperatures = contentWidth - low - high;
  const room = besideTemperatures - SHORTEST_BAR - ICON - chance;

  const letters = Math.max(0, ...week.map(({ name }) => name.length));
  const nameWidth = (size: TypeSize): number => letters * EM.letter * points(size) + GAP;
  const nameSize = nameWidth('row') <= room ? 'row' : 'body';
  const name = nameWidth(nameSize);
  const spare = Math.max(0, Math.min(room - name, 2 * GAP));
  return {
    nameSize,
    stacked: name > room,
    hasBar: besideTemperatures >= SHORTEST_BAR,
    widths: { name, chance: chance + spare, low, high },
  };
}
