import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { useBackHandler } from '../../hooks/use-back-handler.ts';
import type { RootScreenProps } from '../../navigation/routes.ts';
import { useAccountState } from '../../stores/hooks.ts';
import { CodeStep } from './code-step.tsx';
import { EmailStep } from './email-step.tsx';

export function SignInScreen({ navigation }: RootScreenProps<'SignIn'>): ReactElement {
  const isSignedIn = useAccountState().account !== null;
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);
  const showEmailStep = useCallback(() => setIsCodeSent(false), []);

  useBackHandler(isCodeSent, showEmailStep);

  useEffect(() => {
    if (isSignedIn) navigation.replace('MyDevices');
  }, [isSignedIn, navigation]);

  function showCodeStep(recipient: string): void {
    setEmail(recipient);
    setIsCodeSent(true);
  }

  if (isCodeSent) return <CodeStep email={email} onChangeEmail={showEmailStep} />;
  return <EmailStep initialEmail={email} onCodeSent={showCodeStep} />;
}
