import type { Position } from '@/core/places';
import type { BillingService } from '@/services/billing';
import type { PhonePush } from '@/services/push';

/** What the module named by FAIRBELL_APP_ADAPTERS exports as `adapters`. */
export interface PhoneAdapters {
  push: PhonePush;
  billing: BillingService;
  /** Replaces the phone's clock. */
  now?(): number;
  /** Replaces the phone's position, or falls back on `locate`. */
  position?(locate: () => Promise<Position | null>): Promise<Position | null>;
}
