import { FileError, type FileErrorCode } from '@crosslane/core';

const FILE_ERROR_CODES: Partial<Record<string, FileErrorCode>> = {
  ENOENT: 'not_found',
  ENOTDIR: 'not_found',
  EEXIST: 'already_exists',
  ENOSPC: 'not_enough_space',
  EDQUOT: 'not_enough_space',
};

/** Returns the errno name of a failed system call, such as `ENOENT`, or the empty string for any other error. */
export function getErrnoCode(error: unknown): string {
  return (error as NodeJS.ErrnoException).code ?? '';
}

export function throwFileError(error: Error): never {
  if (error instanceof FileError) throw error;
  throw new FileError(FILE_ERROR_CODES[getErrnoCode(error)] ?? 'io_error', error.message, { cause: error });
}

/** A rejection handler that returns null for a missing path and throws `FileError` otherwise. */
export function ignoreMissingPath(error: Error): null {
  return FILE_ERROR_CODES[getErrnoCode(error)] === 'not_found' ? null : throwFileError(error);
}
