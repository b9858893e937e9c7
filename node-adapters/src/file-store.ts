import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { isFileError, type KeyValueStore } from '@crosslane/core';
import pLimit from 'p-limit';
import { ignoreMissingPath, throwFileError } from './files/file-errors.ts';
import { syncPath } from './files/file-io.ts';
import { deleteFile, moveFile } from './files/move-file.ts';

export const OWNER_ONLY_DIRECTORY_MODE = 0o700;
const OWNER_ONLY_FILE_MODE = 0o600;

export interface FileStore extends KeyValueStore {
  /** Returns the stored value, or else stores that of `createValue`. Concurrent processes all get the same value. */
  getOrCreateItem(key: string, createValue: () => string | Promise<string>): Promise<string>;
}

/**
 * Keeps each value in its own file, readable by the owner only. Writes are atomic and nothing is cached, so several
 * processes can share `directory`.
 */
export function createFileStore(directory: string): FileStore {
  const runInOrder = pLimit(1);
  const getPath = (key: string): string => join(directory, `${encodeURIComponent(key)}.value`);
  const readValue = (key: string): Promise<string | null> => readFile(getPath(key), 'utf8').catch(ignoreMissingPath);

  async function writeValue(value: string, publishFile: (temporaryPath: string) => Promise<void>): Promise<void> {
    await mkdir(directory, { recursive: true, mode: OWNER_ONLY_DIRECTORY_MODE });
    const temporaryPath = join(directory, `${randomUUID()}.tmp`);
    try {
      await writeFile(temporaryPath, value, { mode: OWNER_ONLY_FILE_MODE, flush: true });
      await publishFile(temporaryPath);
      await syncPath(directory);
    } finally {
      await deleteFile(temporaryPath);
    }
  }

  async function writeValueIfMissing(key: string, value: string): Promise<string> {
    try {
      await writeValue(value, (temporaryPath) => moveFile(temporaryPath, getPath(key), null).catch(throwFileError));
    } catch (error) {
      if (!isFileError(error, 'already_exists')) throw error;
    }
    return readFile(getPath(key), 'utf8');
  }

  return {
    getItem: (key) => runInOrder(readValue, key),
    setItem: (key, value) =>
      runInOrder(() => writeValue(value, (temporaryPath) => rename(temporaryPath, getPath(key)))),
    removeItem: (key) => runInOrder(deleteFile, getPath(key)),
    getOrCreateItem: (key, createValue) =>
      runInOrder(async () => (await readValue(key)) ?? writeValueIfMissing(key, await createValue())),
  };
}
