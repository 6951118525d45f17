import type { PhoneAdapters } from './phoneAdapters';

/** A build without adapters sells nothing, and gets its notifications by polling. */
export const adapters: PhoneAdapters = {
  push: {
    register: async () => null,
    onReceive: () => () => {},
  },
  billing: {
    getPlans: async () => [],
    purchase: () => Promise.reject(new Error('This build has no store')),
    restore: async () => null,
    currentEntitlement: async () => null,
  },
};
