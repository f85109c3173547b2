import type { ApiClient } from '@/api/client';
import type { Ledger } from '@/db/ledger';

/** What every step of one sync run works on. */
export interface SyncContext {
  ledger: Ledger;
  client: ApiClient;
  /** Cancels the request in flight, which makes the run reject. */
  signal?: AbortSignal;
}
