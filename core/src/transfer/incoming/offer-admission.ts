import pLimit from 'p-limit';
import type { EngineContext } from '../../engine/context.ts';
import { getWritableBytes } from '../../inbox/output-layout.ts';
import type { PeerConnection } from '../../peers/peer-connector.ts';
import type { PeerDirectory } from '../../peers/peer-directory.ts';
import { ConnectionError, createUnexpectedMessageError } from '../../protocol/errors.ts';
import type { FrameConnection } from '../../protocol/frame-connection.ts';
import type { DeclineReason } from '../../protocol/messages.ts';
import type { OpenTransfer } from '../open-transfer.ts';
import { describeOffer } from './describe-offer.ts';
import type { NewAttempt } from './new-attempt.ts';
import { PromptQueue } from './prompt-queue.ts';

export interface AdmissionOptions {
  /** Returns the bytes that the accepted transfers other than `transferId` still need. */
  getReservedBytes: (transferId: string) => number;
  /** Commits the acceptance, which reserves the transfer's space. */
  commitAcceptance: (transfer: OpenTransfer) => Promise<void>;
}

/** Decides whether a new attempt is accepted: by free space, then by trust or the user's answer. */
export class OfferAdmission {
  readonly prompts: PromptQueue;
  private readonly context: EngineContext;
  private readonly directory: PeerDirectory;
  private readonly options: AdmissionOptions;
  private readonly reserveExclusively = pLimit(1);

  constructor(context: EngineContext, directory: PeerDirectory, options: AdmissionOptions) {
    this.context = context;
    this.directory = directory;
    this.options = options;
    this.prompts = new PromptQueue(context);
  }

  /** Resolves with null once the acceptance is committed. Rejects when the sender withdraws the offer. */
  async admitAttempt(peer: PeerConnection, { transfer, needsConsent }: NewAttempt): Promise<DeclineReason | null> {
    if (needsConsent && !this.directory.isTrusted(peer.device)) {
      if (!(await this.hasSpace(transfer))) return 'not_enough_space';
      const declineReason = await this.requestConsent(peer, transfer);
      if (declineReason) return declineReason;
    }
    return this.reserveExclusively(async () => {
      if (!(await this.hasSpace(transfer))) return 'not_enough_space';
      await this.options.commitAcceptance(transfer);
      return null;
    });
  }

  private async requestConsent(
    { connection, device }: PeerConnection,
    transfer: OpenTransfer,
  ): Promise<DeclineReason | null> {
    const details = await describeOffer(transfer, this.directory.pins.getPeer(device.id) === undefined);
    try {
      const answer = await Promise.race([this.prompts.requestAnswer(details), waitForWithdrawal(connection)]);
      if (answer === 'timeout') return 'timeout';
      if (answer !== 'accept' && answer !== 'accept_and_trust') return 'user';
      await this.directory.pinDevice(device, answer === 'accept_and_trust' ? { trusted: true } : {});
      return null;
    } finally {
      this.prompts.answerPrompt(details.transferId, 'withdrawn');
    }
  }

  private async hasSpace({ record, totals }: OpenTransfer): Promise<boolean> {
    if (totals.missingBytes === 0) return true;
    return totals.missingBytes + this.options.getReservedBytes(record.id) <= (await getWritableBytes(this.context));
  }
}

/** Rejects on the sender's next frame or its disconnection. The frame stays unread for an accepted session. */
async function waitForWithdrawal(connection: FrameConnection): Promise<never> {
  const { message } = await connection.peekFrame();
  if (message.type === 'cancel') throw new ConnectionError('sender canceled the offer');
  throw createUnexpectedMessageError(message.type, 'before accept');
}
