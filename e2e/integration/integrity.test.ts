import { appendFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createRandomFile, createTextFile, createTextFiles, hashFile, MIB } from '@crosslane/cli/testing/test-files.ts';
import { FileError, MAX_UNACKNOWLEDGED_BYTES, type FileLocation } from '@crosslane/core';
import { expect, onTestFinished, test } from 'vitest';
import { createDevicePair, waitUntil, type TestDevice, type TestDeviceOptions } from '../support/test-device.ts';

type WriteHook = (location: FileLocation, slices: readonly Uint8Array[]) => readonly Uint8Array[];

function interceptWrites(onWrite: WriteHook): TestDeviceOptions {
  return {
    overrideAdapters: ({ fileSystem }) => ({
      fileSystem: {
        ...fileSystem,
        writeFile: async (location, slices) => fileSystem.writeFile(location, onWrite(location, slices)),
      },
    }),
  };
}

/** Alters the text "intact" on its way to the socket, after the sender has hashed it. */
function corruptPayloads(sender: TestDevice, maxCount: number) {
  const counter = { count: 0 };
  sender.link.onWrite = (bytes) => {
    const offset = Buffer.from(bytes).indexOf('intact');
    if (offset >= 0 && counter.count++ < maxCount) bytes[offset] = 0;
  };
  return counter;
}

async function listItemErrors(device: TestDevice) {
  const items = await device.engine.transfers.listItems((await device.waitUntilFinished()).id);
  return items.filter(({ error }) => error).map(({ name, error }) => ({ name, error }));
}

test('one hash mismatch is repaired by a re-request', async () => {
  const { sender, receiver } = await createDevicePair();
  corruptPayloads(sender, 1);

  await sender.transferPaths(receiver, [createTextFile('a.txt', 'intact')]);

  expect(receiver.readReceivedText('a.txt')).toBe('intact');
});

test('a second hash mismatch fails that item alone', async () => {
  const { sender, receiver } = await createDevicePair();
  const payloads = corruptPayloads(sender, Infinity);

  await sender.transferPaths(receiver, [createTextFile('a.txt', 'intact'), createTextFile('b.txt', 'other')]);

  expect(await listItemErrors(sender)).toEqual([{ name: 'a.txt', error: 'hash_mismatch' }]);
  expect(payloads.count).toBe(2);
  expect(receiver.listReceivedPaths()).toEqual(['b.txt']);
});

async function sendWithSourceFault(applyFault: (path: string) => void) {
  const { sender, receiver } = await createDevicePair({ receiver: { acceptsPrompts: false } });
  const names = Array.from({ length: 100 }, (_, index) => `${index}.txt`);
  const directory = createTextFiles(Object.fromEntries(names.map((name) => [name, 'text'])));
  await sender.sendPaths(
    receiver,
    names.map((name) => join(directory, name)),
  );
  const prompt = await receiver.waitForPrompt();
  applyFault(join(directory, '50.txt'));
  receiver.engine.transfers.acceptPrompt(prompt.transferId);
  return { sender, receiver, transfer: await sender.waitUntilFinished(), faultyPath: join(directory, '50.txt') };
}

test.each([
  { fault: 'deleted', applyFault: (path: string) => rmSync(path), error: 'source_unreadable' },
  { fault: 'edited', applyFault: (path: string) => appendFileSync(path, 'more'), error: 'source_changed' },
])('one $fault source of 100 fails with its reason and 99 arrive', async ({ applyFault, error }) => {
  const { receiver, transfer } = await sendWithSourceFault(applyFault);

  expect(transfer).toMatchObject({ state: 'failed', error: 'items_failed', doneFileCount: 99, failedFileCount: 1 });
  expect(await listItemErrors(receiver)).toEqual([{ name: '50.txt', error }]);
});

test('a retry sends the failed item without a prompt', async () => {
  const { sender, receiver, transfer, faultyPath } = await sendWithSourceFault(rmSync);
  writeFileSync(faultyPath, 'text');

  await sender.engine.transfers.retryTransfer(transfer.id);
  await sender.waitForState('completed');

  expect(receiver.listReceivedPaths()).toHaveLength(100);
});

test('a retry with a changed size prompts again', async () => {
  const { sender, receiver, transfer } = await sendWithSourceFault((path) => appendFileSync(path, 'more'));

  await sender.engine.transfers.retryTransfer(transfer.id);

  expect(await receiver.waitForPrompt()).toMatchObject({ totalBytes: 404 });
});

