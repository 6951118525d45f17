import type { Position } from '@/core/places';

type Answer = 'granted' | 'denied' | 'never';

function fresh() {
  return {
    timeZone: 'America/Denver',
    uses24hourClock: false,
    connected: true,
    keychain: new Map<string, string>(),
    /** How the user answers each prompt, and what they have answered so far. */
    answers: { notifications: 'granted' as Answer, location: 'granted' as Answer },
    permissions: { notifications: 'granted', location: 'undetermined' },
    position: { lat: 40.015, lon: -105.2705 } as Position | null,
    /** What the app has asked the system to show. */
    notifications: [] as any[],
    channels: new Map<string, any>(),
    notificationHandler: null as any,
    /** The tap that starts the app. */
    lastResponse: null as any,
    registeredTasks: new Set<string>(),
    tapListeners: new Set<(response: any) => void>(),
    networkListeners: new Set<(state: any) => void>(),
    appStateListeners: new Set<(state: any) => void>(),
  };
}

/** The state behind the mocked native modules. It is reset before each test. */
export const phone = {
  ...fresh(),
  definedTasks: new Map<string, () => Promise<unknown>>(),
  reset: () => void Object.assign(phone, fresh()),

  setConnected(isConnected: boolean) {
    phone.connected = isConnected;
    phone.networkListeners.forEach((listener) => listener({ isConnected }));
  },

  returnToApp: () => phone.appStateListeners.forEach((listener) => listener('active')),

  tapNotification(request: object) {
    phone.lastResponse = { notification: { request } };
    phone.tapListeners.forEach((listener) => listener(phone.lastResponse));
  },

  permission(name: 'notifications' | 'location') {
    const status = phone.permissions[name];
    return { status, granted: status === 'granted', canAskAgain: status === 'undetermined' };
  },

  async prompt(name: 'notifications' | 'location') {
    if (phone.permissions[name] === 'undetermined') {
      if (phone.answers[name] === 'never') await new Promise(() => {});
      phone.permissions[name] = phone.answers[name];
    }
    return phone.permission(name);
  },

  listen<Listener>(listeners: Set<Listener>, listener: Listener) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
};
