import { mkdirSync, readdirSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createTextFile, createTextFiles, readTextFiles } from '@crosslane/cli/testing/test-files.ts';
import { expect, test } from 'vitest';
import { createDevicePair, createTestDevice } from '../support/test-device.ts';

test('unusual names arrive unchanged', async () => {
  const names = [
    'scan 09:41.pdf',
    'photo [1].jpg',
    '100%.txt',
    'a#b.txt',
    'a..b.txt',
    '.env',
    'README',
    '🎉 שלום.txt',
    "it's.txt",
  ];
  const { sender, receiver } = await createDevicePair();

  await sender.transferPaths(
    receiver,
    names.map((name) => createTextFile(name, 'text')),
  );

  expect(receiver.listReceivedPaths()).toEqual([...names].sort());
});

test('equal names in one offer are all kept', async () => {
  const { sender, receiver } = await createDevicePair();

  await sender.transferPaths(receiver, [createTextFile('report.pdf', '1'), createTextFile('report.pdf', '2')]);

  expect(receiver.listReceivedPaths()).toEqual(['report (2).pdf', 'report.pdf']);
});

test('an existing file is not overwritten', async () => {
  const { sender, receiver } = await createDevicePair();
  writeFileSync(join(receiver.inboxDirectory, 'report.pdf'), 'old');

  await sender.transferPaths(receiver, [createTextFile('report.pdf', 'new')]);

  expect(readTextFiles(receiver.inboxDirectory)).toEqual({ 'report.pdf': 'old', 'report (2).pdf': 'new' });
});

test('a file that appears after the name was chosen is not overwritten', async () => {
  const { sender, receiver } = await createDevicePair({
    receiver: {
      overrideAdapters: ({ fileSystem }) => ({ fileSystem: { ...fileSystem, listDirectory: async () => [] } }),
    },
  });
  writeFileSync(join(receiver.inboxDirectory, 'report.pdf'), 'old');

  await sender.transferPaths(receiver, [createTextFile('report.pdf', 'new')]);

  expect(readTextFiles(receiver.inboxDirectory)).toEqual({ 'report.pdf': 'old', 'report (2).pdf': 'new' });
});

test("a sent directory does not merge into the user's own", async () => {
  const { sender, receiver } = await createDevicePair();
  mkdirSync(join(receiver.inboxDirectory, 'config'));

  await sender.transferPaths(receiver, [join(createTextFiles({ 'config/a.txt': 'text' }), 'config')]);

  expect(receiver.listReceivedPaths()).toEqual(['config (2)/a.txt']);
});

test('a link that replaced a received directory is not followed', async () => {
  const { sender, receiver } = await createDevicePair();
  const directory = join(createTextFiles({ 'trip/a.txt': 'text' }), 'trip');
  await sender.transferPaths(receiver, [directory]);
  const linkTarget = createTextFiles({});
  rmSync(join(receiver.inboxDirectory, 'trip'), { recursive: true });
  symlinkSync(linkTarget, join(receiver.inboxDirectory, 'trip'));

  await sender.transferPaths(receiver, [directory]);

  expect(readdirSync(linkTarget)).toEqual([]);
});

test.each([
  { downloadLayout: 'single', expected: ['a.txt', 'b.txt'] },
  { downloadLayout: 'per_sender', expected: ['Sender/a.txt', 'Sender/b.txt'] },
] as const)('the layout $downloadLayout puts two transfers in one directory', async ({ downloadLayout, expected }) => {
  const { sender, receiver } = await createDevicePair();
  await receiver.engine.settings.updateSettings({ downloadLayout });

  await sender.transferPaths(receiver, [createTextFile('a.txt', 'text')]);
  await sender.transferPaths(receiver, [createTextFile('b.txt', 'text')]);

  expect(receiver.listReceivedPaths()).toEqual(expected);
});

test('the layout per_transfer gives each transfer a dated directory', async () => {
  const { sender, receiver } = await createDevicePair();
  await receiver.engine.settings.updateSettings({ downloadLayout: 'per_transfer' });

  await sender.transferPaths(receiver, [createTextFile('a.txt', 'text')]);
  await sender.transferPaths(receiver, [createTextFile('b.txt', 'text')]);

  expect(readdirSync(receiver.inboxDirectory)).toEqual(
    Array(2).fill(expect.stringMatching(/^Sender \d{4}-\d\d-\d\d /)),
  );
});

