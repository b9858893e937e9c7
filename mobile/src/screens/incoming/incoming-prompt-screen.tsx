import type { IncomingPrompt } from '@crosslane/core';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, type ReactElement } from 'react';
import { useAdapters, useEngine } from '../../app-context.tsx';
import { Sheet } from '../../components/ui/index.ts';
import type { RootScreenProps } from '../../navigation/routes.ts';
import { usePrompts } from '../../stores/hooks.ts';
import { PromptForm } from './prompt-form.tsx';
import { useWithdrawnPrompt } from './use-withdrawn-prompt.ts';
import { WithdrawalNotice } from './withdrawal-notice.tsx';

/** Shows the unanswered prompts one at a time, oldest first, and closes after the last. */
export function IncomingPromptScreen({ navigation }: RootScreenProps<'IncomingPrompt'>): ReactElement {
  const { transfers } = useEngine();
  const { haptics } = useAdapters();
  const [prompt, ...queuedPrompts] = usePrompts();
  const { withdrawnPrompt, dismissWithdrawal } = useWithdrawnPrompt(prompt?.transferId);
  const acceptedTransferIdRef = useRef<string | null>(null);
  // Closing removes the top route, so it waits while another sheet is above this one.
  const shouldClose = useIsFocused() && prompt === undefined && withdrawnPrompt === null;

  useEffect(() => {
    if (!shouldClose) return;
    const transferId = acceptedTransferIdRef.current;
    // Any other screen may hold unfinished input, to which the user returns.
    const isIdle = navigation
      .getState()
      .routes.every(({ name }) => ['Tabs', 'TransferDetail', 'IncomingPrompt'].includes(name));
    if (transferId !== null && isIdle) navigation.replace('TransferDetail', { transferId });
    else navigation.goBack();
  }, [shouldClose, navigation]);

  // Android's back button declines the prompt that is shown. A tap outside the sheet, which may have been meant for
  // the screen below, dispatches POP instead, and `usePromptRoute` then presents the prompt again.
  const shownTransferId = withdrawnPrompt === null ? prompt?.transferId : undefined;
  useEffect(() => {
    if (shownTransferId === undefined) return;
    return navigation.addListener('beforeRemove', ({ data: { action } }) => {
      if (action.type === 'GO_BACK') transfers.declinePrompt(shownTransferId);
    });
  }, [navigation, transfers, shownTransferId]);

  function acceptPrompt({ transferId }: IncomingPrompt, shouldTrust: boolean): void {
    acceptedTransferIdRef.current = transferId;
    haptics.playFeedback('impact');
    transfers.acceptPrompt(transferId, { shouldTrust });
  }

  return (
    <Sheet>
      {withdrawnPrompt && <WithdrawalNotice sender={withdrawnPrompt.sender} onClose={dismissWithdrawal} />}
      {prompt && !withdrawnPrompt && (
        <PromptForm
          key={prompt.transferId}
          prompt={prompt}
          queuedCount={queuedPrompts.length}
          onAccept={(shouldTrust) => acceptPrompt(prompt, shouldTrust)}
          onDecline={() => transfers.declinePrompt(prompt.transferId)}
        />
      )}
    </Sheet>
  );
}
