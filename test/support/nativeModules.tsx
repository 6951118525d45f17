import 'react-native-gesture-handler/jestSetup';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState } from 'react-native';

import { phone as mockPhone } from './phone';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

// Nothing is laid out under Jest, so FlashList is told of a tall window and short rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 2000, height: 2000 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 2000, height: 2000 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 60, height: 60 }),
}));

// The map draws nothing: tests read its props, and spy on its commands.
jest.mock('react-native-maps', () => {
  const { Component } = jest.requireActual<typeof import('react')>('react');
  class MapView extends Component<{ children: React.ReactNode }> {
    animateToRegion() {}
    animateCamera() {}
    async getCamera() {
      return { zoom: 7 };
    }
    render() {
      return this.props.children;
    }
  }
  return {
    __esModule: true,
    default: MapView,
    Marker: () => null,
    Polygon: () => null,
    WMSTile: () => null,
  };
});

jest.mock('expo-crypto', () => ({
  randomUUID: () => jest.requireActual('node:crypto').randomUUID(),
}));

jest.mock('expo-localization', () => ({
  getCalendars: () => [
    { timeZone: mockPhone.timeZone, uses24hourClock: mockPhone.uses24hourClock },
  ],
}));

jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key: string) => mockPhone.keychain.get(key) ?? null,
  setItemAsync: async (key: string, value: string) => mockPhone.keychain.set(key, value),
  deleteItemAsync: async (key: string) => mockPhone.keychain.delete(key),
}));

jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isConnected: mockPhone.connected }),
  addNetworkStateListener: (listener: any) =>
    mockPhone.listen(mockPhone.networkListeners, listener),
}));

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  getForegroundPermissionsAsync: async () => mockPhone.permission('location'),
  requestForegroundPermissionsAsync: () => mockPhone.prompt('location'),
  async getCurrentPositionAsync() {
    if (!mockPhone.position) throw new Error('Location unavailable');
    return { coords: { latitude: mockPhone.position.lat, longitude: mockPhone.position.lon } };
  },
}));

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6, MAX: 7 },
  getPermissionsAsync: async () => mockPhone.permission('notifications'),
  requestPermissionsAsync: () => mockPhone.prompt('notifications'),
  setNotificationChannelAsync: async (id: string, channel: object) =>
    mockPhone.channels.set(id, channel),
  scheduleNotificationAsync: async (request: object) => mockPhone.notifications.push(request),
  setNotificationHandler: (handler: object) => (mockPhone.notificationHandler = handler),
  getLastNotificationResponse: () => mockPhone.lastResponse,
  clearLastNotificationResponse: () => (mockPhone.lastResponse = null),
  addNotificationResponseReceivedListener: (listener: any) =>
    mockPhone.listen(mockPhone.tapListeners, listener),
}));

jest.mock('expo-task-manager', () => ({
  defineTask: (name: string, task: any) => mockPhone.definedTasks.set(name, task),
}));

jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: async (name: string) => mockPhone.registeredTasks.add(name),
  unregisterTaskAsync: async (name: string) => mockPhone.registeredTasks.delete(name),
}));

beforeEach(async () => {
  mockPhone.reset();
  await AsyncStorage.clear();
  jest
    .mocked(AppState.addEventListener)
    .mockImplementation((_type, listener) =>
      mockPhone.listen(mockPhone.appStateListeners, listener),
    );
});
