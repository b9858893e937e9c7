import { Budget } from '../../concurrency/budget.ts';
import { TaskGroup } from '../../concurrency/task-group.ts';
import type { EngineContext } from '../../engine/context.ts';
import { ConnectionError, createUnexpectedMessageError } from '../../protocol/errors.ts';
import type { FrameConnection } from '../../protocol/frame-connection.ts';
import { MAX_ITEMS_AWAITING_RESULT, MAX_OPEN_FILES, MAX_UNACKNOWLEDGED_BYTES } from '../../protocol/limits.ts';
import type { MessageOf } from '../../protocol/messages.ts';
import { isItemFinished, type Item } from '../item.ts';
import type { OpenTransfer } from '../open-transfer.ts';
import { ItemSender, type SendScope } from './item-sender.ts';

/** The next source opens once the open ones have less than this left, so large files go one after another. */
const READ_AHEAD_BYTES = 8 * 1024 * 1024;

export function applyFinalResult(transfer: OpenTransfer, item: Item, result: MessageOf<'item_result'>): void {
  if (result.status === 'verified') transfer.updateItem(item, { state: 'done', error: null });
  else transfer.updateItem(item, { state: 'failed', error: result.reason ?? 'write_failed' });
}

/** Sends the unfinished items in offer order without waiting for results, within the protocol's limits. */
export class SendPipeline {
  private readonly scope: SendScope;
  private readonly resultSlots = new Budget(MAX_ITEMS_AWAITING_RESULT);
  private readonly fileSlots = new Budget(MAX_OPEN_FILES);
  private readonly readAhead = new Budget(READ_AHEAD_BYTES);
  /** The items that await a result. */
  private readonly senders = new Map<Item, ItemSender>();
  private readonly tasks: TaskGroup;

  constructor(context: EngineContext, transfer: OpenTransfer, connection: FrameConnection) {
    this.scope = { context, transfer, connection, window: new Budget(MAX_UNACKNOWLEDGED_BYTES) };
    this.tasks = new TaskGroup((error) => {
      if (!(error instanceof ConnectionError)) context.onError(error);
    });
  }

  start(): void {
    this.tasks.addTask(this.startItems(this.scope.transfer.items.filter((item) => !isItemFinished(item))));
  }

  /** Resolves once every source is closed. */
  stop(): Promise<void> {
    for (const budget of [this.resultSlots, this.fileSlots, this.readAhead, this.scope.window]) {
      budget.abort(new ConnectionError('connection is closed'));
    }
    for (const sender of this.senders.values()) sender.stop();
    return this.tasks.waitUntilIdle();
  }

  handleAck({ itemId, index }: MessageOf<'ack'>): void {
    // A write that was in flight when its item failed is acknowledged after the result.
    this.senders.get(this.scope.transfer.getItem(itemId))?.acknowledgeChunk(index);
  }

  handleResult(result: MessageOf<'item_result'>): void {
    const { transfer } = this.scope;
    const item = transfer.getItem(result.itemId);
    const sender = this.senders.get(item);
    if (!sender || (result.status !== 'failed' && !sender.hasSentDigest)) {
      throw createUnexpectedMessageError(result.type, `while itemId ${result.itemId} awaits none`);
    }
    sender.stop();
    this.senders.delete(item);
    this.resultSlots.release(1);
    if (result.status !== 'retry') return applyFinalResult(transfer, item, result);
    transfer.clearChunks(item);
    this.tasks.addTask(this.startItems([item]));
  }

  private async startItems(items: readonly Item[]): Promise<void> {
    for (const item of items) {
      await this.resultSlots.acquire(1);
      await this.fileSlots.acquire(1);
      await this.readAhead.acquire(item.size, 1);
      if (this.scope.connection.isClosed) return;
      this.tasks.addTask(this.sendItem(item));
    }
  }

  private async sendItem(item: Item): Promise<void> {
    const sender = new ItemSender(this.scope, item);
    this.senders.set(item, sender);
    this.scope.transfer.updateItem(item, { state: 'active' });
    let reservedBytes = item.size;
    await sender.sendItem((byteCount) => {
      const releasedBytes = Math.min(byteCount, reservedBytes);
      reservedBytes -= releasedBytes;
      this.readAhead.release(releasedBytes);
    });
    this.readAhead.release(reservedBytes);
    this.fileSlots.release(1);
  }
}
