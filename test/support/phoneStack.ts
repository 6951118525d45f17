import axios from 'axios';

import { standInEnvironment } from '@/dev/expo';
import { SAMPLE_PLANS } from '@/dev/localStore';
import { MORNING } from '@/dev/samples';
import { startStack, type Stack } from '@/dev/stack';
import { adapters } from '@/device/adapters';
import { online } from '@/device/connections';

import { phone } from './phone';

const overHttp = axios.getAdapter('http');

/**
 * Gives each test of the file stand-ins and a real alert server, and points the phone at them.
 * Both clocks start at MORNING, and `skip` moves them on.
 */
export function withPhoneStack() {
  const world = { stack: undefined as unknown as Stack, skip: (ms: number) => void (offset += ms) };
  let offset = 0;

  beforeEach(async () => {
    online.setState(true);
    offset = MORNING - Date.now();
    const now = () => Date.now() + offset;
    axios.defaults.adapter = overHttp;
    const stack = (world.stack = await startStack({ now, patience: { backoffMs: 1 } }));

    // The server's clients carry an abort signal. Only the phone's lose their connection.
    axios.defaults.adapter = (config) =>
      phone.connected || config.signal
        ? overHttp(config)
        : Promise.reject(new axios.AxiosError('Network Error', 'ERR_NETWORK', config));
    Object.assign(process.env, standInEnvironment(stack.url));
    adapters.now = now;
    adapters.push = { register: async () => null, onReceive: () => () => {} };
    adapters.billing = {
      getPlans: async () => SAMPLE_PLANS,
      purchase: async (planId) => stack.store.grant(planId),
      restore: async () => stack.store.entitlement,
      currentEntitlement: async () => stack.store.entitlement,
    };
  });
  afterEach(async () => {
    // Keeps the app's retries from outliving the test.
    online.setState(false);
    await world.stack.close();
  });
  return world;
}
