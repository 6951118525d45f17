import * as Network from 'expo-network';
import { AppState } from 'react-native';

import { MINUTE, SECOND } from '@/core/time/durations';
import { adapters } from '@/device/adapters';

import { now, phoneTime } from './clock';
import { online } from './connections';
import type { Device } from './device';
import { followPhone } from './followPhone';
import { notifier } from './notifier';
import { reviseIfChanged } from './outgoing';
import { refreshEntitlement } from './purchases';
import { applyPermission } from './pushRegistration';

const POLL_INTERVAL = 30 * SECOND;
/** The server evaluates a new alert or place just after it answers. */
const EVALUATION_WAIT = 2 * SECOND;

type Stop = () => void;

function keepTime({ time }: Device): Stop {
  let timer: ReturnType<typeof setTimeout>;
  (function tick() {
    time.setState(phoneTime());
    timer = setTimeout(tick, MINUTE - (now() % MINUTE));
  })();
  return () => clearTimeout(timer);
}

function watchConnection(onReconnect: () => void): Stop {
  const note = ({ isConnected }: Network.NetworkState): void =>
    online.setState(isConnected !== false);
  Network.getNetworkStateAsync().then(note, () => null);
  const changes = Network.addNetworkStateListener(note);
  const stop = online.subscribe((isOnline) => isOnline && onReconnect());
  return () => {
    changes.remove();
    stop();
  };
}

/** Keeps the phone in step with the clock, the server and the store while the app is open. */
export function runInForeground(device: Device): Stop {
  const { records, sync, inbox, storage } = device;
  let followUp: ReturnType<typeof setTimeout> | undefined;
  let stopped = false;

  async function poll(): Promise<void> {
    await Promise.all([sync.check(), inbox.poll('foreground'), storage.retryWrites()]);
  }

  async function send(always: boolean): Promise<void> {
    if (!(await sync.send({ always })) || stopped) return;
    clearTimeout(followUp);
    followUp = setTimeout(poll, EVALUATION_WAIT);
  }

  function resume(): void {
    device.time.setState(phoneTime());
    void notifier.permission().then((permission) => applyPermission(device, permission));
    void followPhone(records, device.weather).then(
      (moved) => moved && device.followed.setState(moved, true),
    );
    void refreshEntitlement(device);
    void poll();
  }

  function sendIfChanged(): void {
    if (reviseIfChanged(records)) void send(false);
  }

  function onPush(eventId: string): boolean {
    const isFirst = inbox.claim(eventId);
    void poll();
    return isFirst;
  }

  const polling = setInterval(poll, POLL_INTERVAL);
  const appState = AppState.addEventListener('change', (state) => state === 'active' && resume());
  const stops = [
    keepTime(device),
    watchConnection(resume),
    notifier.listen({
      claim: onPush,
      onTap: (eventId) => device.tappedEventId.setState(eventId, true),
    }),
    adapters.push.onReceive(poll),
    adapters.billing.onChange?.(() => void refreshEntitlement(device).then(() => send(true))),
    records.places.subscribe((places) =>
      [device.forecasts, device.hazards].map((cache) => cache.keepOnly(places)),
    ),
    ...[records.places, records.alerts, records.preferences, records.account].map((record) =>
      record.subscribe(sendIfChanged),
    ),
  ];
  void send(true);
  resume();

  return () => {
    stopped = true;
    clearInterval(polling);
    clearTimeout(followUp);
    appState.remove();
    stops.forEach((stop) => stop?.());
  };
}
