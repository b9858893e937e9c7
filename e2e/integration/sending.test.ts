import { mkdirSync, readdirSync, statSync, truncateSync, utimesSync } from 'node:fs';
import { join } from 'node:path';
import { createRandomFile, createTextFile, createTextFiles, hashFile, MIB } from '@crosslane/cli/testing/test-files.ts';
import { DEFAULT_CHUNK_SIZE, getProgress, MAX_OFFER_ITEMS, MAX_TEXT_BYTES } from '@crosslane/core';
import { collectSourceFiles } from '@crosslane/node-adapters';
import { expect, test } from 'vitest';
import { createDevicePair, createTestDevice } from '../support/test-device.ts';

test.each([0, 1, DEFAULT_CHUNK_SIZE - 1, DEFAULT_CHUNK_SIZE, DEFAULT_CHUNK_SIZE + 1, 30 * MIB])(
  'a file of %d bytes arrives with its hash',
  async (size) => {
    const { sender, receiver } = await createDevicePair();
    const source = await createRandomFile('data.bin', size);

    await sender.transferPaths(receiver, [source.path]);

    expect(await hashFile(join(receiver.inboxDirectory, 'data.bin'))).toBe(source.sha256);
  },
);

test('both sides report the totals of a completed transfer', async () => {
  const { sender, receiver } = await createDevicePair();

  const outgoing = await sender.transferPaths(receiver, [
    createTextFile('a.txt', 'one'),
    createTextFile('b.txt', 'three'),
  ]);

  const expected = { state: 'completed', route: 'lan', totalBytes: 8, doneBytes: 8, fileCount: 2, doneFileCount: 2 };
  expect([outgoing, await receiver.waitUntilFinished()]).toMatchObject([expected, expected]);
});

test('a transfer of only empty files completes at full progress', async () => {
  const { sender, receiver } = await createDevicePair();

  const transfer = await sender.transferPaths(receiver, [createTextFile('a', ''), createTextFile('b', '')]);

  expect(getProgress(transfer)).toBe(1);
});

test('the modification time is preserved', async () => {
  const { sender, receiver } = await createDevicePair();
  const path = createTextFile('old.txt', 'text');
  const modifiedAt = new Date('2019-05-04T03:02:01Z');
  utimesSync(path, modifiedAt, modifiedAt);

  await sender.transferPaths(receiver, [path]);

  expect(statSync(join(receiver.inboxDirectory, 'old.txt')).mtime).toEqual(modifiedAt);
});

test('more files than the pipeline holds arrive across several offer frames', async () => {
  const { sender, receiver } = await createDevicePair();
  const texts = Object.fromEntries(Array.from({ length: 1_500 }, (_, index) => [`many/${index}.txt`, `text ${index}`]));

  await sender.transferPaths(receiver, [join(createTextFiles(texts), 'many')]);

  expect(receiver.listReceivedPaths()).toEqual(Object.keys(texts).sort());
});

test('an empty directory arrives', async () => {
  const { sender, receiver } = await createDevicePair();
  const directory = join(createTextFiles({}), 'project');
  mkdirSync(join(directory, 'empty'), { recursive: true });

  await sender.transferPaths(receiver, [directory]);

  expect(readdirSync(join(receiver.inboxDirectory, 'project'))).toEqual(['empty']);
});

test('an estimated size is replaced by the exact one', async () => {
  const { sender, receiver } = await createDevicePair();
  const source = await createRandomFile('export.mov', 9 * MIB);
  const file = { uri: source.path, name: 'export.mov', size: 1_000, isSizeEstimated: true, modifiedAt: null };

  await sender.engine.transfers.sendFiles([receiver.id], { files: [file] });

  expect(await receiver.waitUntilFinished()).toMatchObject({ state: 'completed', totalBytes: 9 * MIB });
});

