import { PRIVATE_ROOT, type FileLocation, type FileSystemAdapter } from '../../adapters/file-system.ts';
import type { Item } from '../item.ts';

const PARTIAL_PATH = 'partial';

export function getPartialDirectory(transferId: string): FileLocation {
  return { root: PRIVATE_ROOT, path: `${PARTIAL_PATH}/${transferId}` };
}

/** No part of the path comes from the peer. */
export function getPartialLocation(transferId: string, item: Item): FileLocation {
  return { root: PRIVATE_ROOT, path: `${PARTIAL_PATH}/${transferId}/${item.index}` };
}

export async function deleteOrphanedPartialData(
  fileSystem: FileSystemAdapter,
  retainedIds: ReadonlySet<string>,
): Promise<void> {
  for (const { name } of await fileSystem.listDirectory({ root: PRIVATE_ROOT, path: PARTIAL_PATH })) {
    if (!retainedIds.has(name)) await fileSystem.deleteLocation(getPartialDirectory(name));
  }
}

/** Reads chunk `index` of the item from `location`. Rejects when the file is longer than the item. */
export async function readStoredChunk(
  fileSystem: FileSystemAdapter,
  location: FileLocation,
  item: Item,
  index: number,
): Promise<Uint8Array> {
  const { offset, length } = item.chunks.getChunkRange(index);
  const reader = await fileSystem.openReader(location);
  try {
    if (reader.size > item.size) throw new Error(`file size ${reader.size} exceeds item size ${item.size}`);
    return await reader.read(offset, length);
  } finally {
    await reader.close();
  }
}
