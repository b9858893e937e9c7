import { mapInBatches } from '../../concurrency/batches.ts';
import { createUnexpectedMessageError } from '../../protocol/errors.ts';
import type { Frame } from '../../protocol/frame-codec.ts';
import { createPauseMessage } from '../control-messages.ts';
import { isItemFinished } from '../item.ts';
import { createAcceptMessages, createResultMessage } from './accept-messages.ts';
import type { ItemCommitter } from './item-committer.ts';
import type { ReceiveScope } from './item-receiver.ts';
import { ReceivePipeline } from './receive-pipeline.ts';

/** On a fast link, the timer alone would leave hundreds of megabytes for the last fsync. */
const CHECKPOINT_BYTES = 32 * 1024 * 1024;

type SessionScope = Omit<ReceiveScope, 'limitReads'>;

/** The receiver's side of one connection, from `accept` on. */
export class ReceiverSession {
  private readonly scope: SessionScope;
  private readonly pipeline: ReceivePipeline;
  private readonly saveCheckpoint: () => Promise<void>;
  private hasSentAccept = false;
  private unflushedBytes = 0;

  constructor(scope: SessionScope, committer: ItemCommitter, onStorageError: (error: unknown) => Promise<void>) {
    this.scope = scope;
    this.pipeline = new ReceivePipeline(scope, committer, onStorageError);
    this.saveCheckpoint = () => committer.saveCheckpoint().catch(onStorageError);
  }

  /** Settles once the connection is closed and everything that it delivered is stored. */
  async run(isPeerPaused: boolean): Promise<void> {
    const { context, connection } = this.scope;
    const checkpointTimer = setInterval(() => void this.saveCheckpoint(), context.timing.checkpointIntervalMs);
    try {
      await this.sendAccept(isPeerPaused);
      while (!connection.isClosed) await this.handleFrame(await connection.readFrame());
    } catch (error) {
      connection.closeWithError(error);
      throw error;
    } finally {
      clearInterval(checkpointTimer);
      await this.pipeline.waitUntilIdle();
      await this.saveCheckpoint();
    }
  }

  /** Before `accept` there is nothing to send, because `accept` carries the flag. */
  announceLocalPause(): void {
    const { transfer, connection } = this.scope;
    if (this.hasSentAccept) connection.sendMessage(createPauseMessage(transfer.record.localPauseReason));
  }

  /** The results come first, so that the sender does not rehash finished items. */
  private async sendAccept(isPeerPaused: boolean): Promise<void> {
    const { transfer, connection } = this.scope;
    await mapInBatches(transfer.items.filter(isItemFinished), (item) =>
      connection.sendMessage(createResultMessage(item)),
    );
    for (const message of createAcceptMessages(transfer)) connection.sendMessage(message);
    this.hasSentAccept = true;
    connection.allowPayloads(transfer.record.chunkSize);
    connection.onTraffic = (byteCount) => transfer.addTraffic(byteCount);
    transfer.setAccepted(isPeerPaused ? 'user' : null);
  }

  private countUnflushedBytes(byteCount: number): void {
    this.unflushedBytes += byteCount;
    if (this.unflushedBytes < CHECKPOINT_BYTES) return;
    this.unflushedBytes = 0;
    void this.saveCheckpoint();
  }

  private handleFrame(frame: Frame): Promise<void> | void {
    const { transfer, connection } = this.scope;
    const { message } = frame;
    switch (message.type) {
      case 'chunk':
        this.countUnflushedBytes(frame.payloadLength);
        return this.pipeline.handleChunk(message, frame);
      case 'item_size':
        return this.pipeline.handleSize(message);
      case 'item_digest':
        return this.pipeline.handleDigest(message);
      case 'item_error':
        return this.pipeline.handleSourceError(message);
      case 'pause':
        return transfer.setPauseReasons({ peerPauseReason: message.reason });
      case 'resume':
        return transfer.setPauseReasons({ peerPauseReason: null });
      case 'cancel':
        transfer.finishAs('canceled', 'canceled_by_peer');
        return connection.close();
      case 'done':
        return connection.close();
      default:
        throw createUnexpectedMessageError(message.type, 'from a sender after accept');
    }
  }
}
