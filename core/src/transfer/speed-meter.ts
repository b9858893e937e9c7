const WINDOW_MS = 3_000;
/** Below this rate a connection carries only heartbeats. */
const MIN_BYTES_PER_SECOND = 100;

/** A moving average over the last 3 s. */
export class SpeedMeter {
  private totalBytes = 0;
  private readonly samples: { timeMs: number; totalBytes: number }[];

  constructor(startTimeMs: number) {
    this.samples = [{ timeMs: startTimeMs, totalBytes: 0 }];
  }

  addBytes(byteCount: number): void {
    this.totalBytes += byteCount;
  }

  /** Returns bytes per second. Call it several times per window. */
  sampleSpeed(timeMs: number): number {
    const sample = { timeMs, totalBytes: this.totalBytes };
    this.samples.push(sample);
    while ((this.samples[1] ?? sample).timeMs <= timeMs - WINDOW_MS) this.samples.shift();
    const oldest = this.samples[0] ?? sample;
    if (timeMs <= oldest.timeMs) return 0;
    const bytesPerSecond = ((this.totalBytes - oldest.totalBytes) * 1_000) / (timeMs - oldest.timeMs);
    return bytesPerSecond < MIN_BYTES_PER_SECOND ? 0 : Math.round(bytesPerSecond);
  }
}
