import fs from 'node:fs';
import { promisify } from 'node:util';
import { FileError, type FileReader } from '@crosslane/core';
import { getErrnoCode, throwFileError } from './file-errors.ts';

/** A thread pool round trip costs more CPU time than a read of this size. */
const MAX_SYNCHRONOUS_BYTES = 128 * 1024;

// Calls that run once per small file use plain descriptors, which cost less CPU time than a `FileHandle`.
const openDescriptor = promisify(fs.open);
const readDescriptor = promisify(fs.read);
const writeDescriptor = promisify(fs.writev);
const syncDescriptor = promisify(fs.fsync);

type WriteVector = (slices: readonly Uint8Array[], position: number) => Promise<{ bytesWritten: number }>;

export function getModifiedAt(stats: fs.Stats): number {
  return Math.round(stats.mtimeMs);
}

/** Returns `length` bytes from `offset`, or fewer at the end of the file. */
export async function readRange(descriptor: number, offset: number, length: number): Promise<Uint8Array> {
  const bytes = new Uint8Array(Buffer.allocUnsafeSlow(length).buffer);
  let filledLength = 0;
  while (filledLength < length) {
    const request = [descriptor, bytes, filledLength, length - filledLength, offset + filledLength] as const;
    const bytesRead =
      length <= MAX_SYNCHRONOUS_BYTES ? fs.readSync(...request) : (await readDescriptor(...request)).bytesRead;
    if (bytesRead === 0) return bytes.slice(0, filledLength);
    filledLength += bytesRead;
  }
  return bytes;
}

/** Takes over `descriptor`. It is closed only after pending reads, which could otherwise reach another file. */
export function createFileReader(descriptor: number, size: number): FileReader {
  let pendingReads: Promise<unknown> = Promise.resolve();
  let closed: Promise<void> | null = null;
  return {
    size,
    read(offset, length) {
      if (closed) return Promise.reject(new FileError('io_error', 'reader is closed'));
      const result = readRange(descriptor, offset, length).catch(throwFileError);
      pendingReads = Promise.allSettled([pendingReads, result]).then(() => undefined);
      return result;
    },
    close: () => (closed ??= pendingReads.then(() => fs.closeSync(descriptor)).catch(throwFileError)),
  };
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

/** Flushes a file or directory to stable storage. Windows flushes only writable handles. */
export async function syncPath(path: string): Promise<void> {
  const isWindows = process.platform === 'win32';
  const descriptor = fs.openSync(path, isWindows ? 'r+' : 'r');
  try {
    await syncDescriptor(descriptor);
  } catch (error) {
    // Windows and some network file systems cannot flush a directory.
    const isUnsupported = (isWindows || getErrnoCode(error) === 'EINVAL') && fs.fstatSync(descriptor).isDirectory();
    if (!isUnsupported) throw error;
  } finally {
    fs.closeSync(descriptor);
  }
}
