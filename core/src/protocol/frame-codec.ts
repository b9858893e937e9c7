import { ProtocolError } from './errors.ts';
import { MAX_HEADER_BYTES, MAX_HELLO_HEADER_BYTES } from './limits.ts';
import { parseMessage, type Message } from './messages.ts';

/** `headerLength` and `payloadLength`, both big-endian u32. */
const PREFIX_BYTES = 8;
const PREFIX_PLACEHOLDER = ' '.repeat(PREFIX_BYTES);

const textEncoder = new TextEncoder();
const textDecoder = new TextDecoder();

export interface Frame {
  message: Message;
  headerLength: number;
  payloadLength: number;
  /** Views of the buffers that the socket returned. */
  payload: Uint8Array[];
}

/** Returns the bytes of a frame up to its payload. */
export function encodeFrameHeader(message: Message, payloadLength = 0): Uint8Array {
  const bytes = textEncoder.encode(PREFIX_PLACEHOLDER + JSON.stringify(message));
  const prefix = new DataView(bytes.buffer, bytes.byteOffset);
  prefix.setUint32(0, bytes.length - PREFIX_BYTES);
  prefix.setUint32(4, payloadLength);
  return bytes;
}

/** Splits a byte stream into frames without copying payloads. Lengths are checked before anything is buffered. */
export class FrameDecoder {
  /** Stays 0 until this side has accepted a transfer. */
  maxPayloadBytes = 0;
  private maxHeaderBytes = MAX_HELLO_HEADER_BYTES;
  private input: Uint8Array = new Uint8Array(0);
  private inputOffset = 0;
  private readonly prefix = new Uint8Array(PREFIX_BYTES);
  private readonly prefixView = new DataView(this.prefix.buffer);
  private header: Uint8Array | null = null;
  private frame: Frame | null = null;
  /** Bytes received of the current part: prefix, header or payload. */
  private filledLength = 0;

  /** Call only after `decodeFrame` has returned null. */
  setInput(bytes: Uint8Array): void {
    this.input = bytes;
    this.inputOffset = 0;
  }

  /** Returns the next frame, or null when the input is used up. */
  decodeFrame(): Frame | null {
    if (!this.header) {
      if (!this.fillBuffer(this.prefix)) return null;
      this.header = this.allocateHeader();
    }
    if (!this.frame) {
      if (!this.fillBuffer(this.header)) return null;
      this.frame = this.parseHeader(this.header);
    }
    const frame = this.frame;
    const slice = this.takeInput(frame.payloadLength);
    if (slice.length > 0) frame.payload.push(slice);
    if (this.filledLength < frame.payloadLength) return null;
    this.filledLength = 0;
    this.header = null;
    this.frame = null;
    return frame;
  }

  private allocateHeader(): Uint8Array {
    const headerLength = this.prefixView.getUint32(0);
    if (headerLength > this.maxHeaderBytes) {
      throw new ProtocolError('limit_exceeded', `headerLength ${headerLength} exceeds ${this.maxHeaderBytes} bytes`);
    }
    return new Uint8Array(headerLength);
  }

  private parseHeader(header: Uint8Array): Frame {
    const message = parseMessage(textDecoder.decode(header));
    const payloadLength = this.prefixView.getUint32(4);
    const maxLength = message.type === 'chunk' ? this.maxPayloadBytes : 0;
    if (payloadLength > maxLength) {
      throw new ProtocolError(
        'invalid_frame',
        `payloadLength ${payloadLength} of ${message.type} exceeds ${maxLength}`,
      );
    }
    if (message.type === 'hello') this.maxHeaderBytes = MAX_HEADER_BYTES;
    return { message, headerLength: header.length, payloadLength, payload: [] };
  }

  /** Returns true when `buffer` is full. */
  private fillBuffer(buffer: Uint8Array): boolean {
    const offset = this.filledLength;
    buffer.set(this.takeInput(buffer.length), offset);
    if (this.filledLength < buffer.length) return false;
    this.filledLength = 0;
    return true;
  }

  private takeInput(partLength: number): Uint8Array {
    const slice = this.input.subarray(this.inputOffset, this.inputOffset + partLength - this.filledLength);
    this.inputOffset += slice.length;
    this.filledLength += slice.length;
    return slice;
  }
}
