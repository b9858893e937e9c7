import { BLOCK_BYTES, FRAME_HEADER_BYTES } from '../page-protocol.ts';

const MIN_READ_BYTES = 64 * 1024;
const GARBAGE_BYTES_PER_TRANSFERRED_BYTE = 4;

/** Requests are synchronous because 7-Zip's I/O is. */
const request = new XMLHttpRequest();

function sendRequest(body: Uint8Array<ArrayBuffer> | null, transferredBytes: number): void {
  request.send(body);
  if (request.status >= 300) throw new Error(`request failed with status ${request.status}`);
  // Chromium frees the buffers of finished requests only in a garbage collection, which a worker that never yields
  // does not start. Allocating a discarded buffer starts one; without it, memory grows with the archive.
  new ArrayBuffer(transferredBytes * GARBAGE_BYTES_PER_TRANSFERRED_BYTE);
}

/** Reads one volume through a window that doubles while 7-Zip reads on, and shrinks when it seeks away. */
export class VolumeReader {
  private readonly url: string;
  private window = new Uint8Array(0);
  private windowStart = 0;

  constructor(volumeIndex: number) {
    this.url = `volumes/${volumeIndex}`;
  }

  /** Returns between 1 and `length` bytes. `position` must be inside the volume. */
  readBytes(position: number, length: number): Uint8Array {
    const distanceFromEnd = position - (this.windowStart + this.window.length);
    if (position < this.windowStart || distanceFromEnd >= 0) {
      const isSequential = distanceFromEnd >= 0 && distanceFromEnd < MIN_READ_BYTES;
      const windowBytes = Math.max(MIN_READ_BYTES, isSequential ? Math.min(2 * this.window.length, BLOCK_BYTES) : 0);
      request.open('GET', this.url, false);
      request.responseType = 'arraybuffer';
      request.setRequestHeader('Range', `bytes=${position}-${position + windowBytes - 1}`);
      sendRequest(null, windowBytes);
      this.window = new Uint8Array(request.response as ArrayBuffer);
      this.windowStart = position;
    }
    return this.window.subarray(position - this.windowStart, position - this.windowStart + length);
  }
}

/** Batches output into blocks, so that thousands of small files take few requests. */
export class OutputWriter {
  private readonly block = new Uint8Array(FRAME_HEADER_BYTES + BLOCK_BYTES);
  private readonly blockView = new DataView(this.block.buffer);
  private blockLength = 0;
  private openFrame: { entryIndex: number; dataOffset: number } | null = null;

  writeBytes(entryIndex: number, bytes: Uint8Array): void {
    for (let offset = 0; offset < bytes.length;) {
      if (this.openFrame?.entryIndex !== entryIndex) {
        if (this.blockLength >= BLOCK_BYTES) this.flushBlock();
        this.blockView.setUint32(this.blockLength, entryIndex);
        this.blockLength += FRAME_HEADER_BYTES;
        this.openFrame = { entryIndex, dataOffset: this.blockLength };
      }
      const slice = bytes.subarray(offset, offset + this.block.length - this.blockLength);
      this.block.set(slice, this.blockLength);
      this.blockLength += slice.length;
      this.blockView.setUint32(this.openFrame.dataOffset - 4, this.blockLength - this.openFrame.dataOffset);
      offset += slice.length;
      if (this.blockLength === this.block.length) this.flushBlock();
    }
  }

  flushBlock(): void {
    request.open('PUT', 'output', false);
    sendRequest(this.block.subarray(0, this.blockLength), this.blockLength);
    this.blockLength = 0;
    this.openFrame = null;
  }
}
