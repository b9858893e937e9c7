import type { ChildProcess } from 'node:child_process';
import { readFileSync } from 'node:fs';

const SAMPLE_INTERVAL_MS = 20;

/** Resolves, when `child` exits, with its peak resident set size in bytes as of the last sample. Linux only. */
export function measurePeakRss(child: ChildProcess): Promise<number> {
  let peakKibibytes = NaN;
  const sampleTimer = setInterval(() => {
    // A process that has exited but is not reaped yet has no VmHWM line.
    const match = /^VmHWM:\s+(\d+) kB$/m.exec(readFileSync(`/proc/${child.pid}/status`, 'utf8'));
    if (match) peakKibibytes = Number(match[1]);
  }, SAMPLE_INTERVAL_MS);
  return new Promise((resolve) => {
    child.once('exit', () => {
      clearInterval(sampleTimer);
      resolve(peakKibibytes * 1024);
    });
  });
}
