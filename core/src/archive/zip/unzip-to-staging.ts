import { FileError, type FileLocation } from '../../adapters/file-system.ts';
import { forEachConcurrently } from '../../concurrency/batches.ts';
import { joinPath } from '../../storage/file-names.ts';
import { ArchiveError, assertNotCanceled } from '../archive-error.ts';
import type { ArchiveEntry, ExtractOptions, StagedFileLocator } from '../archive-reader.ts';
import type { ZipAdapters } from './zip-library.ts';

const POLL_INTERVAL_MS = 100;

/**
 * Runs the ZIP library and watches the files that it writes. The library's own progress advances only between
 * entries; file sizes also show the progress of a large entry, and output past a declared size.
 */
export async function unzipToStaging(
  { fileSystem, zipLibrary }: ZipAdapters,
  archive: FileLocation,
  entryPaths: string[] | null,
  { entries, stagingDirectory, password, signal, onProgress }: ExtractOptions,
): Promise<StagedFileLocator> {
  const { root } = stagingDirectory;
  const locateStagedFile: StagedFileLocator = (entry) => ({ root, path: joinPath(stagingDirectory.path, entry.path) });
  let doneCount = 0;
  let doneBytes = 0;

  async function getStagedSize(entry: ArchiveEntry): Promise<number | undefined> {
    const size = (await fileSystem.getInfo(locateStagedFile(entry)))?.size;
    if (size !== undefined && size > entry.size) {
      throw new ArchiveError('corrupt', `entryIndex ${entry.index} exceeds its declared size ${entry.size}`);
    }
    return size;
  }

  async function checkProgress(): Promise<void> {
    for (let entry = entries[doneCount]; entry; entry = entries[++doneCount]) {
      assertNotCanceled(signal);
      const size = await getStagedSize(entry);
      onProgress(doneBytes + (size ?? 0));
      if (size !== entry.size) return;
      doneBytes += size;
    }
  }

  async function explainFailure(cause: unknown): Promise<Error> {
    // The library reports a full disk with the same code as damaged data.
    const remainingBytes = entries.reduce((sum, entry) => sum + entry.size, -doneBytes);
    if ((await fileSystem.getFreeBytes(root)) < remainingBytes) {
      return new FileError('not_enough_space', `the disk has no room for remainingBytes ${remainingBytes}`, { cause });
    }
    const isWrongPassword = cause instanceof Error && 'code' in cause && cause.code === 'ERR_WRONG_PASSWORD';
    return new ArchiveError(isWrongPassword ? 'wrong_password' : 'corrupt', 'the ZIP library failed', { cause });
  }

  assertNotCanceled(signal);
  const unzipEnd = Promise.allSettled([
    zipLibrary.unzipEntries({
      archive,
      outputDirectory: stagingDirectory,
      entryPaths,
      // The library refuses a password for an archive that needs none.
      password: entries.some((entry) => entry.isEncrypted) ? password : null,
    }),
  ]);
  try {
    while (!(await settlesWithin(unzipEnd, POLL_INTERVAL_MS))) await checkProgress();
  } catch (error) {
    zipLibrary.cancelUnzip();
    await unzipEnd;
    throw error;
  }

  await checkProgress();
  const [result] = await unzipEnd;
  if (result.status === 'rejected') throw await explainFailure(result.reason);
  // A file can have grown after a poll saw it at its declared size.
  await forEachConcurrently(entries, async (entry) => {
    const size = await getStagedSize(entry);
    if (size === entry.size) return;
    throw new ArchiveError('corrupt', `entryIndex ${entry.index} has ${size} of ${entry.size} bytes`);
  });
  return locateStagedFile;
}

function settlesWithin(promise: Promise<unknown>, timeoutMs: number): Promise<boolean> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(false), timeoutMs);
    void promise.then(() => {
      clearTimeout(timer);
      resolve(true);
    });
  });
}
