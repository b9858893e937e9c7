import { isFinishedState, toDisplayText, type Transfer } from '@crosslane/core';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { useAdapters, useEngine } from '../app-context.tsx';
import { describeContent, getTransferStatus } from '../components/transfer/transfer-status.ts';
import { useRootNavigation } from '../navigation/routes.ts';

/** Signals completion and failure with haptics, and with a toast unless Transfer Detail is in front. */
export function useTransferFeedback(): void {
  const { t } = useTranslation();
  const engine = useEngine();
  const { haptics } = useAdapters();
  const navigation = useRootNavigation();

  const reportResult = useEffectEvent((transfer: Transfer) => {
    const isCompleted = transfer.state === 'completed';
    haptics.playFeedback(isCompleted ? 'success' : 'error');
    if (navigation.getState().routes.at(-1)?.name === 'TransferDetail') return;
    const name = toDisplayText(transfer.peer.name);
    if (isCompleted) {
      const title = t(transfer.direction === 'in' ? 'transfers.received' : 'transfers.sent', { name });
      toast.success(title, { description: describeContent(t, transfer) });
    } else {
      const description = t(`transfers.peer.${transfer.direction}`, { name });
      toast.error(getTransferStatus(t, transfer).label, { description });
    }
  });

  useEffect(() => {
    const states = new Map(engine.transfers.listTransfers().map(({ id, state }) => [id, state]));
    return engine.subscribe('transferChanged', (transfer) => {
      if (states.get(transfer.id) === transfer.state) return;
      states.set(transfer.id, transfer.state);
      if (isFinishedState(transfer.state) && !isEndedByUser(transfer)) reportResult(transfer);
    });
  }, [engine]);
}

function isEndedByUser({ state, direction, error }: Transfer): boolean {
  return error === null && (state === 'canceled' || (state === 'declined' && direction === 'in'));
}
