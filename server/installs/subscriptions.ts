import pLimit from 'p-limit';
import pTimeout from 'p-timeout';
import { z } from 'zod';

import { tierSchema } from '@/core/tiers';
import { DAY, HOUR } from '@/core/time/durations';
import type { Context } from '@/server/context';
import type { InstallRow, Subscription } from '@/server/store/installs';

import { arrangeInstall } from './arrange';

/** How long past its expiry a tier stands while the billing adapter is down. */
const GRACE = 3 * DAY;
const VERIFICATIONS_AT_ONCE = 8;

const NO_SUBSCRIPTION: Subscription = { tier: 'free', tierExpiresAt: null, verifyAt: null };

const verdictSchema = z.object({ tier: tierSchema, expiresAt: z.coerce.date().nullish() });

/** What a receipt is worth now. If the adapter cannot say, what was `held` stands for a while. */
export async function subscriptionFor(
  { billing, timing, log, now }: Context,
  installId: string,
  receipt: string | null,
  held: Subscription = NO_SUBSCRIPTION,
): Promise<Subscription> {
  if (receipt === null) return NO_SUBSCRIPTION;
  try {
    const answer = Promise.resolve(billing.verify(installId, receipt));
    const { tier, expiresAt } = verdictSchema.parse(
      await pTimeout(answer, { milliseconds: timing.adapterTimeoutMs }),
    );
    const expiry = expiresAt?.getTime() ?? null;
    if (tier !== 'free' && (expiry === null || expiry > now())) {
      return { tier, tierExpiresAt: expiry, verifyAt: Math.min(expiry ?? Infinity, now() + DAY) };
    }
    // A store can retry a failed payment for days with the app closed.
    const endedAt = expiry ?? held.tierExpiresAt;
    const wait =
      endedAt !== null && now() - endedAt < GRACE ? Math.min(HOUR, timing.evaluateMs) : DAY;
    return { tier: 'free', tierExpiresAt: endedAt, verifyAt: now() + wait };
  } catch (error) {
    // The adapter's own error may quote the receipt.
    const failure = error instanceof z.ZodError ? z.prettifyError(error) : 'no answer';
    log.warn({ failure }, 'The billing adapter failed');
    const lapsed = held.tierExpiresAt !== null && now() >= held.tierExpiresAt + GRACE;
    return {
      tier: lapsed ? 'free' : held.tier,
      tierExpiresAt: held.tierExpiresAt,
      verifyAt: now() + timing.retryMs,
    };
  }
}

/** Verifies receipts again as they expire, and daily, and applies what has changed. */
export async function verifyDueReceipts(context: Context): Promise<void> {
  const { store, now, stopping } = context;

  async function verify({ id }: InstallRow): Promise<void> {
    const held = store.installs.find(id);
    if (!held || stopping.aborted) return;
    const { receipt } = store.installs.state(held.pk);
    const subscription = await subscriptionFor(context, id, receipt, held);
    store.transact(() => {
      // A save that came meanwhile has verified its own receipt.
      const latest = store.installs.find(id);
      if (latest?.pk !== held.pk || latest.verifyAt !== held.verifyAt) return;
      store.installs.subscribe(held.pk, subscription);
      if (subscription.tier === latest.tier) return;
      const state = store.installs.state(held.pk);
      arrangeInstall(store, {
        install: held.pk,
        before: state,
        after: state,
        tier: subscription.tier,
        now: now(),
      });
    });
  }
  await pLimit(VERIFICATIONS_AT_ONCE).map(store.installs.dueForVerifying(now()), verify);
}
