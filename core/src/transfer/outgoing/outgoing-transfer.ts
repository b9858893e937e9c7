import { Signal } from '../../concurrency/signal.ts';
import type { EngineContext } from '../../engine/context.ts';
import type { PeerConnection, PeerConnector } from '../../peers/peer-connector.ts';
import { isPeerFailure } from '../../protocol/errors.ts';
import type { FrameConnection } from '../../protocol/frame-connection.ts';
import { createCancelMessage } from '../control-messages.ts';
import type { OpenTransfer } from '../open-transfer.ts';
import { getRetryDelayMs } from '../retry-policy.ts';
import type { TransferStore } from '../transfer-store.ts';
import type { PauseReason } from '../types.ts';
import { applyFailure } from './apply-failure.ts';
import { SenderSession } from './sender-session.ts';

/** Connects, and reconnects with backoff, until one attempt has finished and the receiver knows it. */
export class OutgoingTransfer {
  readonly transfer: OpenTransfer;
  private readonly context: EngineContext;
  private readonly store: TransferStore;
  private readonly connector: PeerConnector;
  /** Abandons the pending dial or backoff. */
  private retrySignal = new Signal();
  private peer: PeerConnection | null = null;
  private session: SenderSession | null = null;
  private isStopped = false;

  constructor(context: EngineContext, store: TransferStore, connector: PeerConnector, transfer: OpenTransfer) {
    this.context = context;
    this.store = store;
    this.connector = connector;
    this.transfer = transfer;
  }

  /** Never rejects. */
  async run(): Promise<void> {
    const { record } = this.transfer;
    let retryIndex = 0;
    while (this.needsConnection()) {
      const { lastProgressAt } = record;
      this.retrySignal = new Signal();
      await this.runConnection().catch((error: unknown) => {
        if (!isPeerFailure(error)) this.context.onError(error);
        applyFailure(this.transfer, error);
      });
      if (record.lastProgressAt !== lastProgressAt) retryIndex = 0;
      if (this.needsConnection()) await this.waitForRetry(retryIndex);
      retryIndex = this.retrySignal.isTriggered ? 0 : retryIndex + 1;
    }
  }

  /** Skips the backoff, or moves an accepted transfer from the remote route to the LAN. */
  retryNow(): void {
    const { peer, acceptedAt } = this.transfer.record;
    this.retrySignal.trigger();
    const hasBetterRoute = this.peer?.route === 'remote' && this.connector.getRoute(peer.id) === 'lan';
    if (hasBetterRoute && acceptedAt !== null) this.peer?.connection.close();
  }

  async setLocalPause(localPauseReason: PauseReason | null): Promise<void> {
    if (this.transfer.record.acceptedAt === null) return;
    this.transfer.setPauseReasons({ localPauseReason });
    this.session?.applyLocalPause();
    if (localPauseReason === null) this.retryNow();
    await this.store.saveTransfer(this.transfer.record);
  }

  async cancel(): Promise<void> {
    const { transfer } = this;
    if (transfer.isFinished) return;
    transfer.record.isCancelPending = true;
    this.peer?.connection.closeWithMessage(createCancelMessage(transfer.record));
    transfer.finishAs('canceled', null);
    this.retrySignal.trigger();
    await this.store.saveTransfer(transfer.record);
  }

  /** Makes `run` resolve. */
  stop(): void {
    this.isStopped = true;
    this.retrySignal.trigger();
    this.peer?.connection.close();
  }

  private needsConnection(): boolean {
    return !this.isStopped && (!this.transfer.isFinished || this.transfer.record.isCancelPending);
  }

  private async runConnection(): Promise<void> {
    const { transfer } = this;
    const dial = this.connector.connectToPeer(transfer.record.peer);
    const peer = await Promise.race([dial, this.retrySignal.promise]);
    if (!peer || this.isStopped) {
      dial.then(({ connection }) => connection.close()).catch(() => undefined);
      return;
    }
    this.peer = peer;
    try {
      if (transfer.isFinished) return await this.deliverCancel(peer.connection);
      transfer.record.route = peer.route;
      this.session = new SenderSession(this.context, this.store, transfer, peer.connection);
      await this.session.run();
    } finally {
      peer.connection.close();
      this.peer = null;
      this.session = null;
    }
  }

  /** The `cancel` on the transfer's own connection may have been lost, so the receiver confirms this one. */
  private async deliverCancel(connection: FrameConnection): Promise<void> {
    connection.sendMessage(createCancelMessage(this.transfer.record));
    await connection.readFrameWithin(this.context.timing.handshakeTimeoutMs);
    this.transfer.record.isCancelPending = false;
  }

  private async waitForRetry(retryIndex: number): Promise<void> {
    const { transfer, retrySignal } = this;
    if (retrySignal.isTriggered) return;
    const delayMs = getRetryDelayMs(retryIndex, this.context.timing.initialRetryDelayMs);
    const isPeerAnswering = this.connector.getRoute(transfer.record.peer.id) !== null;
    if (isPeerAnswering && !transfer.isFinished) transfer.setNextRetryAt(Date.now() + delayMs);
    await retrySignal.waitWithTimeout(delayMs);
    transfer.setNextRetryAt(null);
  }
}
