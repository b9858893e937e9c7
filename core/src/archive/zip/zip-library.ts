import type { FileLocation, FileSystemAdapter } from '../../adapters/file-system.ts';

export interface ZipLibraryEntry {
  path: string;
  size: number;
  isDirectory: boolean;
  isEncrypted: boolean;
}

export interface UnzipRequest {
  archive: FileLocation;
  outputDirectory: FileLocation;
  /** Selects each entry whose path equals or lies below one of these. Null selects every entry. */
  entryPaths: string[] | null;
  password: string | null;
}

/**
 * What react-native-zip-archive offers. It writes each entry under the entry's own path, overwrites what is there,
 * skips symbolic links and enforces no size. It rejects with an error whose `code` is one of its `ErrorCodes`.
 */
export interface ZipLibrary {
  /** False for a file that has no file system path, such as one behind an Android `content://` URI. */
  canOpenFile(archive: FileLocation): boolean;
  /** Returns the entries in central directory order. */
  listContents(archive: FileLocation): Promise<ZipLibraryEntry[]>;
  unzipEntries(request: UnzipRequest): Promise<void>;
  /** Makes the running `unzipEntries` reject, at the latest after its current entry. */
  cancelUnzip(): void;
}

export interface ZipAdapters {
  fileSystem: FileSystemAdapter;
  zipLibrary: ZipLibrary;
}
