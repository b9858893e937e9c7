import type { EngineContext } from '../engine/context.ts';
import type { IncomingTransfers } from './incoming/incoming-transfers.ts';
import type { OutgoingTransfers } from './outgoing/outgoing-transfers.ts';
import { releaseTransferSources } from './outgoing/source-retention.ts';
import type { TransferHistory } from './transfer-history.ts';
import { isFinishedState } from './transfer-states.ts';
import type { PauseReason, TransferService } from './types.ts';

export function createTransferService(
  context: EngineContext,
  history: TransferHistory,
  outgoing: OutgoingTransfers,
  incoming: IncomingTransfers,
): TransferService {
  const { prompts } = incoming.admission;

  async function setLocalPause(transferId: string, reason: PauseReason | null): Promise<void> {
    const controller = outgoing.getController(transferId) ?? incoming.getController(transferId);
    if (controller && !controller.transfer.isFinished) await controller.setLocalPause(reason);
  }

  return {
    listTransfers: () => history.listTransfers(),
    listItems: (transferId) => history.listItems(transferId),
    sendFiles: (peerIds, selection) => outgoing.createTransfers(peerIds, selection, null),
    sendText: (peerIds, text) => outgoing.createTransfers(peerIds, { files: [] }, text),
    pauseTransfer: (transferId) => setLocalPause(transferId, 'user'),
    resumeTransfer: (transferId) => setLocalPause(transferId, null),
    cancelTransfer: (transferId) => outgoing.getController(transferId)?.cancel() ?? incoming.cancelTransfer(transferId),
    retryTransfer: (transferId) => outgoing.retryTransfer(transferId),

    async removeTransfer(transferId) {
      const record = history.getRecord(transferId);
      if (!record || !isFinishedState(record.state)) return;
      await history.hideRecord(record);
      await releaseTransferSources(context.adapters.sources, history, record);
    },

    listPrompts: () => prompts.listPrompts(),
    acceptPrompt: (transferId, options) =>
      prompts.answerPrompt(transferId, options?.shouldTrust ? 'accept_and_trust' : 'accept'),
    declinePrompt: (transferId) => prompts.answerPrompt(transferId, 'decline'),
    getPartialBytes: () =>
      incoming.listTransfers().reduce((byteCount, { totals }) => byteCount + totals.partialBytes, 0),

    async clearPartialData() {
      const idleTransfers = incoming.listTransfers().filter(({ record }) => record.state !== 'active');
      await Promise.all(idleTransfers.map(({ record }) => incoming.cancelTransfer(record.id)));
    },
  };
}
