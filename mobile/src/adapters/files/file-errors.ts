import { FileError, type FileErrorCode } from '@crosslane/core';

const NATIVE_CODES: readonly FileErrorCode[] = ['not_found', 'already_exists', 'not_enough_space'];

/** expo-file-system has one code for every failed write, so only the message of the OS identifies a full disk. */
const DISK_FULL_MESSAGE = /ENOSPC|No space left on device|out of space|enough space/;

export function toFileError(error: unknown): FileError {
  if (error instanceof FileError) return error;
  const message = error instanceof Error ? error.message : String(error);
  const nativeCode = NATIVE_CODES.find((code) => error instanceof Error && 'code' in error && error.code === code);
  const code = nativeCode ?? (DISK_FULL_MESSAGE.test(message) ? 'not_enough_space' : 'io_error');
  return new FileError(code, message, { cause: error });
}

export async function runFileOperation<Result>(operation: () => Result | Promise<Result>): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    throw toFileError(error);
  }
}
