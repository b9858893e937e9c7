import { ByteCursor, MediaFormatError, concatBytes, encodeUint, hasSignature, readUint } from '../binary/bytes.ts';
import type { ByteOrder } from '../binary/bytes.ts';

export interface IfdEntry {
  tag: number;
  type: number;
  count: number;
  /** The value itself when it fits in 4 bytes, and its offset otherwise. */
  value: number;
}

/** A TIFF image file directory. */
export interface Ifd {
  offset: number;
  byteOrder: ByteOrder;
  entries: IfdEntry[];
  nextIfdOffset: number;
}

export const FIELD_TYPES = { ascii: 2, long: 4, undefined: 7 } as const;
export const FIRST_IFD_POINTER_OFFSET = 4;
/** Bytes per value, indexed by field type. */
const VALUE_BYTES = [0, 1, 1, 2, 4, 8, 1, 1, 2, 4, 8, 4, 8, 4, 0, 0, 8, 8, 8];

/** Returns the first directory. */
export function parseTiff(bytes: Uint8Array): Ifd {
  if (!hasSignature(bytes, 'MM\0*') && !hasSignature(bytes, 'II*\0')) {
    throw new MediaFormatError('bytes have no TIFF header');
  }
  const byteOrder = hasSignature(bytes, 'MM') ? 'big' : 'little';
  return parseIfd(bytes, readUint(bytes, FIRST_IFD_POINTER_OFFSET, 4, byteOrder), byteOrder);
}

export function parseIfd(bytes: Uint8Array, offset: number, byteOrder: ByteOrder): Ifd {
  const cursor = new ByteCursor(bytes, offset, byteOrder);
  const entries = Array.from({ length: cursor.readUint(2) }, () => ({
    tag: cursor.readUint(2),
    type: cursor.readUint(2),
    count: cursor.readUint(4),
    value: cursor.readUint(4),
  }));
  return { offset, byteOrder, entries, nextIfdOffset: cursor.readUint(4) };
}

export function encodeIfd({ entries, byteOrder, nextIfdOffset }: Ifd): Uint8Array {
  const fields = entries.flatMap(({ tag, type, count, value }) => [
    encodeUint(tag, 2, byteOrder),
    encodeUint(type, 2, byteOrder),
    encodeUint(count, 4, byteOrder),
    encodeUint(value, 4, byteOrder),
  ]);
  return concatBytes([encodeUint(entries.length, 2, byteOrder), ...fields, encodeUint(nextIfdOffset, 4, byteOrder)]);
}

export function getIfdLength(entryCount: number): number {
  return 2 + 12 * entryCount + 4;
}

export function findEntry(ifd: Ifd, tag: number): IfdEntry | undefined {
  return ifd.entries.find((entry) => entry.tag === tag);
}

/** Returns a copy of `ifd` in which `entry` is the only one with its tag. */
export function setEntry(ifd: Ifd, entry: IfdEntry): Ifd {
  const entries = [...ifd.entries.filter(({ tag }) => tag !== entry.tag), entry];
  return { ...ifd, entries: entries.sort((first, second) => first.tag - second.tag) };
}

export function isValueOffset({ type, count }: IfdEntry): boolean {
  return (VALUE_BYTES[type] ?? 0) * count > 4;
}
