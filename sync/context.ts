import type { ApiClient } from '@/api/client';
import type { Ledger } from '@/db/ledger';

/** What every step of one sync run works on. */
export interface SyncContext {
  ledger: Ledger;
  client: ApiClient;
  /** Cancels the request in flight, after which the run rejects without writing. */
  signal?: AbortSignal;
}
