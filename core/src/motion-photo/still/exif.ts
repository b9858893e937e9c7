import { MediaFormatError, concatBytes, encodeUint, encodeUint32s } from '../binary/bytes.ts';
import { readMakerNoteIdentifier, writeMakerNoteIdentifier } from './apple-maker-note.ts';
import {
  FIELD_TYPES,
  FIRST_IFD_POINTER_OFFSET,
  encodeIfd,
  findEntry,
  getIfdLength,
  parseIfd,
  parseTiff,
  setEntry,
} from './tiff.ts';
import type { Ifd } from './tiff.ts';

const TAGS = { thumbnailOffset: 0x0201, thumbnailLength: 0x0202, exifIfd: 0x8769, makerNote: 0x927c } as const;
const EMPTY_TIFF = concatBytes(['MM\0*', encodeUint32s(8), new Uint8Array(getIfdLength(0))]);

function parseExif(tiff: Uint8Array): { rootIfd: Ifd; exifIfd: Ifd; makerNote: Uint8Array | null } {
  const rootIfd = parseTiff(tiff);
  const { byteOrder } = rootIfd;
  const pointer = findEntry(rootIfd, TAGS.exifIfd);
  const exifIfd = pointer
    ? parseIfd(tiff, pointer.value, byteOrder)
    : { offset: 0, byteOrder, entries: [], nextIfdOffset: 0 };
  const entry = findEntry(exifIfd, TAGS.makerNote);
  // An editor can leave a MakerNote entry that points outside the block.
  const makerNote = entry ? tiff.subarray(entry.value, entry.value + entry.count) : null;
  return { rootIfd, exifIfd, makerNote };
}

export function readExifIdentifier(tiff: Uint8Array | null): string | null {
  const makerNote = tiff && parseExif(tiff).makerNote;
  return makerNote && readMakerNoteIdentifier(makerNote);
}

/**
 * Appends a MakerNote with `identifier` and new copies of the directories that lead to it. No existing value moves, so
 * every other offset stays valid. When the result would exceed `maxBytes`, the additions overwrite the Exif thumbnail.
 */
export function writeExifIdentifier(original: Uint8Array | null, identifier: string, maxBytes: number): Uint8Array {
  const tiff = original ?? EMPTY_TIFF;
  const { rootIfd, exifIfd, makerNote: originalMakerNote } = parseExif(tiff);
  const makerNote = writeMakerNoteIdentifier(originalMakerNote, identifier);
  const rootIfdLength = getIfdLength(rootIfd.entries.length + 1);
  const exifIfdLength = getIfdLength(exifIfd.entries.length + 1);
  const addedLength = rootIfdLength + exifIfdLength + makerNote.length;

  const canAppend = alignOffset(tiff.length) + addedLength <= maxBytes;
  const addedOffset = alignOffset(canAppend ? tiff.length : findThumbnailOffset(tiff, rootIfd, addedLength + 1));
  const rootIfdOffset = findEntry(rootIfd, TAGS.exifIfd) ? rootIfd.offset : addedOffset;
  const exifIfdOffset = addedOffset + rootIfdLength;
  const makerNoteOffset = exifIfdOffset + exifIfdLength;
  const pointerEntry = { tag: TAGS.exifIfd, type: FIELD_TYPES.long, count: 1, value: exifIfdOffset };
  const makerNoteEntry = {
    tag: TAGS.makerNote,
    type: FIELD_TYPES.undefined,
    count: makerNote.length,
    value: makerNoteOffset,
  };
  const nextIfdOffset = canAppend ? rootIfd.nextIfdOffset : 0;

  const result = new Uint8Array(Math.max(tiff.length, addedOffset + addedLength));
  result.set(tiff);
  result.set(encodeUint(rootIfdOffset, 4, rootIfd.byteOrder), FIRST_IFD_POINTER_OFFSET);
  result.set(encodeIfd(setEntry({ ...rootIfd, nextIfdOffset }, pointerEntry)), rootIfdOffset);
  result.set(encodeIfd(setEntry(exifIfd, makerNoteEntry)), exifIfdOffset);
  result.set(makerNote, makerNoteOffset);
  return result;
}

/** TIFF structures start at even offsets. */
function alignOffset(offset: number): number {
  return offset + (offset % 2);
}

function findThumbnailOffset(tiff: Uint8Array, rootIfd: Ifd, minLength: number): number {
  if (rootIfd.nextIfdOffset !== 0) {
    const thumbnailIfd = parseIfd(tiff, rootIfd.nextIfdOffset, rootIfd.byteOrder);
    const offset = findEntry(thumbnailIfd, TAGS.thumbnailOffset)?.value ?? 0;
    const length = findEntry(thumbnailIfd, TAGS.thumbnailLength)?.value ?? 0;
    if (offset > 0 && length >= minLength && offset + length <= tiff.length) return offset;
  }
  throw new MediaFormatError(`Exif block of ${tiff.length} bytes has no room for ${minLength} more`);
}
