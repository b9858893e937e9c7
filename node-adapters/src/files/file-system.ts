import { constants, fstatSync, openSync } from 'node:fs';
import { lstat, mkdir, open, readdir, rm, stat, statfs } from 'node:fs/promises';
import { isAbsolute, resolve, sep } from 'node:path';
import {
  FileError,
  INBOX_ROOT,
  PRIVATE_ROOT,
  type FileLocation,
  type FileReader,
  type FileSystemAdapter,
  type FileWriter,
} from '@crosslane/core';
import pLimit from 'p-limit';
import { ignoreMissingPath, throwFileError } from './file-errors.ts';
import { createFileReader, getModifiedAt, syncPath, writeSlices, writeWholeFile } from './file-io.ts';
import { moveFile } from './move-file.ts';
import { getNameRules } from './name-rules.ts';

/** Concurrent fsync calls share one journal commit. More than this only delay other calls in the thread pool. */
const MAX_CONCURRENT_SYNCS = 8;
const PARENT_SEGMENT = sep === '/' ? /(^|\/)\.\.(\/|$)/ : /(^|[\\/])\.\.([\\/]|$)/;

export interface FileSystemOptions {
  /** The existing directory of `PRIVATE_ROOT`. */
  privateDirectory: string;
  /** The existing directory of `INBOX_ROOT`. */
  inboxDirectory: string;
}

/** Any root other than `PRIVATE_ROOT` and `INBOX_ROOT` is an absolute directory path. */
export function createFileSystemAdapter(options: FileSystemOptions): FileSystemAdapter {
  const rootDirectories = new Map([
    [PRIVATE_ROOT, resolve(options.privateDirectory)],
    [INBOX_ROOT, resolve(options.inboxDirectory)],
  ]);
  const limitSyncs = pLimit(MAX_CONCURRENT_SYNCS);

  function getPath({ root, path }: FileLocation): string {
    const rootDirectory = rootDirectories.get(root) ?? root;
    if (!isAbsolute(rootDirectory)) throw new FileError('io_error', `root ${root} is not an absolute path`);
    if (PARENT_SEGMENT.test(path)) throw new FileError('io_error', `path ${path} has a ".." segment`);
    return path === '' ? rootDirectory : rootDirectory + sep + path.replaceAll('/', sep);
  }

  return {
    getNameRules: (root) => getNameRules(getPath({ root, path: '' })),
    getUri: getPath,
    async getFreeBytes(root) {
      const { bavail, bsize } = await statfs(getPath({ root, path: '' })).catch(throwFileError);
      return bavail * bsize;
    },
    async getInfo(location) {
      // A root may be a symbolic link, which the user chose. Links below it are not followed.
      const stats = await (location.path === '' ? stat : lstat)(getPath(location)).catch(ignoreMissingPath);
      return stats && { isDirectory: stats.isDirectory(), size: stats.size, modifiedAt: getModifiedAt(stats) };
    },
    async listDirectory(location) {
      const entries = await readdir(getPath(location), { withFileTypes: true }).catch(ignoreMissingPath);
      return (entries ?? []).map((entry) => ({ name: entry.name, isDirectory: entry.isDirectory() }));
    },
    async createDirectory(location) {
      await mkdir(getPath(location), { recursive: true }).catch(throwFileError);
    },
    openReader: async (location) => openReader(getPath(location)).catch(throwFileError),
    openWriter: async (location) => openWriter(getPath(location)).catch(throwFileError),
    writeFile: async (location, slices) => writeWholeFile(getPath(location), slices).catch(throwFileError),
    async syncLocations(locations) {
      await limitSyncs.map(locations.map(getPath), syncPath).catch(throwFileError);
    },
    moveFile: async (source, destination, modifiedAt) =>
      moveFile(getPath(source), getPath(destination), modifiedAt).catch(throwFileError),
    async deleteLocation(location) {
      await rm(getPath(location), { recursive: true, force: true }).catch(ignoreMissingPath);
    },
  };
}

async function openReader(path: string): Promise<FileReader> {
  const descriptor = openSync(path, 'r');
  return createFileReader(descriptor, fstatSync(descriptor).size);
}

async function openWriter(path: string): Promise<FileWriter> {
  const file = await open(path, constants.O_WRONLY | constants.O_CREAT);
  return {
    write: (offset, slices) =>
      writeSlices((buffers, position) => file.writev(buffers, position), offset, slices).catch(throwFileError),
    close: () => file.close().catch(throwFileError),
  };
}
