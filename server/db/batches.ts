const BATCH_SIZE = 1000;

/** Calls `processBatch`, which returns its row count, until that is below `batchSize`. */
export async function processInBatches(
  processBatch: (batchSize: number) => Promise<number>,
): Promise<void> {
  let rowCount: number;
  do {
    rowCount = await processBatch(BATCH_SIZE);
  } while (rowCount === BATCH_SIZE);
}
