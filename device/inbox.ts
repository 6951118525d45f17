import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import { isQuiet } from '@/core/alerts/quietHours';
import type { NotificationEvent } from '@/core/events';
import type { AlertServerClient, Credentials } from '@/services/alertServer';

import { phoneTime } from './clock';
import { heldCredentials } from './identity';
import { notifier } from './notifier';
import type { Records } from './records';
import { update, type Observable } from './storage';

const MOST_EVENTS = 1000;
/** Android cannot read back a stored value of over 2 MB. */
const MOST_CHARACTERS = 900_000;
const MOST_SHOWN_IDS = 200;

export interface Inbox {
  /** The latest events to arrive. `unshown` are the live ones that no notification has told of. */
  arrivals: Observable<{ unshown: NotificationEvent[] }>;
  /** Fetches new events into History, and raises a notification for each that needs one. */
  poll(when: 'foreground' | 'background'): Promise<boolean>;
  /** Notes that an event is being shown. False if it has been already. */
  claim(eventId: string): boolean;
  markRead(eventIds: readonly string[]): void;
}

function trimmed(events: NotificationEvent[]): NotificationEvent[] {
  let characters = 0;
  return events
    .slice(0, MOST_EVENTS)
    .filter((event) => (characters += JSON.stringify(event).length) <= MOST_CHARACTERS);
}

export function createInbox(records: Records, server: AlertServerClient): Inbox {
  const { history } = records;
  const arrivals = createStore(() => ({ unshown: [] as NotificationEvent[] }));
  const oneAtATime = pLimit(1);
  const wasShown = (eventId: string): boolean => history.getState().shownIds.includes(eventId);

  function claim(eventId: string): boolean {
    if (wasShown(eventId)) return false;
    void update(history, {
      shownIds: [eventId, ...history.getState().shownIds].slice(0, MOST_SHOWN_IDS),
    });
    return true;
  }

  /** Null unless every page arrived, so that the cursor never passes an event that did not. */
  async function fetchSince(
    credentials: Credentials,
    after: string | undefined,
  ): Promise<NotificationEvent[] | null> {
    const events: NotificationEvent[] = [];
    let before: string | undefined;
    do {
      const answer = await server.events(credentials, { after, before });
      if (answer.outcome !== 'ok') return null;
      events.push(...answer.value.events);
      before = answer.value.older ?? undefined;
    } while (before && events.length < MOST_EVENTS);
    return events;
  }

  function isInQuietHours({ refId }: NotificationEvent): boolean {
    const alert = records.alerts.getState().find(({ id }) => id === refId);
    const { now, zone } = phoneTime();
    return alert !== undefined && isQuiet(alert, now, zone);
  }

  async function poll(when: 'foreground' | 'background'): Promise<boolean> {
    const credentials = await heldCredentials(records);
    const { cursor } = history.getState();
    const fetched = credentials && (await fetchSince(credentials, cursor ?? undefined));
    // The user may have deleted their data while the request was out.
    if (!fetched || records.account.getState().installId !== credentials.id) return false;

    const known = new Set(history.getState().events.map(({ id }) => id));
    const unseen = fetched.filter(({ id }) => !known.has(id));
    // A late poll must not ring at night. What it leaves is fetched again by the next.
    const taken = unseen.filter((event) => when === 'foreground' || !isInQuietHours(event));
    if (taken.length === 0) return true;

    const unshown: NotificationEvent[] = [];
    for (const event of [...taken].reverse()) {
      if (event.outdated || event.byPush || wasShown(event.id)) continue;
      if (await notifier.show(event)) claim(event.id);
      else unshown.unshift(event);
    }
    const events = [...taken, ...history.getState().events].sort((a, b) =>
      b.sentAt.localeCompare(a.sentAt),
    );
    await update(history, {
      events: trimmed(events),
      cursor: taken.length < unseen.length ? cursor : (fetched[0]?.id ?? cursor),
    });
    arrivals.setState({ unshown });
    return true;
  }

  return {
    arrivals,
    poll: (when) => oneAtATime(() => poll(when)).catch(() => false),
    claim,
    markRead(eventIds) {
      const ids = new Set(eventIds);
      const { events } = history.getState();
      if (!events.some(({ id, read }) => !read && ids.has(id))) return;
      void update(history, {
        events: events.map((event) => (ids.has(event.id) ? { ...event, read: true } : event)),
      });
    },
  };
}
