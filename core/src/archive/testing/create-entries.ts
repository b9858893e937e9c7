import type { ArchiveEntry } from '../archive-reader.ts';

/** Creates a listing of one-byte files. A path that ends in a slash is a directory. */
export function createEntries(paths: readonly string[]): ArchiveEntry[] {
  return paths.map((path, index) => {
    const isDirectory = path.endsWith('/');
    return {
      index,
      path,
      type: isDirectory ? 'directory' : 'file',
      size: isDirectory ? 0 : 1,
      modifiedAt: null,
      isEncrypted: false,
    };
  });
}
