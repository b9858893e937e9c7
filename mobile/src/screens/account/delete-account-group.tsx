import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { useEngine } from '../../app-context.tsx';
import { FormGroup, FormRow } from '../../components/ui/index.ts';
import { useConfirmation } from '../../hooks/use-confirmation.ts';
import { useRunAction } from '../../hooks/use-run-action.ts';

export function DeleteAccountGroup(): ReactElement {
  const { t } = useTranslation();
  const engine = useEngine();
  const runAction = useRunAction();
  const requestConfirmation = useConfirmation();

  async function deleteAccount(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('account.deletion.title'),
      message: t('account.deletion.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await engine.account.deleteAccount();
    toast.success(t('account.deletion.success'));
  }

  return (
    <FormGroup>
      <FormRow title={t('account.deletion.action')} titleColor="danger" onPress={() => runAction(deleteAccount)} />
    </FormGroup>
  );
}
