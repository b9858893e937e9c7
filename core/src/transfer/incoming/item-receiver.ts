import type { LimitFunction } from 'p-limit';
import type { FileLocation } from '../../adapters/file-system.ts';
import type { EngineContext } from '../../engine/context.ts';
import { ProtocolError } from '../../protocol/errors.ts';
import type { FrameConnection } from '../../protocol/frame-connection.ts';
import { ChunkHasher } from '../chunk-hasher.ts';
import type { Item } from '../item.ts';
import type { OpenTransfer } from '../open-transfer.ts';
import { getPartialLocation, readStoredChunk } from './partial-files.ts';

export interface ReceiveScope {
  context: EngineContext;
  transfer: OpenTransfer;
  connection: FrameConnection;
  /** Bounds the chunks that are read back for hashing at one time. */
  limitReads: LimitFunction;
}

/** Writes and hashes one item on one connection. No file stays open between chunks. */
export class ItemReceiver {
  readonly item: Item;
  /** The sender's `item_digest`. */
  expectedSha256: string | null = null;
  /** True once the item is being verified or failed. */
  isFinishing = false;
  private readonly scope: ReceiveScope;
  private readonly partialLocation: FileLocation;
  private readonly hasher: ChunkHasher;
  private readonly receivedIndexes = new Set<number>();
  /** True when the partial file vanished under the streamed hash, which then proves nothing. */
  private hasLostChunks = false;
  private lastWrite: Promise<void> = Promise.resolve();

  constructor(scope: ReceiveScope, item: Item) {
    const { crypto, fileSystem } = scope.context.adapters;
    this.scope = scope;
    this.item = item;
    this.partialLocation = getPartialLocation(scope.transfer.record.id, item);
    const storedLocation = item.existingLocation ?? this.partialLocation;
    this.hasher = new ChunkHasher(crypto.createSha256(), {
      chunkCount: item.chunks.chunkCount,
      canReadChunk: (index) => item.chunks.hasChunk(index) && !scope.connection.isClosed,
      readChunk: (index) => scope.limitReads(readStoredChunk, fileSystem, storedLocation, item, index),
    });
    this.hasher.startReading();
  }

  /** A repeated chunk is refused, because it could replace bytes that the hash has already consumed. */
  checkChunk(index: number, payloadLength: number): void {
    const { chunks, offered } = this.item;
    const subject = `chunk index ${index} of itemId ${offered.id}`;
    if (index >= chunks.chunkCount) {
      throw new ProtocolError('invalid_chunk', `${subject} is outside [0, ${chunks.chunkCount})`);
    }
    if (chunks.hasChunk(index) || this.receivedIndexes.has(index)) {
      throw new ProtocolError('invalid_chunk', `${subject} was already received`);
    }
    const { length } = chunks.getChunkRange(index);
    if (payloadLength !== length) {
      throw new ProtocolError('invalid_chunk', `${subject} has payloadLength ${payloadLength}, expected ${length}`);
    }
  }

  /** Writes run in arrival order. After one has failed, the later ones reject with its error. */
  storeChunk(index: number, slices: readonly Uint8Array[]): Promise<void> {
    this.receivedIndexes.add(index);
    this.hasher.consumeChunk(index, slices);
    this.lastWrite = this.lastWrite.then(async () => {
      await this.writeChunk(index, slices);
      for (const slice of slices) this.scope.context.adapters.freeBytes?.(slice);
      this.scope.transfer.addChunk(this.item, index);
      this.hasher.startReading();
    });
    return this.lastWrite;
  }

  /** Resolves with null when the held chunks cannot be read back. */
  async computeSha256(): Promise<string | null> {
    const { existingLocation, size } = this.item;
    const { fileSystem } = this.scope.context.adapters;
    if (this.hasLostChunks) return null;
    if (size === 0 && !existingLocation) await fileSystem.writeFile(this.partialLocation, []);
    if (existingLocation && (await fileSystem.getInfo(existingLocation))?.size !== size) return null;
    return this.hasher.computeDigest().catch(() => null);
  }

  waitUntilIdle(): Promise<void> {
    return this.hasher.waitUntilIdle();
  }

  private async writeChunk(index: number, slices: readonly Uint8Array[]): Promise<void> {
    const { fileSystem } = this.scope.context.adapters;
    const { chunks } = this.item;
    // A first write replaces the file, because one left by an earlier attempt can be longer than this item.
    if (chunks.heldBytes === 0) {
      await fileSystem.writeFile(this.partialLocation, index === 0 ? slices : []);
      if (index === 0) return;
    } else if (!(await fileSystem.getInfo(this.partialLocation))) {
      this.hasLostChunks = true;
    }
    const writer = await fileSystem.openWriter(this.partialLocation);
    try {
      await writer.write(chunks.getChunkRange(index).offset, slices);
    } finally {
      await writer.close();
    }
  }
}
