import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { InputDialog } from '../../components/ui/index.ts';

interface PasswordDialogProps {
  /** Resolves with false when the password is wrong. */
  onSubmit: (password: string) => Promise<boolean>;
  onCancel: () => void;
}

export function PasswordDialog({ onSubmit, onCancel }: PasswordDialogProps): ReactElement {
  const { t } = useTranslation();

  async function submitPassword(password: string): Promise<string | null> {
    if (password === '') return t('archive.password.empty');
    return (await onSubmit(password)) ? null : t('archive.password.wrong');
  }

  return (
    <InputDialog
      title={t('archive.password.title')}
      message={t('archive.password.message')}
      label={t('archive.password.label')}
      confirmLabel={t('archive.password.unlock')}
      inputProps={{ secureTextEntry: true, autoCapitalize: 'none', autoCorrect: false, autoComplete: 'off' }}
      onSubmit={submitPassword}
      onCancel={onCancel}
    />
  );
}
