import { useTranslation } from 'react-i18next';
import { useEngine } from '../../app-context.tsx';
import { useConfirmation } from '../../hooks/use-confirmation.ts';
import { useRunAction } from '../../hooks/use-run-action.ts';

/** Returns a function that signs out after the user's confirmation. */
export function useSignOut(): () => void {
  const { t } = useTranslation();
  const engine = useEngine();
  const runAction = useRunAction();
  const requestConfirmation = useConfirmation();

  return () =>
    runAction(async () => {
      const isConfirmed = await requestConfirmation({
        title: t('account.signOut.title'),
        message: t('account.signOut.message'),
        confirmLabel: t('account.signOut.action'),
        isDestructive: true,
      });
      if (isConfirmed) await engine.account.signOut();
    });
}
