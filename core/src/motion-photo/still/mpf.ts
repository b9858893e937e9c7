import { readMetadata } from '../binary/byte-source.ts';
import type { ByteRange, ByteSource } from '../binary/byte-source.ts';
import { encodeUint, readUint } from '../binary/bytes.ts';
import { findEntry, parseTiff } from './tiff.ts';

const MP_ENTRY_TAG = 0xb002;
const MP_ENTRY_BYTES = 16;
const SIZE_FIELD_OFFSET = 4;
const OFFSET_FIELD_OFFSET = 8;

/**
 * Returns the Multi-Picture Format index at `range`, which locates the gain map, corrected for `growth` bytes added to
 * the primary image at `editOffset`. The offsets of the other images count from the index, so only a later edit moves them.
 */
export async function updateMpfIndex(
  source: ByteSource,
  range: ByteRange,
  editOffset: number,
  growth: number,
): Promise<Uint8Array> {
  const bytes = new Uint8Array(await readMetadata(source, range.offset, range.length));
  const directory = parseTiff(bytes);
  const table = findEntry(directory, MP_ENTRY_TAG);
  if (table === undefined) return bytes;

  const addGrowth = (offset: number): void =>
    bytes.set(encodeUint(readUint(bytes, offset, 4, directory.byteOrder) + growth, 4, directory.byteOrder), offset);
  const tableOffset = table.value;
  addGrowth(tableOffset + SIZE_FIELD_OFFSET);
  if (editOffset > range.offset) {
    for (let offset = MP_ENTRY_BYTES; offset < table.count; offset += MP_ENTRY_BYTES) {
      addGrowth(tableOffset + offset + OFFSET_FIELD_OFFSET);
    }
  }
  return bytes;
}
