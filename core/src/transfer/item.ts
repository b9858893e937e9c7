import type { FileLocation, FileSystemAdapter } from '../adapters/file-system.ts';
import { ChunkBitmap } from '../protocol/chunk-bitmap.ts';
import type { OfferItem } from '../protocol/messages.ts';
import { getMimeType } from '../storage/media-types.ts';
import type { TransferRecord } from './transfer-record.ts';
import type { ItemErrorCode, ItemState, TransferItem } from './types.ts';

/** One file of an open transfer. */
export interface Item {
  /** Position in the offer. */
  readonly index: number;
  readonly offered: OfferItem;
  /** The offered estimate until `isSizeExact` is true. */
  size: number;
  isSizeExact: boolean;
  state: ItemState;
  error: ItemErrorCode | null;
  /** Set when the sender has read the whole source, or the receiver has verified the whole file. */
  sha256: string | null;
  chunks: ChunkBitmap;
  /** Outgoing only. */
  readonly sourceUri: string | null;
  /** Incoming only: the final location, which is committed before the file moves there. */
  location: FileLocation | null;
  /** Incoming only: a file from an earlier transfer that stands in for the chunks until it is rehashed. */
  existingLocation: FileLocation | null;
  /** Incoming only: true once a hash mismatch has used the item's one re-request. */
  hasMismatched: boolean;
}

/** The stored form of an item's progress. */
export type ItemRecord = Omit<Item, 'offered' | 'sourceUri' | 'chunks'> & { chunks: string };

export function createItem(offered: OfferItem, index: number, chunkSize: number, sourceUri: string | null): Item {
  return {
    index,
    offered,
    size: offered.size,
    isSizeExact: !offered.isSizeEstimated,
    state: 'pending',
    error: null,
    sha256: null,
    chunks: new ChunkBitmap(offered.size, chunkSize),
    sourceUri,
    location: null,
    existingLocation: null,
    hasMismatched: false,
  };
}

export function isItemFinished(item: Item): boolean {
  return item.state === 'done' || item.state === 'failed';
}

export function getItemDoneBytes(item: Item): number {
  if (item.state === 'failed') return 0;
  return item.state === 'done' ? item.size : item.chunks.heldBytes;
}

export function toItemRecord(item: Item): ItemRecord {
  const { index, size, isSizeExact, state, error, sha256, location, existingLocation, hasMismatched } = item;
  const chunks = item.chunks.toBase64();
  return { index, size, isSizeExact, state, error, sha256, location, existingLocation, hasMismatched, chunks };
}

export function restoreItem(item: Item, record: ItemRecord, chunkSize: number): Item {
  return { ...item, ...record, chunks: ChunkBitmap.fromBase64(record.chunks, record.size, chunkSize) };
}

export function toTransferItem(item: Item, transfer: TransferRecord, fileSystem: FileSystemAdapter): TransferItem {
  const { offered } = item;
  return {
    id: offered.id,
    transferId: transfer.id,
    name: offered.name,
    directoryPath: offered.directoryPath,
    mime: getMimeType(offered.name, offered.mime),
    size: item.size,
    modifiedAt: offered.modifiedAt,
    sha256: item.sha256,
    chunkSize: transfer.chunkSize,
    chunksDone: item.chunks.toBase64(),
    doneBytes: getItemDoneBytes(item),
    kind: offered.kind,
    pairKey: offered.pairKey,
    localUri: item.state === 'done' && item.location ? fileSystem.getUri(item.location) : item.sourceUri,
    state: item.state,
    error: item.error,
  };
}
