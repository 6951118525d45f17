import type { ReactNode } from 'react';

import { StemChart, type Stem } from '@/components/ui/StemChart';
import type { OutdoorHour } from '@/core/outdoor/bestWindow';
import { SCORING, shownScore } from '@/core/outdoor/score';
import { inBestWindow } from '@/core/outdoor/timeline';
import type { OutdoorDay } from '@/core/outdoor/week';
import { shortTime, type Clock } from '@/core/time/words';
import { hourOfDay } from '@/core/time/zone';

const RANGE = [0, SCORING.start] as const;
const GUIDES = [
  { value: SCORING.good, label: 'Good' },
  { value: SCORING.fair, label: 'Fair' },
];
const LABELLED_HOURS = [6, 12, 18];
const EMPTY_DAY = new Array<Stem>(24).fill({ value: null, tone: 'dim' });

interface Props {
  /** Null while loading. */
  day: OutdoorDay | null;
  clock: Clock;
  onPick?(hour: OutdoorHour): void;
}

export function DayChart({ day, clock, onPick }: Props): ReactNode {
  const stems = day?.hours.map((hour): Stem => {
    const plainTone = hour.past || !hour.sunUp ? 'dim' : 'ink';
    return {
      value: hour.score && shownScore(hour.score),
      tone: inBestWindow(day, hour.time) ? 'accent' : plainTone,
      label: LABELLED_HOURS.includes(hourOfDay(hour.time, clock.zone))
        ? shortTime(hour.time, clock)
        : undefined,
    };
  });

  function pick(index: number): void {
    const hour = day?.hours[index];
    if (hour) onPick?.(hour);
  }

  return (
    <StemChart
      says="Chart of the day’s scores. The rows below give each hour."
      stems={stems ?? EMPTY_DAY}
      range={RANGE}
      guides={GUIDES}
      onPick={pick}
    />
  );
}
