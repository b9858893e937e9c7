import type { FileReader, FileSystemAdapter } from '../../adapters/file-system.ts';
import type { ArchiveEntry, ArchiveSource } from '../archive-reader.ts';
import { MAX_ARCHIVE_ENTRIES } from '../entry-limit.ts';
import { isSymbolicLinkMode } from '../entry-rules.ts';
import { withFileReader } from '../with-file-reader.ts';

const BASE_HEADER_BYTES = 7;
const FILE_HEADER_BYTES = 36;
const BLOCK_TYPE = { main: 0x73, file: 0x74, end: 0x7b };
const FLAG = { splitBefore: 0x0001, encryptedHeaders: 0x0080, largeFile: 0x0100, hasData: 0x8000 };
const HOST_UNIX = 3;

/**
 * Marks the symbolic links of a RAR4 archive, which 7-Zip lists as regular files. With encrypted headers they stay
 * regular files whose content is the link's target.
 */
export async function markRar4Links(
  fileSystem: FileSystemAdapter,
  source: ArchiveSource,
  entries: ArchiveEntry[],
): Promise<ArchiveEntry[]> {
  const linkFlags: boolean[] = [];
  for (const { location } of source.volumes) {
    linkFlags.push(...(await withFileReader(fileSystem, location, readLinkFlags)));
  }
  return entries.map((entry) => (linkFlags[entry.index] ? { ...entry, type: 'link' } : entry));
}

/** Returns, for each file that starts in `volume`, whether it is a symbolic link. */
async function readLinkFlags(volume: FileReader): Promise<boolean[]> {
  const linkFlags: boolean[] = [];
  for (let offset = 0; offset < volume.size && linkFlags.length < MAX_ARCHIVE_ENTRIES;) {
    const bytes = new Uint8Array(FILE_HEADER_BYTES);
    bytes.set(await volume.read(offset, FILE_HEADER_BYTES));
    const header = new DataView(bytes.buffer);
    const blockType = header.getUint8(2);
    const flags = header.getUint16(3, true);
    const headerBytes = header.getUint16(5, true);
    const isEncrypted = blockType === BLOCK_TYPE.main && flags & FLAG.encryptedHeaders;
    if (isEncrypted || blockType === BLOCK_TYPE.end || headerBytes < BASE_HEADER_BYTES) break;

    offset += headerBytes + (flags & FLAG.hasData ? header.getUint32(7, true) : 0);
    if (blockType !== BLOCK_TYPE.file) continue;
    if (flags & FLAG.largeFile) offset += header.getUint32(32, true) * 2 ** 32;
    if (flags & FLAG.splitBefore) continue;
    linkFlags.push(header.getUint8(15) === HOST_UNIX && isSymbolicLinkMode(header.getUint32(28, true)));
  }
  return linkFlags;
}
