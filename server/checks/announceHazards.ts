import { boundsOf, covers, inPolygons } from '@/core/hazards/coverage';
import { byUrgency, gravityOf, isNews, isPushable } from '@/core/hazards/lifeCycle';
import { hazardBody, hazardPeriod, hazardTitle } from '@/core/hazards/words';
import { DAY } from '@/core/time/durations';
import type { Store } from '@/server/store';
import type { Recipient } from '@/server/store/recipients';

import { isInForceAt, type ListedMessage } from './hazardFeed';

/** The places that each message is to be compared with. */
export type Audience = (message: ListedMessage) => number[];

/** A new message goes to the indexes; one seen before needs only the places that are new. */
export function audienceIn({ recipients }: Store): Audience {
  const newPlaces = recipients.takeUnmatched();
  return (message) => {
    const { isNew, polygons, zones } = message;
    if (!isNew) return newPlaces.filter((place) => covers(message, place)).map(({ pk }) => pk);
    if (!polygons) return recipients.inZones(zones);
    return recipients
      .inBounds(boundsOf(polygons))
      .filter((place) => inPolygons(polygons, place))
      .map(({ pk }) => pk);
  };
}

interface Announcement {
  message: ListedMessage;
  recipient: Recipient;
  covered: Map<number, { name: string; period: string }>;
}

/** Gives each install one event for each hazard that is news to it. Call it in a transaction. */
export function announceHazards(
  store: Store,
  feed: readonly ListedMessage[],
  audience: Audience,
  now: number,
): void {
  const partlyEnded = new Set(
    feed.filter(({ ending }) => ending).map(({ hazardKey }) => hazardKey),
  );
  const announcements = new Map<string, Announcement>();

  for (const message of feed.filter((each) => isPushable(each, now)).sort(byUrgency)) {
    const { hazardKey } = message;
    const gravity = gravityOf(message);
    const endedAt = (place: number): boolean =>
      partlyEnded.has(hazardKey) &&
      !store.recipients.watched(place).some((each) => isInForceAt(feed, hazardKey, each, now));

    for (const place of audience(message)) {
      let told = store.hazards.told(hazardKey, place);
      const recipient = isNews(gravity, told) ? store.recipients.find(place) : undefined;
      if (recipient?.categories.includes(message.category) && !endedAt(place)) {
        const key = `${recipient.install} ${hazardKey}`;
        const announcement = announcements.get(key) ?? { message, recipient, covered: new Map() };
        announcement.covered.set(place, {
          name: recipient.name,
          period: hazardPeriod(message, now, recipient.clock),
        });
        announcements.set(key, announcement);
        told = {
          severity: Math.max(gravity.severity, told?.severity ?? 0),
          threat: Math.max(gravity.threat, told?.threat ?? 0),
        };
      }
      // Carried from message to message, so the memory lasts as long as the hazard covers the place.
      if (told) store.hazards.tell(message.pk, place, told);
    }
  }

  for (const { message, recipient, covered } of announcements.values()) {
    store.events.add({
      install: recipient.install,
      kind: 'official',
      refId: message.id,
      locationId: recipient.locationId,
      title: hazardTitle(message),
      body: hazardBody([...covered.values()]),
      sentAt: now,
      hour: null,
      usefulUntil: message.ends ? Date.parse(message.ends) : now + DAY,
      message: message.pk,
    });
  }
}