test.each([
  ['..', '_./a.txt'],
  ['../up', '_._up/a.txt'],
])('the device name %j stays inside the output directory', async (name, expectedPath) => {
  const { sender, receiver } = await createDevicePair({ sender: { name } });
  await receiver.engine.settings.updateSettings({ downloadLayout: 'per_sender' });

  await sender.transferPaths(receiver, [createTextFile('a.txt', 'text')]);

  expect(receiver.listReceivedPaths()).toEqual([expectedPath]);
});

test('files go to the directory that the user picked', async () => {
  const { sender, receiver } = await createDevicePair();
  const uri = createTextFiles({});
  await receiver.engine.settings.updateSettings({ outputDirectory: { uri, name: 'Picked' } });

  await sender.transferPaths(receiver, [createTextFile('a.txt', 'text')]);

  expect(readTextFiles(uri)).toEqual({ 'a.txt': 'text' });
});

test('files go to the default directory when the picked one is gone', async () => {
  const { sender, receiver } = await createDevicePair();
  await receiver.engine.settings.updateSettings({
    outputDirectory: { uri: join(createTextFiles({}), 'gone'), name: 'Gone' },
  });

  await sender.transferPaths(receiver, [createTextFile('a.txt', 'text')]);

  expect(receiver.listReceivedPaths()).toEqual(['a.txt']);
});

async function sendDirectoryOnce(texts: Record<string, string> = { 'trip/a.txt': 'aaa', 'trip/day/b.txt': 'bbb' }) {
  const { sender, receiver, discoveryNetwork } = await createDevicePair();
  const directory = join(createTextFiles(texts), 'trip');
  await sender.transferPaths(receiver, [directory]);
  sender.link.writtenBytes = 0;
  return { sender, receiver, discoveryNetwork, directory, texts };
}

test('an unchanged directory of 500 files is sent again with under 2% of its bytes and no duplicate', async () => {
  const texts = Object.fromEntries(
    Array.from({ length: 500 }, (_, index) => [`trip/${index}.txt`, `${index}`.padEnd(40_000)]),
  );
  const { sender, receiver, directory } = await sendDirectoryOnce(texts);

  const transfer = await sender.transferPaths(receiver, [directory]);

  expect(transfer).toMatchObject({ state: 'completed', doneFileCount: 500 });
  expect(sender.link.writtenBytes).toBeLessThan(0.02 * transfer.totalBytes);
  expect(receiver.listReceivedPaths()).toHaveLength(500);
});

test('sending a directory again fills in what is missing, whatever the layout', async () => {
  const { sender, receiver, directory, texts } = await sendDirectoryOnce();
  await receiver.engine.settings.updateSettings({ downloadLayout: 'per_transfer' });
  rmSync(join(receiver.inboxDirectory, 'trip/day'), { recursive: true });

  await sender.transferPaths(receiver, [directory]);

  expect(readTextFiles(receiver.inboxDirectory)).toEqual(texts);
});

test('a file that the receiver changed is sent again and both are kept', async () => {
  const { sender, receiver, directory, texts } = await sendDirectoryOnce();
  writeFileSync(join(receiver.inboxDirectory, 'trip/a.txt'), 'AAA');

  await sender.transferPaths(receiver, [directory]);

  expect(readTextFiles(receiver.inboxDirectory)).toEqual({ ...texts, 'trip/a.txt': 'AAA', 'trip/a (2).txt': 'aaa' });
});

test('a file that the sender changed is sent again and both are kept', async () => {
  const { sender, receiver, directory, texts } = await sendDirectoryOnce();
  writeFileSync(join(directory, 'a.txt'), 'AAA');

  await sender.transferPaths(receiver, [directory]);

  expect(readTextFiles(receiver.inboxDirectory)).toEqual({ ...texts, 'trip/a (2).txt': 'AAA' });
});

test('a file that another peer sent is not reported as held', async () => {
  const { receiver, discoveryNetwork, directory } = await sendDirectoryOnce({ 'trip/a.txt': 'a'.repeat(100_000) });
  const otherSender = await createTestDevice({ discoveryNetwork });
  await otherSender.waitForPeer(receiver);

  await otherSender.transferPaths(receiver, [directory]);

  expect(otherSender.link.writtenBytes).toBeGreaterThan(100_000);
});

test('a directory that is sent again after the output directory changed arrives there', async () => {
  const { sender, receiver, directory, texts } = await sendDirectoryOnce();
  const uri = createTextFiles({});
  await receiver.engine.settings.updateSettings({ outputDirectory: { uri, name: 'Picked' } });

  await sender.transferPaths(receiver, [directory]);

  expect(readTextFiles(uri)).toEqual(texts);
});
