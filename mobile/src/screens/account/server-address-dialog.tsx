import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEngine } from '../../app-context.tsx';
import { InputDialog } from '../../components/ui/index.ts';
import { useAccountState } from '../../stores/hooks.ts';

export function ServerAddressDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const engine = useEngine();
  const { account, serverUrl, isCustomServer } = useAccountState();

  async function submitAddress(text: string): Promise<null> {
    await engine.account.setServerUrl(text.trim() === '' ? null : text);
    onClose();
    return null;
  }

  return (
    <InputDialog
      title={t('account.server.title')}
      message={t(account ? 'account.server.signedInMessage' : 'account.server.message')}
      label={t('account.server.label')}
      initialValue={isCustomServer && serverUrl ? serverUrl : ''}
      confirmLabel={t('common.save')}
      inputProps={{
        inputMode: 'url',
        autoCapitalize: 'none',
        autoCorrect: false,
        placeholder: t('account.server.placeholder'),
      }}
      onSubmit={submitAddress}
      onCancel={onClose}
    />
  );
}
