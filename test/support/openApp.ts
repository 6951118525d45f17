import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanupAsync, configure } from '@testing-library/react-native';
import { act, renderRouter } from 'expo-router/testing-library';

import { storedState, type Given } from '@/dev/storedState';

import { withPhoneStack } from './phoneStack';

configure({ asyncUtilTimeout: 15_000 });

// Real requests finish outside any act(), and the Reanimated mock makes no worklets.
const CAUSED_BY_JEST = /not wrapped in act|callbacks in the gesture are worklets/;
const complain = console.error;
console.error = (...parts) => void (CAUSED_BY_JEST.test(String(parts[0])) || complain(...parts));

/** `withPhoneStack`, with a way to open the whole app. Without `given`, storage is left as it is. */
export function withApp() {
  const world = withPhoneStack();

  async function open(initialUrl: string, given?: Given) {
    await cleanupAsync();
    if (given) await AsyncStorage.multiSet(storedState(world.stack, given));
    renderRouter('./app', { initialUrl });
    // renderRouter turns on fake timers, which would stop real requests.
    act(() => jest.runOnlyPendingTimers());
    jest.useRealTimers();
    await act(async () => {});
  }
  return Object.assign(world, { open });
}
