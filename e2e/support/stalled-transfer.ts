import { join } from 'node:path';
import { createRandomFile, hashFile, MIB } from '@crosslane/cli/testing/test-files.ts';
import { createDevicePair, type TestDevice } from './test-device.ts';

export const FILE_BYTES = 20 * MIB;
/** Two of the file's five chunks. */
export const HELD_BYTES = 8 * MIB;

export interface StalledTransfer {
  sender: TestDevice;
  receiver: TestDevice;
  outgoingId: string;
  incomingId: string;
  source: { path: string; sha256: string };
  /** Waits until both sides have completed. */
  getReceivedHash: () => Promise<string>;
}

/** Starts a transfer and holds it at 40% until `sender.link.endStall()` or a disconnection. */
export async function createStalledTransfer(
  options?: Parameters<typeof createDevicePair>[0],
): Promise<StalledTransfer> {
  const { sender, receiver } = await createDevicePair(options);
  const source = await createRandomFile('video.mp4', FILE_BYTES);
  sender.link.stallWrites(HELD_BYTES + MIB);
  const outgoing = await sender.sendPaths(receiver, [source.path]);
  const incoming = await receiver.waitForTransfer(({ doneBytes }) => doneBytes === HELD_BYTES);
  await sender.waitForTransfer(({ doneBytes }) => doneBytes === HELD_BYTES);

  async function getReceivedHash(): Promise<string> {
    await Promise.all([sender.waitForState('completed'), receiver.waitForState('completed')]);
    return hashFile(join(receiver.inboxDirectory, 'video.mp4'));
  }

  return { sender, receiver, outgoingId: outgoing.id, incomingId: incoming.id, source, getReceivedHash };
}
