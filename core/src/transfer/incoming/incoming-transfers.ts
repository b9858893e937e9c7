import type { EngineContext } from '../../engine/context.ts';
import type { PeerConnection } from '../../peers/peer-connector.ts';
import type { PeerDirectory } from '../../peers/peer-directory.ts';
import type { DeclineReason, MessageOf } from '../../protocol/messages.ts';
import type { ReceivedOffer } from '../../protocol/offer-reader.ts';
import { DECLINE_ERRORS } from '../control-messages.ts';
import type { OpenTransfer } from '../open-transfer.ts';
import type { TransferHistory } from '../transfer-history.ts';
import { getIncomingKey, type TransferRecord } from '../transfer-record.ts';
import { isFinishedState } from '../transfer-states.ts';
import { IncomingTransfer } from './incoming-transfer.ts';
import { createNewAttempt } from './new-attempt.ts';
import { OfferAdmission } from './offer-admission.ts';
import { deleteOrphanedPartialData } from './partial-files.ts';
import { checkReoffer } from './re-offer.ts';
import { TransferLocks } from './transfer-locks.ts';

/** Automatic declines of unknown senders enter the history at most this often, so that they cannot flood it. */
const UNKNOWN_DECLINE_INTERVAL_MS = 10_000;

/** Routes offers and cancellations to their transfers, and owns the transfers that hold partial data. */
export class IncomingTransfers {
  readonly admission: OfferAdmission;
  private readonly context: EngineContext;
  private readonly history: TransferHistory;
  private readonly directory: PeerDirectory;
  private readonly controllers = new Map<string, IncomingTransfer>();
  private readonly locks = new TransferLocks();
  private lastUnknownDeclineAt = 0;

  constructor(context: EngineContext, history: TransferHistory, directory: PeerDirectory) {
    this.context = context;
    this.history = history;
    this.directory = directory;
    this.admission = new OfferAdmission(context, directory, {
      getReservedBytes: (transferId) =>
        this.listTransfers()
          .filter(({ record }) => record.id !== transferId)
          .reduce((byteCount, { totals }) => byteCount + totals.missingBytes, 0),
      commitAcceptance: (transfer) => this.commitAcceptance(transfer),
    });
  }

  async restoreTransfers(): Promise<void> {
    for (const record of this.history.listRecords('in').filter(({ state }) => !isFinishedState(state))) {
      const controller = this.addController(await this.history.openTransfer(record));
      controller.transfer.setConnected(false);
      // Recovery can copy gigabytes, so startup does not wait for it.
      this.locks
        .runExclusively(getIncomingKey(record.peer.fingerprint, record.protocolId), null, async () => {
          await controller.recoverState();
          await this.releaseIfFinished(record.id);
        })
        .catch(this.context.onError);
    }
    const { adapters, onError } = this.context;
    await deleteOrphanedPartialData(adapters.fileSystem, new Set(this.controllers.keys())).catch(onError);
  }

  getController(transferId: string): IncomingTransfer | undefined {
    return this.controllers.get(transferId);
  }

  /** Returns the accepted transfers that have not finished. */
  listTransfers(): OpenTransfer[] {
    return Array.from(this.controllers.values(), ({ transfer }) => transfer).filter((transfer) => !transfer.isFinished);
  }

  /** Resolves when the connection has ended. `onAccepted` marks the end of the limits on unaccepted connections. */
  handleOffer(peer: PeerConnection, offer: ReceivedOffer, onAccepted: () => void): Promise<void> {
    const key = getIncomingKey(peer.device.fingerprint, offer.transferId);
    return this.locks.runExclusively(key, peer.connection, async () => {
      if (peer.connection.isClosed) return;
      const record = this.history.findIncomingRecord(key);
      const isReoffer = record !== undefined && offer.attempt <= record.attempt;
      const controller = await (isReoffer
        ? this.resumeAttempt(peer, offer, record)
        : this.startAttempt(peer, offer, record));
      if (!controller) return;
      onAccepted();
      await controller.runConnection(peer, offer.isPaused);
      await this.releaseIfFinished(controller.transfer.record.id);
    });
  }

