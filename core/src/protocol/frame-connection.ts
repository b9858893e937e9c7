import type { ByteStream } from '../adapters/sockets.ts';
import { Signal } from '../concurrency/signal.ts';
import type { Timing } from '../engine/timing.ts';
import { ConnectionError, PeerError, ProtocolError } from './errors.ts';
import { FrameDecoder, type Frame } from './frame-codec.ts';
import { FrameWriter } from './frame-writer.ts';
import type { Message, MessageOf } from './messages.ts';

const TICKS_PER_PING = 4;
const MAX_ERROR_MESSAGE_LENGTH = 500;

/** Exchanges messages over a byte stream, keeps it alive with `ping`, and closes it when the peer falls silent. */
export class FrameConnection {
  /** Receives the size of every socket read and write. */
  onTraffic: ((byteCount: number) => void) | null = null;
  private readonly stream: ByteStream;
  private readonly timing: Timing;
  private readonly decoder = new FrameDecoder();
  private readonly writer: FrameWriter;
  private readonly heartbeatTimer: ReturnType<typeof setInterval>;
  private readonly socketClosed = new Signal();
  private isOpen = true;
  private peekedFrame: Promise<Frame> | null = null;
  private lastRead: Promise<void> = Promise.resolve();
  private abortPendingRead: (() => void) | null = null;
  // Idle times are sums of timer ticks, so that a suspended or stalled process does not time out its peer.
  private readIdleMs = 0;
  /** Null until the first message, because a dialer writes nothing before it has checked the listener. */
  private writeIdleMs: number | null = null;

  constructor(stream: ByteStream, timing: Timing) {
    this.stream = stream;
    this.timing = timing;
    this.writer = new FrameWriter(stream);
    this.writer.onBytesWritten = (byteCount) => {
      this.writeIdleMs = 0;
      this.onTraffic?.(byteCount);
    };
    const tickMs = timing.pingIntervalMs / TICKS_PER_PING;
    this.heartbeatTimer = setInterval(() => this.checkIdleTimes(tickMs), tickMs);
  }

  get isClosed(): boolean {
    return !this.isOpen;
  }

  /** Resolves with the next frame other than `ping`. An `error` message rejects with `PeerError`. */
  readFrame(): Promise<Frame> {
    const frame = this.peekFrame();
    this.peekedFrame = null;
    return frame;
  }

  /** Like `readFrame`, but leaves the frame for the next call. */
  peekFrame(): Promise<Frame> {
    return (this.peekedFrame ??= this.decodeNextFrame());
  }

  /** Closes the connection when no frame other than `ping` arrives within `timeoutMs`. */
  async readFrameWithin(timeoutMs: number): Promise<Frame> {
    const timer = setTimeout(() => this.close(), timeoutMs);
    try {
      return await this.readFrame();
    } finally {
      clearTimeout(timer);
    }
  }

  allowPayloads(maxPayloadBytes: number): void {
    this.decoder.maxPayloadBytes = maxPayloadBytes;
  }

  sendMessage(message: Message): void {
    if (this.isOpen) this.writer.queueMessage(message);
  }

  sendChunk(message: MessageOf<'chunk'>, payload: Uint8Array, onWritten?: (payload: Uint8Array) => void): void {
    if (this.isOpen) this.writer.queueChunk(message, payload, onWritten);
  }

  setChunksPaused(isPaused: boolean): void {
    if (this.isOpen) this.writer.setChunksPaused(isPaused);
  }

  /** Sends a last message and lets the peer close first: closing with unread input could discard that message. */
  closeWithMessage(message: Message): void {
    if (!this.isOpen) return;
    this.writer.setChunksPaused(true);
    this.writer.queueMessage(message);
    this.markClosed();
    void this.discardInput();
  }

  /** Reports a `ProtocolError` to the peer; any other error only closes the connection. */
  closeWithError(error: unknown): void {
    if (!(error instanceof ProtocolError)) return this.close();
    const message = error.message.slice(0, MAX_ERROR_MESSAGE_LENGTH);
    this.closeWithMessage({ type: 'error', code: error.code, message });
  }

  /** Leaves a connection alone that is already delivering its last message. */
  close(): void {
    if (this.isOpen) this.closeSocket();
  }

  closeSocket(): void {
    this.markClosed();
    this.stream.close();
    this.socketClosed.trigger();
  }

  waitUntilSocketClosed(): Promise<void> {
    return this.socketClosed.promise;
  }

  private markClosed(): void {
    this.isOpen = false;
    clearInterval(this.heartbeatTimer);
    this.abortPendingRead?.();
  }

  private async decodeNextFrame(): Promise<Frame> {
    while (this.isOpen) {
      const frame = this.decoder.decodeFrame();
      if (!frame) await this.readInput();
      else if (frame.message.type === 'error') throw new PeerError(frame.message.code, frame.message.message);
      else if (frame.message.type !== 'ping') return frame;
    }
    throw new ConnectionError('connection is closed');
  }

  private async readInput(): Promise<void> {
    this.readIdleMs = 0;
    const bytes = await new Promise<Uint8Array | null>((resolve) => {
      this.abortPendingRead = () => resolve(null);
      this.lastRead = this.stream.read().then(resolve, this.abortPendingRead);
    });
    this.abortPendingRead = null;
    if (!bytes) return this.close();
    this.decoder.setInput(bytes);
    this.onTraffic?.(bytes.length);
  }

  private async discardInput(): Promise<void> {
    const timer = setTimeout(() => this.closeSocket(), this.timing.readTimeoutMs);
    await this.lastRead;
    while (await this.stream.read().catch(() => null));
    clearTimeout(timer);
    this.closeSocket();
  }

  private checkIdleTimes(tickMs: number): void {
    if (this.abortPendingRead) this.readIdleMs += tickMs;
    if (this.readIdleMs >= this.timing.readTimeoutMs) return this.close();
    if (this.writeIdleMs === null) return;
    this.writeIdleMs += tickMs;
    if (this.writeIdleMs >= this.timing.pingIntervalMs) this.sendMessage({ type: 'ping' });
  }
}
