import { buildZip } from '@crosslane/dev/archives/build-archives.ts';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readCentralDirectory } from './central-directory.ts';

const FILE = { path: 'a.txt', content: 'a'.repeat(100) };

function readRecords(bytes: Uint8Array) {
  const read = async (offset: number, length: number) => bytes.subarray(offset, offset + length);
  return readCentralDirectory({ size: bytes.length, read, close: async () => {} });
}

test.each([
  ['a stored entry', { level: 0 }, 0],
  ['a deflated entry', {}, 8],
  ['a ZIP64 entry', { zip64: true }, 8],
  ['an AES entry', { password: 'secret' }, 8],
])('reads the compression method of %s', async (_, options, compressionMethod) => {
  expect(await readRecords(await buildZip([FILE], options))).toMatchObject([{ compressionMethod }]);
});

test('tells a symbolic link from a file', async () => {
  const zip = await buildZip([FILE, { path: 'link', linkTarget: 'a.txt' }]);

  expect(await readRecords(zip)).toMatchObject([{ isLink: false }, { isLink: true }]);
});

test.each([true, false])('reads the modification time when extendedTimestamp is %s', async (extendedTimestamp) => {
  const lastModDate = new Date(2024, 5, 14, 8, 15, 30);
  const zip = await buildZip([FILE], { lastModDate, extendedTimestamp });

  expect(await readRecords(zip)).toMatchObject([{ modifiedAt: lastModDate.getTime() }]);
});

test('refuses a declared count above the limit without reading the records', async () => {
  const zip = await buildZip([FILE]);
  zip.writeUInt16LE(10_001, zip.length - 12);

  await expect(readRecords(zip)).rejects.toMatchObject({ code: 'too_many_entries' });
});

test('returns null for a ZIP that is cut at any length', async () => {
  const zip = await buildZip([FILE], { zip64: true });

  await fc.assert(
    fc.asyncProperty(fc.nat(zip.length - 1), async (length) => {
      expect(await readRecords(zip.subarray(0, length))).toBeNull();
    }),
    { seed: 1 },
  );
});
