import { closeSync, constants, fstatSync, openSync } from 'node:fs';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { FileError, type SourceAdapter, type SourceReader } from '@crosslane/core';
import { throwFileError } from './file-errors.ts';
import { createFileReader, getModifiedAt } from './file-io.ts';

/** A source URI is an absolute path. Sources are read in place, so there is no copy or grant to release. */
export function createSourceAdapter(): SourceAdapter {
  return {
    openSource: (path) => openSource(path).catch(throwFileError),
    releaseSources: () => Promise.resolve(),
    releaseOrphanedSources: () => Promise.resolve(),
  };
}

async function openSource(path: string): Promise<SourceReader> {
  await yieldToEventLoop();
  // Without O_NONBLOCK, opening a path that has become a FIFO would never return.
  const descriptor = openSync(path, constants.O_RDONLY | constants.O_NONBLOCK);
  const initialStats = fstatSync(descriptor);
  if (!initialStats.isFile()) {
    closeSync(descriptor);
    throw new FileError('io_error', `source ${path} is not a regular file`);
  }
  return {
    ...createFileReader(descriptor, initialStats.size),
    modifiedAt: getModifiedAt(initialStats),
    async hasChanged() {
      const { size, mtimeMs } = fstatSync(descriptor);
      return size !== initialStats.size || mtimeMs !== initialStats.mtimeMs;
    },
  };
}
