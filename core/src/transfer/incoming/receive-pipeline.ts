import pLimit from 'p-limit';
import { Budget } from '../../concurrency/budget.ts';
import { TaskGroup } from '../../concurrency/task-group.ts';
import { getWritableBytes } from '../../inbox/output-layout.ts';
import { createUnexpectedMessageError, ProtocolError } from '../../protocol/errors.ts';
import type { Frame } from '../../protocol/frame-codec.ts';
import { MAX_ITEMS_AWAITING_RESULT, MAX_OPEN_FILES, MAX_UNACKNOWLEDGED_BYTES } from '../../protocol/limits.ts';
import type { Message, MessageOf } from '../../protocol/messages.ts';
import { checkItemSize } from '../../protocol/offer.ts';
import type { ItemErrorCode } from '../types.ts';
import { createResultMessage } from './accept-messages.ts';
import type { ItemCommitter } from './item-committer.ts';
import { isItemFailure } from './item-mover.ts';
import { ItemReceiver, type ReceiveScope } from './item-receiver.ts';

const MAX_CONCURRENT_READS = 4;

/** Takes each item from its chunks to its `item_result`, while the connection goes on to the next frames. */
export class ReceivePipeline {
  private readonly scope: ReceiveScope;
  private readonly committer: ItemCommitter;
  private readonly tasks: TaskGroup;
  private readonly bufferedBytes = new Budget(MAX_UNACKNOWLEDGED_BYTES);
  private readonly writeSlots = new Budget(MAX_OPEN_FILES - MAX_CONCURRENT_READS);
  /** The items that await a result, by ID. */
  private readonly receivers = new Map<string, ItemReceiver>();

  /** `onStorageError` receives the failures that concern more than one item, such as a full disk. */
  constructor(
    scope: Omit<ReceiveScope, 'limitReads'>,
    committer: ItemCommitter,
    onStorageError: (error: unknown) => Promise<void>,
  ) {
    this.scope = { ...scope, limitReads: pLimit(MAX_CONCURRENT_READS) };
    this.committer = committer;
    this.tasks = new TaskGroup(onStorageError);
  }

  /** Resolves once the chunk is queued for the disk. Awaiting it applies backpressure to the socket. */
  async handleChunk(message: MessageOf<'chunk'>, frame: Frame): Promise<void> {
    const receiver = this.findReceiver(message);
    if (!receiver) return;
    receiver.checkChunk(message.index, frame.payloadLength);
    await this.writeSlots.acquire(1);
    await this.bufferedBytes.acquire(frame.payloadLength);
    this.addItemTask(receiver, this.storeChunk(receiver, message, frame));
  }

  /** The offer's free-space check covered only the estimate, so an item that outgrows the disk fails here. */
  async handleSize(message: MessageOf<'item_size'>): Promise<void> {
    const { context, transfer } = this.scope;
    const { type, itemId, size } = message;
    const item = transfer.getItem(itemId);
    if (item.isSizeExact) throw createUnexpectedMessageError(type, `for itemId ${itemId}, whose size is exact`);
    checkItemSize(size, transfer.record.chunkSize);
    transfer.clearChunks(item, { size, isSizeExact: true });
    if (size <= item.offered.size || size <= (await getWritableBytes(context))) return;
    const receiver = this.findReceiver(message);
    if (receiver) this.tasks.addTask(this.finishItem(receiver, 'write_failed'));
  }

  handleDigest(message: MessageOf<'item_digest'>): void {
    const receiver = this.findReceiver(message);
    if (!receiver) return;
    receiver.expectedSha256 = message.sha256;
    this.addItemTask(receiver, this.verifyIfComplete(receiver));
  }

  handleSourceError(message: MessageOf<'item_error'>): void {
    const receiver = this.findReceiver(message);
    if (receiver) this.tasks.addTask(this.finishItem(receiver, message.reason));
  }

  /** Call after the connection has closed. Resolves once no write, read or commit is pending. */
  async waitUntilIdle(): Promise<void> {
    await this.tasks.waitUntilIdle();
    await Promise.all(Array.from(this.receivers.values(), (receiver) => receiver.waitUntilIdle()));
  }

  /** Returns null for an item whose outcome is settled: the sender's frames can cross its result. */
  private findReceiver({ type, itemId }: { type: Message['type']; itemId: string }): ItemReceiver | null {
    const existing = this.receivers.get(itemId);
    if (existing) return existing.isFinishing ? null : existing;
    const item = this.scope.transfer.getItem(itemId);
    if (item.state === 'failed') return null;
    if (item.state === 'done') throw createUnexpectedMessageError(type, `for the verified itemId ${itemId}`);
    if (!item.isSizeExact && type !== 'item_error') throw createUnexpectedMessageError(type, 'before item_size');
    if (this.receivers.size >= MAX_ITEMS_AWAITING_RESULT) {
      throw new ProtocolError('limit_exceeded', `more than ${MAX_ITEMS_AWAITING_RESULT} items await a result`);
    }
    const receiver = new ItemReceiver(this.scope, item);
    this.receivers.set(itemId, receiver);
    this.scope.transfer.updateItem(item, { state: 'active' });
    return receiver;
  }

  private addItemTask(receiver: ItemReceiver, task: Promise<void>): void {
    this.tasks.addTask(
      task.catch((error: unknown) => {
        if (!isItemFailure(error)) throw error;
        return this.finishItem(receiver, 'write_failed');
      }),
    );
  }

  private async storeChunk(receiver: ItemReceiver, { itemId, index }: MessageOf<'chunk'>, frame: Frame): Promise<void> {
    try {
      await receiver.storeChunk(index, frame.payload);
    } finally {
      this.bufferedBytes.release(frame.payloadLength);
      this.writeSlots.release(1);
    }
    this.scope.connection.sendMessage({ type: 'ack', itemId, index });
    // A separate task, so that the payload is not retained while the item waits for its commit.
    this.addItemTask(receiver, this.verifyIfComplete(receiver));
  }

  private async verifyIfComplete(receiver: ItemReceiver): Promise<void> {
    const { item, expectedSha256 } = receiver;
    if (receiver.isFinishing || expectedSha256 === null || !item.chunks.isFull) return;
    receiver.isFinishing = true;
    const sha256 = await receiver.computeSha256();
    if (sha256 === expectedSha256) {
      item.sha256 = sha256;
      return this.finishItem(receiver, null);
    }
    // A closed connection stops the read-back, which says nothing about the content.
    if (sha256 === null && this.scope.connection.isClosed) return;
    if (item.hasMismatched) return this.finishItem(receiver, 'hash_mismatch');
    await this.committer.commitMismatch(item);
    this.sendResult(receiver);
  }

  private async finishItem(receiver: ItemReceiver, error: ItemErrorCode | null): Promise<void> {
    receiver.isFinishing = true;
    await this.committer.commitOutcome(receiver.item, error);
    this.sendResult(receiver);
  }

  /** Sends at most one result, although several writes of one item can fail. */
  private sendResult({ item }: ItemReceiver): void {
    if (this.receivers.delete(item.offered.id)) this.scope.connection.sendMessage(createResultMessage(item));
  }
}
