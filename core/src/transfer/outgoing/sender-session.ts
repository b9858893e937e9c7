import { mapBatches } from '../../concurrency/batches.ts';
import { TaskGroup } from '../../concurrency/task-group.ts';
import type { EngineContext } from '../../engine/context.ts';
import { createUnexpectedMessageError } from '../../protocol/errors.ts';
import type { FrameConnection } from '../../protocol/frame-connection.ts';
import type { Message, MessageOf } from '../../protocol/messages.ts';
import { createPauseMessage, DECLINE_ERRORS } from '../control-messages.ts';
import { toItemRecord } from '../item.ts';
import type { OpenTransfer } from '../open-transfer.ts';
import type { TransferStore } from '../transfer-store.ts';
import type { PauseReason } from '../types.ts';
import { createHashCacheStatements } from './hash-cache.ts';
import { readAnswer, sendOffer } from './negotiate-offer.ts';
import { SendPipeline } from './send-pipeline.ts';

/** The sender's side of one connection. */
export class SenderSession {
  private readonly context: EngineContext;
  private readonly store: TransferStore;
  private readonly transfer: OpenTransfer;
  private readonly connection: FrameConnection;
  private readonly pipeline: SendPipeline;
  private readonly saves: TaskGroup;
  private isAccepted = false;

  constructor(context: EngineContext, store: TransferStore, transfer: OpenTransfer, connection: FrameConnection) {
    this.context = context;
    this.store = store;
    this.transfer = transfer;
    this.connection = connection;
    this.pipeline = new SendPipeline(context, transfer, connection);
    this.saves = new TaskGroup(context.onError);
  }

  /** Resolves when the transfer has finished, and rejects when the connection ends before that. */
  async run(): Promise<void> {
    const { transfer, connection } = this;
    try {
      if (transfer.record.acceptedAt === null) transfer.setConnected(true);
      await sendOffer(transfer, connection);
      const answer = await readAnswer(transfer, connection);
      if (answer.type === 'accept') await this.sendItems(answer);
      else if (answer.type === 'decline') transfer.finishAs('declined', DECLINE_ERRORS[answer.reason]);
      else transfer.finishAs('canceled', 'canceled_by_peer');
      connection.closeWithMessage({ type: 'done' });
    } catch (error) {
      connection.closeWithError(error);
      throw error;
    } finally {
      await this.pipeline.stop();
      this.saveProgress();
      await this.saves.waitUntilIdle();
    }
  }

  /** Applies and announces this side's pause flag. Before `accept`, the offer carries it. */
  applyLocalPause(): void {
    if (!this.isAccepted) return;
    this.connection.sendMessage(createPauseMessage(this.transfer.record.localPauseReason));
    this.updateChunkFlow();
  }

  private async sendItems(accept: MessageOf<'accept'>): Promise<void> {
    const { transfer, connection } = this;
    this.isAccepted = true;
    transfer.setAccepted(accept.isPaused ? (accept.pauseReason ?? 'user') : null);
    this.applyLocalPause();
    connection.onTraffic = (byteCount) => transfer.addTraffic(byteCount);
    this.pipeline.start();
    this.saves.addTask(this.store.saveTransfer(transfer.record));
    const timer = setInterval(() => this.saveProgress(), this.context.timing.checkpointIntervalMs);
    try {
      transfer.finishIfAllItemsFinished();
      while (!transfer.isFinished) this.handleMessage((await connection.readFrame()).message);
    } finally {
      clearInterval(timer);
    }
  }

  private handleMessage(message: Message): void {
    switch (message.type) {
      case 'ack':
        return this.pipeline.handleAck(message);
      case 'item_result':
        this.pipeline.handleResult(message);
        return this.transfer.finishIfAllItemsFinished();
      case 'pause':
        return this.applyPeerPause(message.reason);
      case 'resume':
        return this.applyPeerPause(null);
      case 'cancel':
        return this.transfer.finishAs('canceled', 'canceled_by_peer');
      default:
        throw createUnexpectedMessageError(message.type, 'from a receiver after accept');
    }
  }

  private applyPeerPause(peerPauseReason: PauseReason | null): void {
    this.transfer.setPauseReasons({ peerPauseReason });
    this.updateChunkFlow();
    // A receiver with a full disk has dropped chunks, and only a new `accept` can tell which.
    if (peerPauseReason === 'not_enough_space') this.connection.close();
  }

  private updateChunkFlow(): void {
    this.connection.setChunksPaused(this.transfer.record.state === 'paused');
  }

  /** Progress is for display after a restart; the receiver's `accept` is what a resume relies on. */
  private saveProgress(): void {
    const { transfer, store } = this;
    this.saves.addTask(
      mapBatches(transfer.takeUnsavedItems(), (items) =>
        store.saveTransfer(transfer.record, items.map(toItemRecord), createHashCacheStatements(items)),
      ),
    );
  }
}
