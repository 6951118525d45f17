import type { Entitlement, Plan } from '@/core/plans';
import type { Tier } from '@/core/tiers';

/** The phone's store. A method rejects when the store fails. */
export interface BillingService {
  /** Empty when purchases are unavailable. */
  getPlans(): Promise<Plan[]>;
  /** Null when the user cancels. */
  purchase(planId: string): Promise<Entitlement | null>;
  /** Null when there is nothing to restore. */
  restore(): Promise<Entitlement | null>;
  currentEntitlement(): Promise<Entitlement | null>;
  /** Reports what the store does by itself, such as a renewal. Returns a way to stop. */
  onChange?(handler: () => void): () => void;
}

/** The server's side. An invalid receipt resolves as the free tier; only an outage rejects. */
export interface ReceiptVerifier {
  verify(installId: string, receipt: string): Promise<{ tier: Tier; expiresAt: string | null }>;
}
