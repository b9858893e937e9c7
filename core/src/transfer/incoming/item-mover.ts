import { FileError, isFileError, type FileLocation } from '../../adapters/file-system.ts';
import { forEachConcurrently } from '../../concurrency/batches.ts';
import type { EngineContext } from '../../engine/context.ts';
import { getBaseDirectory, resolveOutputRoot } from '../../inbox/output-layout.ts';
import { OutputPlanner } from '../../inbox/output-planner.ts';
import { listAncestorDirectories, listParentDirectories } from '../../storage/locations.ts';
import { ChunkHasher } from '../chunk-hasher.ts';
import { toItemRecord, type Item } from '../item.ts';
import type { TransferRecord } from '../transfer-record.ts';
import type { TransferStore } from '../transfer-store.ts';
import { getPartialLocation, readStoredChunk } from './partial-files.ts';

/** Returns true for a storage error that fails one item. A full disk pauses the whole transfer instead. */
export function isItemFailure(error: unknown): boolean {
  return error instanceof FileError && error.code !== 'not_enough_space';
}

function ignoreItemFailure(error: unknown): null {
  if (isItemFailure(error)) return null;
  throw error;
}

/** Moves verified partial files to their final locations. */
export class ItemMover {
  private readonly context: EngineContext;
  private readonly store: TransferStore;
  private readonly record: TransferRecord;
  private planner: OutputPlanner | null = null;

  constructor(context: EngineContext, store: TransferStore, record: TransferRecord) {
    this.context = context;
    this.store = store;
    this.record = record;
  }

  /** Sets the `location` of each item that arrives, and leaves it null for each that cannot be moved. */
  async moveItems(items: readonly Item[]): Promise<void> {
    await this.context.lockOutputDirectories(async () => {
      let hasMovedAll = false;
      try {
        for (let remaining = items; remaining.length > 0;) remaining = await this.moveToNewLocations(remaining);
        hasMovedAll = items.every((item) => item.location);
      } finally {
        // The planner would go on counting the names of unmoved items as used.
        if (!hasMovedAll) this.planner = null;
      }
    });
  }

  /** Flushes the directories of moved items. When that fails, the files are deleted and lose their `location`. */
  async syncMoves(items: readonly Item[]): Promise<void> {
    const { fileSystem } = this.context.adapters;
    const locations = items.flatMap((item) => item.location ?? []);
    if (locations.length === 0) return;
    try {
      await fileSystem.syncLocations(listAncestorDirectories(locations));
    } catch (error) {
      ignoreItemFailure(error);
      await forEachConcurrently(locations, (location) => fileSystem.deleteLocation(location));
      for (const item of items) item.location = null;
    }
  }

  /** Resolves with the location of each of `record.emptyDirectories`. */
  createEmptyDirectories(): Promise<Map<string, FileLocation>> {
    return this.context.lockOutputDirectories(async () => {
      const planner = await this.getPlanner();
      const locations = await planner.planDirectories(this.record.emptyDirectories);
      await this.store.saveTransfer(this.record, [], planner.takeStatements());
      await forEachConcurrently([...locations.values()], (location) =>
        this.context.adapters.fileSystem.createDirectory(location),
      );
      return locations;
    });
  }

  /** Tells whether a move that was interrupted after its location was committed has taken place. */
  async isAlreadyMoved(item: Item): Promise<boolean> {
    const { crypto, fileSystem } = this.context.adapters;
    const { location } = item;
    if (!location || (await fileSystem.getInfo(location).catch(ignoreItemFailure))?.size !== item.size) return false;
    const hasher = new ChunkHasher(crypto.createSha256(), {
      chunkCount: item.chunks.chunkCount,
      canReadChunk: () => true,
      readChunk: (index) => readStoredChunk(fileSystem, location, item, index),
    });
    return (await hasher.computeDigest().catch(ignoreItemFailure)) === item.sha256;
  }

  /** Resolves with the items whose location another writer took first. */
  private async moveToNewLocations(items: readonly Item[]): Promise<Item[]> {
    const { fileSystem } = this.context.adapters;
    const planner = await this.getPlanner();
    for (const item of items) {
      item.location = await planner.planFile(item.offered.directoryPath, item.offered.name).catch(ignoreItemFailure);
    }
    await this.store.saveTransfer(this.record, items.map(toItemRecord), planner.takeStatements());
    const directories = listParentDirectories(items.flatMap((item) => item.location ?? []));
    await forEachConcurrently(directories, (directory) =>
      fileSystem.createDirectory(directory).catch(ignoreItemFailure),
    );
    const collidedItems = new Set<Item>();
    await forEachConcurrently(items, async (item) => {
      if (!item.location) return;
      try {
        await fileSystem.moveFile(getPartialLocation(this.record.id, item), item.location, item.offered.modifiedAt);
      } catch (error) {
        ignoreItemFailure(error);
        item.location = null;
        if (isFileError(error, 'already_exists')) collidedItems.add(item);
      }
    });
    return items.filter((item) => collidedItems.has(item));
  }

  private async getPlanner(): Promise<OutputPlanner> {
    const { context, record } = this;
    return (this.planner ??= new OutputPlanner(context.adapters, {
      root: await resolveOutputRoot(context),
      ownerKey: record.peer.fingerprint,
      baseDirectory: getBaseDirectory(context.getSettings().downloadLayout, record),
    }));
  }
}
