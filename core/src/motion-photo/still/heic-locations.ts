import { VERSION_AND_FLAGS_BYTES, createBox } from '../binary/boxes.ts';
import type { Box } from '../binary/boxes.ts';
import type { ByteRange } from '../binary/byte-source.ts';
import { ByteCursor, MediaFormatError, encodeUint, encodeUint32s, readUint } from '../binary/bytes.ts';

export const CONSTRUCTION_METHODS = { fileOffset: 0, idatOffset: 1 } as const;

export interface ItemLocation {
  itemId: number;
  constructionMethod: number;
  /** The offsets include the item's base offset. */
  extents: ByteRange[];
}

const MAX_EXTENT_COUNT = 256;
/** 4-byte offsets and lengths, and no base offset or extent index. */
const WRITTEN_FIELD_SIZES = 0x4400;

function getItemIdBytes(version: number): number {
  return version < 2 ? 2 : 4;
}

export function parseItemLocations(iloc: Box): ItemLocation[] {
  const version = readUint(iloc.payload, 0, 1);
  const cursor = new ByteCursor(iloc.payload, VERSION_AND_FLAGS_BYTES);
  const fieldSizes = cursor.readUint(2);
  const offsetBytes = fieldSizes >> 12;
  const lengthBytes = (fieldSizes >> 8) & 15;
  const baseOffsetBytes = (fieldSizes >> 4) & 15;
  const indexBytes = version === 0 ? 0 : fieldSizes & 15;
  if (lengthBytes === 0) throw new MediaFormatError('iloc has length_size 0');

  const locations: ItemLocation[] = [];
  const itemCount = cursor.readUint(getItemIdBytes(version));
  while (locations.length < itemCount) {
    const itemId = cursor.readUint(getItemIdBytes(version));
    const constructionMethod = version === 0 ? CONSTRUCTION_METHODS.fileOffset : cursor.readUint(2);
    const isExternal = cursor.readUint(2) !== 0;
    const baseOffset = cursor.readUint(baseOffsetBytes);
    const extentCount = cursor.readUint(2);
    if (isExternal || constructionMethod > CONSTRUCTION_METHODS.idatOffset || extentCount > MAX_EXTENT_COUNT) {
      throw new MediaFormatError(`iloc has an unsupported location for itemId ${itemId}`);
    }
    const extents = Array.from({ length: extentCount }, () => {
      cursor.readBytes(indexBytes);
      return { offset: baseOffset + cursor.readUint(offsetBytes), length: cursor.readUint(lengthBytes) };
    });
    locations.push({ itemId, constructionMethod, extents });
  }
  return locations;
}

/** The length of the result does not depend on the offsets in `locations`. */
export function replaceItemLocations(iloc: Box, locations: readonly ItemLocation[]): Box {
  const version = readUint(iloc.payload, 0, 1);
  const fields = locations.flatMap(({ itemId, constructionMethod, extents }) => [
    encodeUint(itemId, getItemIdBytes(version)),
    encodeUint(constructionMethod, version === 0 ? 0 : 2),
    encodeUint(0, 2),
    encodeUint(extents.length, 2),
    ...extents.map(({ offset, length }) => encodeUint32s(offset, length)),
  ]);
  return createBox('iloc', [
    iloc.payload.subarray(0, VERSION_AND_FLAGS_BYTES),
    encodeUint(WRITTEN_FIELD_SIZES, 2),
    encodeUint(locations.length, getItemIdBytes(version)),
    ...fields,
  ]);
}
