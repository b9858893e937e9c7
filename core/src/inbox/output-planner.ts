import type { SqlStatement } from '../adapters/database.ts';
import type { FileLocation, FileNameRules } from '../adapters/file-system.ts';
import type { EngineAdapters } from '../adapters/index.ts';
import { createReplaceStatements } from '../storage/bulk-statements.ts';
import { joinPath, NameAllocator, sanitizeFileName, splitPath } from '../storage/file-names.ts';

/** The directory, directly below the root, that receives the top-level entries. */
export interface BaseDirectory {
  key: string;
  name: string;
}

export interface PlannerOptions {
  root: string;
  /** Whose directories may be filled in: the sender's fingerprint. */
  ownerKey: string;
  /** Null puts the top-level entries in the root. */
  baseDirectory: BaseDirectory | null;
}

interface OutputDirectory {
  path: string;
  /** True for a directory that this planner named, which has no content to look up. */
  isNew: boolean;
  allocator: NameAllocator;
  subdirectoryNames: ReadonlySet<string>;
}

/**
 * Maps validated offer paths to unused locations, without creating anything. An offered directory continues the one
 * that the same sender delivered under that path before. It never merges into any other directory or follows a link.
 * Calls must not overlap.
 */
export class OutputPlanner {
  private readonly adapters: Pick<EngineAdapters, 'database' | 'fileSystem'>;
  private readonly options: PlannerOptions;
  private readonly nameRules: FileNameRules;
  private readonly directoriesByKey = new Map<string, OutputDirectory>();
  private readonly directoriesByPath = new Map<string, OutputDirectory>();
  private readonly unsavedRows: Record<string, string>[] = [];

  constructor(adapters: Pick<EngineAdapters, 'database' | 'fileSystem'>, options: PlannerOptions) {
    this.adapters = adapters;
    this.options = options;
    this.nameRules = adapters.fileSystem.getNameRules(options.root);
  }

  async planFile(directoryPath: string, name: string): Promise<FileLocation> {
    const directory = await this.resolveDirectory(directoryPath);
    return this.toLocation(joinPath(directory.path, directory.allocator.allocateName(this.sanitizeName(name), 'file')));
  }

  async planDirectories(directoryPaths: readonly string[]): Promise<Map<string, FileLocation>> {
    const locations = new Map<string, FileLocation>();
    for (const path of directoryPaths) locations.set(path, this.toLocation((await this.resolveDirectory(path)).path));
    return locations;
  }

  /** Returns the statements that record the directories named since the last call. */
  takeStatements(): SqlStatement[] {
    return createReplaceStatements('outputDirectories', this.unsavedRows.splice(0));
  }

  private async resolveDirectory(offeredPath: string): Promise<OutputDirectory> {
    const directory =
      this.directoriesByKey.get(offeredPath) ??
      (await (offeredPath === '' ? this.resolveBaseDirectory() : this.resolveOfferedDirectory(offeredPath)));
    this.directoriesByKey.set(offeredPath, directory);
    return directory;
  }

  private async resolveBaseDirectory(): Promise<OutputDirectory> {
    const { baseDirectory } = this.options;
    const root = await this.loadDirectory('');
    if (!baseDirectory) return root;
    // No offered path starts with a slash.
    const key = `/${baseDirectory.key}`;
    return (await this.findRecordedDirectory(key, root)) ?? this.allocateDirectory(key, root, baseDirectory.name);
  }

  private async resolveOfferedDirectory(offeredPath: string): Promise<OutputDirectory> {
    const { directoryPath, name } = splitPath(offeredPath);
    // A top-level directory is continued wherever an earlier transfer put it.
    const requiredParent = directoryPath === '' ? null : await this.resolveDirectory(directoryPath);
    const recorded = await this.findRecordedDirectory(offeredPath, requiredParent);
    return recorded ?? this.allocateDirectory(offeredPath, await this.resolveDirectory(directoryPath), name);
  }

  private async findRecordedDirectory(
    key: string,
    requiredParent: OutputDirectory | null,
  ): Promise<OutputDirectory | null> {
    if (requiredParent?.isNew) return null;
    const [row] = await this.adapters.database.queryRows<{ path: string }>({
      sql: 'SELECT path FROM outputDirectories WHERE ownerKey = ? AND directoryKey = ? AND root = ?',
      parameters: [this.options.ownerKey, key, this.options.root],
    });
    if (!row) return null;
    const { directoryPath, name } = splitPath(row.path);
    if (requiredParent && requiredParent.path !== directoryPath) return null;
    const parent = await this.loadDirectory(directoryPath);
    return parent.subdirectoryNames.has(name) ? this.loadDirectory(row.path) : null;
  }

  private async allocateDirectory(
    directoryKey: string,
    parent: OutputDirectory,
    name: string,
  ): Promise<OutputDirectory> {
    let path: string;
    do {
      path = joinPath(parent.path, parent.allocator.allocateName(this.sanitizeName(name), 'directory'));
    } while (!parent.isNew && (await this.adapters.fileSystem.getInfo(this.toLocation(path))));
    this.unsavedRows.push({ ownerKey: this.options.ownerKey, directoryKey, root: this.options.root, path });
    const directory = { path, isNew: true, allocator: new NameAllocator([]), subdirectoryNames: new Set<string>() };
    this.directoriesByPath.set(path, directory);
    return directory;
  }

  private async loadDirectory(path: string): Promise<OutputDirectory> {
    const loaded = this.directoriesByPath.get(path);
    if (loaded) return loaded;
    const entries = await this.adapters.fileSystem.listDirectory(this.toLocation(path));
    const allocator = new NameAllocator(entries.map(({ name }) => name));
    const subdirectoryNames = new Set(
      entries.filter((entry) => entry.isDirectory).map(({ name }) => name.normalize('NFC')),
    );
    const directory = { path, isNew: false, allocator, subdirectoryNames };
    this.directoriesByPath.set(path, directory);
    return directory;
  }

  private sanitizeName(name: string): string {
    return sanitizeFileName(name, this.nameRules);
  }

  private toLocation(path: string): FileLocation {
    return { root: this.options.root, path };
  }
}
