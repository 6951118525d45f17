import axios from 'axios';
import pTimeout from 'p-timeout';

import type { Position } from '@/core/places';
import type { Entitlement, Plan } from '@/core/plans';
import { SECOND } from '@/core/time/durations';
import { online } from '@/device/connections';
import type { PhoneAdapters } from '@/device/phoneAdapters';

/** What the launcher writes into the page. */
export interface PageSetup {
  clockOffset: number;
  /** Used in place of the browser's position. */
  position: Position | null;
  /** Used when the browser gives no position. */
  fallbackPosition: Position | null;
}

export interface Counts {
  pushes: number;
  storeChanges: number;
}

const setup = (globalThis as { fairbellSetup?: PageSetup }).fairbellSetup;
const control = axios.create({ baseURL: process.env.EXPO_PUBLIC_CONTROL_URL, timeout: 5 * SECOND });

/** Calls `handler` whenever one of the stand-ins' counts changes. */
function watch(name: keyof Counts, handler: () => void): () => void {
  let last = 0;
  const timer = setInterval(async () => {
    const answer = online.getState()
      ? await control.get<Counts>('/counts').catch(() => null)
      : null;
    if (!answer || answer.data[name] === last) return;
    last = answer.data[name];
    handler();
  }, SECOND);
  return () => clearInterval(timer);
}

export const adapters: PhoneAdapters = {
  // With no token the app raises each notification itself; a recorded push only prompts it to look.
  push: { register: async () => null, onReceive: (handler) => watch('pushes', handler) },
  billing: {
    getPlans: async () => (await control.get<Plan[]>('/store/plans')).data,
    purchase: async (planId) =>
      (await control.post<Entitlement | null>(`/store/purchase/${planId}`, {})).data,
    restore: async () => (await control.post<Entitlement | null>('/store/restore', {})).data,
    currentEntitlement: async () =>
      (await control.get<Entitlement | null>('/store/entitlement')).data,
    onChange: (handler) => watch('storeChanges', handler),
  },
  now: () => Date.now() + (setup?.clockOffset ?? 0),
  async position(locate) {
    if (!setup?.fallbackPosition) return setup?.position ?? locate();
    const found = await pTimeout(locate(), { milliseconds: 4 * SECOND, fallback: () => null });
    return found ?? setup.fallbackPosition;
  },
};
