import { FileError } from '@crosslane/core';
import { randomBytes } from 'node:crypto';
import { statSync } from 'node:fs';
import { describe, expect, test, vi } from 'vitest';
import { ARCHIVE_BUILDERS, writeArchiveFile } from '../../support/archives/archive-files.ts';
import { receiveArchive, setUpChromiumPageHost } from '../../support/archives/test-archive.ts';

const pageHost = setUpChromiumPageHost();

const TEXTS = { 'maps/지도 [1] 100%.txt': 'map', 'maps/empty.txt': '', ' notes 😀 ': 'notes' };
const ENTRIES = Object.entries(TEXTS).map(([path, content]) => ({ path, content }));
/** Larger than the 4 MiB that the 7-Zip page sends in one request. */
const LARGE_ENTRY = { path: 'large.txt', content: randomBytes(5_003).toString('hex').repeat(900) };

async function receiveEntries(format: string, entries, editBytes = (bytes: Buffer) => bytes) {
  const bytes = editBytes(await ARCHIVE_BUILDERS[format](entries));
  return receiveArchive(pageHost, [writeArchiveFile(`trip.${format}`, bytes)]);
}

describe.each(['zip', '7z', 'tar.gz'])('%s', (format) => {
  test('extracts every file', async () => {
    const { extractTexts } = await receiveEntries(format, [...ENTRIES, LARGE_ENTRY]);

    expect(await extractTexts()).toEqual({ ...TEXTS, 'large.txt': LARGE_ENTRY.content });
  });

  test('extracts only the selected file', async () => {
    const { extractTexts } = await receiveEntries(format, ENTRIES);

    expect(await extractTexts({ isSelected: ({ name }) => name.includes('notes') })).toEqual({ ' notes 😀 ': 'notes' });
  });

  test('leaves nothing behind when it is canceled', async () => {
    const { device, extractGroup } = await receiveEntries(format, [LARGE_ENTRY]);
    const controller = new AbortController();

    const extraction = extractGroup({ signal: controller.signal, onProgress: () => controller.abort() });

    await expect(extraction).rejects.toMatchObject({ code: 'canceled' });
    expect([...device.listPartialPaths(), ...device.listReceivedPaths()]).toEqual([`trip.${format}`]);
  });

  test('leaves nothing behind when the data is damaged', async () => {
    const { device, extractGroup } = await receiveEntries(format, [...ENTRIES, LARGE_ENTRY], (bytes) =>
      bytes.fill(0, 2_000, 2_100),
    );

    await expect(extractGroup()).rejects.toMatchObject({ code: 'corrupt' });
    expect([...device.listPartialPaths(), ...device.listReceivedPaths()]).toEqual([`trip.${format}`]);
  });
});

test.each(['zip', '7z', 'tar', 'tar.gz'])('reports a truncated %s as corrupt', async (format) => {
  const entries = [{ path: 'a.bin', content: randomBytes(10_000) }];
  const { listArchive } = await receiveEntries(format, entries, (bytes) => bytes.subarray(0, 5_000));

  await expect(listArchive()).rejects.toMatchObject({ code: 'corrupt' });
});

test.each(['zip', 'tar', 'tar.gz'])('extracts only the safe entries of a %s', async (format) => {
  const unsafePaths = ['../outside.txt', '/absolute.txt', 'x/../safe.txt', '..\\outside.txt'];
  const { device, extractTexts } = await receiveEntries(format, [
    { path: 'safe.txt', content: 'safe' },
    ...unsafePaths.map((path) => ({ path, content: 'evil' })),
    { path: 'link', linkTarget: '..' },
  ]);

  expect(await extractTexts()).toEqual({ 'safe.txt': 'safe' });
  expect([...device.listPartialPaths(), ...device.listReceivedPaths()]).toEqual([`trip.${format}`, 'trip/safe.txt']);
});

test.each(['zip', 'tar', 'tar.gz'])('does not write through a link in a %s', async (format) => {
  const { device, extractGroup } = await receiveEntries(format, [
    { path: 'link', linkTarget: '..' },
    { path: 'link/a.txt', content: 'a' },
  ]);

  await extractGroup();

  expect([...device.listPartialPaths(), ...device.listReceivedPaths()]).toEqual([`trip.${format}`, 'trip/link/a.txt']);
});

test.each(['tar', 'tar.gz'])('extracts the selected one of two files with one name in a %s', async (format) => {
  const { extractTexts } = await receiveEntries(format, [
    { path: 'a.txt', content: 'old' },
    { path: 'a.txt', content: 'new' },
  ]);

  expect(await extractTexts({ isSelected: (leaf) => leaf.entry.index === 1 })).toEqual({ 'a.txt': 'new' });
});

test.each([
  ['a line break', 'a\nb', 'a_b'],
  ['an underscore', 'a_b', 'a\nb'],
  ['a wildcard', '*', 'other'],
  ['a leading ./', './a', 'other'],
  ['quotation marks', '"a"', 'a'],
])('selects the right file when its name has %s', async (_, selectedPath, otherPath) => {
  const { extractTexts } = await receiveEntries('tar', [
    { path: otherPath, content: 'wrong' },
    { path: selectedPath, content: 'right' },
    { path: 'last', content: 'wrong' },
  ]);

  expect(Object.values(await extractTexts({ isSelected: (leaf) => leaf.entry.index === 1 }))).toEqual(['right']);
});

test.each(['tar', 'tar.gz'])('refuses a %s of 10,001 entries', async (format) => {
  const { listArchive } = await receiveEntries(
    format,
    Array.from({ length: 10_001 }, (_, index) => ({ path: `${index}` })),
  );

  await expect(listArchive()).rejects.toMatchObject({ code: 'too_many_entries' });
});

test.each(['7z', 'tar.gz'])('reports a disk that fills while a %s is extracted', async (format) => {
  const { device, extractGroup } = await receiveEntries(format, [LARGE_ENTRY]);
  vi.spyOn(device.adapters.fileSystem, 'openWriter').mockRejectedValue(new FileError('not_enough_space', 'ENOSPC'));

  await expect(extractGroup()).rejects.toMatchObject({ code: 'not_enough_space' });
});

test('refuses a selection that is larger than the free space', async () => {
  const { device, extractGroup } = await receiveEntries('zip', ENTRIES);
  vi.spyOn(device.adapters.fileSystem, 'getFreeBytes').mockResolvedValue(7);

  await expect(extractGroup()).rejects.toMatchObject({ code: 'not_enough_space' });
});

test('extracts into a new directory the second time', async () => {
  const { device, extractGroup } = await receiveEntries('zip', [{ path: 'a.txt' }]);
  await extractGroup();

  await extractGroup();

  expect(device.listReceivedPaths()).toEqual(['trip (2)/a.txt', 'trip.zip', 'trip/a.txt']);
});

test.each(['zip', 'tar', 'tar.gz'])('keeps the modification time of a file in a %s', async (format) => {
  const modifiedAt = new Date('2020-07-14T08:15:30Z');
  const { device, extractGroup } = await receiveEntries(format, [{ path: 'a.txt', modifiedAt }]);

  const [entry] = await device.engine.inbox.listEntries((await extractGroup()).id);

  expect(statSync(entry.uri).mtime).toEqual(modifiedAt);
});
