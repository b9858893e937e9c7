import { ByteCursor, concatBytes, hasSignature } from '../binary/bytes.ts';
import { FIELD_TYPES, encodeIfd, findEntry, getIfdLength, isValueOffset, parseIfd, setEntry } from './tiff.ts';

const HEADER = 'Apple iOS\0\0\x01MM';
const CONTENT_IDENTIFIER_TAG = 17;
const EMPTY_MAKER_NOTE = concatBytes([HEADER, new Uint8Array(getIfdLength(0))]);

export function readMakerNoteIdentifier(makerNote: Uint8Array): string | null {
  if (!hasSignature(makerNote, HEADER)) return null;
  const entry = findEntry(parseIfd(makerNote, HEADER.length, 'big'), CONTENT_IDENTIFIER_TAG);
  if (entry === undefined || !isValueOffset(entry)) return null;
  return new TextDecoder().decode(new ByteCursor(makerNote, entry.value).readBytes(entry.count - 1));
}

/** Keeps the other tags of an Apple MakerNote, which hold the HDR headroom. Replaces that of another vendor. */
export function writeMakerNoteIdentifier(makerNote: Uint8Array | null, identifier: string): Uint8Array {
  const original = makerNote && hasSignature(makerNote, HEADER) ? makerNote : EMPTY_MAKER_NOTE;
  const ifd = parseIfd(original, HEADER.length, 'big');
  const values = original.subarray(HEADER.length + getIfdLength(ifd.entries.length));
  const keptEntries = ifd.entries.filter(({ tag }) => tag !== CONTENT_IDENTIFIER_TAG);
  // Value offsets count from the start of the MakerNote.
  const growth = getIfdLength(keptEntries.length + 1) - getIfdLength(ifd.entries.length);
  const entries = keptEntries.map((entry) =>
    isValueOffset(entry) ? { ...entry, value: entry.value + growth } : entry,
  );
  const updatedIfd = setEntry(
    { ...ifd, entries },
    {
      tag: CONTENT_IDENTIFIER_TAG,
      type: FIELD_TYPES.ascii,
      count: identifier.length + 1,
      value: original.length + growth,
    },
  );
  return concatBytes([HEADER, encodeIfd(updatedIfd), values, `${identifier}\0`]);
}
