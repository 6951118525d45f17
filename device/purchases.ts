import type { Entitlement } from '@/core/plans';
import { adapters } from '@/device/adapters';

import type { Device } from './device';
import { update } from './storage';

/**
 * `active`: the server has verified a paid tier. `unconfirmed`: the store took it but the server
 * has yet to. `none`: cancelled, or nothing to restore. `failed`: the store failed.
 */
export type StoreOutcome = 'active' | 'unconfirmed' | 'none' | 'failed';

/** Takes a receipt from the store to the server, which alone decides the tier. */
export async function redeem(
  { records, sync }: Device,
  ask: () => Promise<Entitlement | null>,
): Promise<StoreOutcome> {
  try {
    const entitlement = await ask();
    if (!entitlement) return 'none';
    await update(records.account, entitlement);
  } catch {
    return 'failed';
  }
  const sent = await sync.send({ always: true });
  return sent && records.standing.getState()?.tier !== 'free' ? 'active' : 'unconfirmed';
}

/** Picks up a renewal or a plan bought elsewhere. A lapsed receipt is kept: it may yet renew. */
export async function refreshEntitlement({ records }: Device): Promise<void> {
  const entitlement = await adapters.billing.currentEntitlement().catch(() => null);
  if (entitlement) await update(records.account, entitlement);
}
