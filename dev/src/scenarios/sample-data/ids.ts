import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

/** Above every index that sample data passes to `createSampleId`. */
let nextSequentialIndex = 1_000_000;

export function createSampleId(index: number): string {
  return `00000000-0000-4000-8000-${index.toString(16).padStart(12, '0')}`;
}

export function createSequentialId(): string {
  return createSampleId(nextSequentialIndex++);
}

export function hashText(text: string): string {
  return bytesToHex(sha256(utf8ToBytes(text)));
}
