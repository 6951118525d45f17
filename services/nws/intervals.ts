import QuickLru from 'quick-lru';
import { parse } from 'tinyduration';

import { HOUR } from '@/core/time/durations';

/** The hours that an interval holds, counted from 1970. `end` is exclusive. */
export interface HourSpan {
  first: number;
  end: number;
}

function parseInterval(validTime: string): HourSpan | null {
  const [start = '', duration = ''] = validTime.split('/');
  try {
    const {
      years = 0,
      months = 0,
      weeks = 0,
      days = 0,
      hours = 0,
      minutes = 0,
      negative,
    } = parse(duration);
    const length = (years * 365 + months * 30 + weeks * 7 + days) * 24 + hours + minutes / 60;
    const first = Date.parse(start) / HOUR;
    if (Number.isNaN(first) || negative || length <= 0) return null;
    return { first: Math.floor(first), end: Math.ceil(first + length) };
  } catch {
    return null;
  }
}

// Every layer of every cell draws on the same few thousand intervals.
const alreadyRead = new QuickLru<string, HourSpan | null>({ maxSize: 10_000 });

/** Reads "2024-05-21T13:00:00+00:00/P1DT2H". Null if it is not such an interval. */
export function readInterval(validTime: string): HourSpan | null {
  let span = alreadyRead.get(validTime);
  if (span === undefined) alreadyRead.set(validTime, (span = parseInterval(validTime)));
  return span;
}
