import { expect, test } from 'vitest';
import { MediaFormatError, concatBytes, encodeUint, hasSignature } from '../binary/bytes.ts';
import { CONTENT_IDENTIFIER } from '../testing/index.ts';
import { writeMakerNoteIdentifier } from './apple-maker-note.ts';
import { readExifIdentifier, writeExifIdentifier } from './exif.ts';
import { encodeIfd, findEntry, parseIfd, parseTiff } from './tiff.ts';

const ORIENTATION = { tag: 0x0112, type: 3, count: 1, value: 6 };
const BLOCK_BYTES = 1000;

/** Has an orientation, a vendor MakerNote and a thumbnail. */
function createExif(byteOrder, thumbnailLength = 500) {
  const bytes = new Uint8Array(BLOCK_BYTES);
  const writeIfd = (offset, entries, nextIfdOffset = 0) =>
    bytes.set(encodeIfd({ offset, byteOrder, entries, nextIfdOffset }), offset);
  const createLongEntry = (tag, value) => ({ tag, type: 4, count: 1, value });
  bytes.set(concatBytes([byteOrder === 'big' ? 'MM\0*' : 'II*\0', encodeUint(8, 4, byteOrder)]));
  writeIfd(8, [ORIENTATION, createLongEntry(0x8769, 100)], 200);
  writeIfd(100, [{ tag: 0x927c, type: 7, count: 50, value: 300 }]);
  writeIfd(200, [createLongEntry(0x0201, 400), createLongEntry(0x0202, thumbnailLength)]);
  return bytes;
}

test.each(['big', 'little'])('replaces a vendor MakerNote in %s-endian Exif', (byteOrder) => {
  const exif = writeExifIdentifier(createExif(byteOrder), CONTENT_IDENTIFIER, Infinity);

  expect(readExifIdentifier(exif)).toBe(CONTENT_IDENTIFIER);
});

test('keeps the orientation and the thumbnail', () => {
  const exif = writeExifIdentifier(createExif('little'), CONTENT_IDENTIFIER, Infinity);

  expect(parseTiff(exif)).toMatchObject({ entries: expect.arrayContaining([ORIENTATION]), nextIfdOffset: 200 });
});

test('takes the space of the thumbnail when the block cannot grow', () => {
  const exif = writeExifIdentifier(createExif('big'), CONTENT_IDENTIFIER, BLOCK_BYTES);

  expect([exif.length, parseTiff(exif).nextIfdOffset, readExifIdentifier(exif)]).toEqual([
    BLOCK_BYTES,
    0,
    CONTENT_IDENTIFIER,
  ]);
});

test('refuses a full block whose thumbnail is too small', () => {
  expect(() => writeExifIdentifier(createExif('big', 10), CONTENT_IDENTIFIER, BLOCK_BYTES)).toThrow(MediaFormatError);
});

test('keeps the other values of an Apple MakerNote', () => {
  const entries = [{ tag: 33, type: 10, count: 1, value: 32 }];
  const ifd = encodeIfd({ offset: 14, byteOrder: 'big', entries, nextIfdOffset: 0 });

  const makerNote = writeMakerNoteIdentifier(concatBytes(['Apple iOS\0\0\x01MM', ifd, 'headroom']), CONTENT_IDENTIFIER);

  expect(hasSignature(makerNote, 'headroom', findEntry(parseIfd(makerNote, 14, 'big'), 33)!.value)).toBe(true);
});
