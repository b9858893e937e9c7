import { constants, lstatSync, renameSync } from 'node:fs';
import { copyFile, link, unlink, utimes } from 'node:fs/promises';
import { hash } from 'node:crypto';
import { dirname, join } from 'node:path';
import { FileError } from '@crosslane/core';
import { getErrnoCode, ignoreMissingPath } from './file-errors.ts';
import { syncPath } from './file-io.ts';

/** What `link` reports on file systems without hard links, such as FAT and some network shares. */
const UNSUPPORTED_LINK_CODES = ['EPERM', 'ENOTSUP', 'ENOSYS', 'EISDIR'];

/** Moves a file without overwriting. A crash can leave the file under both paths, but never under neither. */
export async function moveFile(sourcePath: string, destinationPath: string, modifiedAt: number | null): Promise<void> {
  await setModifiedAt(sourcePath, modifiedAt);
  try {
    await publishFile(sourcePath, destinationPath);
  } catch (error) {
    if (getErrnoCode(error) !== 'EXDEV') throw error;
    await publishCopy(sourcePath, destinationPath, modifiedAt);
  }
  await deleteFile(sourcePath);
}

async function publishCopy(sourcePath: string, destinationPath: string, modifiedAt: number | null): Promise<void> {
  // The hidden name depends only on `sourcePath`, so that a repeated move deletes the copy of an interrupted one.
  const copyPath = join(dirname(destinationPath), `.crosslane-${hash('sha256', sourcePath).slice(0, 32)}`);
  await deleteFile(copyPath);
  try {
    await copyFile(sourcePath, copyPath, constants.COPYFILE_EXCL);
    await setModifiedAt(copyPath, modifiedAt);
    await syncPath(copyPath);
    await publishFile(copyPath, destinationPath);
  } finally {
    await deleteFile(copyPath);
  }
  await syncPath(dirname(destinationPath));
}

/** Makes the file appear at `destinationPath` atomically. `link` is preferred because `rename` overwrites. */
async function publishFile(sourcePath: string, destinationPath: string): Promise<void> {
  try {
    await link(sourcePath, destinationPath);
  } catch (error) {
    if (!UNSUPPORTED_LINK_CODES.includes(getErrnoCode(error))) throw error;
    // Synchronous, so that no other move of this process runs between the check and the rename.
    if (lstatSync(destinationPath, { throwIfNoEntry: false })) {
      throw new FileError('already_exists', `destinationPath ${destinationPath} already exists`);
    }
    renameSync(sourcePath, destinationPath);
  }
}

async function setModifiedAt(path: string, modifiedAt: number | null): Promise<void> {
  if (modifiedAt !== null) await utimes(path, new Date(), new Date(modifiedAt));
}

export async function deleteFile(path: string): Promise<void> {
  await unlink(path).catch(ignoreMissingPath);
}
