import type { SourceReader } from '../../adapters/sources.ts';
import type { Budget } from '../../concurrency/budget.ts';
import { Signal } from '../../concurrency/signal.ts';
import type { EngineContext } from '../../engine/context.ts';
import { ProtocolError } from '../../protocol/errors.ts';
import type { FrameConnection } from '../../protocol/frame-connection.ts';
import { ChunkHasher } from '../chunk-hasher.ts';
import type { Item } from '../item.ts';
import type { OpenTransfer } from '../open-transfer.ts';

export interface SendScope {
  context: EngineContext;
  transfer: OpenTransfer;
  connection: FrameConnection;
  /** Bytes that may be sent without an `ack`. */
  window: Budget;
}

class SourceChangedError extends Error {}
class SenderStoppedError extends Error {}

/** Sends one item on one connection: its missing chunks, then `item_digest` or `item_error`. */
export class ItemSender {
  hasSentDigest = false;
  private readonly scope: SendScope;
  private readonly item: Item;
  /** Chunk lengths by index. */
  private readonly unacknowledgedChunks = new Map<number, number>();
  private nextIndex = 0;
  private readonly stopSignal = new Signal();

  constructor(scope: SendScope, item: Item) {
    this.scope = scope;
    this.item = item;
  }

  /** Resolves once the source is closed. Never rejects. */
  async sendItem(onChunkQueued: (byteCount: number) => void): Promise<void> {
    const { context, transfer, connection } = this.scope;
    const itemId = this.item.offered.id;
    let reader: SourceReader | undefined;
    try {
      reader = await this.openSource();
      this.checkSourceMetadata(reader);
      const sha256 = await this.sendChunks(reader, onChunkQueued);
      if (await reader.hasChanged()) throw new SourceChangedError();
      transfer.updateItem(this.item, { sha256 });
      this.hasSentDigest = true;
      connection.sendMessage({ type: 'item_digest', itemId, sha256 });
    } catch (error) {
      const reason = error instanceof SourceChangedError ? 'source_changed' : 'source_unreadable';
      if (!this.stopSignal.isTriggered) connection.sendMessage({ type: 'item_error', itemId, reason });
    }
    await reader?.close().catch(context.onError);
  }

  acknowledgeChunk(index: number): void {
    const length = this.unacknowledgedChunks.get(index);
    if (length === undefined) {
      throw new ProtocolError('invalid_chunk', `chunk index ${index} of itemId ${this.item.offered.id} awaits no ack`);
    }
    this.unacknowledgedChunks.delete(index);
    this.scope.window.release(length);
    this.scope.transfer.addChunk(this.item, index);
  }

  /** Stops reading and returns this item's share of the window. */
  stop(): void {
    this.stopSignal.trigger();
    for (const length of this.unacknowledgedChunks.values()) this.scope.window.release(length);
    this.unacknowledgedChunks.clear();
  }

  /** Opening can take minutes when the OS downloads the source, so `stop` does not wait for it. */
  private async openSource(): Promise<SourceReader> {
    const opening = this.scope.context.adapters.sources.openSource(this.item.sourceUri ?? '');
    const reader = await Promise.race([opening, this.stopSignal.promise]);
    if (reader) return reader;
    opening.then((lateReader) => lateReader.close()).catch(() => undefined);
    throw new SenderStoppedError();
  }

  private checkSourceMetadata({ size, modifiedAt }: SourceReader): void {
    const { item } = this;
    const isTimeComparable = modifiedAt !== null && item.offered.modifiedAt !== null && !item.offered.isSizeEstimated;
    if (isTimeComparable && modifiedAt !== item.offered.modifiedAt) throw new SourceChangedError();
    if (item.isSizeExact && size !== item.size) throw new SourceChangedError();
    if (item.isSizeExact) return;
    this.scope.transfer.clearChunks(item, { size, isSizeExact: true });
    this.scope.connection.sendMessage({ type: 'item_size', itemId: item.offered.id, size });
  }

  /** Resolves with the hash of the whole source, including the chunks that the receiver already holds. */
  private async sendChunks(reader: SourceReader, onChunkQueued: (byteCount: number) => void): Promise<string> {
    const { context, connection } = this.scope;
    const { chunks, offered } = this.item;
    const hasher = new ChunkHasher(context.adapters.crypto.createSha256(), {
      chunkCount: chunks.chunkCount,
      canReadChunk: (index) => index < this.nextIndex && !this.stopSignal.isTriggered,
      readChunk: (index) => this.readChunk(reader, index),
    });
    try {
      for (; this.nextIndex < chunks.chunkCount; this.nextIndex++) {
        const index = this.nextIndex;
        if (chunks.hasChunk(index)) continue;
        hasher.startReading();
        await this.reserveWindow(index);
        const bytes = await this.readChunk(reader, index);
        hasher.consumeChunk(index, [bytes]);
        onChunkQueued(bytes.length);
        connection.sendChunk({ type: 'chunk', itemId: offered.id, index }, bytes, context.adapters.freeBytes);
      }
      return await hasher.computeDigest();
    } finally {
      await hasher.waitUntilIdle();
    }
  }

  private async reserveWindow(index: number): Promise<void> {
    const { length } = this.item.chunks.getChunkRange(index);
    await this.scope.window.acquire(length);
    if (this.stopSignal.isTriggered) {
      this.scope.window.release(length);
      throw new SenderStoppedError();
    }
    this.unacknowledgedChunks.set(index, length);
  }

  private async readChunk(reader: SourceReader, index: number): Promise<Uint8Array> {
    const { offset, length } = this.item.chunks.getChunkRange(index);
    const bytes = await reader.read(offset, length);
    if (bytes.length < length) throw new SourceChangedError();
    return bytes;
  }
}
