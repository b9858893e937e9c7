import fs from 'node:fs';
import type { FileHandle } from 'node:fs/promises';
import { promisify } from 'node:util';

// Calls that run once per small file use plain descriptors, which cost less CPU time than a `FileHandle`.
// Closing does not wait for the disk, so it skips the thread pool.
const openDescriptor = promisify(fs.open);
const writeDescriptor = promisify(fs.writev);
const syncDescriptor = promisify(fs.fsync);

type WriteVector = (slices: readonly Uint8Array[], position: number) => Promise<{ bytesWritten: number }>;

export function getModifiedAt(stats: fs.Stats): number {
  return Math.round(stats.mtimeMs);
}

/** Returns `length` bytes from `offset`, or fewer at the end of the file. */
export async function readRange(file: FileHandle, offset: number, length: number): Promise<Uint8Array> {
  const bytes = new Uint8Array(Buffer.allocUnsafeSlow(length).buffer);
  let filledLength = 0;
  while (filledLength < length) {
    const { bytesRead } = await file.read(bytes, filledLength, length - filledLength, offset + filledLength);
    if (bytesRead === 0) return bytes.slice(0, filledLength);
    filledLength += bytesRead;
  }
  return bytes;
}

/** Repeats `writeVector` after a short write, which is how the OS first reports a full disk. */
export async function writeSlices(
  writeVector: WriteVector,
  offset: number,
  slices: readonly Uint8Array[],
): Promise<void> {
  const endOffset = slices.reduce((sum, slice) => sum + slice.length, offset);
  let remainingSlices = slices;
  for (let position = offset; position < endOffset;) {
    const { bytesWritten } = await writeVector(remainingSlices, position);
    position += bytesWritten;
    if (position < endOffset) remainingSlices = [Buffer.concat(remainingSlices).subarray(bytesWritten)];
  }
}

export async function writeWholeFile(path: string, slices: readonly Uint8Array[]): Promise<void> {
  const descriptor = await openDescriptor(path, 'w');
  try {
    await writeSlices((buffers, position) => writeDescriptor(descriptor, buffers, position), 0, slices);
  } finally {
    fs.closeSync(descriptor);
  }
}

/** Flushes a file or directory to stable storage. Windows flushes only writable handles, and no directory. */
export async function syncPath(path: string): Promise<void> {
  const isWindows = process.platform === 'win32';
  const descriptor = await openDescriptor(path, isWindows ? 'r+' : 'r');
  try {
    if (!isWindows || fs.fstatSync(descriptor).isFile()) await syncDescriptor(descriptor);
  } finally {
    fs.closeSync(descriptor);
  }
}
