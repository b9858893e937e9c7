import { PRIVATE_ROOT } from '../adapters/file-system.ts';
import type { FileLocation } from '../adapters/file-system.ts';
import type { ByteSource } from '../motion-photo/index.ts';
import { joinPath, sanitizeFileName, splitPath } from '../storage/file-names.ts';
import type { GalleryAdapters } from './types.ts';

const DERIVED_DIRECTORY: FileLocation = { root: PRIVATE_ROOT, path: 'derived' };
const COPY_CHUNK_BYTES = 1024 * 1024;

/** Holds conversion results. Each file has its own directory, because the gallery shows the file's name. */
export class DerivedFiles {
  private readonly adapters: GalleryAdapters;
  private orphanDeletion: Promise<void> | null = null;

  constructor(adapters: GalleryAdapters) {
    this.adapters = adapters;
  }

  /** Deletes what a killed process left behind. Runs once, before the first write. */
  deleteOrphans(): Promise<void> {
    this.orphanDeletion ??= this.adapters.fileSystem.deleteLocation(DERIVED_DIRECTORY).catch(this.adapters.logError);
    return this.orphanDeletion;
  }

  /** Leaves nothing behind when it rejects. */
  async writeFile(name: string, source: ByteSource): Promise<FileLocation> {
    const { fileSystem, crypto } = this.adapters;
    await this.deleteOrphans();
    const directoryPath = joinPath(DERIVED_DIRECTORY.path, crypto.createUuid());
    const safeName = sanitizeFileName(name, fileSystem.getNameRules(PRIVATE_ROOT));
    const location = { root: PRIVATE_ROOT, path: joinPath(directoryPath, safeName) };
    await fileSystem.createDirectory({ root: PRIVATE_ROOT, path: directoryPath });
    try {
      await this.copySource(source, location);
    } catch (error) {
      await this.deleteFile(location);
      throw error;
    }
    return location;
  }

  async deleteFile({ root, path }: FileLocation): Promise<void> {
    const directory = { root, path: splitPath(path).directoryPath };
    await this.adapters.fileSystem.deleteLocation(directory).catch(this.adapters.logError);
  }

  /** Writes `source` to a file that exists until `operation` settles. */
  async withFile<Result>(
    name: string,
    source: ByteSource,
    operation: (location: FileLocation) => Promise<Result>,
  ): Promise<Result> {
    const location = await this.writeFile(name, source);
    try {
      return await operation(location);
    } finally {
      await this.deleteFile(location);
    }
  }

  private async copySource(source: ByteSource, location: FileLocation): Promise<void> {
    const writer = await this.adapters.fileSystem.openWriter(location);
    try {
      for (let offset = 0; offset < source.size; offset += COPY_CHUNK_BYTES) {
        await writer.write(offset, [await source.read(offset, COPY_CHUNK_BYTES)]);
      }
    } finally {
      await writer.close();
    }
  }
}
