import { mkdirSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { createTextFile, createTextFiles, readTextFiles } from '@crosslane/cli/testing/test-files.ts';
import { PRIVATE_ROOT } from '@crosslane/core';
import { expect, test } from 'vitest';
import { createDevicePair } from '../support/test-device.ts';

async function receiveFiles() {
  const { sender, receiver } = await createDevicePair();
  const directory = createTextFiles({ 'Résumé final.pdf': '1', 'trip/photo.jpg': '22', 'trip/day 1/maps.zip': '333' });
  mkdirSync(join(directory, 'trip/empty'));
  await sender.transferPaths(receiver, [join(directory, 'Résumé final.pdf'), join(directory, 'trip')]);
  const { inbox } = receiver.engine;
  const findEntry = async (query: string) => (await inbox.searchEntries(query, 1))[0]!;
  return { receiver, inbox, findEntry, groupId: (await receiver.waitUntilFinished()).id };
}

test('a transfer becomes one group', async () => {
  const { inbox, groupId } = await receiveFiles();

  expect(await inbox.listGroups()).toMatchObject([
    { id: groupId, sender: { name: 'Sender' }, fileCount: 3, totalBytes: 6 },
  ]);
});

test('the top level lists files and the totals of directories', async () => {
  const { inbox, groupId } = await receiveFiles();

  expect(await inbox.listDirectory(groupId, '')).toMatchObject({
    directories: [{ name: 'trip', path: 'trip', fileCount: 2, totalBytes: 5 }],
    entries: [{ name: 'Résumé final.pdf', mime: 'application/pdf' }],
  });
});

test('a directory lists its empty subdirectories too', async () => {
  const { inbox, groupId } = await receiveFiles();

  expect((await inbox.listDirectory(groupId, 'trip')).directories).toMatchObject([
    { path: 'trip/day 1', fileCount: 1 },
    { path: 'trip/empty', fileCount: 0 },
  ]);
});

test('the empty directories of a group are listed for forwarding', async () => {
  const { inbox, groupId } = await receiveFiles();

  expect(await inbox.listEmptyDirectories(groupId)).toEqual(['trip/empty']);
});

test('the entries of a directory include those below it', async () => {
  const { inbox, groupId } = await receiveFiles();

  expect((await inbox.listEntries(groupId, 'trip')).map(({ name }) => name).sort()).toEqual(['maps.zip', 'photo.jpg']);
});

test.each([
  [' FINAL  resume ', ['Résumé final.pdf']],
  ['day maps', ['maps.zip']],
  ['%', []],
])('searching for %j finds %j', async (query, expectedNames) => {
  const { inbox } = await receiveFiles();

  expect((await inbox.searchEntries(query, 10)).map(({ name }) => name)).toEqual(expectedNames);
});

test('deleting an entry removes its file', async () => {
  const { receiver, inbox, findEntry } = await receiveFiles();

  await inbox.deleteEntries([(await findEntry('maps')).id]);

  expect(receiver.listReceivedPaths()).toEqual(['Résumé final.pdf', 'trip/photo.jpg']);
});

test('deleting a group leaves no directory behind', async () => {
  const { receiver, inbox, groupId } = await receiveFiles();

  await inbox.deleteGroup(groupId);

  expect([...(await inbox.listGroups()), ...readdirSync(receiver.inboxDirectory)]).toEqual([]);
});

test('removing a transfer from the history keeps its files', async () => {
  const { receiver, groupId } = await receiveFiles();

  await receiver.engine.transfers.removeTransfer(groupId);
  await receiver.restart();

  expect(receiver.engine.transfers.listTransfers()).toEqual([]);
  expect(await receiver.engine.inbox.getUsedBytes()).toBe(6);
  expect(receiver.listReceivedPaths()).toHaveLength(3);
});

test('an inspection updates its entry and is not requested again', async () => {
  const { inbox } = await receiveFiles();
  const [{ id }] = await inbox.listUninspectedEntries(10);

  await inbox.recordInspections([{ id, kind: 'motion_photo', pairKey: null, durationMs: 1_500 }]);

  expect(await inbox.getEntry(id)).toMatchObject({ name: 'photo.jpg', kind: 'motion_photo', durationMs: 1_500 });
  expect(await inbox.listUninspectedEntries(10)).toEqual([]);
});

test('a gallery record outlives its entry', async () => {
  const { inbox, findEntry } = await receiveFiles();
  const entry = await findEntry('photo');

  await inbox.recordGalleryAsset([entry.id], 'asset-1');
  await inbox.deleteEntries([entry.id]);

  expect(await inbox.findGalleryAssetId(entry.sha256!)).toBe('asset-1');
});

async function stageExtraction() {
  const { sender, receiver } = await createDevicePair();
  await sender.transferPaths(receiver, [createTextFile('maps.tar.gz', 'archive')]);
  const [archive] = await receiver.engine.inbox.searchEntries('maps', 1);
  const source = { root: PRIVATE_ROOT, path: 'staged' };
  await receiver.adapters.fileSystem.writeFile(source, [Buffer.from('north')]);
  const file = { source, name: 'north.txt', directoryPath: 'coast', size: 5, modifiedAt: null };
  return { receiver, file, extraction: { archiveEntryId: archive!.id, files: [file], emptyDirectories: ['empty'] } };
}

test('an extraction lands in a directory named after the archive', async () => {
  const { receiver, extraction } = await stageExtraction();

  await receiver.engine.inbox.importExtraction(extraction);

  expect(readTextFiles(receiver.inboxDirectory)).toEqual({ 'maps.tar.gz': 'archive', 'maps/coast/north.txt': 'north' });
});

test('a failed import leaves nothing behind', async () => {
  const { receiver, file, extraction } = await stageExtraction();
  const missingFile = { ...file, source: { root: PRIVATE_ROOT, path: 'missing' } };

  await expect(receiver.engine.inbox.importExtraction({ ...extraction, files: [file, missingFile] })).rejects.toThrow();

  expect(readdirSync(receiver.inboxDirectory)).toEqual(['maps.tar.gz']);
});
