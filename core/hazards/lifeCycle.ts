import { isWarning } from './categories';
import { sharesZone } from './coverage';
import { DAMAGE_THREATS, severitySchema, type HazardMessage, type OfficialAlert } from './schema';

export function hasEnded({ ends }: OfficialAlert, now: number): boolean {
  return ends !== null && Date.parse(ends) <= now;
}

/** Endings are never pushed, and neither is a hazard that is already over. */
export function isPushable(message: HazardMessage, now: number): boolean {
  return message.ending === null && !hasEnded(message, now);
}

/** How bad a message says that its hazard is, as two ranks. */
export interface Gravity {
  severity: number;
  threat: number;
}

export function gravityOf(message: HazardMessage): Gravity {
  return {
    severity: severitySchema.options.indexOf(message.severity),
    threat: DAMAGE_THREATS.indexOf(message.damageThreat),
  };
}

/** A message is news to a place that has not heard of its hazard, or heard of a milder one. */
export function isNews(gravity: Gravity, told: Gravity | undefined): boolean {
  return !told || gravity.severity > told.severity || gravity.threat > told.threat;
}

function level({ event }: OfficialAlert): number {
  if (isWarning(event)) return 2;
  return event.endsWith(' Watch') ? 1 : 0;
}

/** Warnings above watches above advisories; then the graver; then the newer. */
export function byUrgency(a: HazardMessage, b: HazardMessage): number {
  const [first, second] = [gravityOf(a), gravityOf(b)];
  return (
    level(b) - level(a) ||
    second.severity - first.severity ||
    second.threat - first.threat ||
    b.sent - a.sent
  );
}

/**
 * One message for each hazard in force, most urgent first, out of the messages that cover a place.
 * `zones` is empty while the place's zones are unknown. `confirmed` is false when the feed could
 * not be checked, and a hazard with no stated end then lasts only until its message expires.
 */
export function hazardsInForce(
  messages: readonly HazardMessage[],
  zones: readonly string[],
  now: number,
  confirmed: boolean,
): HazardMessage[] {
  // A partial cancellation carries the polygon of what goes on, so only its zones say what ended.
  const endsElsewhere = (message: HazardMessage): boolean =>
    message.ending !== null &&
    zones.length > 0 &&
    message.zones.length > 0 &&
    !sharesZone(message, zones);
  const here = messages.filter((message) => !endsElsewhere(message));
  const replaces = (next: HazardMessage, earlier: HazardMessage): boolean =>
    next.event === earlier.event && next.continues.includes(earlier.id);

  const latest = new Map<string, HazardMessage>();
  // At the same instant, the segment that goes on outranks the one that ends.
  here.sort((a, b) => a.sent - b.sent || Number(!a.ending) - Number(!b.ending));
  for (const message of here) latest.set(message.hazardKey, message);

  const lapsed = ({ ends, expires }: HazardMessage): boolean =>
    !confirmed && ends === null && expires !== null && expires <= now;
  return [...latest.values()]
    .filter((message) => !here.some((next) => replaces(next, message)))
    .filter(
      (message) => message.ending !== 'cancelled' && !hasEnded(message, now) && !lapsed(message),
    )
    .sort(byUrgency);
}
