import { join } from 'node:path';
import { createRandomFile, hashFile, MIB } from '@crosslane/cli/testing/test-files.ts';
import { expect, test } from 'vitest';
import { createCliNetwork } from './cli-network.ts';
import { measurePeakRss } from './peak-memory.ts';

/** Sends a file, checks its hash, and returns each side's peak resident set size in MiB. */
async function transferFile(size: number) {
  const { laptop, desktop } = await createCliNetwork();
  const file = await createRandomFile('video.mp4', size);
  const { process: receive } = await desktop.startReceiver();
  const send = laptop.startCommand(['send', '--to', 'Desktop', file.path]);
  const peakRss = Promise.all([measurePeakRss(send.child), measurePeakRss(receive.child)]);

  expect((await send.waitForExit()).status).toBe(0);
  expect(await hashFile(join(desktop.outputDirectory, 'video.mp4'))).toBe(file.sha256);
  await receive.stop();
  const [senderBytes, receiverBytes] = await peakRss;
  return { sender: senderBytes / MIB, receiver: receiverBytes / MIB };
}

test('Acceptance check 2, Local send: 1 GiB arrives with its hash, in the memory that 256 MiB takes', async ({
  annotate,
}) => {
  const smallFileRss = await transferFile(256 * MIB);

  const largeFileRss = await transferFile(1024 * MIB);

  await annotate(`peak RSS in MiB: ${JSON.stringify({ smallFileRss, largeFileRss })}`);
  for (const side of ['sender', 'receiver'] as const) {
    expect(largeFileRss[side]).toBeLessThan(256);
    // The timing of garbage collection moves the peak by tens of MiB between runs.
    expect(largeFileRss[side] - smallFileRss[side]).toBeLessThan(64);
  }
});
