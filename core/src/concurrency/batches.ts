const MAX_CONCURRENT_CALLS = 16;
/** Small enough that one batch of per-item work takes a few milliseconds without a JIT. */
const BATCH_SIZE = 500;

export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Maps consecutive slices of `values`, and lets the UI and the sockets run between them. */
export async function mapBatches<Value, Result>(
  values: readonly Value[],
  mapBatch: (batch: Value[], startIndex: number) => Result | Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  for (let startIndex = 0; startIndex < values.length; startIndex += BATCH_SIZE) {
    if (startIndex > 0) await yieldToEventLoop();
    results.push(await mapBatch(values.slice(startIndex, startIndex + BATCH_SIZE), startIndex));
  }
  return results;
}

/** `Array.prototype.map` for lists long enough to stall the event loop. */
export async function mapInBatches<Value, Result>(
  values: readonly Value[],
  mapValue: (value: Value, index: number) => Result,
): Promise<Result[]> {
  const batches = await mapBatches(values, (batch, startIndex) =>
    batch.map((value, offset) => mapValue(value, startIndex + offset)),
  );
  return batches.flat();
}

/** Runs a bounded number of tasks at a time. Rejects with the first error, but only once no task is running. */
export async function forEachConcurrently<Value>(
  values: readonly Value[],
  runTask: (value: Value) => Promise<unknown>,
): Promise<void> {
  const sharedIterator = values.values();
  const workers = Array.from({ length: Math.min(values.length, MAX_CONCURRENT_CALLS) }, async () => {
    for (const value of sharedIterator) await runTask(value);
  });
  await Promise.allSettled(workers);
  await Promise.all(workers);
}
