import type { FileLocation, FileSystemAdapter } from '../../adapters/file-system.ts';
import { joinPath } from '../../storage/file-names.ts';
import { ArchiveError, assertNotCanceled } from '../archive-error.ts';
import type { ArchiveEntry, ExtractOptions, StagedFileLocator } from '../archive-reader.ts';

/** Writes entries to files named by index, so that no name from an archive reaches the file system. */
export class StagingWriter {
  private readonly fileSystem: FileSystemAdapter;
  private readonly options: ExtractOptions;
  private readonly files: Map<number, { entry: ArchiveEntry; writtenBytes: number }>;
  private doneBytes = 0;

  constructor(fileSystem: FileSystemAdapter, options: ExtractOptions) {
    this.fileSystem = fileSystem;
    this.options = options;
    this.files = new Map(options.entries.map((entry) => [entry.index, { entry, writtenBytes: 0 }]));
  }

  hasEntry(entryIndex: number): boolean {
    return this.files.has(entryIndex);
  }

  /** Calls may overlap: each reserves its range before it writes. */
  async appendBytes(entryIndex: number, bytes: Uint8Array): Promise<void> {
    assertNotCanceled(this.options.signal);
    const file = this.files.get(entryIndex);
    if (!file) throw new ArchiveError('corrupt', `entryIndex ${entryIndex} was not selected`);
    const offset = file.writtenBytes;
    file.writtenBytes += bytes.length;
    if (file.writtenBytes > file.entry.size) {
      throw new ArchiveError('corrupt', `entryIndex ${entryIndex} exceeds its declared size ${file.entry.size}`);
    }

    const writer = await this.fileSystem.openWriter(this.getLocation(file.entry));
    try {
      await writer.write(offset, [bytes]);
    } finally {
      await writer.close();
    }
    this.doneBytes += bytes.length;
    this.options.onProgress(this.doneBytes);
  }

  /** Verifies that every entry is complete, and creates the empty files. */
  async finishFiles(): Promise<StagedFileLocator> {
    for (const { entry, writtenBytes } of this.files.values()) {
      if (writtenBytes !== entry.size) {
        throw new ArchiveError('corrupt', `entryIndex ${entry.index} has ${writtenBytes} of ${entry.size} bytes`);
      }
      if (entry.size === 0) await this.fileSystem.writeFile(this.getLocation(entry), []);
    }
    return (entry) => this.getLocation(entry);
  }

  private getLocation(entry: ArchiveEntry): FileLocation {
    const { root, path } = this.options.stagingDirectory;
    return { root, path: joinPath(path, String(entry.index)) };
  }
}
