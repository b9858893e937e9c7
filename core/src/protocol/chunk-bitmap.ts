import { base64 } from '@scure/base';
import { ProtocolError } from './errors.ts';

/** The set of an item's chunks that the receiver holds. Chunk `i` is bit `i % 8` of byte `i >> 3`. */
export class ChunkBitmap {
  readonly chunkCount: number;
  private readonly itemSize: number;
  private readonly chunkSize: number;
  /** Allocated by the first chunk, so that an offer of many large items costs no memory before acceptance. */
  private bytes: Uint8Array | null = null;
  private heldByteCount = 0;

  constructor(itemSize: number, chunkSize: number) {
    this.itemSize = itemSize;
    this.chunkSize = chunkSize;
    this.chunkCount = Math.ceil(itemSize / chunkSize);
  }

  /** The empty string is the empty set. */
  static fromBase64(text: string, itemSize: number, chunkSize: number): ChunkBitmap {
    const bitmap = new ChunkBitmap(itemSize, chunkSize);
    if (text === '') return bitmap;
    const bytes = decodeBase64(text);
    if (bytes.length !== Math.ceil(bitmap.chunkCount / 8)) {
      throw new ProtocolError(
        'invalid_frame',
        `bitmap of ${bytes.length} bytes does not fit ${bitmap.chunkCount} chunks`,
      );
    }
    for (let index = 0; index < bitmap.chunkCount; index++) {
      if (isBitSet(bytes, index)) bitmap.addChunk(index);
    }
    return bitmap;
  }

  get heldBytes(): number {
    return this.heldByteCount;
  }

  get isFull(): boolean {
    return this.heldByteCount === this.itemSize;
  }

  getChunkRange(index: number): { offset: number; length: number } {
    const offset = index * this.chunkSize;
    return { offset, length: Math.min(this.chunkSize, this.itemSize - offset) };
  }

  hasChunk(index: number): boolean {
    return this.bytes !== null && isBitSet(this.bytes, index);
  }

  /** `index` must be in [0, chunkCount). */
  addChunk(index: number): void {
    if (this.hasChunk(index)) return;
    this.bytes ??= new Uint8Array(Math.ceil(this.chunkCount / 8));
    this.bytes[index >> 3] = (this.bytes[index >> 3] ?? 0) | (1 << (index % 8));
    this.heldByteCount += this.getChunkRange(index).length;
  }

  addAllChunks(): void {
    for (let index = 0; !this.isFull; index++) this.addChunk(index);
  }

  toBase64(): string {
    return this.bytes ? base64.encode(this.bytes) : '';
  }
}

function isBitSet(bytes: Uint8Array, index: number): boolean {
  return ((bytes[index >> 3] ?? 0) & (1 << (index % 8))) !== 0;
}

function decodeBase64(text: string): Uint8Array {
  try {
    return base64.decode(text);
  } catch {
    throw new ProtocolError('invalid_frame', 'bitmap is not valid base64');
  }
}
