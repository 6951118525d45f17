import isEqual from 'fast-deep-equal';

import { FAILURE_WORDS, type FailureKind } from '@/core/failure';
import { FIELDS, type Series } from '@/core/forecast/fields';
import type { Standing } from '@/core/install';
import { capitalized, joined } from '@/core/text';
import { MINUTE } from '@/core/time/durations';
import { stamp, timeOfDay } from '@/core/time/words';

import { isQuiet, quietWords, toMinutes, type QuietHours } from './quietHours';
import type { AlertState, CustomAlert } from './schema';
import { ALERT_KINDS, type AlertType } from './types';
import { outlookFor, type Reader } from './words';

/** Checks are 30 minutes apart, so by now two have been missed. */
const OVERDUE_AFTER = 75 * MINUTE;

/** An alert as the server holds it. */
export type HeldAlert = Standing['alerts'][number];

export interface StatusLine {
  words: string;
  /** Worth the accent. */
  notable: boolean;
}

export const plain = (words: string): StatusLine => ({ words, notable: false });

/** The hourly values that an alert looks at, as this phone has them. */
export interface WatchedValues {
  /** Null without any forecast hours: they are loading, or `failure` says why. */
  series: Series | null;
  failure: FailureKind | null;
  stale: boolean;
  /** With the place's clock. */
  reader: Reader;
}

export function isUnsynced(alert: CustomAlert, held: HeldAlert | undefined): boolean {
  return !isEqual({ ...alert, state: held?.state, lastTriggeredAt: held?.lastTriggeredAt }, held);
}

/** A refused edit is not sent again, so it is not pending. */
export function unsentWords(refusal: string | null): string {
  return refusal === null ? 'Pending sync' : 'Not accepted';
}

/** `unstarted`: the server has yet to hear that it is on. */
export type PhoneState = AlertState | 'unstarted';

/** The phone knows of a suspension, and of its end, before the server has answered. */
export function stateOnPhone(active: boolean, held: HeldAlert | undefined): PhoneState {
  if (!active) return 'suspended';
  if (!held?.enabled) return 'unstarted';
  return held.state === 'triggered' ? 'triggered' : 'armed';
}

/** "7 AM" while quiet hours are on, otherwise null. */
export function quietUntil(quiet: QuietHours, { clock, now }: Reader): string | null {
  if (!quiet.quietEnd || !isQuiet(quiet, now, clock.phoneZone)) return null;
  return timeOfDay(toMinutes(quiet.quietEnd), clock.hour12);
}

/** "No visibility data for this place". */
export function noDataWords(type: AlertType): string {
  const { field } = ALERT_KINDS[type];
  return `No ${field === 'uv' ? 'UV' : FIELDS[field].name.toLowerCase()} data for this place`;
}

/** Why this phone has no forecast to hold an alert against. */
export function noForecastWords(failure: FailureKind | null): string {
  return failure ? FAILURE_WORDS[failure] : 'Loading the forecast…';
}

/** "next 24 h" and "quiet 10 PM–6 AM". No line breaks between a number and its unit. */
export function timingWords(alert: CustomAlert, hour12: boolean): string[] {
  const quiet = quietWords(alert, hour12);
  const parts = [`next ${alert.windowHours} h`, ...(quiet ? [`quiet ${quiet}`] : [])];
  return parts.map((part) => part.replace(/(\d) /g, '$1\u00a0'));
}

/** What an alert sees now, or why it is not looking. */
export function rowStatus(
  alert: CustomAlert,
  state: PhoneState,
  { series, failure, reader }: WatchedValues,
): StatusLine {
  if (state === 'suspended') return plain('Suspended');
  if (!alert.enabled) return plain('Off');
  if (!series) return plain(noForecastWords(failure));
  const outlook = outlookFor(alert, series, reader);
  if (outlook.finding === 'unknown') return plain(noDataWords(alert.type));
  if (outlook.finding === 'clear')
    return plain(state === 'unstarted' ? 'Not watching yet' : `Watching. ${outlook.words}`);
  const until = state !== 'triggered' && quietUntil(alert, reader);
  const words = joined([capitalized(outlook.words), until && `Quiet until ${until}`], '. ');
  return { words, notable: true };
}

export function checkStatus(
  checkedAt: string | null,
  online: boolean,
  { clock, now }: Reader,
): StatusLine {
  if (checkedAt === null) return plain('Not checked yet');
  const time = Date.parse(checkedAt);
  const words = `Last checked ${stamp(time, now, clock)}`;
  if (now - time < OVERDUE_AFTER) return plain(words);
  const why = online ? 'That’s longer ago than usual' : 'You’re offline';
  return { words: `${words}. ${why}, so alerts may be late.`, notable: true };
}
