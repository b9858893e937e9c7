import { mapInBatches } from '../concurrency/batches.ts';
import type { EngineContext } from '../engine/context.ts';
import { toItemRecord, toTransferItem, type Item } from './item.ts';
import { OpenTransfer } from './open-transfer.ts';
import { getIncomingKey, toTransfer, type TransferRecord } from './transfer-record.ts';
import { TransferStore } from './transfer-store.ts';
import type { Transfer, TransferItem } from './types.ts';

/** Holds every transfer record in memory, and the items only of the open transfers. */
export class TransferHistory {
  readonly store: TransferStore;
  private readonly context: EngineContext;
  private readonly records = new Map<string, TransferRecord>();
  private readonly openTransfers = new Map<string, OpenTransfer>();

  constructor(context: EngineContext) {
    this.context = context;
    this.store = new TransferStore(context.adapters.database);
  }

  async loadRecords(): Promise<void> {
    for (const record of await this.store.loadTransfers()) this.records.set(record.id, record);
  }

  listRecords(direction: Transfer['direction']): TransferRecord[] {
    return [...this.records.values()].filter((record) => record.direction === direction);
  }

  getRecord(transferId: string): TransferRecord | undefined {
    return this.records.get(transferId);
  }

  findIncomingRecord(key: string): TransferRecord | undefined {
    return this.listRecords('in').find((record) => getIncomingKey(record.peer.fingerprint, record.protocolId) === key);
  }

  listTransfers(): Transfer[] {
    return [...this.records.values()]
      .filter((record) => !record.isHidden)
      .sort((left, right) => right.createdAt - left.createdAt)
      .map((record) => this.openTransfers.get(record.id)?.getSnapshot() ?? toTransfer(record));
  }

  async listItems(transferId: string): Promise<TransferItem[]> {
    const record = this.records.get(transferId);
    if (!record) return [];
    const items = await this.loadItems(record);
    return mapInBatches(items, (item) => toTransferItem(item, record, this.context.adapters.fileSystem));
  }

  async loadItems(record: TransferRecord): Promise<readonly Item[]> {
    return this.openTransfers.get(record.id)?.items ?? this.store.loadItems(record);
  }

  /** Stores a new transfer, or a new attempt in place of the previous one, and keeps it open. */
  async addTransfer(transfer: OpenTransfer): Promise<void> {
    await this.store.replaceTransfer(transfer.record, transfer.items);
    this.registerTransfer(transfer);
  }

  /** Stores a finished transfer without touching its stored items. */
  async addFinishedRecord(record: TransferRecord): Promise<void> {
    await this.store.saveTransfer(record);
    this.records.set(record.id, record);
    this.openTransfers.delete(record.id);
    this.context.events.emit('transferChanged', toTransfer(record), []);
  }

  async openTransfer(record: TransferRecord): Promise<OpenTransfer> {
    const transfer = await OpenTransfer.create(this.context, { ...record }, await this.loadItems(record));
    this.registerTransfer(transfer);
    return transfer;
  }

  /** Saves all changes and drops the items from memory. */
  async closeTransfer(transfer: OpenTransfer): Promise<void> {
    await this.store.saveTransfer(transfer.record, transfer.takeUnsavedItems().map(toItemRecord));
    this.openTransfers.delete(transfer.record.id);
  }

  /** The record changes before it is saved, so that a concurrent save cannot store it as visible again. */
  async hideRecord(record: TransferRecord): Promise<void> {
    Object.assign(record, { isHidden: true, text: null });
    await this.store.saveTransfer(record);
    this.context.events.emit('transferRemoved', record.id);
  }

  async deleteHiddenRecords(finishedBefore: number): Promise<void> {
    const expiredIds = [...this.records.values()]
      .filter((record) => record.isHidden && record.finishedAt !== null && record.finishedAt < finishedBefore)
      .map((record) => record.id);
    if (expiredIds.length === 0) return;
    await this.store.deleteTransfers(expiredIds);
    for (const id of expiredIds) this.records.delete(id);
  }

  private registerTransfer(transfer: OpenTransfer): void {
    this.records.set(transfer.record.id, transfer.record);
    this.openTransfers.set(transfer.record.id, transfer);
  }
}
