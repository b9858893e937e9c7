import { rmSync } from 'node:fs';
import { createTextFile, MIB } from '@crosslane/cli/testing/test-files.ts';
import { PRIVATE_ROOT } from '@crosslane/core';
import { describe, expect, test } from 'vitest';
import { createStalledTransfer, FILE_BYTES, HELD_BYTES } from '../support/stalled-transfer.ts';
import { createDevicePair } from '../support/test-device.ts';

const MAX_SENT_BYTES = FILE_BYTES + 2 * MIB;

test('both sides show a lost connection as interrupted', async () => {
  const { sender, receiver } = await createStalledTransfer();

  sender.link.disconnect();

  const expected = { doneBytes: HELD_BYTES, error: 'connection_lost', bytesPerSecond: 0, etaSeconds: null };
  expect([await sender.waitForState('interrupted'), await receiver.waitForState('interrupted')]).toMatchObject([
    expected,
    expected,
  ]);
});

test('only the missing chunks are sent after a lost connection', async () => {
  const { sender, source, getReceivedHash } = await createStalledTransfer();

  sender.link.disconnect();
  sender.link.reconnect();

  expect(await getReceivedHash()).toBe(source.sha256);
  expect(sender.link.writtenBytes).toBeLessThan(MAX_SENT_BYTES);
});

test('partial data that was deleted is received again', async () => {
  const { sender, receiver, source, getReceivedHash } = await createStalledTransfer();
  await receiver.engine.stop();
  sender.link.endStall();

  rmSync(receiver.adapters.fileSystem.getUri({ root: PRIVATE_ROOT, path: 'partial' }), { recursive: true });
  await receiver.start();

  expect(await getReceivedHash()).toBe(source.sha256);
});

test('a file that was moved just before a crash is not received twice', async () => {
  let isCrashing = true;
  const { sender, receiver } = await createDevicePair({
    receiver: {
      overrideAdapters: ({ database }) => ({
        database: {
          ...database,
          async runTransaction(statements) {
            if (isCrashing && statements.some(({ sql }) => sql.includes('INTO inboxEntries')))
              throw new Error('injected crash');
            return database.runTransaction(statements);
          },
        },
      }),
    },
  });
  await sender.sendPaths(receiver, [createTextFile('notes.txt', 'text')]);
  await expect.poll(() => receiver.errors.length).toBeGreaterThan(0);
  await receiver.engine.stop();
  receiver.errors.length = 0;

  isCrashing = false;
  await receiver.start();
  await sender.waitForState('completed');

  expect(receiver.listReceivedPaths()).toEqual(['notes.txt']);
});

test('clearing partial data deletes it', async () => {
  const { sender, receiver } = await createStalledTransfer();
  sender.link.disconnect();
  await receiver.waitForState('interrupted');
  const partialBytes = receiver.engine.transfers.getPartialBytes();

  await receiver.engine.transfers.clearPartialData();

  expect([partialBytes, receiver.engine.transfers.getPartialBytes()]).toEqual([HELD_BYTES, 0]);
  expect(receiver.listPartialPaths()).toEqual([]);
});

test('expiry deletes the partial data', async () => {
  const { receiver } = await createStalledTransfer();

  receiver.options.engineOptions = { timing: { transferExpiryMs: 1 } };
  await receiver.restart();

  await expect.poll(() => receiver.listPartialPaths()).toEqual([]);
});

describe.each([
  { side: 'sender', otherSide: 'receiver', idField: 'outgoingId' },
  { side: 'receiver', otherSide: 'sender', idField: 'incomingId' },
] as const)('on the $side', ({ side, otherSide, idField }) => {
  async function createTransfer() {
    const transfer = await createStalledTransfer();
    return { ...transfer, device: transfer[side], other: transfer[otherSide], transferId: transfer[idField] };
  }

  test('a restart keeps the progress', async () => {
    const { device, sender, source, getReceivedHash } = await createTransfer();

    await device.engine.stop();
    sender.link.disconnect();
    await device.start();
    sender.link.reconnect();

    expect(await getReceivedHash()).toBe(source.sha256);
    expect(sender.link.writtenBytes).toBeLessThan(MAX_SENT_BYTES);
  });

  test('a transfer without progress expires', async () => {
    const { device } = await createTransfer();

    device.options.engineOptions = { timing: { transferExpiryMs: 1 } };
    await device.restart();

    expect(await device.waitUntilFinished()).toMatchObject({ state: 'failed', error: 'expired' });
  });

  test('a pause reaches the peer with its reason', async () => {
    const { device, other, sender, transferId } = await createTransfer();

    await device.engine.transfers.pauseTransfer(transferId);
    sender.link.endStall();

    expect(await other.waitForState('paused')).toMatchObject({ peerPauseReason: 'user', localPauseReason: null });
  });

  test('a pause outlasts a restart and holds back every chunk', async () => {
    const { device, other, sender, transferId } = await createTransfer();
    sender.link.disconnect();

    await device.engine.transfers.pauseTransfer(transferId);
    await device.restart();
    sender.link.reconnect();
    await other.waitForState('paused');
    await sender.transferPaths(side === 'sender' ? other : device, [createTextFile('later.txt', 'text')]);

    expect(await other.waitForState('paused')).toMatchObject({ doneBytes: HELD_BYTES });
  });

  test('resuming completes a paused transfer', async () => {
    const { device, other, sender, transferId, source, getReceivedHash } = await createTransfer();
    await device.engine.transfers.pauseTransfer(transferId);
    sender.link.endStall();
    await other.waitForState('paused');

    await device.engine.transfers.resumeTransfer(transferId);

    expect(await getReceivedHash()).toBe(source.sha256);
  });

  test('canceling ends both sides and leaves no data', async () => {
    const { device, other, sender, receiver, transferId } = await createTransfer();

    await device.engine.transfers.cancelTransfer(transferId);
    sender.link.endStall();

    expect(await other.waitUntilFinished()).toMatchObject({ state: 'canceled', error: 'canceled_by_peer' });
    await expect.poll(() => [...receiver.listPartialPaths(), ...receiver.listReceivedPaths()]).toEqual([]);
  });

  test('a cancellation while disconnected reaches the peer after removal from the history and a restart', async () => {
    const { device, other, sender, transferId } = await createTransfer();
    sender.link.disconnect();

    await device.engine.transfers.cancelTransfer(transferId);
    await device.engine.transfers.removeTransfer(transferId);
    await device.restart();
    sender.link.reconnect();

    expect(await other.waitUntilFinished()).toMatchObject({ state: 'canceled', error: 'canceled_by_peer' });
  });

  test('a retry after a cancellation delivers the file', async () => {
    const { device, other, sender, transferId, outgoingId, source, getReceivedHash } = await createTransfer();
    await device.engine.transfers.cancelTransfer(transferId);
    sender.link.endStall();
    await other.waitUntilFinished();

    await sender.engine.transfers.retryTransfer(outgoingId);

    expect(await getReceivedHash()).toBe(source.sha256);
  });
});
