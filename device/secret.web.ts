import AsyncStorage from '@react-native-async-storage/async-storage';

import type { SecretStore } from './secret';

const KEY = 'fairbell.secret';

/** A browser has no keychain. */
export const secretStore: SecretStore = {
  read: () => AsyncStorage.getItem(KEY),
  write: (secret) => AsyncStorage.setItem(KEY, secret),
  remove: () => AsyncStorage.removeItem(KEY),
};
