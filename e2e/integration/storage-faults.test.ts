import { rmSync, statSync, writeFileSync } from 'node:fs';
import { createRandomFile, createTextFile, MIB } from '@crosslane/cli/testing/test-files.ts';
import {
  FileError,
  INBOX_ROOT,
  MAX_UNACKNOWLEDGED_BYTES,
  PRIVATE_ROOT,
  type FileErrorCode,
  type FileSystemAdapter,
} from '@crosslane/core';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createStalledTransfer, FILE_BYTES } from '../support/stalled-transfer.ts';
import { createDevicePair, waitUntil } from '../support/test-device.ts';

function overrideReceiverFiles(
  createOverrides: (fileSystem: FileSystemAdapter) => Partial<FileSystemAdapter>,
): Parameters<typeof createDevicePair>[0] {
  return {
    receiver: {
      overrideAdapters: ({ fileSystem }) => ({ fileSystem: { ...fileSystem, ...createOverrides(fileSystem) } }),
    },
  };
}

function rejectWith(code: FileErrorCode) {
  return Promise.reject(new FileError(code, `injected ${code}`));
}

test('a write error fails that item alone', async () => {
  const { sender, receiver } = await createDevicePair(
    overrideReceiverFiles(({ writeFile }) => ({
      writeFile: (location, slices) =>
        location.path.endsWith('/0') ? rejectWith('io_error') : writeFile(location, slices),
    })),
  );

  await sender.transferPaths(receiver, [createTextFile('a.txt', 'text'), createTextFile('b.txt', 'text')]);

  expect(await sender.listItemErrors()).toEqual([{ name: 'a.txt', error: 'write_failed' }]);
});

test('a file whose directory cannot be flushed is not reported as verified', async () => {
  const { sender, receiver } = await createDevicePair(
    overrideReceiverFiles(({ syncLocations }) => ({
      syncLocations: (locations) =>
        locations[0]?.root === INBOX_ROOT ? rejectWith('io_error') : syncLocations(locations),
    })),
  );

  await sender.transferPaths(receiver, [createTextFile('a.txt', 'text')]);

  expect(await sender.listItemErrors()).toEqual([{ name: 'a.txt', error: 'write_failed' }]);
});

test('a partial directory that cannot be created fails the items', async () => {
  const { sender, receiver } = await createDevicePair(
    overrideReceiverFiles(() => ({ createDirectory: () => rejectWith('io_error') })),
  );

  await sender.transferPaths(receiver, [createTextFile('a.txt', 'text')]);

  expect(await sender.listItemErrors()).toEqual([{ name: 'a.txt', error: 'write_failed' }]);
});

test('an item that outgrows its estimate and the free space fails', async () => {
  const { sender, receiver } = await createDevicePair(overrideReceiverFiles(() => ({ getFreeBytes: async () => 3 })));
  const file = {
    uri: createTextFile('a.txt', 'text'),
    name: 'a.txt',
    size: 1,
    isSizeEstimated: true,
    modifiedAt: null,
  };

  await sender.engine.transfers.sendFiles([receiver.id], { files: [file] });

  expect(await sender.listItemErrors()).toEqual([{ name: 'a.txt', error: 'write_failed' }]);
});

test('a partial file that is deleted during the connection is received again', async () => {
  const { sender, receiver, source, getReceivedHash } = await createStalledTransfer({
    receiver: { engineOptions: { timing: { checkpointIntervalMs: 60_000 } } },
  });

  rmSync(receiver.adapters.fileSystem.getUri({ root: PRIVATE_ROOT, path: receiver.listPartialPaths()[0]! }));
  sender.link.endStall();

  expect(await getReceivedHash()).toBe(source.sha256);
});

test('data that a failed fsync drops after the last chunk is received again', async () => {
  const firstSync = Promise.withResolvers<undefined>();
  const syncLocations = vi.fn(async () => undefined).mockReturnValueOnce(firstSync.promise);
  const { sender, receiver, source, getReceivedHash } = await createStalledTransfer(
    overrideReceiverFiles(() => ({ syncLocations })),
  );
  await waitUntil(() => syncLocations.mock.calls.length > 0);
  sender.link.endStall();
  await receiver.waitForTransfer(({ doneBytes }) => doneBytes === FILE_BYTES);

  const partialPath = receiver.adapters.fileSystem.getUri({
    root: PRIVATE_ROOT,
    path: receiver.listPartialPaths()[0]!,
  });
  writeFileSync(partialPath, Buffer.alloc(statSync(partialPath).size));
  firstSync.resolve(rejectWith('not_enough_space'));

  expect(await getReceivedHash()).toBe(source.sha256);
});

async function fillDiskDuringTransfer() {
  const disk = { isFull: false };
  const transfer = await createStalledTransfer(
    overrideReceiverFiles(({ getFreeBytes, openWriter }) => ({
      getFreeBytes: async (root) => (disk.isFull ? 0 : getFreeBytes(root)),
      openWriter: (location) => (disk.isFull ? rejectWith('not_enough_space') : openWriter(location)),
    })),
  );
  disk.isFull = true;
  transfer.sender.link.endStall();
  const pausedTransfers = [
    await transfer.sender.waitForState('paused'),
    await transfer.receiver.waitForState('paused'),
  ];
  return { ...transfer, disk, pausedTransfers };
}

test('a full disk pauses both sides', async () => {
  const { pausedTransfers } = await fillDiskDuringTransfer();

  expect(pausedTransfers).toMatchObject([
    { peerPauseReason: 'not_enough_space' },
    { localPauseReason: 'not_enough_space' },
  ]);
});

test('a transfer that a full disk paused continues once space is free', async () => {
  const { source, disk, getReceivedHash } = await fillDiskDuringTransfer();

  disk.isFull = false;

  expect(await getReceivedHash()).toBe(source.sha256);
});

test('a stalled disk stops the sender after one window of data', async () => {
  const disk = Promise.withResolvers<undefined>();
  const { sender, receiver } = await createDevicePair(
    overrideReceiverFiles(({ writeFile }) => ({
      writeFile: (...values) => disk.promise.then(() => writeFile(...values)),
    })),
  );
  onTestFinished(() => disk.resolve(undefined));
  let isIdle = false;
  sender.link.onWrite = (bytes) => (isIdle = Buffer.from(bytes).includes('{"type":"ping"}'));

  await sender.sendPaths(receiver, [(await createRandomFile('video.mp4', 64 * MIB)).path]);
  await waitUntil(() => isIdle && sender.link.writtenBytes >= MAX_UNACKNOWLEDGED_BYTES);

  expect(sender.link.writtenBytes).toBeLessThan(MAX_UNACKNOWLEDGED_BYTES + MIB);
});
