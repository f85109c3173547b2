import { yieldToEventLoop } from './yieldToEventLoop';

/** The number of records that a whole-ledger job processes between two yields. */
export const BATCH_SIZE = 250;

export interface Progress {
  completedCount: number;
  /** `null` while the total is unknown. */
  totalCount: number | null;
}

export type ProgressListener = (progress: Progress) => void;

/** Concatenates the results of `mapBatch`, and yields to the event loop before each batch. */
export async function mapInBatches<Item, Result>(
  items: readonly Item[],
  mapBatch: (batch: Item[]) => Result[],
  onProgress?: ProgressListener,
  batchSize = BATCH_SIZE,
): Promise<Result[]> {
  const results: Result[] = [];
  for (let startIndex = 0; startIndex < items.length; startIndex += batchSize) {
    onProgress?.({ completedCount: startIndex, totalCount: items.length });
    await yieldToEventLoop();
    results.push(...mapBatch(items.slice(startIndex, startIndex + batchSize)));
  }
  return results;
}
