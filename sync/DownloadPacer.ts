import type { Database } from '@/db/database';
import { runCheckpoint } from '@/db/writeAheadLog';
import { yieldToEventLoop } from '@/domain/yieldToEventLoop';

const TARGET_BATCH_MS = 30;
/** Below this size, the fixed cost of a commit would dominate a download. */
const MIN_BATCH_SIZE = 50;
const INITIAL_BATCH_SIZE = 100;
/** A checkpoint of what this much work has logged takes about as long as one batch. */
const CHECKPOINT_INTERVAL_MS = 60;

/** Keeps each step of one download short enough for the UI, on a fast phone and on a slow one. */
export class DownloadPacer {
  private maxBatchSize = INITIAL_BATCH_SIZE;
  private lastCheckpointTime = performance.now();

  constructor(private readonly database: Database) {}

  /** Passes `records` to `storeBatch` in order. The duration of each batch sets the size of the next. */
  async storeInBatches<Item>(
    records: readonly Item[],
    storeBatch: (batch: Item[], isLast: boolean) => void,
  ): Promise<void> {
    const remainingRecords = [...records];
    while (remainingRecords.length > 0) {
      const batchCount = Math.ceil(remainingRecords.length / this.maxBatchSize);
      const batch = remainingRecords.splice(0, Math.ceil(remainingRecords.length / batchCount));
      const isLast = remainingRecords.length === 0;

      const startTime = performance.now();
      storeBatch(batch, isLast);
      const recordsPerMs = batch.length / Math.max(1, performance.now() - startTime);
      this.maxBatchSize = Math.max(MIN_BATCH_SIZE, recordsPerMs * TARGET_BATCH_MS);

      if (!isLast) await this.yieldBetweenTransactions();
    }
  }

  /** Call it between two transactions. A due checkpoint runs as a step of its own. */
  async yieldBetweenTransactions(): Promise<void> {
    await yieldToEventLoop();
    if (performance.now() - this.lastCheckpointTime >= CHECKPOINT_INTERVAL_MS) {
      runCheckpoint(this.database);
      this.lastCheckpointTime = performance.now();
      await yieldToEventLoop();
    }
  }
}
