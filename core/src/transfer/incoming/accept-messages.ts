import type { MessageOf } from '../../protocol/messages.ts';
import { splitIntoPages } from '../../protocol/pages.ts';
import { isItemFinished, type Item } from '../item.ts';
import type { OpenTransfer } from '../open-transfer.ts';

/** Covers an item's ID in both maps, and its size. */
const ITEM_OVERHEAD_BYTES = 128;
const CHUNKS_PER_BASE64_CHARACTER = 6;

/** An item that is not finished is requested again. */
export function createResultMessage({ offered, state, error }: Item): MessageOf<'item_result'> {
  const status = state === 'done' ? 'verified' : state === 'failed' ? 'failed' : 'retry';
  return { type: 'item_result', itemId: offered.id, status, reason: error ?? undefined };
}

export function createAcceptMessages({ record, items }: OpenTransfer): MessageOf<'accept'>[] {
  const startedItems = items.filter((item) => !isItemFinished(item) && (hasChunks(item) || hasCorrectedSize(item)));
  const pages = splitIntoPages(
    startedItems,
    (item) => ITEM_OVERHEAD_BYTES + item.chunks.chunkCount / CHUNKS_PER_BASE64_CHARACTER,
  );
  return pages.map((page, index) => ({
    type: 'accept',
    transferId: record.protocolId,
    have: Object.fromEntries(page.filter(hasChunks).map((item) => [item.offered.id, item.chunks.toBase64()])),
    sizes: Object.fromEntries(page.filter(hasCorrectedSize).map((item) => [item.offered.id, item.size])),
    isPaused: record.localPauseReason !== null,
    pauseReason: record.localPauseReason ?? undefined,
    hasMore: index < pages.length - 1,
  }));
}

function hasChunks(item: Item): boolean {
  return item.chunks.heldBytes > 0;
}

function hasCorrectedSize(item: Item): boolean {
  return item.offered.isSizeEstimated && item.isSizeExact;
}
