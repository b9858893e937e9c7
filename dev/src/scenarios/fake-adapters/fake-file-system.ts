import { FileError, INBOX_ROOT, joinPath, type FileLocation, type FileSystemAdapter } from '@crosslane/core';
import { concatBytes } from '@noble/hashes/utils.js';
import { getSampleFileName } from '../sample-data/files.ts';
import type { FakeAdapterState } from './state.ts';

/** Holds files in memory. A directory exists only as the prefix of its files. */
export function createFakeFileSystem(
  state: FakeAdapterState,
  getSampleMediaUri: (fileName: string) => string,
): FileSystemAdapter {
  const writtenFiles = new Map<string, Uint8Array>();

  function findContent(location: FileLocation): Uint8Array | undefined {
    const isReceivedFile = location.root === INBOX_ROOT && !state.missingPaths.includes(location.path);
    const receivedContent = isReceivedFile ? (state.files[location.path] ?? new Uint8Array()) : undefined;
    return writtenFiles.get(getKey(location)) ?? receivedContent;
  }

  function getContent(location: FileLocation): Uint8Array {
    const content = findContent(location);
    if (content === undefined) throw new FileError('not_found', `no file exists at ${getKey(location)}`);
    return content;
  }

  /** Returns the paths of the written files below `directory`, relative to it. */
  function listDescendants(directory: FileLocation): string[] {
    const prefix = getKey({ root: directory.root, path: joinPath(directory.path, '') });
    return [...writtenFiles.keys()].filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
  }

  return {
    getNameRules: () => 'posix',
    getUri: ({ path }) => getSampleMediaUri(getSampleFileName(path)),
    getFreeBytes: async () => state.freeBytes,
    async getInfo(location) {
      const content = findContent(location);
      return content === undefined ? null : { isDirectory: false, size: content.length, modifiedAt: 0 };
    },
    async listDirectory(location) {
      const paths = listDescendants(location);
      const names = new Set(paths.map((path) => path.replace(/\/.*/, '')));
      return Array.from(names, (name) => ({ name, isDirectory: !paths.includes(name) }));
    },
    createDirectory: () => Promise.resolve(),
    syncLocations: () => Promise.resolve(),
    async openReader(location) {
      const content = getContent(location);
      return {
        size: content.length,
        read: async (offset, length) => content.slice(offset, offset + length),
        close: () => Promise.resolve(),
      };
    },
    async openWriter(location) {
      writtenFiles.set(getKey(location), findContent(location) ?? new Uint8Array());
      return {
        async write(offset, slices) {
          const previous = getContent(location);
          const bytes = concatBytes(...slices);
          const content = new Uint8Array(Math.max(previous.length, offset + bytes.length));
          content.set(previous);
          content.set(bytes, offset);
          writtenFiles.set(getKey(location), content);
        },
        close: () => Promise.resolve(),
      };
    },
    async writeFile(location, slices) {
      writtenFiles.set(getKey(location), concatBytes(...slices));
    },
    async moveFile(source, destination) {
      const key = getKey(destination);
      if (writtenFiles.has(key)) throw new FileError('already_exists', `a file exists at ${key}`);
      writtenFiles.set(key, getContent(source));
      writtenFiles.delete(getKey(source));
    },
    async deleteLocation({ root, path }) {
      const paths = [path, ...listDescendants({ root, path }).map((descendant) => joinPath(path, descendant))];
      for (const filePath of paths) writtenFiles.delete(getKey({ root, path: filePath }));
    },
  };
}

function getKey({ root, path }: FileLocation): string {
  return `${root}/${path}`;
}
