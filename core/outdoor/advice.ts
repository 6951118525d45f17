import { precipitationName } from '@/core/forecast/sky';
import { capitalized, joined, listed } from '@/core/text';
import { shortTime, timeRange, weekday, zoneName, type Clock } from '@/core/time/words';
import { degrees, type Units } from '@/core/units';

import {
  isScored,
  obstacleIn,
  strongCaution,
  type BestWindow,
  type ScoredHour,
} from './bestWindow';
import { cautionWords, type Caution } from './cautions';
import { SCORING, shownScore, type Rating } from './score';
import { mainReason } from './scoreWords';
import { bestDay, type OutdoorDay, type OutdoorWeek } from './week';

export interface Summary {
  /** A strong caution leads, and the rating follows it. */
  caution: Caution | null;
  rating: Rating | null;
  /** "Now 88 of 100, a little cold". */
  words: string;
}

export function nowSummary({ current }: OutdoorWeek): Summary {
  const caution = strongCaution(current) ?? null;
  if (!isScored(current)) return { caution, rating: null, words: 'No forecast for this hour' };
  const score = `Now ${shownScore(current.score)} of ${SCORING.start}`;
  // "Comfortable" would contradict the caution above it.
  const reason = mainReason(current);
  const words = caution && reason === 'comfortable' ? score : `${score}, ${reason}`;
  return { caution, rating: current.score.rating, words };
}

/** A coming day as a whole: "High 72°, low 41°". */
export function daySummary({ typical, outlook, caution, best }: OutdoorDay, units: Units): Summary {
  const range =
    outlook && `High ${degrees(outlook.highF, units)}, low ${degrees(outlook.lowF, units)}`;
  // Without a window, the advice names the caution.
  const words = joined([range, best && caution && cautionWords(caution, units)]);
  return { caution: null, rating: typical?.score.rating ?? null, words };
}

/** The summary of now as one sentence. */
export function nowSentence({ caution, rating, words }: Summary, units: Units): string {
  return joined([caution && cautionWords(caution, units), rating, words], '. ');
}

/** "today", "tomorrow" or "Saturday". */
function dayWord(week: OutdoorWeek, day: OutdoorDay): string {
  return ['today', 'tomorrow'][week.days.indexOf(day)] ?? weekday(day.date);
}

function windowTimes(week: OutdoorWeek, best: BestWindow, clock: Clock): string {
  const times =
    best.start === week.current.time
      ? `from now to ${shortTime(best.end, clock)}`
      : timeRange(best.start, best.end, clock);
  return joined([times, zoneName(best.end, clock)], ' ');
}

const CAUTION_NOUNS = {
  thunder: 'thunderstorms',
  freezingRain: 'freezing rain',
  smoke: 'smoke',
  dust: 'blowing dust',
  heat: 'dangerous heat',
  fog: 'fog',
  gusts: 'gusts',
};

function obstacleWords(hour: ScoredHour): string {
  const caution = strongCaution(hour);
  if (caution) return caution.kind === 'official' ? caution.event : CAUTION_NOUNS[caution.kind];
  if (obstacleIn(hour) === 'wet')
    return `${precipitationName(hour, hour.tempF).toLowerCase()} likely`;
  return mainReason(hour);
}

/** The one or two things that rule out most of a day's hours. */
function whyNoWindow(day: OutdoorDay): string {
  if (day.usable.length === 0) {
    return day.hours.some((hour) => hour.usable)
      ? 'no forecast for your hours'
      : 'no daylight in your hours';
  }
  const reasons = day.usable.map(obstacleWords);
  const count = (reason: string): number => reasons.filter((each) => each === reason).length;
  const ranked = [...new Set(reasons)].sort((a, b) => count(b) - count(a));
  const [first = ''] = ranked;
  // "Cold" adds nothing to "very cold".
  const second = ranked.find((reason) => !reason.includes(first) && !first.includes(reason));
  return listed(second ? [first, second] : [first]);
}

export interface Advice {
  /** "No best window today: thunderstorms". */
  whyNot: string | null;
  /** "Best today 9 AM–12 PM", or the next day's window when this one has none. */
  when: string | null;
  /** "All your hours are Good" or "Only Fair at best". */
  note: string | null;
}

/** When to go out on a day. Once today's usable hours are over, it speaks of tomorrow. */
export function adviceFor(week: OutdoorWeek, chosen: OutdoorDay, clock: Clock): Advice {
  const [today, tomorrow = today] = week.days;
  const day = chosen === today && !today.hours.some((hour) => hour.usable) ? tomorrow : chosen;
  const target = week.days.slice(week.days.indexOf(day)).find((each) => each.best);
  const whyNot = day.best ? null : `No best window ${dayWord(week, day)}: ${whyNoWindow(day)}`;
  if (!target?.best) return { whyNot, when: null, note: 'None later this week either' };

  const allGood =
    target.usable.length > 1 &&
    target.usable.every((hour) => hour.score.rating === 'Good' && !obstacleIn(hour));
  const goodNote = allGood && !whyNot ? `All your hours ${dayWord(week, target)} are Good` : null;
  return {
    whyNot,
    when: `${whyNot ? 'Next:' : 'Best'} ${dayWord(week, target)} ${windowTimes(week, target.best, clock)}`,
    note: target.best.rating === 'Fair' ? 'Only Fair at best' : goodNote,
  };
}

/** "Saturday is the week's best day". */
export function bestDayWords(week: OutdoorWeek): string {
  const day = bestDay(week);
  return day
    ? `${capitalized(dayWord(week, day))} is the week’s best day`
    : 'No day this week has a best window';
}
