import type { FileReader } from '../../adapters/file-system.ts';
import { MediaFormatError, assertRange, concatBytes } from './bytes.ts';

/** A file, or a lazy view of parts of files. Conversions return views, so media data is never held in memory. */
export type ByteSource = Pick<FileReader, 'size' | 'read'>;

export interface ByteRange {
  offset: number;
  length: number;
}

/** The largest structure that a parser loads. A camera's largest, the HEIC `meta` box, has about 32 KiB. */
export const MAX_METADATA_BYTES = 1024 * 1024;

/** Reads exactly `length` bytes. Rejects with `MediaFormatError` when the range is invalid or too long. */
export async function readMetadata(source: ByteSource, offset: number, length: number): Promise<Uint8Array> {
  assertRange(offset, length, source.size);
  if (length > MAX_METADATA_BYTES) throw new MediaFormatError(`length ${length} exceeds ${MAX_METADATA_BYTES}`);
  return source.read(offset, length);
}

export function createMemorySource(bytes: Uint8Array): ByteSource {
  return { size: bytes.length, read: async (offset, length) => bytes.subarray(offset, offset + length) };
}

export function sliceSource(source: ByteSource, start: number, size: number): ByteSource {
  assertRange(start, size, source.size);
  return { size, read: (offset, length) => source.read(start + offset, Math.min(length, size - offset)) };
}

export function concatSources(parts: readonly (ByteSource | Uint8Array)[]): ByteSource {
  const sources = parts.map((part) => ('read' in part ? part : createMemorySource(part)));
  return {
    size: sources.reduce((size, source) => size + source.size, 0),
    async read(offset, length) {
      const slices: Uint8Array[] = [];
      let sourceOffset = 0;
      for (const source of sources) {
        const start = Math.max(offset - sourceOffset, 0);
        const end = Math.min(offset + length - sourceOffset, source.size);
        if (start < end) slices.push(await source.read(start, end - start));
        sourceOffset += source.size;
      }
      return concatBytes(slices);
    },
  };
}
