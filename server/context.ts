import type { ReceiptVerifier } from '@/services/billing';
import type { ServerPush } from '@/services/push';
import type { WeatherService } from '@/services/weather';

import type { Store } from './store';

export interface Timing {
  evaluateMs: number;
  officialMs: number;
  /** How soon a failed look-up or verification is tried again. */
  retryMs: number;
  /** How long a push or billing adapter may take. */
  adapterTimeoutMs: number;
}

export interface Log {
  info(details: object, message: string): void;
  warn(details: object, message: string): void;
  error(details: object, message: string): void;
}

/** What every part of the server works with. */
export interface Context {
  store: Store;
  weather: WeatherService;
  /** Without it, phones get their events by polling. */
  push?: ServerPush;
  billing: ReceiptVerifier;
  now(): number;
  timing: Timing;
  /** Takes counts and kinds only: never a secret, an install id or a position. */
  log: Log;
  /** Aborted when the server begins to stop. */
  stopping: AbortSignal;
}
