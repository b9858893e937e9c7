import type { ByteStream } from '../adapters/sockets.ts';
import { concatenateBytes } from '../bytes/concatenate-bytes.ts';
import { encodeFrameHeader } from './frame-codec.ts';
import type { Message, MessageOf } from './messages.ts';

/** Small frames are merged, and large payloads are split, into socket writes of about this size. */
const WRITE_BYTES = 512 * 1024;

interface QueuedChunk {
  header: Uint8Array;
  payload: Uint8Array;
  onWritten?: (payload: Uint8Array) => void;
}

/** Queues frames and writes them in the background. Control frames overtake queued chunks. */
export class FrameWriter {
  onBytesWritten: ((byteCount: number) => void) | null = null;
  private readonly stream: ByteStream;
  private readonly controlFrames: Uint8Array[] = [];
  private readonly chunks: QueuedChunk[] = [];
  private areChunksPaused = false;
  private isWriting = false;

  constructor(stream: ByteStream) {
    this.stream = stream;
  }

  queueMessage(message: Message): void {
    this.controlFrames.push(encodeFrameHeader(message));
    void this.writeQueuedFrames();
  }

  /** `onWritten` is called for a large payload once the socket has taken all of it. */
  queueChunk(message: MessageOf<'chunk'>, payload: Uint8Array, onWritten: QueuedChunk['onWritten']): void {
    this.chunks.push({ header: encodeFrameHeader(message, payload.length), payload, onWritten });
    void this.writeQueuedFrames();
  }

  /** A chunk that is partly written is always completed. */
  setChunksPaused(isPaused: boolean): void {
    this.areChunksPaused = isPaused;
    void this.writeQueuedFrames();
  }

  private async writeQueuedFrames(): Promise<void> {
    if (this.isWriting) return;
    this.isWriting = true;
    try {
      while (this.controlFrames.length > 0 || (this.chunks.length > 0 && !this.areChunksPaused)) {
        await this.writeNextFrames();
      }
      this.isWriting = false;
    } catch {
      // isWriting stays true, which stops all output. The reader reports the failure after the peer's last frames.
    }
  }

  private async writeNextFrames(): Promise<void> {
    const parts = this.controlFrames.splice(0);
    for (let payloadBytes = 0; payloadBytes < WRITE_BYTES && !this.areChunksPaused;) {
      const chunk = this.chunks.shift();
      if (!chunk) break;
      parts.push(chunk.header);
      if (chunk.payload.length >= WRITE_BYTES) {
        await this.writeBytes(concatenateBytes(parts));
        await this.writeBytes(chunk.payload);
        return chunk.onWritten?.(chunk.payload);
      }
      parts.push(chunk.payload);
      payloadBytes += chunk.payload.length;
    }
    return this.writeBytes(concatenateBytes(parts));
  }

  private async writeBytes(bytes: Uint8Array): Promise<void> {
    for (let offset = 0; offset < bytes.length; offset += WRITE_BYTES) {
      const slice = bytes.subarray(offset, offset + WRITE_BYTES);
      await this.stream.write(slice);
      this.onBytesWritten?.(slice.length);
    }
  }
}
