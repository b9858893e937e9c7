import pLimit from 'p-limit';
import type { EngineContext } from '../../engine/context.ts';
import type { PeerConnector } from '../../peers/peer-connector.ts';
import type { PeerDirectory } from '../../peers/peer-directory.ts';
import type { Peer } from '../../peers/types.ts';
import { DEFAULT_CHUNK_SIZE } from '../../protocol/limits.ts';
import { OpenTransfer } from '../open-transfer.ts';
import type { TransferHistory } from '../transfer-history.ts';
import { createTransferRecord, type TransferRecord } from '../transfer-record.ts';
import { isFinishedState } from '../transfer-states.ts';
import type { FileSelection, Transfer } from '../types.ts';
import { createOfferContent, createOutgoingItems, resetFailedItems, type OfferContent } from './offer-builder.ts';
import { OutgoingTransfer } from './outgoing-transfer.ts';
import { releaseOrphanedSources, releaseTransferSources } from './source-retention.ts';

/** Creates, restores and retries outgoing transfers, and runs them while the engine is started. */
export class OutgoingTransfers {
  private readonly context: EngineContext;
  private readonly history: TransferHistory;
  private readonly directory: PeerDirectory;
  private readonly connector: PeerConnector;
  private readonly controllers = new Map<string, OutgoingTransfer>();
  private readonly runs = new Map<string, Promise<void>>();
  private readonly retryExclusively = pLimit(1);
  private isStarted = false;

  constructor(context: EngineContext, history: TransferHistory, directory: PeerDirectory, connector: PeerConnector) {
    this.context = context;
    this.history = history;
    this.directory = directory;
    this.connector = connector;
  }

  async restoreTransfers(): Promise<void> {
    for (const record of this.history.listRecords('out')) {
      if (isFinishedState(record.state) && !record.isCancelPending) continue;
      const transfer = await this.history.openTransfer(record);
      transfer.setConnected(false);
      this.addController(transfer);
    }
    await releaseOrphanedSources(this.context.adapters.sources, this.history).catch(this.context.onError);
  }

  start(): void {
    this.isStarted = true;
    for (const controller of this.controllers.values()) this.startController(controller);
  }

  async stop(): Promise<void> {
    this.isStarted = false;
    for (const controller of this.controllers.values()) controller.stop();
    await Promise.all([...this.runs.values(), this.retryExclusively(() => undefined)]);
  }

  getController(transferId: string): OutgoingTransfer | undefined {
    return this.controllers.get(transferId);
  }

  listControllers(peerId?: string): OutgoingTransfer[] {
    return [...this.controllers.values()].filter(({ transfer }) => !peerId || transfer.record.peer.id === peerId);
  }

  async createTransfers(
    peerIds: readonly string[],
    selection: FileSelection,
    text: string | null,
  ): Promise<Transfer[]> {
    const peers = Array.from(new Set(peerIds), (peerId) => this.directory.getPeer(peerId));
    const content = await createOfferContent(this.context, selection, text);
    const batchId = peers.length > 1 ? this.context.adapters.crypto.createUuid() : null;
    return Promise.all(peers.map((peer) => this.createTransfer(peer, content, batchId)));
  }

  retryTransfer(transferId: string): Promise<void> {
    return this.retryExclusively(async () => {
      const record = this.history.getRecord(transferId);
      const controller = this.controllers.get(transferId);
      if (record?.direction !== 'out' || record.state === 'completed') return;
      if (!isFinishedState(record.state)) return controller?.retryNow();
      controller?.stop();
      await this.runs.get(transferId);
      await this.addTransfer(await this.createNextAttempt(record));
    });
  }

  /** Ends the transfers without progress since `deadline`, and releases the sources that were kept for a retry. */
  async expireTransfers(deadline: number): Promise<void> {
    for (const record of this.history.listRecords('out')) {
      if ((record.finishedAt ?? record.lastProgressAt) >= deadline) continue;
      const controller = this.controllers.get(record.id);
      if (controller) {
        record.isCancelPending = false;
        controller.transfer.finishAs('failed', 'expired');
        controller.stop();
        await (this.runs.get(record.id) ?? this.runController(controller));
      }
      await releaseTransferSources(this.context.adapters.sources, this.history, record);
    }
  }

  private async createTransfer(peer: Peer, content: OfferContent, batchId: string | null): Promise<Transfer> {
    if (!peer.isPinned) await this.directory.pinDevice(peer);
    const id = this.context.adapters.crypto.createUuid();
    const record = createTransferRecord(peer, {
      id,
      protocolId: id,
      direction: 'out',
      route: peer.route ?? (peer.remoteLinked ? 'remote' : 'lan'),
      chunkSize: DEFAULT_CHUNK_SIZE,
      text: content.text,
      emptyDirectories: content.emptyDirectories,
      batchId,
    });
    const transfer = await OpenTransfer.create(this.context, record, await createOutgoingItems(content));
    await this.addTransfer(transfer);
    if (record.route === 'remote') this.notifyReceiver(record).catch(() => undefined);
    return transfer.getSnapshot();
  }

  /** The new attempt expects the current pin, so that a retry works after a re-pair. */
  private async createNextAttempt(previous: TransferRecord): Promise<OpenTransfer> {
    const { id, protocolId, direction, route, chunkSize, text, emptyDirectories, batchId, createdAt } = previous;
    const fields = { id, protocolId, direction, route, chunkSize, text, emptyDirectories, batchId, createdAt };
    const peer = this.directory.pins.getPeer(previous.peer.id) ?? previous.peer;
    const record = createTransferRecord(peer, { ...fields, attempt: previous.attempt + 1 });
    const items = await resetFailedItems(this.context, await this.history.loadItems(previous), chunkSize);
    return OpenTransfer.create(this.context, record, items);
  }

  private async notifyReceiver({ peer, fileCount, totalBytes }: TransferRecord): Promise<void> {
    const senderName = this.context.getLocalDevice().name;
    await this.context.adapters.notifier?.notifyIncoming(peer.id, { senderName, fileCount, totalBytes });
  }

  private async addTransfer(transfer: OpenTransfer): Promise<void> {
    await this.history.addTransfer(transfer);
    this.addController(transfer);
    transfer.publishChanges();
  }

  private addController(transfer: OpenTransfer): void {
    const controller = new OutgoingTransfer(this.context, this.history.store, this.connector, transfer);
    this.controllers.set(transfer.record.id, controller);
    if (this.isStarted) this.startController(controller);
  }

  private startController(controller: OutgoingTransfer): void {
    const { id } = controller.transfer.record;
    if (!this.runs.has(id)) this.runs.set(id, this.runController(controller));
  }

  private async runController(controller: OutgoingTransfer): Promise<void> {
    const { record } = controller.transfer;
    try {
      await controller.run();
      await this.history.closeTransfer(controller.transfer);
      if (record.state === 'completed')
        await releaseTransferSources(this.context.adapters.sources, this.history, record);
    } catch (error) {
      this.context.onError(error);
    }
    this.controllers.delete(record.id);
    this.runs.delete(record.id);
  }
}
