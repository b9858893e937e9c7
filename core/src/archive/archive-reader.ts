import type { FileLocation } from '../adapters/file-system.ts';

export type ArchiveFormat = 'zip' | 'rar4' | 'rar5' | '7z' | 'tar' | 'tar.gz' | 'tar.bz2' | 'tar.xz';

export interface ArchiveVolume {
  location: FileLocation;
  /** The canonical name ending that gives the volume's position, such as `.002`. Empty for other names. */
  suffix: string;
}

export interface ArchiveSource {
  format: ArchiveFormat;
  /** The first element is the volume that a reader opens. The others follow by suffix. */
  volumes: [ArchiveVolume, ...ArchiveVolume[]];
}

/** An entry as the archive declares it. Nothing in it is validated. */
export interface ArchiveEntry {
  /** Position in the reader's listing. */
  index: number;
  path: string;
  /** `link` covers symbolic links, hard links, devices and FIFOs. */
  type: 'file' | 'directory' | 'link';
  size: number;
  modifiedAt: number | null;
  isEncrypted: boolean;
}

export interface ReadOptions {
  password: string | null;
  signal: AbortSignal;
}

export interface ExtractOptions extends ReadOptions {
  /** At least one file entry, in index order. */
  entries: readonly ArchiveEntry[];
  /** An existing empty directory, which the caller deletes. */
  stagingDirectory: FileLocation;
  onProgress: (doneBytes: number) => void;
}

/** Returns the staged file of one of the extracted entries. */
export type StagedFileLocator = (entry: ArchiveEntry) => FileLocation;

/** Methods reject with `ArchiveError` or `FileError`, and write nothing after they settle. */
export interface ArchiveReader {
  listEntries(source: ArchiveSource, options: ReadOptions): Promise<ArchiveEntry[]>;
  /** Resolves once each entry has its own staged file of exactly the declared size. */
  extractEntries(source: ArchiveSource, options: ExtractOptions): Promise<StagedFileLocator>;
}
