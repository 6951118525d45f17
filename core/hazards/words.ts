import { joined, listed } from '@/core/text';
import { MINUTE } from '@/core/time/durations';
import { withOtherDay, zonedTime, type Clock } from '@/core/time/words';

import type { HazardMessage, OfficialAlert } from './schema';

/** "until 8 PM", "from 2 AM Tuesday until 9 AM Tuesday" or "until further notice". */
export function hazardPeriod(alert: OfficialAlert, now: number, clock: Clock): string {
  const words = (time: number): string =>
    withOtherDay(zonedTime(time, clock), time, now, clock.zone);
  const onset = Date.parse(alert.onset);
  const until = alert.ends ? words(Date.parse(alert.ends)) : 'further notice';
  // A screen's clock moves once a minute, so it can trail a warning that has just begun.
  const startsLater = onset >= now + MINUTE;
  return joined([startsLater && `from ${words(onset)}`, `until ${until}`], ' ');
}

/** A raised damage threat is in the title, so that its push does not look like a repeat. */
export function hazardTitle({ event, damageThreat }: HazardMessage): string {
  return damageThreat === 'none' ? event : `${event}: ${damageThreat} damage threat`;
}

/** "Boulder and Garden, until 8 PM.", with a sentence for each period that places share. */
export function hazardBody(covered: readonly { name: string; period: string }[]): string {
  const namesByPeriod = new Map<string, string[]>();
  for (const { name, period } of covered) {
    namesByPeriod.set(period, [...(namesByPeriod.get(period) ?? []), name]);
  }
  return [...namesByPeriod].map(([period, names]) => `${listed(names)}, ${period}.`).join(' ');
}

/** Undoes the teletype's hard line breaks. Blank lines and bullets start paragraphs. */
export function paragraphsOf(text: string): string[] {
  return text
    .split(/\n\s*\n|\n(?=[ \t]*[*-] )/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter((paragraph) => !['', '&&', '$$'].includes(paragraph))
    .map((paragraph) =>
      paragraph
        .replace(/^\* /, '')
        .replace(/^([A-Z][A-Z ]+)\.\.\.(?!.*\.\.\.$)/, '$1: ')
        .trim(),
    );
}
