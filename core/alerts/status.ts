import isEqual from 'fast-deep-equal';

import { FAILURE_WORDS, type FailureKind } from '@/core/failure';
import { FIELDS } from '@/core/forecast/fields';
import type { Standing } from '@/core/install';
import { capitalized, joined } from '@/core/text';
import { MINUTE } from '@/core/time/durations';
import { stamp, timeOfDay } from '@/core/time/words';

import { isQuiet, toMinutes, type QuietHours } from './quietHours';
import type { CustomAlert } from './schema';
import { ALERT_KINDS, type AlertType } from './types';
import type { Outlook, Reader } from './words';

/** Checks are 30 minutes apart, so by now two have been missed. */
const OVERDUE_AFTER = 75 * MINUTE;

/** An alert as the server holds it. */
export type HeldAlert = Standing['alerts'][number];

export interface StatusLine {
  words: string;
  /** Worth the accent. */
  notable: boolean;
}

export function isUnsynced(alert: CustomAlert, held: HeldAlert | undefined): boolean {
  return !isEqual({ ...alert, state: held?.state, lastTriggeredAt: held?.lastTriggeredAt }, held);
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

/** What a running alert sees now. `heldUntil` is when quiet hours let its push go. */
export function watchStatus(
  type: AlertType,
  outlook: Outlook,
  heldUntil: string | null,
): StatusLine {
  if (outlook.finding === 'unknown') return { words: noDataWords(type), notable: false };
  if (outlook.finding === 'clear') return { words: `Watching. ${outlook.words}`, notable: false };
  const held = heldUntil && `Quiet until ${heldUntil}`;
  return { words: joined([capitalized(outlook.words), held], '. '), notable: true };
}

export function checkStatus(
  checkedAt: string | null,
  online: boolean,
  { clock, now }: Reader,
): StatusLine {
  if (checkedAt === null) return { words: 'Not checked yet', notable: false };
  const time = Date.parse(checkedAt);
  const words = `Last checked ${stamp(time, now, clock)}`;
  if (now - time < OVERDUE_AFTER) return { words, notable: false };
  const why = online ? 'That’s longer ago than usual' : 'You’re offline';
  return { words: `${words}. ${why}, so alerts may be late.`, notable: true };
}
