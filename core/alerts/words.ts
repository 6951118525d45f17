import { FIELDS, type Series } from '@/core/forecast/fields';
import { numeral, rounded } from '@/core/numbers';
import { capitalized, joined } from '@/core/text';
import { HOUR } from '@/core/time/durations';
import { readersDayName, shortTime, withOtherDay, zonedTime, type Clock } from '@/core/time/words';
import { measure, toDisplay, usualDecimals, withUnit, type Units } from '@/core/units';

import { isBeyond } from './match';
import { crossingFor, extremeAhead, type Crossing } from './outlook';
import { shownThreshold } from './threshold';
import { ALERT_KINDS, alertUnit, type AlertType, type Limit, type Rule } from './types';

/** Who is reading, and when. */
export interface Reader {
  units: Units;
  clock: Clock;
  now: number;
}

/** "Temperature below 35 °F". */
export function alertTitle(limit: Limit, units: Units): string {
  const { field, operator } = ALERT_KINDS[limit.type];
  const threshold = numeral(shownThreshold(limit, units), 2);
  return `${FIELDS[field].name} ${operator} ${withUnit(threshold, alertUnit(limit.type, units))}`;
}

/** A matching value's number, with the decimals that it takes not to look like the threshold. */
export function matchedFigure(limit: Limit, value: number, units: Units): string {
  const { field, operator } = ALERT_KINDS[limit.type];
  const shown = toDisplay(value, alertUnit(limit.type, units));
  const threshold = shownThreshold(limit, units);
  let decimals = usualDecimals(FIELDS[field].quantity, shown);
  while (decimals < 3 && !isBeyond(operator, rounded(shown, decimals), threshold)) decimals++;
  return numeral(shown, decimals);
}

const isBelow = (type: AlertType): boolean => ALERT_KINDS[type].operator === 'below';
const estimateNote = (type: AlertType): string =>
  ALERT_KINDS[type].field === 'uv' ? ' (estimated)' : '';

/** "lowest 29 °F" or "peak 24 mph". */
function peakWords(limit: Limit, peak: number, units: Units): string {
  const value = withUnit(matchedFigure(limit, peak, units), alertUnit(limit.type, units));
  return `${isBelow(limit.type) ? 'lowest' : 'peak'} ${value}`;
}

/** "Again Wednesday to Saturday, lowest 13 °F". */
function laterWords(
  limit: Limit,
  { later }: Crossing,
  { units, clock, now }: Reader,
): string | null {
  if (!later) return null;
  const first = readersDayName(later.start, now, clock);
  const last = readersDayName(later.end - HOUR, now, clock);
  const days = first === last ? first : `${first} to ${last}`;
  return `Again ${first === 'today' ? 'later ' : ''}${days}, ${peakWords(limit, later.peak, units)}`;
}

/** "Garden, from 3 AM Tuesday. Lowest 29 °F at 6 AM." */
export function pushBody(limit: Limit, crossing: Crossing, place: string, reader: Reader): string {
  const { units, clock, now } = reader;
  const { start, peak, peakAt } = crossing.spell;
  const from = `${zonedTime(start, clock)} ${readersDayName(start, now, clock)}`;
  const at = withOtherDay(shortTime(peakAt, clock), peakAt, start, clock.zone);
  const worst = `${capitalized(peakWords(limit, peak, units))}${estimateNote(limit.type)} at ${at}`;
  return `${joined([`${place}, from ${from}`, worst, laterWords(limit, crossing, reader)], '. ')}.`;
}

export type Outlook =
  /** `words`: "from 3 PM, peak 24 mph". */
  | { finding: 'match'; words: string }
  /** `words`: "Lowest ahead 46 °F". */
  | { finding: 'clear'; words: string }
  | { finding: 'unknown' };

/** What an alert sees now, for its row and the Editor's preview. */
export function outlookFor(rule: Rule, series: Series, reader: Reader): Outlook {
  const { units, clock, now } = reader;
  const crossing = crossingFor(rule, series, now);
  if (crossing) {
    const { start, peak } = crossing.spell;
    const from = withOtherDay(zonedTime(start, clock), start, now, clock.zone);
    const first = `from ${from}, ${peakWords(rule, peak, units)}${estimateNote(rule.type)}`;
    return { finding: 'match', words: joined([first, laterWords(rule, crossing, reader)], '. ') };
  }
  const extreme = extremeAhead(rule, series, now);
  if (extreme === null) return { finding: 'unknown' };
  const value = measure(extreme, FIELDS[ALERT_KINDS[rule.type].field].quantity, units);
  const side = isBelow(rule.type) ? 'Lowest' : 'Highest';
  return { finding: 'clear', words: `${side} ahead ${value}${estimateNote(rule.type)}` };
}
