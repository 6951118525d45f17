import type { Entitlement, Plan } from '@/core/plans';
import type { Tier } from '@/core/tiers';
import { DAY, toIso } from '@/core/time/durations';
import type { ReceiptVerifier } from '@/services/billing';

export const SAMPLE_PLANS: Plan[] = [
  { id: 'basic-monthly', tier: 'basic', period: 'monthly', price: '$0.99' },
  { id: 'basic-yearly', tier: 'basic', period: 'yearly', price: '$7.99' },
  { id: 'advanced-monthly', tier: 'advanced', period: 'monthly', price: '$1.99' },
  { id: 'advanced-yearly', tier: 'advanced', period: 'yearly', price: '$15.99' },
];

export const STORE_MOODS = ['sells', 'cancels', 'fails', 'unavailable'] as const;

/** A receipt says what it is for, so that it is still good after a restart. */
export function sampleReceipt(planId: string, expiresAt: number): string {
  return `sample ${planId} ${expiresAt}`;
}

/** Stands in for an app store with one customer. */
export class LocalStore implements ReceiptVerifier {
  entitlement: Entitlement | null = null;
  /** What the store does when a phone tries to buy. */
  mood: (typeof STORE_MOODS)[number] = 'sells';
  /** Makes `verify` reject, as in an outage. */
  down = false;
  /** Counts grants and expiries, so that a phone can notice one. */
  changes = 0;
  private readonly endedEarly = new Map<string, number>();

  constructor(private readonly now: () => number) {}

  grant(planId: string): Entitlement {
    const expiresAt = this.now() + (planId.endsWith('yearly') ? 365 : 30) * DAY + ++this.changes;
    this.entitlement = { planId, receipt: sampleReceipt(planId, expiresAt) };
    return this.entitlement;
  }

  expire(): void {
    if (this.entitlement) this.endedEarly.set(this.entitlement.receipt, this.now());
    this.entitlement = null;
    this.changes++;
  }

  async verify(
    _installId: string,
    receipt: string,
  ): Promise<{ tier: Tier; expiresAt: string | null }> {
    if (this.down) throw new Error('The sample store is down');
    const [, planId, expiry] = receipt.split(' ');
    const plan = SAMPLE_PLANS.find(({ id }) => id === planId);
    if (!plan) return { tier: 'free', expiresAt: null };
    // After a restart, the phone's receipt reminds the store of what it had sold.
    if (this.changes === 0) this.entitlement = { planId: plan.id, receipt };
    return { tier: plan.tier, expiresAt: toIso(this.endedEarly.get(receipt) ?? Number(expiry)) };
  }
}
