/** Root of files that the user never sees: partial data, staging directories and derived files. */
export const PRIVATE_ROOT = 'private';
/** Default root of received files. */
export const INBOX_ROOT = 'inbox';

/** Locations are stored relative to a root, because the iOS app container moves on update. */
export interface FileLocation {
  /** `PRIVATE_ROOT`, `INBOX_ROOT`, or the adapter's URI of a directory that the user picked. */
  root: string;
  /** Unencoded segments joined by `/`. The empty string is the root itself. */
  path: string;
}

/** Selects the characters and names that a file system forbids. Android shared storage follows `fat`. */
export type FileNameRules = 'posix' | 'fat' | 'windows';

export interface FileInfo {
  isDirectory: boolean;
  size: number;
  /** Integer milliseconds since the epoch. */
  modifiedAt: number;
}

export interface DirectoryEntry {
  name: string;
  isDirectory: boolean;
}

/** Calls may overlap. */
export interface FileReader {
  readonly size: number;
  /** Returns `length` bytes, or fewer only at the end of the file. The caller owns them. */
  read(offset: number, length: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

/** Calls may overlap. */
export interface FileWriter {
  /** Writes all `slices` contiguously from `offset`, which may lie past the end of the file. */
  write(offset: number, slices: readonly Uint8Array[]): Promise<void>;
  close(): Promise<void>;
}

export type FileErrorCode = 'not_found' | 'already_exists' | 'not_enough_space' | 'io_error';

export class FileError extends Error {
  override readonly name = 'FileError';
  readonly code: FileErrorCode;

  constructor(code: FileErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
  }
}

export function isFileError(error: unknown, code: FileErrorCode): boolean {
  return error instanceof FileError && error.code === code;
}

/** Every method, including those of readers and writers, rejects with `FileError`. */
export interface FileSystemAdapter {
  getNameRules(root: string): FileNameRules;
  /** Returns what the platform's viewers take: a URI on phones and an absolute path on Node. */
  getUri(location: FileLocation): string;
  getFreeBytes(root: string): Promise<number>;
  /** Resolves with null when nothing exists at `location`. */
  getInfo(location: FileLocation): Promise<FileInfo | null>;
  /** Resolves with an empty list when the directory does not exist. A symbolic link is not a directory. */
  listDirectory(location: FileLocation): Promise<DirectoryEntry[]>;
  /** Creates the directory and its missing parents. Succeeds when it exists. */
  createDirectory(location: FileLocation): Promise<void>;
  openReader(location: FileLocation): Promise<FileReader>;
  /** Creates the file when it is missing, and never truncates. The parent directory must exist. */
  openWriter(location: FileLocation): Promise<FileWriter>;
  /** Creates or replaces a file with the concatenation of `slices`. The parent directory must exist. */
  writeFile(location: FileLocation, slices: readonly Uint8Array[]): Promise<void>;
  /** Flushes the files and directories to stable storage (fsync). They may have open writers. */
  syncLocations(locations: readonly FileLocation[]): Promise<void>;
  /**
   * Moves a file and sets its modification time. Rejects with `already_exists` instead of overwriting. A partly
   * copied file is never visible at `destination`, whose parent directory must exist.
   */
  moveFile(source: FileLocation, destination: FileLocation, modifiedAt: number | null): Promise<void>;
  /** Deletes a file, or a directory with its contents. Succeeds when nothing exists at `location`. */
  deleteLocation(location: FileLocation): Promise<void>;
}
