import { concatenateBytes, FileError, type FileReader, type FileWriter } from '@crosslane/core';
import { File, FileMode, type FileHandle } from 'expo-file-system';
import pLimit from 'p-limit';
import { FileAttributes } from '../../../modules/file-attributes/index.ts';
import { runFileOperation } from './file-errors.ts';

export async function openFileReader(uri: string): Promise<FileReader> {
  const handle = await openReadHandle(uri);
  const { size } = handle;
  if (size === null) {
    handle.close();
    throw new FileError('io_error', `the size of ${uri} is unknown`);
  }
  const file = new PositionalFile(handle);
  return { size, read: (offset, length) => file.read(offset, length), close: () => file.close() };
}

export function openFileWriter(uri: string, mode: FileMode.WriteOnly | FileMode.Truncate): FileWriter {
  const file = new File(uri);
  if (!file.exists) file.create();
  return new PositionalFile(file.open(mode));
}

async function openReadHandle(uri: string): Promise<FileHandle> {
  try {
    return new File(uri).open(FileMode.ReadOnly);
  } catch (error) {
    if ((await FileAttributes.getAttributes(uri)) !== null) throw error;
    throw new FileError('not_found', `${uri} does not exist`, { cause: error });
  }
}

/** A file handle has one offset, so each seek and its I/O run as a unit. Sequential calls need no seek. */
class PositionalFile {
  private readonly handle: FileHandle;
  private readonly runSerially = pLimit(1);
  /** Null while I/O is pending and after it has failed. */
  private currentOffset: number | null = 0;

  constructor(handle: FileHandle) {
    this.handle = handle;
  }

  read(offset: number, length: number): Promise<Uint8Array> {
    return this.enqueue(async () => {
      this.seek(offset);
      const bytes = await this.handle.readBytes(length);
      this.currentOffset = offset + bytes.length;
      return bytes;
    });
  }

  write(offset: number, slices: readonly Uint8Array[]): Promise<void> {
    return this.enqueue(async () => {
      // One copy costs less than a native call for each slice.
      const bytes = slices.length === 1 && slices[0] ? slices[0] : concatenateBytes(slices);
      this.seek(offset);
      await this.handle.writeBytes(bytes);
      this.currentOffset = offset + bytes.length;
    });
  }

  close(): Promise<void> {
    return this.enqueue(() => this.handle.close());
  }

  private enqueue<Result>(operation: () => Result | Promise<Result>): Promise<Result> {
    return this.runSerially(() => runFileOperation(operation));
  }

  private seek(offset: number): void {
    // Converting such an offset to UInt64 crashes the iOS process.
    if (!Number.isSafeInteger(offset) || offset < 0) throw new RangeError(`offset ${offset} is not a file offset`);
    if (offset !== this.currentOffset) this.handle.offset = offset;
    this.currentOffset = null;
  }
}
