import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import { storedState, type Given } from '@/dev/storedState';
import { borrowDevice } from '@/device/device';
import { runInForeground } from '@/device/foreground';

import { withPhoneStack } from './phoneStack';

export const eventually = (check: () => unknown) => waitFor(check, { timeout: 20_000 });

/** `withPhoneStack`, with a way to run the app without its screens. */
export function withDevice() {
  let quit = () => {};
  afterEach(() => quit());
  const world = withPhoneStack();

  /** Quits the app if it is running, starts it, and waits for its first sync to be tried. */
  async function launch(given?: Given) {
    quit();
    if (given) await AsyncStorage.multiSet(storedState(world.stack, given));
    const loan = borrowDevice();
    const device = await loan.device;
    const stop = runInForeground(device);
    quit = () => {
      stop();
      loan.release();
      quit = () => {};
    };
    await device.sync.send();
    await Promise.all([device.sync.check(), world.stack.server.engine.settled()]);
    await device.inbox.poll('foreground');
    return device;
  }
  return Object.assign(world, { launch, quit: () => quit() });
}
