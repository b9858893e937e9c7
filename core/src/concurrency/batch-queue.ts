import type { LimitFunction } from 'p-limit';

const MAX_BATCH_SIZE = 256;

/** Collects the values that arrive while `runExclusively` is busy, and processes them together. */
export class BatchQueue<Value> {
  private readonly runExclusively: LimitFunction;
  private readonly processBatch: (values: Value[]) => Promise<void>;
  private nextBatch: { values: Value[]; processed: Promise<void> } | null = null;

  constructor(runExclusively: LimitFunction, processBatch: (values: Value[]) => Promise<void>) {
    this.runExclusively = runExclusively;
    this.processBatch = processBatch;
  }

  /** Settles with the batch that contains `value`. */
  addValue(value: Value): Promise<void> {
    if (!this.nextBatch || this.nextBatch.values.length >= MAX_BATCH_SIZE) {
      const values: Value[] = [];
      const processed = this.runExclusively(() => {
        if (this.nextBatch?.values === values) this.nextBatch = null;
        return this.processBatch(values);
      });
      this.nextBatch = { values, processed };
    }
    this.nextBatch.values.push(value);
    return this.nextBatch.processed;
  }
}
