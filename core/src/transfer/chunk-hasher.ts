import type { Sha256Hash } from '../adapters/crypto.ts';

export interface ChunkStorage {
  chunkCount: number;
  canReadChunk: (index: number) => boolean;
  readChunk: (index: number) => Promise<Uint8Array>;
}

/** Hashes an item in offset order: from memory while chunks stream in order, and from storage otherwise. */
export class ChunkHasher {
  private readonly hash: Sha256Hash;
  private readonly storage: ChunkStorage;
  private nextIndex = 0;
  private isReading = false;
  private lastReadLoop: Promise<void> = Promise.resolve();

  constructor(hash: Sha256Hash, storage: ChunkStorage) {
    this.hash = hash;
    this.storage = storage;
  }

  /** Hashes the chunk if it is the next one. Any other chunk is read from storage later. */
  consumeChunk(index: number, slices: readonly Uint8Array[]): void {
    if (index !== this.nextIndex || this.isReading) return;
    for (const slice of slices) this.hash.update(slice);
    this.nextIndex++;
  }

  /** Hashes readable chunks in the background. `computeDigest` repeats a failed read and reports its error. */
  startReading(): void {
    if (this.isReading || !this.canReadNextChunk()) return;
    this.lastReadLoop = this.hashReadableChunks().catch(() => undefined);
  }

  waitUntilIdle(): Promise<void> {
    return this.lastReadLoop;
  }

  /** Rejects when a chunk that was not consumed cannot be read. */
  async computeDigest(): Promise<string> {
    await this.lastReadLoop;
    await this.hashReadableChunks();
    if (this.nextIndex < this.storage.chunkCount) throw new Error(`chunk index ${this.nextIndex} is not readable`);
    return this.hash.digest();
  }

  private canReadNextChunk(): boolean {
    return this.nextIndex < this.storage.chunkCount && this.storage.canReadChunk(this.nextIndex);
  }

  private async hashReadableChunks(): Promise<void> {
    this.isReading = true;
    try {
      for (; this.canReadNextChunk(); this.nextIndex++) this.hash.update(await this.storage.readChunk(this.nextIndex));
    } finally {
      this.isReading = false;
    }
  }
}
