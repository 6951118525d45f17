import type { CustomAlert } from '@/core/alerts/schema';
import type { NotificationEvent } from '@/core/events';
import type { Place } from '@/core/places';
import type { Preferences } from '@/core/preferences';

import { aPlace } from './samples';
import type { Stack } from './stack';

/** What a phone holds as the app opens. By default: Boulder, on the free tier. */
export interface Given {
  places?: Place[];
  alerts?: CustomAlert[];
  preferences?: Partial<Preferences>;
  events?: NotificationEvent[];
  tier?: 'basic' | 'advanced';
}

/** The phone's storage for `given`. A tier is granted in the stack's store too. */
export function storedState(
  stack: Stack,
  { places = [aPlace()], alerts, preferences, events, tier }: Given,
): [key: string, text: string][] {
  const records = {
    places,
    alerts,
    preferences,
    history: events && { events, cursor: null, shownIds: [] },
    account: tier && { installId: null, pushToken: null, ...stack.store.grant(`${tier}-yearly`) },
    standing: tier && {
      revision: 0,
      tier,
      tierExpiresAt: null,
      checkedAt: null,
      locations: [],
      alerts: [],
    },
  };
  return Object.entries(records)
    .filter(([, data]) => data)
    .map(([name, data]): [string, string] => [
      `fairbell.${name}`,
      JSON.stringify({ version: 1, data }),
    ]);
}
