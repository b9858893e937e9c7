import type { ArchiveFormat } from './archive-reader.ts';

export const TAR_BLOCK_BYTES = 512;

const SUPPORTED_NAME = /\.(zip|rar|7z|tar|t[gx]z|tbz2?|gz|bz2|xz|cb[rz7]|[rz]\d\d|(7z|zip)( \(\d+\))?\.\d{3})$/i;
const UNSUPPORTED_NAME = /\.(ace|arj|cab|cpio|lha|lzh|lz|lz4|lzma|sitx?|zipx|t?zst)$/i;

const SIGNATURES: [signature: string, format: ArchiveFormat][] = [
  ['PK\x03\x04', 'zip'],
  ['PK\x05\x06', 'zip'],
  ['PK\x07\x08', 'zip'],
  ['Rar!\x1a\x07\x00', 'rar4'],
  ['Rar!\x1a\x07\x01\x00', 'rar5'],
  ['7z\xbc\xaf\x27\x1c', '7z'],
  ['\x1f\x8b', 'tar.gz'],
  ['BZh', 'tar.bz2'],
  ['\xfd7zXZ\x00', 'tar.xz'],
];

const TAR_CHECKSUM_START = 148;
const TAR_CHECKSUM_END = 156;
const SPACE = 0x20;

/** Tells whether a file opens in the Archive Viewer, which then identifies the format by content. */
export function isArchiveName(name: string): boolean {
  return isSupportedArchiveName(name) || UNSUPPORTED_NAME.test(name);
}

export function isSupportedArchiveName(name: string): boolean {
  return SUPPORTED_NAME.test(name);
}

/** Identifies a format from the first `TAR_BLOCK_BYTES` of a file. A compressed stream is assumed to hold a tar. */
export function detectFormat(header: Uint8Array): ArchiveFormat | null {
  if (isTarHeader(header)) return 'tar';
  const text = String.fromCharCode(...header.subarray(0, 8));
  return SIGNATURES.find(([signature]) => text.startsWith(signature))?.[1] ?? null;
}

export function isCompressedTar(format: ArchiveFormat): boolean {
  return format.startsWith('tar.');
}

/** Verifies the header checksum, because pre-POSIX tar has no signature. */
export function isTarHeader(bytes: Uint8Array): boolean {
  if (bytes.length < TAR_BLOCK_BYTES) return false;
  const block = Uint8Array.from(bytes.subarray(0, TAR_BLOCK_BYTES));
  const checksum = parseInt(String.fromCharCode(...block.subarray(TAR_CHECKSUM_START, TAR_CHECKSUM_END)), 8);
  return checksum === block.fill(SPACE, TAR_CHECKSUM_START, TAR_CHECKSUM_END).reduce((sum, byte) => sum + byte, 0);
}
