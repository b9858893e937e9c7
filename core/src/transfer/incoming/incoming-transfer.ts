import { FileError, isFileError } from '../../adapters/file-system.ts';
import type { EngineContext } from '../../engine/context.ts';
import { getWritableBytes } from '../../inbox/output-layout.ts';
import type { PeerConnection } from '../../peers/peer-connector.ts';
import { ConnectionError, isPeerFailure, ProtocolError } from '../../protocol/errors.ts';
import type { FrameConnection } from '../../protocol/frame-connection.ts';
import { createCancelMessage, createPauseMessage } from '../control-messages.ts';
import type { OpenTransfer } from '../open-transfer.ts';
import type { TransferHistory } from '../transfer-history.ts';
import type { PauseReason } from '../types.ts';
import { ItemCommitter } from './item-committer.ts';
import { isItemFailure } from './item-mover.ts';
import { getPartialDirectory } from './partial-files.ts';
import { ReceiverSession } from './receiver-session.ts';

/** With less free space than this, a database error is taken for a full disk and a pause for space continues. */
const MIN_FREE_BYTES = 1024 * 1024;

/** An accepted incoming transfer, across its connections. */
export class IncomingTransfer {
  readonly transfer: OpenTransfer;
  private readonly context: EngineContext;
  private readonly history: TransferHistory;
  private readonly committer: ItemCommitter;
  private connection: FrameConnection | null = null;
  private session: ReceiverSession | null = null;

  constructor(context: EngineContext, history: TransferHistory, transfer: OpenTransfer) {
    this.context = context;
    this.history = history;
    this.transfer = transfer;
    this.committer = new ItemCommitter(context, history.store, transfer);
  }

  /** Brings the files in line with the database after a crash or a storage error. Never rejects. */
  async recoverState(): Promise<void> {
    const { transfer, committer } = this;
    if (transfer.isFinished) return;
    try {
      await this.createDirectories();
      await committer.completeInterruptedCommits();
      transfer.finishIfAllItemsFinished();
    } catch (error) {
      await this.handleStorageError(error);
    }
  }

  /** Resolves when the connection has ended and its writes are complete. Never rejects. */
  async runConnection({ connection, route }: PeerConnection, isPeerPaused: boolean): Promise<void> {
    const { context, transfer, committer } = this;
    this.connection = connection;
    transfer.record.route = route;
    const spaceTimer = setInterval(
      () => void this.resumeIfSpaceIsFree().catch(context.onError),
      context.timing.checkpointIntervalMs,
    );
    try {
      await this.recoverState();
      if (connection.isClosed) return;
      this.session = new ReceiverSession({ context, transfer, connection }, committer, (error) =>
        this.handleStorageError(error),
      );
      await this.session.run(isPeerPaused);
    } catch (error) {
      if (!isPeerFailure(error)) context.onError(error);
      else if (!(error instanceof ConnectionError)) transfer.finishAs('failed', 'protocol_error');
    } finally {
      clearInterval(spaceTimer);
      this.connection = null;
      this.session = null;
      transfer.setConnected(false);
    }
  }

  async setLocalPause(localPauseReason: PauseReason | null): Promise<void> {
    this.transfer.setPauseReasons({ localPauseReason });
    this.session?.announceLocalPause();
    await this.history.store.saveTransfer(this.transfer.record);
  }

  cancel(): void {
    if (this.transfer.isFinished) return;
    this.connection?.closeWithMessage(createCancelMessage(this.transfer.record));
    this.transfer.finishAs('canceled', null);
  }

  /** Saves a finished transfer and deletes its partial data. Verified files stay. */
  async releaseResources(): Promise<void> {
    const { context, transfer } = this;
    await this.committer.completeInterruptedCommits().catch((error: unknown) => this.handleStorageError(error));
    // Deleting first lets the commit succeed on a full disk.
    await context.adapters.fileSystem.deleteLocation(getPartialDirectory(transfer.record.id)).catch(context.onError);
    await this.history.closeTransfer(transfer);
  }

  /** A directory that cannot be created fails the transfer, because no reconnection would repair it. */
  private async createDirectories(): Promise<void> {
    try {
      await this.context.adapters.fileSystem.createDirectory(getPartialDirectory(this.transfer.record.id));
      await this.committer.commitOfferContent();
    } catch (error) {
      if (!isItemFailure(error)) throw error;
      this.connection?.closeWithError(new ProtocolError('write_failed', 'a directory could not be created'));
      this.transfer.failUnfinishedItems('write_failed');
    }
  }

  /** Closes the connection, so that the next `accept` tells the sender what is really held. */
  private async handleStorageError(error: unknown): Promise<void> {
    const { context, transfer, connection } = this;
    const isDiskFull = isFileError(error, 'not_enough_space');
    if (isDiskFull) connection?.closeWithMessage(createPauseMessage('not_enough_space'));
    else connection?.close();
    if (isDiskFull || (await getWritableBytes(context).catch(() => Infinity)) < MIN_FREE_BYTES) {
      transfer.setPauseReasons({ localPauseReason: 'not_enough_space' });
    } else if (!(error instanceof FileError)) {
      context.onError(error);
    }
  }

  private async resumeIfSpaceIsFree(): Promise<void> {
    const { record, totals } = this.transfer;
    if (record.localPauseReason !== 'not_enough_space') return;
    if ((await getWritableBytes(this.context)) >= totals.missingBytes + MIN_FREE_BYTES) await this.setLocalPause(null);
  }
}
