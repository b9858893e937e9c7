import { toDisplayText, type IncomingPrompt } from '@crosslane/core';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters, useEngine } from '../../app-context.tsx';
import { ActionBar, Button, EmptyState, ScrollColumn, Sheet } from '../../components/ui/index.ts';
import type { RootScreenProps } from '../../navigation/routes.ts';
import { usePrompts } from '../../stores/hooks.ts';
import { PromptForm } from './prompt-form.tsx';
import { useWithdrawnPrompt } from './use-withdrawn-prompt.ts';

/** Shows the unanswered prompts one at a time, oldest first, and closes after the last. */
export function IncomingPromptScreen({ navigation }: RootScreenProps<'IncomingPrompt'>): ReactElement {
  const { t } = useTranslation();
  const { transfers } = useEngine();
  const { haptics } = useAdapters();
  const [prompt, ...queuedPrompts] = usePrompts();
  const { withdrawnPrompt, dismissWithdrawal } = useWithdrawnPrompt(prompt?.transferId);
  const acceptedTransferIdRef = useRef<string | null>(null);
  const isFinished = prompt === undefined && withdrawnPrompt === null;

  useEffect(() => {
    if (!isFinished) return;
    const transferId = acceptedTransferIdRef.current;
    // Any other screen may hold unfinished input, to which the user returns.
    const isIdle = navigation
      .getState()
      .routes.every(({ name }) => ['Tabs', 'TransferDetail', 'IncomingPrompt'].includes(name));
    if (transferId !== null && isIdle) navigation.replace('TransferDetail', { transferId });
    else navigation.goBack();
  }, [isFinished, navigation]);

  // The Android back button, and a drag that dismisses the sheet, decline the prompt that is shown.
  const shownTransferId = withdrawnPrompt === null ? prompt?.transferId : undefined;
  useEffect(() => {
    if (shownTransferId === undefined) return;
    return navigation.addListener('beforeRemove', ({ data: { action } }) => {
      if (action.type === 'GO_BACK' || action.type === 'POP') transfers.declinePrompt(shownTransferId);
    });
  }, [navigation, transfers, shownTransferId]);

  function acceptPrompt({ transferId }: IncomingPrompt, shouldTrust: boolean): void {
    acceptedTransferIdRef.current = transferId;
    haptics.playFeedback('impact');
    transfers.acceptPrompt(transferId, { shouldTrust });
  }

  if (withdrawnPrompt !== null) {
    const name = toDisplayText(withdrawnPrompt.sender.name);
    return (
      <Sheet>
        <ScrollColumn>
          <EmptyState
            icon="minusCircle"
            iconColor="textSecondary"
            title={t('incoming.withdrawn.title')}
            message={t('incoming.withdrawn.message', { name })}
          />
        </ScrollColumn>
        <ActionBar>
          <Button label={t('common.close')} onPress={dismissWithdrawal} />
        </ActionBar>
      </Sheet>
    );
  }

  return (
    <Sheet>
      {prompt && (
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
