import type { Tier } from './tiers';

export interface Plan {
  id: string;
  tier: Exclude<Tier, 'free'>;
  period: 'monthly' | 'yearly';
  /** As the store words it: "$7.99". */
  price: string;
}

/** What the store says that this phone has bought. Only the server turns it into a tier. */
export interface Entitlement {
  planId: string;
  receipt: string;
}
