import { lstatSync, type Stats } from 'node:fs';
import { readdir, stat } from 'node:fs/promises';
import { basename, join, resolve } from 'node:path';
import { EngineError, joinPath, MAX_OFFER_ITEMS, type FileSelection, type SourceFile } from '@crosslane/core';
import { getModifiedAt } from './file-io.ts';

export interface CollectedSources extends Required<FileSelection> {
  /** Absolute paths of the symbolic links, sockets, FIFOs and devices inside the directories. */
  skippedPaths: string[];
}

/**
 * Lists the files and directory trees at `paths`. A symbolic link is followed only when `paths` names it. Rejects with
 * the system error of an unreadable path, or with `EngineError` for a special file or too many entries.
 */
export async function collectSourceFiles(paths: readonly string[]): Promise<CollectedSources> {
  const sources: CollectedSources = { files: [], emptyDirectories: [], skippedPaths: [] };
  for (const path of new Set(paths.map((relativePath) => resolve(relativePath)))) {
    const stats = await stat(path);
    if (stats.isDirectory()) await collectDirectory(sources, path, basename(path));
    else if (stats.isFile()) sources.files.push(createSourceFile(path, '', stats));
    else throw new EngineError('invalid_input', `${path} is not a regular file or a directory`);
  }
  return sources;
}

async function collectDirectory(sources: CollectedSources, directory: string, directoryPath: string): Promise<void> {
  const getEntryCount = (): number => sources.files.length + sources.emptyDirectories.length;
  const initialEntryCount = getEntryCount();
  for (const name of (await readdir(directory)).sort()) {
    const path = join(directory, name);
    const stats = lstatSync(path, { throwIfNoEntry: false });
    if (stats?.isDirectory()) await collectDirectory(sources, path, joinPath(directoryPath, name));
    else if (!stats || stats.isFile()) sources.files.push(createSourceFile(path, directoryPath, stats));
    else sources.skippedPaths.push(path);
    if (getEntryCount() > MAX_OFFER_ITEMS) {
      throw new EngineError('limit_exceeded', `paths hold more than ${MAX_OFFER_ITEMS} files`);
    }
  }
  if (getEntryCount() === initialEntryCount) sources.emptyDirectories.push(directoryPath);
}

/** An entry without `stats` has vanished or has a name that is not UTF-8. It is offered, and fails as unreadable. */
function createSourceFile(path: string, directoryPath: string, stats: Stats | undefined): SourceFile {
  const modifiedAt = stats ? getModifiedAt(stats) : null;
  return { uri: path, name: basename(path), directoryPath, size: stats?.size ?? 0, modifiedAt };
}
