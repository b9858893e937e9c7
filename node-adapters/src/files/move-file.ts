import { constants, lstatSync, renameSync } from 'node:fs';
import { copyFile, link, lstat, unlink, utimes } from 'node:fs/promises';
import { hash } from 'node:crypto';
import { dirname, join } from 'node:path';
import { FileError } from '@crosslane/core';
import { getErrnoCode, ignoreMissingPath } from './file-errors.ts';
import { syncPath } from './file-io.ts';

/** What `link` reports on file systems without hard links, such as FAT and some network shares. */
const UNSUPPORTED_LINK_CODES = ['EPERM', 'ENOTSUP', 'ENOSYS', 'EISDIR'];

/** Moves a file without overwriting. Repeating a move that a crash interrupted completes it. */
export async function moveFile(sourcePath: string, destinationPath: string, modifiedAt: number | null): Promise<void> {
  await setModifiedAt(sourcePath, modifiedAt);
  try {
    await publishFile(sourcePath, destinationPath);
  } catch (error) {
    const isCopyPublished = await isSameFile(getCopyPath(sourcePath, destinationPath), destinationPath);
    if (getErrnoCode(error) !== 'EXDEV' && !isCopyPublished) throw error;
    return moveAcrossFileSystems(sourcePath, destinationPath, modifiedAt);
  }
  await deleteFile(sourcePath);
}

async function moveAcrossFileSystems(
  sourcePath: string,
  destinationPath: string,
  modifiedAt: number | null,
): Promise<void> {
  const copyPath = getCopyPath(sourcePath, destinationPath);
  try {
    if (!(await isSameFile(copyPath, destinationPath))) {
      await deleteFile(copyPath);
      await copyFile(sourcePath, copyPath, constants.COPYFILE_EXCL);
      await setModifiedAt(copyPath, modifiedAt);
      await syncPath(copyPath);
      await publishFile(copyPath, destinationPath);
    }
    await syncPath(dirname(destinationPath));
    await deleteFile(sourcePath);
  } finally {
    await deleteFile(copyPath);
  }
}

/** The hidden name depends only on `sourcePath`, so that a repeated move finds the copy of the interrupted one. */
function getCopyPath(sourcePath: string, destinationPath: string): string {
  return join(dirname(destinationPath), `.crosslane-${hash('sha256', sourcePath).slice(0, 32)}`);
}

/** Makes the file appear at `destinationPath` atomically. `link` is preferred because `rename` overwrites. */
async function publishFile(sourcePath: string, destinationPath: string): Promise<void> {
  try {
    await link(sourcePath, destinationPath);
  } catch (error) {
    const code = getErrnoCode(error);
    if (code === 'EEXIST' && (await isSameFile(sourcePath, destinationPath))) return;
    if (!UNSUPPORTED_LINK_CODES.includes(code)) throw error;
    // Synchronous, so that no other move of this process runs between the check and the rename.
    if (lstatSync(destinationPath, { throwIfNoEntry: false })) {
      throw new FileError('already_exists', `destinationPath ${destinationPath} already exists`);
    }
    renameSync(sourcePath, destinationPath);
  }
}

async function isSameFile(firstPath: string, secondPath: string): Promise<boolean> {
  const [first, second] = await Promise.all(
    [firstPath, secondPath].map((path) => lstat(path, { bigint: true }).catch(ignoreMissingPath)),
  );
  return !!first && !!second && first.nlink > 1 && first.dev === second.dev && first.ino === second.ino;
}

async function setModifiedAt(path: string, modifiedAt: number | null): Promise<void> {
  if (modifiedAt !== null) await utimes(path, new Date(), new Date(modifiedAt));
}

export async function deleteFile(path: string): Promise<void> {
  await unlink(path).catch(ignoreMissingPath);
}
