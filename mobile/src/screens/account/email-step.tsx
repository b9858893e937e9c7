import { emailSchema } from '@crosslane/core/remote';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEngine } from '../../app-context.tsx';
import { Banner, Button, TextField } from '../../components/ui/index.ts';
import { useSubmission } from '../../hooks/use-submission.ts';
import { useAccountState } from '../../stores/hooks.ts';
import { ServerAddressDialog } from './server-address-dialog.tsx';
import { SignInLayout } from './sign-in-layout.tsx';

interface EmailStepProps {
  initialEmail: string;
  /** Receives the normalized address. */
  onCodeSent: (email: string) => void;
}

export function EmailStep({ initialEmail, onCodeSent }: EmailStepProps): ReactElement {
  const { t } = useTranslation();
  const engine = useEngine();
  const { serverUrl, isSessionExpired } = useAccountState();
  const { isSubmitting, error, submitAction, clearError } = useSubmission();
  const [text, setText] = useState(initialEmail);
  const [isEditingServer, setIsEditingServer] = useState(false);
  const heading = { icon: 'globe', title: t('account.signIn'), message: t('account.email.message') } as const;

  function changeText(nextText: string): void {
    setText(nextText);
    clearError();
  }

  function requestCode(): void {
    submitAction(async () => {
      const email = emailSchema.safeParse(text);
      if (!email.success) return t('errors.invalid_email');
      await engine.account.requestCode(email.data);
      onCodeSent(email.data);
      return null;
    });
  }

  if (serverUrl === null || isEditingServer) {
    return (
      <SignInLayout
        {...heading}
        submitButton={<Button label={t('account.server.set')} onPress={() => setIsEditingServer(true)} />}
      >
        <Banner
          tone="info"
          icon="server"
          title={t('account.server.missingTitle')}
          message={t('account.server.missingMessage')}
        />
        {isEditingServer && <ServerAddressDialog onClose={() => setIsEditingServer(false)} />}
      </SignInLayout>
    );
  }
  return (
    <SignInLayout
      {...heading}
      submitButton={
        <Button
          label={t('account.email.submit')}
          isDisabled={text.trim() === ''}
          isLoading={isSubmitting}
          onPress={requestCode}
        />
      }
    >
      {isSessionExpired && (
        <Banner title={t('account.email.expiredTitle')} message={t('account.email.expiredMessage')} />
      )}
      <TextField
        label={t('account.email.label')}
        placeholder={t('account.email.placeholder')}
        value={text}
        error={error}
        autoFocus={!isSessionExpired}
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        enterKeyHint="send"
        submitBehavior="submit"
        onChangeText={changeText}
        onSubmitEditing={requestCode}
      />
    </SignInLayout>
  );
}
