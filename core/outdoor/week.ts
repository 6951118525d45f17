import { WEEK_DAYS } from '@/core/forecast/days';
import { blankHour, type DayPoint, type Forecast } from '@/core/forecast/schema';
import { isSunUp, sunDay, type SunDay } from '@/core/forecast/sun';
import type { HazardMessage } from '@/core/hazards/schema';
import type { Position } from '@/core/places';
import { HOUR, startOfHour } from '@/core/time/durations';
import { addDays, hourOfDay, instantAt, localDate, type LocalDate } from '@/core/time/zone';

import {
  bestWindow,
  isScored,
  strongCaution,
  type BestWindow,
  type OutdoorHour,
  type ScoredHour,
} from './bestWindow';
import { cautionsFor, type Caution } from './cautions';
import { inMyHours, type MyHours } from './myHours';
import { scoreHour } from './score';

export interface OutdoorDay {
  date: LocalDate;
  sun: SunDay;
  /** Every hour of the date, past and unforecast ones too: 23, 24 or 25. */
  hours: OutdoorHour[];
  /** The usable hours that have a score. */
  usable: ScoredHour[];
  /** The median usable hour, whose rating is the day's mark. Of two, the lower. */
  typical: ScoredHour | null;
  /** The first strong caution in a usable hour. */
  caution: Caution | null;
  best: BestWindow | null;
  outlook: DayPoint | null;
}

export interface OutdoorWeek {
  /** The hour in progress. */
  current: OutdoorHour;
  /** Today and the next six days. */
  days: [OutdoorDay, ...OutdoorDay[]];
  /** In the far north, yesterday's sunset can still be ahead. */
  yesterdaySun: SunDay;
}

export interface OutdoorInputs {
  forecast: Forecast;
  position: Position;
  hazards: readonly HazardMessage[];
  myHours: MyHours;
  now: number;
}

export function planWeek({
  forecast,
  position,
  hazards,
  myHours,
  now,
}: OutdoorInputs): OutdoorWeek {
  const zone = forecast.timeZone;
  const points = new Map(
    [...forecast.pastHours, ...forecast.hours].map((hour) => [hour.time, hour]),
  );

  function planHour(time: number): OutdoorHour {
    const point = points.get(time) ?? blankHour(time);
    const sunUp = isSunUp(time + HOUR / 2, position);
    const past = time + HOUR <= now;
    return {
      ...point,
      score: scoreHour(point),
      cautions: cautionsFor(point, hazards, now),
      sunUp,
      past,
      usable: !past && inMyHours(myHours, hourOfDay(time, zone), sunUp),
    };
  }

  function planDay(date: LocalDate): OutdoorDay {
    const start = instantAt(date, 0, zone);
    const length = (instantAt(addDays(date, 1), 0, zone) - start) / HOUR;
    const hours = Array.from({ length }, (_, index) => planHour(start + index * HOUR));
    const usable = hours.filter(isScored).filter((hour) => hour.usable);
    const byScore = [...usable].sort((a, b) => a.score.total - b.score.total);
    return {
      date,
      sun: sunDay(date, position, zone),
      hours,
      usable,
      typical: byScore[Math.floor((byScore.length - 1) / 2)] ?? null,
      caution:
        hours
          .filter((hour) => hour.usable)
          .map(strongCaution)
          .find(Boolean) ?? null,
      best: bestWindow(usable),
      outlook: forecast.days.find((day) => day.date === date) ?? null,
    };
  }

  const today = localDate(now, zone);
  const later = Array.from({ length: WEEK_DAYS - 1 }, (_, index) => addDays(today, index + 1));
  return {
    current: planHour(startOfHour(now)),
    days: [planDay(today), ...later.map(planDay)],
    yesterdaySun: sunDay(addDays(today, -1), position, zone),
  };
}

/** A day's last hour or two should not outrank a whole good day. */
const WHOLE_DAY_HOURS = 3;

/** Of the days with a window: one without a strong caution, with the best typical hour. */
export function bestDay({ days }: OutdoorWeek): OutdoorDay | null {
  const isSliver = (day: OutdoorDay): number => Number(day.usable.length < WHOLE_DAY_HOURS);
  const length = ({ best }: OutdoorDay): number => (best ? best.end - best.start : 0);
  const [first] = days
    .filter((day) => day.best)
    .sort(
      (a, b) =>
        Number(b.best?.rating === 'Good') - Number(a.best?.rating === 'Good') ||
        Number(Boolean(a.caution)) - Number(Boolean(b.caution)) ||
        isSliver(a) - isSliver(b) ||
        (b.typical?.score.total ?? 0) - (a.typical?.score.total ?? 0) ||
        length(b) - length(a),
    );
  return first ?? null;
}
