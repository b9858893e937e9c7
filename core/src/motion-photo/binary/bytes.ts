import { concatenateBytes } from '../../bytes/concatenate-bytes.ts';

/** The file is damaged, or uses a feature that cannot be edited safely. */
export class MediaFormatError extends Error {
  override readonly name = 'MediaFormatError';
}

/** Resolves with null when `operation` fails with `MediaFormatError`. I/O errors still reject. */
export async function catchFormatError<Result>(operation: () => Promise<Result>): Promise<Result | null> {
  try {
    return await operation();
  } catch (error) {
    if (error instanceof MediaFormatError) return null;
    throw error;
  }
}

export type ByteOrder = 'big' | 'little';

/** Reads fields in sequence. Throws `MediaFormatError` past the end of `bytes`. */
export class ByteCursor {
  offset: number;
  private readonly bytes: Uint8Array;
  private readonly byteOrder: ByteOrder;

  constructor(bytes: Uint8Array, offset = 0, byteOrder: ByteOrder = 'big') {
    this.bytes = bytes;
    this.offset = offset;
    this.byteOrder = byteOrder;
  }

  readBytes(length: number): Uint8Array {
    assertRange(this.offset, length, this.bytes.length);
    this.offset += length;
    return this.bytes.subarray(this.offset - length, this.offset);
  }

  readUint(byteCount: number): number {
    const field = this.readBytes(byteCount);
    const appendByte = (value: number, byte: number): number => value * 256 + byte;
    return this.byteOrder === 'big' ? field.reduce(appendByte, 0) : field.reduceRight(appendByte, 0);
  }

  readFourCc(): string {
    return String.fromCharCode(...this.readBytes(4));
  }
}

export function assertRange(offset: number, length: number, size: number): void {
  if (!(Number.isInteger(offset) && offset >= 0 && length >= 0 && offset + length <= size)) {
    throw new MediaFormatError(`range at offset ${offset} with length ${length} is outside size ${size}`);
  }
}

export function readUint(bytes: Uint8Array, offset: number, byteCount: number, byteOrder?: ByteOrder): number {
  return new ByteCursor(bytes, offset, byteOrder).readUint(byteCount);
}

export function encodeUint(value: number, byteCount: number, byteOrder: ByteOrder = 'big'): Uint8Array {
  if (!(value >= 0 && value < 256 ** byteCount)) {
    throw new MediaFormatError(`value ${value} does not fit in byteCount ${byteCount}`);
  }
  const field = new Uint8Array(byteCount).map((_, index) => Math.floor(value / 256 ** index) % 256);
  return byteOrder === 'big' ? field.reverse() : field;
}

/** Encodes consecutive big-endian 32-bit fields. */
export function encodeUint32s(...values: number[]): Uint8Array {
  return concatBytes(values.map((value) => encodeUint(value, 4)));
}

/** Encodes one byte per character, since box types such as `©xyz` are not UTF-8. */
export function encodeLatin1(text: string): Uint8Array {
  return Uint8Array.from(text, (character) => character.charCodeAt(0));
}

export function hasSignature(bytes: Uint8Array, signature: string, offset = 0): boolean {
  return String.fromCharCode(...bytes.subarray(offset, offset + signature.length)) === signature;
}

/** Encodes the strings among `parts` as Latin-1. */
export function concatBytes(parts: readonly (Uint8Array | string)[]): Uint8Array {
  return concatenateBytes(parts.map((part) => (typeof part === 'string' ? encodeLatin1(part) : part)));
}