test('text arrives unchanged in the Inbox', async () => {
  const { sender, receiver } = await createDevicePair();
  const text = 'https://example.com/?a=1\n\0"안녕" 👋';

  await sender.engine.transfers.sendText([receiver.id], text);
  await sender.waitForState('completed');

  expect(await receiver.engine.inbox.listGroups()).toMatchObject([{ text, fileCount: 0 }]);
});

test('text above the limit is refused before sending', async () => {
  const { sender, receiver } = await createDevicePair();

  const sending = sender.engine.transfers.sendText([receiver.id], 'é'.repeat(MAX_TEXT_BYTES / 2 + 1));

  await expect(sending).rejects.toMatchObject({ code: 'limit_exceeded' });
});

test('a selection above the item limit is refused before sending', async () => {
  const { sender, receiver } = await createDevicePair();
  const files = Array(MAX_OFFER_ITEMS + 1).fill({ uri: '/a', name: 'a', size: 1, modifiedAt: null });

  await expect(sender.engine.transfers.sendFiles([receiver.id], { files })).rejects.toMatchObject({
    code: 'limit_exceeded',
  });
});

test('no source is opened before acceptance', async () => {
  const openedUris: string[] = [];
  const { sender, receiver } = await createDevicePair({
    receiver: { acceptsPrompts: false },
    sender: {
      overrideAdapters: ({ sources }) => ({
        sources: {
          ...sources,
          openSource(uri) {
            openedUris.push(uri);
            return sources.openSource(uri);
          },
        },
      }),
    },
  });
  const path = createTextFile('large.bin', '');
  truncateSync(path, 100 * MIB);

  await sender.sendPaths(receiver, [path]);
  await receiver.waitForPrompt();

  expect(openedUris).toEqual([]);
});

test('two devices send to each other at the same time', async () => {
  const { sender: first, receiver: second } = await createDevicePair();
  const source = await createRandomFile('data.bin', 10 * MIB);

  const transfers = await Promise.all([
    first.transferPaths(second, [source.path]),
    second.transferPaths(first, [source.path]),
  ]);

  expect(transfers.map(({ state }) => state)).toEqual(['completed', 'completed']);
});

async function createThreePeers() {
  const { sender, receiver, discoveryNetwork } = await createDevicePair({ receiver: { acceptsPrompts: false } });
  const second = await createTestDevice({ discoveryNetwork, acceptsPrompts: false });
  const third = await createTestDevice({ discoveryNetwork });
  await Promise.all([sender.waitForPeer(second), sender.waitForPeer(third)]);
  const photos = await collectSourceFiles(
    [1, 2, 3, 4, 5].map((number) => createTextFile(`${number}.jpg`, `photo ${number}`)),
  );
  return { sender, targets: [receiver, second] as const, photos };
}

test('Acceptance check 5, Multi-device send: two parallel transfers under one batch complete', async () => {
  const { sender, targets, photos } = await createThreePeers();

  const transfers = await sender.engine.transfers.sendFiles(
    targets.map(({ id }) => id),
    photos,
  );
  const prompts = await Promise.all(targets.map((target) => target.waitForPrompt()));
  targets.forEach((target, index) => target.engine.transfers.acceptPrompt(prompts[index]!.transferId));

  const expected = { state: 'completed', doneFileCount: 5, batchId: expect.stringMatching(transfers[0]!.batchId!) };
  expect(await Promise.all(transfers.map(({ id }) => sender.waitUntilFinished(id)))).toMatchObject([
    expected,
    expected,
  ]);
});

test('one target that declines does not stop the other', async () => {
  const { sender, targets, photos } = await createThreePeers();
  const transfers = await sender.engine.transfers.sendFiles(
    targets.map(({ id }) => id),
    photos,
  );

  targets[0].engine.transfers.declinePrompt((await targets[0].waitForPrompt()).transferId);
  targets[1].engine.transfers.acceptPrompt((await targets[1].waitForPrompt()).transferId);

  expect(await sender.waitUntilFinished(transfers[1]!.id)).toMatchObject({ state: 'completed' });
});
