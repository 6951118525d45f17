import type { Install } from '@/core/install';
import type { Context } from '@/server/context';
import { Refusal } from '@/server/http/refusal';
import type { Store } from '@/server/store';
import type { Subscription } from '@/server/store/installs';

import { findOwnInstall, type Caller } from './access';
import { arrangeInstall } from './arrange';
import { subscriptionFor } from './subscriptions';

/** Stores a phone's whole state under a verified subscription. Call it in a transaction. */
export function storeInstall(
  store: Store,
  caller: Caller,
  after: Install,
  subscription: Subscription,
  now: number,
): void {
  const held = findOwnInstall(store, caller);
  const before = held ? store.installs.state(held.pk) : null;
  const isRepeat = JSON.stringify(before) === JSON.stringify(after);
  if (before && !isRepeat && after.revision <= before.revision) {
    throw new Refusal(409, `revision: The server already has revision ${before.revision}`, {
      revision: before.revision,
    });
  }

  // A repeat is saved too, to take back a push token that another install has claimed.
  const install = store.installs.save(caller.id, caller.secretHash, after, now);
  store.installs.subscribe(install, subscription);
  if (isRepeat && subscription.tier === held?.tier) return;
  arrangeInstall(store, { install, before, after, tier: subscription.tier, now });
}

export async function saveInstall(context: Context, caller: Caller, state: Install): Promise<void> {
  const { store, now } = context;
  const subscription = await subscriptionFor(
    context,
    caller.id,
    state.receipt,
    findOwnInstall(store, caller),
  );
  store.transact(() => storeInstall(store, caller, state, subscription, now()));
}
