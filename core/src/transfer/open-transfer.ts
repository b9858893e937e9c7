import { mapInBatches } from '../concurrency/batches.ts';
import type { EngineContext } from '../engine/context.ts';
import { ChunkBitmap } from '../protocol/chunk-bitmap.ts';
import { ProtocolError } from '../protocol/errors.ts';
import { isItemFinished, toTransferItem, type Item } from './item.ts';
import { SpeedMeter } from './speed-meter.ts';
import { toTransfer, type TransferRecord } from './transfer-record.ts';
import { canTransition, isFinishedState } from './transfer-states.ts';
import { TransferTotals } from './transfer-totals.ts';
import type { ItemErrorCode, PauseReason, Transfer, TransferErrorCode, TransferState } from './types.ts';

/** A transfer with its items in memory. Every change goes through it, so that totals and events stay in step. */
export class OpenTransfer {
  readonly record: TransferRecord;
  readonly items: readonly Item[];
  readonly totals: TransferTotals;
  private readonly context: EngineContext;
  private readonly itemsById = new Map<string, Item>();
  private readonly unsavedItems = new Set<Item>();
  private readonly unpublishedItems = new Set<Item>();
  private isConnected = false;
  private nextRetryAt: number | null = null;
  private bytesPerSecond = 0;
  /** Set exactly while the state is `active`. */
  private speedMeter: SpeedMeter | null = null;
  private publishTimer: ReturnType<typeof setTimeout> | undefined;

  private constructor(context: EngineContext, record: TransferRecord, items: readonly Item[]) {
    this.context = context;
    this.record = record;
    this.items = items;
    this.totals = new TransferTotals(record);
  }

  static async create(context: EngineContext, record: TransferRecord, items: readonly Item[]): Promise<OpenTransfer> {
    const transfer = new OpenTransfer(context, record, items);
    await mapInBatches(items, (item) => {
      transfer.itemsById.set(item.offered.id, item);
      transfer.totals.addItem(item);
    });
    return transfer;
  }

  get isFinished(): boolean {
    return isFinishedState(this.record.state);
  }

  getSnapshot(): Transfer {
    return toTransfer(this.record, this.bytesPerSecond, this.nextRetryAt);
  }

  /** Looks up an ID that the peer sent. */
  getItem(itemId: string): Item {
    const item = this.itemsById.get(itemId);
    if (!item) throw new ProtocolError('invalid_frame', `itemId ${itemId} is not in the offer`);
    return item;
  }

  updateItem(item: Item, changes: Partial<Item>): void {
    this.totals.removeItem(item);
    Object.assign(item, changes);
    this.recordItemChange(item);
  }

  /** Empties the item's bitmap, which is sized for `changes.size` when that is given. */
  clearChunks(item: Item, changes: Partial<Item> = {}): void {
    this.updateItem(item, { ...changes, chunks: new ChunkBitmap(changes.size ?? item.size, this.record.chunkSize) });
  }

  addChunk(item: Item, index: number): void {
    this.totals.removeItem(item);
    item.chunks.addChunk(index);
    this.recordItemChange(item);
    this.record.lastProgressAt = Date.now();
  }

  addTraffic(byteCount: number): void {
    this.speedMeter?.addBytes(byteCount);
  }

  /** Returns the items that changed since the last call. */
  takeUnsavedItems(): Item[] {
    const items = [...this.unsavedItems];
    this.unsavedItems.clear();
    return items;
  }

  setPauseReasons(reasons: Partial<Pick<TransferRecord, 'localPauseReason' | 'peerPauseReason'>>): void {
    if (this.isFinished) return;
    Object.assign(this.record, reasons);
    this.setConnected(this.isConnected);
  }

  /** Records that `accept` was exchanged on the current connection. */
  setAccepted(peerPauseReason: PauseReason | null): void {
    this.isConnected = true;
    this.record.acceptedAt ??= Date.now();
    this.setPauseReasons({ peerPauseReason });
  }

  /** Derives the state of an unfinished transfer from the connection, the acceptance and the pause flags. */
  setConnected(isConnected: boolean, error: 'peer_busy' | 'connection_lost' = 'connection_lost'): void {
    this.isConnected = isConnected;
    const { acceptedAt, localPauseReason, peerPauseReason } = this.record;
    if (this.isFinished) return;
    if (localPauseReason || peerPauseReason) this.setState('paused', null);
    else if (isConnected) this.setState(acceptedAt === null ? 'awaiting_accept' : 'active', null);
    else this.setState(acceptedAt === null ? 'pending' : 'interrupted', error);
  }

  setNextRetryAt(nextRetryAt: number | null): void {
    if (nextRetryAt === this.nextRetryAt) return;
    this.nextRetryAt = nextRetryAt;
    this.publishChanges();
  }

  /** Does nothing when the transfer has already finished. */
  finishAs(state: 'completed' | 'failed' | 'declined' | 'canceled', error: TransferErrorCode | null): void {
    if (this.isFinished) return;
    for (const item of this.items) {
      if (item.state === 'active') this.updateItem(item, { state: 'pending' });
    }
    Object.assign(this.record, { finishedAt: Date.now(), localPauseReason: null, peerPauseReason: null });
    this.nextRetryAt = null;
    this.setState(state, error);
  }

  /** Fails the transfer, and with it each item that has no result yet. */
  failUnfinishedItems(error: ItemErrorCode): void {
    if (this.isFinished) return;
    for (const item of this.items) {
      if (!isItemFinished(item)) this.updateItem(item, { state: 'failed', error });
    }
    this.finishAs('failed', 'items_failed');
  }

  finishIfAllItemsFinished(): void {
    if (this.totals.unfinishedItemCount > 0) return;
    if (this.record.failedFileCount > 0) this.finishAs('failed', 'items_failed');
    else this.finishAs('completed', null);
  }

  publishChanges(): void {
    const { adapters, events } = this.context;
    clearTimeout(this.publishTimer);
    this.publishTimer = undefined;
    this.bytesPerSecond = this.speedMeter?.sampleSpeed(performance.now()) ?? 0;
    if (this.speedMeter) this.schedulePublication();
    const items = Array.from(this.unpublishedItems, (item) => toTransferItem(item, this.record, adapters.fileSystem));
    this.unpublishedItems.clear();
    if (!this.record.isHidden) events.emit('transferChanged', this.getSnapshot(), items);
  }

  private recordItemChange(item: Item): void {
    this.totals.addItem(item);
    this.unsavedItems.add(item);
    this.unpublishedItems.add(item);
    this.schedulePublication();
  }

  private schedulePublication(): void {
    this.publishTimer ??= setTimeout(() => this.publishChanges(), this.context.timing.progressIntervalMs);
  }

  private setState(state: TransferState, error: TransferErrorCode | null): void {
    const { record } = this;
    if (state !== record.state && !canTransition(record.state, state)) {
      throw new Error(`transfer ${record.id} cannot go from state ${record.state} to ${state}`);
    }
    Object.assign(record, { state, error });
    this.speedMeter = state === 'active' ? (this.speedMeter ?? new SpeedMeter(performance.now())) : null;
    this.publishChanges();
  }
}
