import { mapInBatches, yieldToEventLoop } from '../../concurrency/batches.ts';
import { ChunkBitmap } from '../../protocol/chunk-bitmap.ts';
import { ConnectionError, createUnexpectedMessageError } from '../../protocol/errors.ts';
import type { FrameConnection } from '../../protocol/frame-connection.ts';
import type { MessageOf } from '../../protocol/messages.ts';
import { checkItemSize, createOfferMessages } from '../../protocol/offer.ts';
import type { Item } from '../item.ts';
import type { OpenTransfer } from '../open-transfer.ts';
import { applyFinalResult } from './send-pipeline.ts';

/** What the receiver reported about the items before its last `accept` frame. */
interface ReceiverState {
  finishedItems: Set<Item>;
  bitmaps: Map<Item, string>;
  exactSizes: Map<Item, number>;
}

export async function sendOffer({ record, items }: OpenTransfer, connection: FrameConnection): Promise<void> {
  const messages = createOfferMessages({
    transferId: record.protocolId,
    attempt: record.attempt,
    chunkSize: record.chunkSize,
    items: items.map((item) => item.offered),
    emptyDirectories: record.emptyDirectories,
    text: record.text,
    isPaused: record.localPauseReason !== null,
  });
  for (const message of messages) {
    connection.sendMessage(message);
    if (message.hasMore) await yieldToEventLoop();
  }
}

/** Resolves with the receiver's answer. An `accept` has replaced the state of every item by then. */
export async function readAnswer(
  transfer: OpenTransfer,
  connection: FrameConnection,
): Promise<MessageOf<'accept' | 'decline' | 'cancel'>> {
  const state: ReceiverState = { finishedItems: new Set(), bitmaps: new Map(), exactSizes: new Map() };
  for (;;) {
    const { message } = await connection.readFrame();
    if (message.type === 'decline' || message.type === 'cancel') return message;
    if (message.type === 'item_result' && message.status !== 'retry') {
      const item = transfer.getItem(message.itemId);
      state.finishedItems.add(item);
      if (item.state !== 'done' || message.status !== 'verified') applyFinalResult(transfer, item, message);
      continue;
    }
    if (message.type === 'pause') {
      if (transfer.record.acceptedAt !== null) transfer.setPauseReasons({ peerPauseReason: message.reason });
      throw new ConnectionError(`receiver paused with reason ${message.reason} in place of accept`);
    }
    if (message.type !== 'accept') throw createUnexpectedMessageError(message.type, 'before accept');
    for (const [itemId, bitmap] of Object.entries(message.have)) state.bitmaps.set(transfer.getItem(itemId), bitmap);
    for (const [itemId, size] of Object.entries(message.sizes)) state.exactSizes.set(transfer.getItem(itemId), size);
    if (message.hasMore) continue;
    await mapInBatches(transfer.items, (item) => adoptReceiverState(transfer, item, state));
    return message;
  }
}

function adoptReceiverState(transfer: OpenTransfer, item: Item, state: ReceiverState): void {
  if (state.finishedItems.has(item)) return;
  const { offered } = item;
  const bitmap = state.bitmaps.get(item) ?? '';
  const isUnchanged = item.state === 'pending' && !offered.isSizeEstimated && bitmap === item.chunks.toBase64();
  if (isUnchanged) return;
  const exactSize = offered.isSizeEstimated ? state.exactSizes.get(item) : offered.size;
  const size = exactSize ?? offered.size;
  checkItemSize(size, transfer.record.chunkSize);
  const chunks = ChunkBitmap.fromBase64(bitmap, size, transfer.record.chunkSize);
  transfer.updateItem(item, { state: 'pending', error: null, size, isSizeExact: exactSize !== undefined, chunks });
}
