import { refreshCaches } from '@/db/caches/refreshCaches';
import type { Ledger, LedgerChange, LedgerListener } from '@/db/ledger';
import { memoizePerDatabase } from '@/db/statements';
import { runTransaction } from '@/db/transaction';
import type { WriteLog } from '@/db/writeLog';

interface WriteState {
  listeners: Set<LedgerListener>;
  /** `null` outside a transaction. */
  writeLog: WriteLog | null;
  defersAggregates: boolean;
}

type Synchronous<Result> = Result extends PromiseLike<unknown> ? never : Result;

const getWriteState = memoizePerDatabase((): WriteState => ({
  listeners: new Set(),
  writeLog: null,
  defersAggregates: false,
}));

export function addWriteListener(ledger: Ledger, listener: LedgerListener): () => void {
  const { listeners } = getWriteState(ledger.database);
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
  };
}

export function appendToWriteLog(ledger: Ledger, batch: WriteLog[number]): void {
  const { writeLog } = getWriteState(ledger.database);
  if (!writeLog) throw new Error(`${batch.entityType} records were written outside runWrite`);
  writeLog.push(batch);
}

/** Makes the enclosing `runWrite` queue its balances and totals for `refreshQueuedAggregates`. */
export function deferAggregates(ledger: Ledger): void {
  getWriteState(ledger.database).defersAggregates = true;
}

function runNestedWrite<Result>(ledger: Ledger, writeLog: WriteLog, callback: () => Result): Result {
  const batchCount = writeLog.length;
  try {
    return runTransaction(ledger.database, callback);
  } catch (error) {
    // The savepoint was rolled back, so its records must not reach the caches.
    writeLog.splice(batchCount);
    throw error;
  }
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
  if (state.writeLog) return runNestedWrite(ledger, state.writeLog, callback);

  const result = runTransaction(ledger.database, () => {
    const writeLog: WriteLog = [];
    state.writeLog = writeLog;
    state.defersAggregates = false;
    try {
      const callbackResult = callback();
      refreshCaches(ledger, writeLog, state.defersAggregates);
      return callbackResult;
    } finally {
      state.writeLog = null;
    }
  });
  for (const listener of [...state.listeners]) listener({ source });
  return result;
}
