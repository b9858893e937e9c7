import { CODE_LENGTH, codeSchema } from '@crosslane/core/remote';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { toast } from 'sonner-native';
import { useAdapters, useEngine } from '../../app-context.tsx';
import { Button, FieldError, Text, TextButton } from '../../components/ui/index.ts';
import { formatClockDuration } from '../../format/durations.ts';
import { useCountdown } from '../../hooks/use-countdown.ts';
import { useSubmission } from '../../hooks/use-submission.ts';
import { createStyles } from '../../theme/index.ts';
import { CodeField } from './code-field.tsx';
import { SignInLayout } from './sign-in-layout.tsx';

const RESEND_DELAY_SECONDS = 30;

export function CodeStep({ email, onChangeEmail }: { email: string; onChangeEmail: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const engine = useEngine();
  const { haptics } = useAdapters();
  const { isSubmitting, error, submitAction, clearError } = useSubmission();
  const [code, setCode] = useState('');
  const [resendCount, setResendCount] = useState(0);

  function verifyCode(completeCode: string): void {
    submitAction(async () => {
      await engine.account.verifyCode(email, completeCode);
      haptics.playFeedback('success');
    });
  }

  function changeCode(nextCode: string): void {
    // A seventh digit leaves the code unchanged and must not use up another attempt.
    if (nextCode === code) return;
    setCode(nextCode);
    clearError();
    if (codeSchema.safeParse(nextCode).success) verifyCode(nextCode);
  }

  function resendCode(): void {
    submitAction(async () => {
      await engine.account.requestCode(email);
      setCode('');
      setResendCount(resendCount + 1);
      toast.success(t('account.code.resent'));
    });
  }

  return (
    <SignInLayout
      icon="mailUnread"
      title={t('account.code.title')}
      message={
        <>
          {t('account.code.message', { codeLength: CODE_LENGTH })}
          {'\n'}
          <Text variant="bodyMedium">{email}</Text>
        </>
      }
      submitButton={
        <Button
          label={t('account.signIn')}
          isDisabled={code.length < CODE_LENGTH}
          isLoading={isSubmitting}
          onPress={() => verifyCode(code)}
        />
      }
    >
      <View style={styles.form}>
        <CodeField code={code} isInvalid={error !== null} onChange={changeCode} />
        {error && <FieldError message={error} />}
        <View style={styles.links}>
          <ResendLink key={resendCount} isDelaySkipped={error !== null} onPress={resendCode} />
          <TextButton label={t('account.code.changeEmail')} variant="secondaryMedium" onPress={onChangeEmail} />
        </View>
      </View>
    </SignInLayout>
  );
}

function ResendLink({ isDelaySkipped, onPress }: { isDelaySkipped: boolean; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const remainingSeconds = useCountdown(RESEND_DELAY_SECONDS);
  if (remainingSeconds === 0 || isDelaySkipped) {
    return <TextButton label={t('account.code.resend')} variant="secondaryMedium" onPress={onPress} />;
  }
  return (
    <Text variant="secondary" color="textSecondary" isTabular>
      {t('account.code.resendIn', { time: formatClockDuration(remainingSeconds * 1000) })}
    </Text>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  form: { gap: spacing.lg },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xl,
  },
}));
