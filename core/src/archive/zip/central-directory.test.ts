import { TextReader, Uint8ArrayWriter, ZipWriter } from '@zip.js/zip.js';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { readCentralDirectory } from './central-directory.ts';

async function buildOneEntryZip(options = {}) {
  const writer = new ZipWriter(new Uint8ArrayWriter(), options);
  await writer.add('a.txt', new TextReader('a'.repeat(100)));
  return Buffer.from(await writer.close());
}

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
  expect(await readRecords(await buildOneEntryZip(options))).toMatchObject([{ compressionMethod }]);
});

test.each([
  ['file', 0o100644, false],
  ['symbolic link', 0o120777, true],
])('recognizes a %s by its mode', async (_, unixMode, isLink) => {
  const zip = await buildOneEntryZip({ unixMode });

  expect(await readRecords(zip)).toMatchObject([{ isLink }]);
});

test.each([true, false])('reads the modification time when extendedTimestamp is %s', async (extendedTimestamp) => {
  const lastModDate = new Date(2024, 5, 14, 8, 15, 30);
  const zip = await buildOneEntryZip({ lastModDate, extendedTimestamp });

  expect(await readRecords(zip)).toMatchObject([{ modifiedAt: lastModDate.getTime() }]);
});

test('refuses a declared count above the limit without reading the records', async () => {
  const zip = await buildOneEntryZip();
  zip.writeUInt16LE(10_001, zip.length - 12);

  await expect(readRecords(zip)).rejects.toMatchObject({ code: 'too_many_entries' });
});

test('returns null for a ZIP that is cut at any length', async () => {
  const zip = await buildOneEntryZip({ zip64: true });

  await fc.assert(
    fc.asyncProperty(fc.nat(zip.length - 1), async (length) => {
      expect(await readRecords(zip.subarray(0, length))).toBeNull();
    }),
    { seed: 1 },
  );
});
