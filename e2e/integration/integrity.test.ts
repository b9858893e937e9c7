import { appendFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createRandomFile, createTextFile, createTextFiles, MIB } from '@crosslane/cli/testing/test-files.ts';
import { expect, test } from 'vitest';
import { createDevicePair, type TestDevice } from '../support/test-device.ts';

/** Alters the text "intact" on its way to the socket, after the sender has hashed it. */
function corruptPayloads(sender: TestDevice, maxCount: number) {
  const counter = { count: 0 };
  sender.link.onWrite = (bytes) => {
    const offset = Buffer.from(bytes).indexOf('intact');
    if (offset >= 0 && counter.count++ < maxCount) bytes[offset] = 0;
  };
  return counter;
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

  expect(await sender.listItemErrors()).toEqual([{ name: 'a.txt', error: 'hash_mismatch' }]);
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
  expect(await receiver.listItemErrors()).toEqual([{ name: '50.txt', error }]);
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

  expect(await sender.listItemErrors()).toEqual([{ name: 'video.mp4', error: 'source_changed' }]);
});

test('a Live Photo whose video is unreadable counts as failed', async () => {
  const { sender, receiver } = await createDevicePair();
  const still = { uri: createTextFile('a.heic', 'still'), name: 'a.heic', size: 5, modifiedAt: null, pairKey: 'a' };

  await sender.engine.transfers.sendFiles([receiver.id], {
    files: [still, { ...still, uri: `${still.uri}.missing`, name: 'a.mov' }],
  });

  expect(await sender.waitUntilFinished()).toMatchObject({ fileCount: 1, doneFileCount: 0, failedFileCount: 1 });
});

test('a source that takes long to open does not delay the interruption', async () => {
  const { sender, receiver } = await createDevicePair({
    sender: {
      overrideAdapters: ({ sources }) => ({ sources: { ...sources, openSource: () => new Promise(() => undefined) } }),
    },
  });
  await sender.sendPaths(receiver, [createTextFile('cloud.heic', 'text')]);
  await sender.waitForState('active');

  sender.link.disconnect();

  expect(await sender.waitForState('interrupted')).toMatchObject({ error: 'connection_lost' });
});
