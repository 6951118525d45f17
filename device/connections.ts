import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { createStore } from 'zustand/vanilla';

import type { HttpSettings } from '@/services/http';
import { NWS_URL, nwsUserAgent } from '@/services/nws/client';

/** False only while the system says that there is no connection. */
export const online = createStore(() => true);

const userAgent = nwsUserAgent(
  Constants.expoConfig?.version ?? '1',
  process.env.EXPO_PUBLIC_CONTACT,
);

export function connectionTo(baseUrl: string): HttpSettings {
  return {
    baseUrl,
    isOnline: online.getState,
    userAgent: Platform.OS === 'web' ? undefined : userAgent,
  };
}

export const nwsConnection = (): HttpSettings =>
  connectionTo(process.env.EXPO_PUBLIC_NWS_URL || NWS_URL);

/** Sync and polling come round again by themselves, so one retry is enough. */
export const serverConnection = (): HttpSettings => ({
  ...connectionTo(process.env.EXPO_PUBLIC_SERVER_URL || 'http://127.0.0.1:8787'),
  retries: 1,
});
