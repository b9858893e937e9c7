import { constants, fstatSync } from 'node:fs';
import { open } from 'node:fs/promises';
import { FileError, type SourceAdapter, type SourceReader } from '@crosslane/core';
import { throwFileError } from './file-errors.ts';
import { getModifiedAt, readRange } from './file-io.ts';

/** A source URI is an absolute path. Sources are read in place, so there is no copy or grant to release. */
export function createSourceAdapter(): SourceAdapter {
  return { openSource, releaseSources: () => Promise.resolve(), releaseOrphanedSources: () => Promise.resolve() };
}

async function openSource(path: string): Promise<SourceReader> {
  // Without O_NONBLOCK, opening a path that has become a FIFO would never return.
  const file = await open(path, constants.O_RDONLY | constants.O_NONBLOCK).catch(throwFileError);
  // The inode of an open file is in memory, so a synchronous fstat is cheaper than a thread pool round trip.
  const initialStats = fstatSync(file.fd);
  if (!initialStats.isFile()) {
    await file.close();
    throw new FileError('io_error', `source ${path} is not a regular file`);
  }
  return {
    size: initialStats.size,
    modifiedAt: getModifiedAt(initialStats),
    read: (offset, length) => readRange(file, offset, length).catch(throwFileError),
    async hasChanged() {
      const { size, mtimeMs } = fstatSync(file.fd);
      return size !== initialStats.size || mtimeMs !== initialStats.mtimeMs;
    },
    close: () => file.close().catch(throwFileError),
  };
}
