import { useTranslation } from 'react-i18next';
import { useEngine } from '../app-context.tsx';
import { useConfirmation } from './use-confirmation.ts';

/** Returns a function that removes a transfer from the history. It resolves with false when the user cancels. */
export function useRemoveTransfer(): (transferId: string) => Promise<boolean> {
  const { t } = useTranslation();
  const engine = useEngine();
  const requestConfirmation = useConfirmation();
  return async (transferId) => {
    const isConfirmed = await requestConfirmation({
      title: t('transfers.remove.title'),
      message: t('transfers.remove.message'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (isConfirmed) await engine.transfers.removeTransfer(transferId);
    return isConfirmed;
  };
}
