import DataLoader from 'dataloader';

/** PostgreSQL keeps a prepared statement for each size. */
const MAX_BATCH_SIZE = 16;

/**
 * Joins the calls of one turn of the event loop into one call of `runBatch`, which gives their results
 * in order. So a busy process makes one round trip for many requests, and an idle one waits for none.
 */
export function batched<Input, Result>(
  runBatch: (inputs: readonly Input[]) => Promise<Result[]>,
): (input: Input) => Promise<Result> {
  const loader = new DataLoader(runBatch, {
    cache: false,
    maxBatchSize: MAX_BATCH_SIZE,
    batchScheduleFn: setImmediate,
  });
  return (input) => loader.load(input);
}
