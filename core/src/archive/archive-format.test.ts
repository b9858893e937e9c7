import { packTar } from 'modern-tar';
import { gzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { detectFormat, isArchiveName } from './archive-format.ts';

test.each(['a.zip', 'A.RAR', 'a.7z', 'a.tar.xz', 'a.tgz', 'a.r00', 'a.z01', 'a.7z.002', 'a.7z (2).001', 'a.cab'])(
  'treats %s as an archive name',
  (name) => expect(isArchiveName(name)).toBe(true),
);

test.each(['a.docx', 'a.apk', 'zip', 'a.zip.txt', 'scan.001'])('does not treat %s as an archive name', (name) => {
  expect(isArchiveName(name)).toBe(false);
});

test.each([
  ['zip', '504b0304'],
  ['rar4', '526172211a0700'],
  ['rar5', '526172211a070100'],
  ['7z', '377abcaf271c'],
  ['tar.gz', gzipSync('').toString('hex')],
  ['tar.bz2', '425a6839'],
  ['tar.xz', 'fd377a585a00'],
  [null, '25504446'],
  [null, '00'.repeat(512)],
])('detects the format %s from its signature', (expectedFormat, hex) => {
  expect(detectFormat(Buffer.from(hex, 'hex'))).toBe(expectedFormat);
});

test('detects a tar whose first name starts with another signature', async () => {
  expect(detectFormat(await packTar([{ header: { name: 'BZh.txt', size: 0 } }]))).toBe('tar');
});
