import {
  FileError,
  type DirectoryEntry,
  type FileInfo,
  type FileLocation,
  type FileSystemAdapter,
} from '@crosslane/core';
import { FileMode } from 'expo-file-system';
import pLimit from 'p-limit';
import { FileAttributes } from '../../../modules/file-attributes/index.ts';
import { createLocalDirectory, type AppDirectories } from './directories.ts';
import { runFileOperation, toFileError } from './file-errors.ts';
import { openFileReader, openFileWriter } from './file-handles.ts';
import { getLocationUri, isContentUri } from './file-uris.ts';
import { createDocumentDirectory, moveToDocument } from './picked-directory.ts';

export function createFileSystemAdapter(directories: AppDirectories): FileSystemAdapter {
  // Android would give the second of two overlapping creations another name.
  const createSerially = pLimit(1);

  function getUri(location: FileLocation): string {
    return getLocationUri(directories, location);
  }

  function getWritableUri(location: FileLocation): string {
    if (!isContentUri(location.root)) return getUri(location);
    throw new FileError('io_error', `files enter the picked directory ${location.root} only through moveFile`);
  }

  /** A file bound for a picked directory is assembled in the data directory, so it needs space on both volumes. */
  async function getFreeBytes(root: string): Promise<number> {
    const uris = isContentUri(root) ? [directories.data, getUri({ root, path: '' })] : [directories.data];
    return Math.min(...(await Promise.all(uris.map((uri) => FileAttributes.getAvailableCapacity(uri)))));
  }

  async function createDirectory(location: FileLocation): Promise<void> {
    if (isContentUri(location.root)) await createSerially(() => createDocumentDirectory(location));
    else createLocalDirectory(getUri(location));
  }

  async function writeFile(location: FileLocation, slices: readonly Uint8Array[]): Promise<void> {
    const writer = openFileWriter(getWritableUri(location), FileMode.Truncate);
    await writer.write(0, slices).finally(() => writer.close());
  }

  /** `moveToDocument` flushes each file of a picked directory, and Android offers no way to flush the directory. */
  function syncLocations(locations: readonly FileLocation[]): Promise<void> {
    return FileAttributes.syncFiles(locations.filter(({ root }) => !isContentUri(root)).map(getUri));
  }

  function moveFile(source: FileLocation, destination: FileLocation, modifiedAt: number | null): Promise<void> {
    return isContentUri(destination.root)
      ? moveToDocument(getUri(source), destination)
      : FileAttributes.moveFile(getUri(source), getUri(destination), modifiedAt);
  }

  return {
    getNameRules: (root) => (isContentUri(root) ? 'fat' : 'posix'),
    getUri,
    getFreeBytes: (root) => runFileOperation(() => getFreeBytes(root)),
    getInfo: (location) => runFileOperation(() => getInfo(getUri(location))),
    listDirectory: (location) => runFileOperation(() => listDirectory(getUri(location))),
    createDirectory: (location) => runFileOperation(() => createDirectory(location)),
    openReader: (location) => runFileOperation(() => openFileReader(getUri(location))),
    openWriter: (location) => runFileOperation(() => openFileWriter(getWritableUri(location), FileMode.WriteOnly)),
    writeFile: (location, slices) => runFileOperation(() => writeFile(location, slices)),
    syncLocations: (locations) => runFileOperation(() => syncLocations(locations)),
    moveFile: (source, destination, modifiedAt) => runFileOperation(() => moveFile(source, destination, modifiedAt)),
    deleteLocation: (location) => runFileOperation(() => FileAttributes.deleteRecursively(getUri(location))),
  };
}

async function getInfo(uri: string): Promise<FileInfo | null> {
  const attributes = await FileAttributes.getAttributes(uri);
  if (attributes === null) return null;
  const { type, size, modifiedAt } = attributes;
  return { isDirectory: type === 'directory', size: size ?? 0, modifiedAt: modifiedAt ?? 0 };
}

async function listDirectory(uri: string): Promise<DirectoryEntry[]> {
  try {
    const entries = await FileAttributes.listAttributes(uri);
    return entries.map(({ name, type }) => ({ name, isDirectory: type === 'directory' }));
  } catch (error) {
    if (toFileError(error).code === 'not_found') return [];
    throw error;
  }
}
