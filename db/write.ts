import { refreshCaches } from '@/db/caches/refreshCaches';
import type { Ledger, LedgerChange, LedgerListener } from '@/db/ledger';
import { addRecordId, type RecordIds } from '@/db/recordIds';
import { memoizePerDatabase } from '@/db/statements';
import { runTransaction } from '@/db/transaction';
import type { EntityType } from '@/domain/entities';

interface WriteState {
  listeners: Set<LedgerListener>;
  /** `null` outside a transaction. */
  writtenIds: RecordIds | null;
}

type Synchronous<Result> = Result extends PromiseLike<unknown> ? never : Result;

const getWriteState = memoizePerDatabase((): WriteState => ({ listeners: new Set(), writtenIds: null }));

export function addWriteListener(ledger: Ledger, listener: LedgerListener): () => void {
  const { listeners } = getWriteState(ledger.database);
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
  };
}

export function trackWrittenId(ledger: Ledger, entityType: EntityType, id: string): void {
  const { writtenIds } = getWriteState(ledger.database);
  if (!writtenIds) throw new Error(`${entityType} ${id} was written outside runWrite`);
  addRecordId(writtenIds, entityType, id);
}

/**
 * Runs `callback` in one transaction; a nested call is a savepoint. The outermost call refreshes the derived
 * caches after `callback` returns, so reads inside it see the earlier balances. Listeners are notified with
 * `source` after the commit. An async `callback` would commit at its first `await`, so it is a type error.
 */
export function runWrite<Result>(
  ledger: Ledger,
  callback: () => Synchronous<Result>,
  source: LedgerChange['source'] = 'local',
): Result {
  const state = getWriteState(ledger.database);
  if (state.writtenIds) return runTransaction(ledger.database, callback);

  const result = runTransaction(ledger.database, () => {
    const writtenIds: RecordIds = new Map();
    state.writtenIds = writtenIds;
    try {
      const callbackResult = callback();
      refreshCaches(ledger, writtenIds);
      return callbackResult;
    } finally {
      state.writtenIds = null;
    }
  });
  for (const listener of [...state.listeners]) listener({ source });
  return result;
}