  /** Handles a `cancel` that opens a connection, and confirms it. */
  async handleCancel({ connection, device }: PeerConnection, message: MessageOf<'cancel'>): Promise<void> {
    const key = getIncomingKey(device.fingerprint, message.transferId);
    await this.locks.runExclusively(key, null, async () => {
      const record = this.history.findIncomingRecord(key);
      if (!record || record.attempt > (message.attempt ?? record.attempt)) return;
      this.controllers.get(record.id)?.transfer.finishAs('canceled', 'canceled_by_peer');
      await this.releaseIfFinished(record.id);
    });
    connection.closeWithMessage(message);
  }

  async cancelTransfer(transferId: string): Promise<void> {
    const controller = this.controllers.get(transferId);
    if (!controller || controller.transfer.isFinished) return;
    controller.cancel();
    await this.closeAndRelease(controller.transfer.record);
  }

  async expireTransfers(deadline: number): Promise<void> {
    for (const transfer of this.listTransfers().filter(({ record }) => record.lastProgressAt < deadline)) {
      transfer.finishAs('failed', 'expired');
      await this.closeAndRelease(transfer.record);
    }
  }

  waitUntilIdle(): Promise<void> {
    return this.locks.waitUntilIdle();
  }

  private async resumeAttempt(
    peer: PeerConnection,
    offer: ReceivedOffer,
    record: TransferRecord,
  ): Promise<IncomingTransfer | undefined> {
    const finalMessage = checkReoffer(record, offer);
    if (!finalMessage)
      return this.controllers.get(record.id) ?? this.addController(await this.history.openTransfer(record));
    peer.connection.closeWithMessage(finalMessage);
    return undefined;
  }

  private async startAttempt(
    peer: PeerConnection,
    offer: ReceivedOffer,
    previousRecord: TransferRecord | undefined,
  ): Promise<IncomingTransfer | undefined> {
    const previous = previousRecord && { record: previousRecord, items: await this.history.loadItems(previousRecord) };
    const attempt = await createNewAttempt(this.context, peer, offer, previous);
    const reason = await this.admission.admitAttempt(peer, attempt);
    if (!reason) return this.controllers.get(attempt.transfer.record.id);
    await this.commitDecline(attempt.transfer.record, reason).catch(this.context.onError);
    peer.connection.closeWithMessage({ type: 'decline', reason });
    return undefined;
  }

  /** The stored state is the one that a restart should find. */
  private async commitAcceptance(transfer: OpenTransfer): Promise<void> {
    Object.assign(transfer.record, { state: 'interrupted', acceptedAt: Date.now() });
    await this.history.addTransfer(transfer);
    this.addController(transfer);
  }

  /** Stores the summary of a declined offer, without its names or its text. */
  private async commitDecline(record: TransferRecord, reason: DeclineReason): Promise<void> {
    const finishedAt = Date.now();
    const error = DECLINE_ERRORS[reason];
    this.controllers.get(record.id)?.transfer.finishAs('declined', error);
    await this.releaseIfFinished(record.id);
    if (reason === 'not_enough_space' && !this.directory.pins.getPeer(record.peer.id)) {
      if (finishedAt - this.lastUnknownDeclineAt < UNKNOWN_DECLINE_INTERVAL_MS) return;
      this.lastUnknownDeclineAt = finishedAt;
    }
    const summary = { ...record, text: null, emptyDirectories: [], localPauseReason: null };
    await this.history.addFinishedRecord({ ...summary, state: 'declined', error, finishedAt });
  }

  private addController(transfer: OpenTransfer): IncomingTransfer {
    const controller = new IncomingTransfer(this.context, this.history, transfer);
    this.controllers.set(transfer.record.id, controller);
    return controller;
  }

  private closeAndRelease({ id, peer, protocolId }: TransferRecord): Promise<void> {
    return this.locks.runExclusively(getIncomingKey(peer.fingerprint, protocolId), null, () =>
      this.releaseIfFinished(id),
    );
  }

  private async releaseIfFinished(transferId: string): Promise<void> {
    const controller = this.controllers.get(transferId);
    if (!controller?.transfer.isFinished) return;
    this.controllers.delete(transferId);
    await controller.releaseResources();
  }
}
