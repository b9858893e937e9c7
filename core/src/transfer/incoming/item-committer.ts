import pLimit from 'p-limit';
import type { SqlStatement } from '../../adapters/database.ts';
import type { FileLocation } from '../../adapters/file-system.ts';
import { BatchQueue } from '../../concurrency/batch-queue.ts';
import { forEachConcurrently } from '../../concurrency/batches.ts';
import type { EngineContext } from '../../engine/context.ts';
import { createInboxStatements, type NewEntry } from '../../inbox/inbox-statements.ts';
import { isItemFinished, toItemRecord, type Item } from '../item.ts';
import type { OpenTransfer } from '../open-transfer.ts';
import type { TransferStore } from '../transfer-store.ts';
import type { ItemErrorCode } from '../types.ts';
import { isItemFailure, ItemMover } from './item-mover.ts';
import { getPartialDirectory, getPartialLocation } from './partial-files.ts';

/** An item with its error, or with null when its hash matched. */
type Outcome = [Item, ItemErrorCode | null];

function isVerified(item: Item): boolean {
  return item.sha256 !== null && item.chunks.isFull;
}

/**
 * Makes the progress of an incoming transfer durable. Data is flushed before the database refers to it, and steps
 * run one at a time, so that an older state never overwrites a newer one.
 */
export class ItemCommitter {
  private readonly context: EngineContext;
  private readonly store: TransferStore;
  private readonly transfer: OpenTransfer;
  private readonly mover: ItemMover;
  private readonly runExclusively = pLimit(1);
  /** A stage of its own, so that one batch is flushed while the previous one is moved. */
  private readonly flushQueue = new BatchQueue<Item>(pLimit(1), (items) => this.syncPartialFiles(items));
  private readonly commitQueue = new BatchQueue<Outcome>(this.runExclusively, (batch) =>
    this.commitBatch(new Map(batch)),
  );

  constructor(context: EngineContext, store: TransferStore, transfer: OpenTransfer) {
    this.context = context;
    this.store = store;
    this.transfer = transfer;
    this.mover = new ItemMover(context, store, transfer.record);
  }

  /** Resolves once the item is durably `done` or `failed`. */
  async commitOutcome(item: Item, error: ItemErrorCode | null): Promise<void> {
    // An item with a location was flushed before that location was committed.
    if (error === null && !item.location && !item.existingLocation) await this.flushQueue.addValue(item);
    return this.commitQueue.addValue([item, error]);
  }

  /** Empties the item for a re-request. An existing file that differs does not count as a mismatch. */
  commitMismatch(item: Item): Promise<void> {
    return this.runExclusively(() => {
      this.transfer.clearChunks(item, { hasMismatched: !item.existingLocation, existingLocation: null });
      return this.store.saveTransfer(this.transfer.record, [toItemRecord(item)]);
    });
  }

  /** Commits the items that were verified but whose commit a crash or a storage error interrupted. */
  async completeInterruptedCommits(): Promise<void> {
    const items = this.transfer.items.filter((item) => isVerified(item) && !isItemFinished(item));
    await forEachConcurrently(items, (item) => this.commitOutcome(item, null));
  }

  /** Commits what an offer delivers without items: its text and its empty directories. */
  async commitOfferContent(): Promise<void> {
    const { record } = this.transfer;
    if (record.text === null && record.emptyDirectories.length === 0) return;
    const emptyDirectories = await this.mover.createEmptyDirectories();
    await this.store.saveTransfer(record, [], this.createInboxStatements([], emptyDirectories));
    this.context.events.emit('inboxChanged', record.id);
  }

  /** Persists the bitmaps of partial files. A file of one chunk is cheaper to receive again than to flush twice. */
  saveCheckpoint(): Promise<void> {
    return this.runExclusively(async () => {
      const items = this.transfer
        .takeUnsavedItems()
        .filter((item) => !isItemFinished(item) && !item.existingLocation && !item.location)
        .filter(({ chunks }) => chunks.chunkCount > 1 && chunks.heldBytes > 0);
      if (items.length === 0) return;
      const records = items.map(toItemRecord);
      await this.syncPartialFiles(items);
      await this.store.saveTransfer(this.transfer.record, records);
    });
  }

  private async commitBatch(outcomes: Map<Item, ItemErrorCode | null>): Promise<void> {
    const { transfer } = this;
    const items = [...outcomes.keys()]
      // A failed checkpoint can have discarded the data of an item since its hash matched.
      .filter((item) => !isItemFinished(item) && (outcomes.get(item) !== null || isVerified(item)))
      .sort((left, right) => left.index - right.index);
    await this.assignLocations(items.filter((item) => outcomes.get(item) === null));
    const getResult = (item: Item): Pick<Item, 'state' | 'error'> =>
      item.location ? { state: 'done', error: null } : { state: 'failed', error: outcomes.get(item) ?? 'write_failed' };
    const entries = items.flatMap((item) => this.toNewEntry(item) ?? []);
    const records = items.map((item) => ({ ...toItemRecord(item), ...getResult(item) }));
    await this.store.saveTransfer(transfer.record, records, this.createInboxStatements(entries));
    for (const item of items) transfer.updateItem(item, getResult(item));
    this.context.events.emit('inboxChanged', transfer.record.id);
    await this.deletePartialFiles(items.filter((item) => item.state === 'failed'));
    transfer.finishIfAllItemsFinished();
  }

  private async assignLocations(verifiedItems: readonly Item[]): Promise<void> {
    const unmovedItems: Item[] = [];
    for (const item of verifiedItems) {
      if (item.location && (await this.mover.isAlreadyMoved(item))) continue;
      item.location = item.existingLocation;
      if (!item.location) unmovedItems.push(item);
    }
    await this.mover.moveItems(unmovedItems);
    await this.mover.syncMoves(verifiedItems.filter((item) => !item.existingLocation));
  }

  /** After a failed fsync the OS may drop the data and report success next time, so the chunks count as lost. */
  private async syncPartialFiles(items: readonly Item[]): Promise<void> {
    const { transfer } = this;
    const files = items.map((item) => getPartialLocation(transfer.record.id, item));
    try {
      await this.context.adapters.fileSystem.syncLocations([...files, getPartialDirectory(transfer.record.id)]);
    } catch (error) {
      const failure: Partial<Item> = isItemFailure(error) ? { state: 'failed', error: 'write_failed' } : {};
      for (const item of items) transfer.clearChunks(item, { ...failure, sha256: null });
      await this.store.saveTransfer(transfer.record, items.map(toItemRecord));
      throw error;
    }
  }

  private async deletePartialFiles(items: readonly Item[]): Promise<void> {
    const { adapters, onError } = this.context;
    const locations = items.map((item) => getPartialLocation(this.transfer.record.id, item));
    await forEachConcurrently(locations, (location) => adapters.fileSystem.deleteLocation(location)).catch(onError);
  }

  private toNewEntry({ offered, index, location, size, sha256 }: Item): NewEntry | null {
    return location && { ...offered, itemId: offered.id, itemIndex: index, location, size, sha256 };
  }

  private createInboxStatements(
    entries: readonly NewEntry[],
    emptyDirectories = new Map<string, FileLocation>(),
  ): SqlStatement[] {
    const { id, peer: sender, text, createdAt: receivedAt } = this.transfer.record;
    const group = { id, sender, text, receivedAt, archiveName: null };
    return createInboxStatements(group, entries, emptyDirectories);
  }
}
