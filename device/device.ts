import { createStore, type StoreApi } from 'zustand/vanilla';

import { forecastCacheSchema, type ForecastCache } from '@/core/forecast/schema';
import { hazardCacheSchema, type HazardCache } from '@/core/hazards/schema';
import type { Place } from '@/core/places';
import { createAlertServerClient } from '@/services/alertServer';
import { createNwsClient } from '@/services/nws/client';
import { refreshForecast } from '@/services/refreshForecast';
import type { WeatherService } from '@/services/weather';

import { now, phoneTime, type PhoneTime } from './clock';
import { nwsConnection, serverConnection } from './connections';
import { createInbox, type Inbox } from './inbox';
import type { NotificationPermission } from './notifier';
import { openPositionCache, type PositionCache } from './positionCache';
import { clearRecords, openRecords, type Records } from './records';
import { secretStore } from './secret';
import { createStorage, type Storage } from './storage';
import { createSync, type Sync } from './sync';

/** The phone's state and what works on it, with no screens. */
export interface Device {
  storage: Storage;
  records: Records;
  weather: WeatherService;
  forecasts: PositionCache<ForecastCache>;
  hazards: PositionCache<HazardCache>;
  sync: Sync;
  inbox: Inbox;
  /** Moves on each minute while the app is open. */
  time: StoreApi<PhoneTime>;
  /** Null until the system has answered. */
  permission: StoreApi<NotificationPermission | null>;
  /** The event whose notification was tapped, until a screen has opened it. */
  tappedEventId: StoreApi<string | null>;
  /** The current-position place, each time it follows the phone. */
  followed: StoreApi<Place | null>;
}

async function openDevice(): Promise<Device> {
  const storage = createStorage();
  const records = await openRecords(storage);
  const weather = createNwsClient(nwsConnection());
  const server = createAlertServerClient(serverConnection());
  const places = records.places.getState();
  const [forecasts, hazards] = await Promise.all([
    openPositionCache(
      storage,
      {
        kind: 'forecast',
        schema: forecastCacheSchema,
        fetch: (position, held) => refreshForecast(weather, position, held, now()),
      },
      places,
    ),
    openPositionCache(
      storage,
      {
        kind: 'hazards',
        schema: hazardCacheSchema,
        fetch: async (position) => ({
          messages: await weather.hazardsAt(position),
          fetchedAt: now(),
        }),
      },
      places,
    ),
  ]);
  return {
    storage,
    records,
    weather,
    forecasts,
    hazards,
    sync: createSync(records, server),
    inbox: createInbox(records, server),
    time: createStore(phoneTime),
    permission: createStore<NotificationPermission | null>(() => null),
    tappedEventId: createStore<string | null>(() => null),
    followed: createStore<Place | null>(() => null),
  };
}

let shared: { device: Promise<Device>; borrowers: number } | null = null;

/** The screens and the background task can run together, and must not each hold their own copy. */
export function borrowDevice(): { device: Promise<Device>; release(): void } {
  const loan = (shared ??= { device: openDevice(), borrowers: 0 });
  loan.borrowers++;
  return {
    device: loan.device,
    release() {
      if (--loan.borrowers === 0) shared = null;
    },
  };
}

/** Erases the server's copy, then the phone's. False, with nothing erased, if the server is out of reach. */
export function eraseEverything({ sync, records, storage }: Device): Promise<boolean> {
  return sync.forget(async () => {
    await clearRecords(records);
    await storage.remove(() => true);
    await secretStore.remove();
  });
}