test('a source that is edited between its first and last read fails', async () => {
  const { sender, receiver } = await createDevicePair();
  const source = await createRandomFile('video.mp4', 32 * MIB);
  sender.link.stallWrites(5 * MIB);
  await sender.sendPaths(receiver, [source.path]);
  await receiver.waitForTransfer(({ doneBytes }) => doneBytes > 0);

  writeFileSync(source.path, 'edit', { flag: 'r+' });
  sender.link.endStall();

  expect(await listItemErrors(sender)).toEqual([{ name: 'video.mp4', error: 'source_changed' }]);
});

test('a Live Photo whose video is unreadable counts as failed', async () => {
  const { sender, receiver } = await createDevicePair();
  const still = { uri: createTextFile('a.heic', 'still'), name: 'a.heic', size: 5, modifiedAt: null, pairKey: 'a' };

  await sender.engine.transfers.sendFiles([receiver.id], {
    files: [still, { ...still, uri: `${still.uri}.missing`, name: 'a.mov' }],
  });

  expect(await sender.waitUntilFinished()).toMatchObject({ fileCount: 1, doneFileCount: 0, failedFileCount: 1 });
});

test('a write error fails that item alone', async () => {
  const { sender, receiver } = await createDevicePair({
    receiver: interceptWrites((location, slices) => {
      if (location.path.endsWith('/0')) throw new FileError('io_error', 'injected write error');
      return slices;
    }),
  });

  await sender.transferPaths(receiver, [createTextFile('a.txt', 'text'), createTextFile('b.txt', 'text')]);

  expect(await listItemErrors(sender)).toEqual([{ name: 'a.txt', error: 'write_failed' }]);
});

async function fillDiskDuringTransfer() {
  const disk = { isFull: false, hasFilled: false };
  const { sender, receiver } = await createDevicePair({
    receiver: {
      overrideAdapters: ({ fileSystem }) => ({
        fileSystem: {
          ...fileSystem,
          getFreeBytes: async (root) => (disk.isFull ? 0 : fileSystem.getFreeBytes(root)),
          async openWriter(location) {
            if (!disk.hasFilled) Object.assign(disk, { isFull: true, hasFilled: true });
            if (disk.isFull) throw new FileError('not_enough_space', 'injected full disk');
            return fileSystem.openWriter(location);
          },
        },
      }),
    },
  });
  const source = await createRandomFile('video.mp4', 12 * MIB);
  await sender.sendPaths(receiver, [source.path]);
  const transfers = [await sender.waitForState('paused'), await receiver.waitForState('paused')];
  return { sender, receiver, source, disk, transfers };
}

test('a full disk pauses both sides', async () => {
  const { transfers } = await fillDiskDuringTransfer();

  expect(transfers).toMatchObject([{ peerPauseReason: 'not_enough_space' }, { localPauseReason: 'not_enough_space' }]);
});

test('a transfer that a full disk paused continues once space is free', async () => {
  const { sender, receiver, source, disk } = await fillDiskDuringTransfer();

  disk.isFull = false;
  await sender.waitForState('completed');

  expect(await hashFile(join(receiver.inboxDirectory, 'video.mp4'))).toBe(source.sha256);
});

test('a stalled disk stops the sender after one window of data', async () => {
  const disk = Promise.withResolvers<undefined>();
  const { sender, receiver } = await createDevicePair({
    receiver: {
      overrideAdapters: ({ fileSystem }) => ({
        fileSystem: {
          ...fileSystem,
          writeFile: (...values) => disk.promise.then(() => fileSystem.writeFile(...values)),
        },
      }),
    },
  });
  onTestFinished(() => disk.resolve(undefined));
  let isIdle = false;
  sender.link.onWrite = (bytes) => (isIdle = Buffer.from(bytes).includes('{"type":"ping"}'));

  await sender.sendPaths(receiver, [(await createRandomFile('video.mp4', 64 * MIB)).path]);
  await waitUntil(() => isIdle && sender.link.writtenBytes >= MAX_UNACKNOWLEDGED_BYTES);

  expect(sender.link.writtenBytes).toBeLessThan(MAX_UNACKNOWLEDGED_BYTES + MIB);
});
