import { isFinishedState, type Transfer } from '@crosslane/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters, useEngine } from '../../app-context.tsx';
import { isStartedState } from '../../components/transfer/transfer-status.ts';
import { Button, ButtonRow, type ButtonProps } from '../../components/ui/index.ts';
import { useRunAction } from '../../hooks/use-run-action.ts';
import { useRootNavigation } from '../../navigation/routes.ts';
import { useTransfer } from '../../stores/hooks.ts';

type ControlName = 'pause' | 'resume' | 'cancel' | 'retry' | 'retryNow' | 'repair' | 'done';

export function TransferControls({ snapshot }: { snapshot: Transfer }): ReactElement {
  const { t } = useTranslation();
  const { transfers } = useEngine();
  const { nativeUi } = useAdapters();
  const navigation = useRootNavigation();
  const runAction = useRunAction();
  const transfer = useTransfer(snapshot.id) ?? snapshot;
  const { id, peerId, state, error } = transfer;

  async function cancelTransfer(): Promise<void> {
    const isConfirmed =
      !isStartedState(state) ||
      (await nativeUi.requestConfirmation({
        title: t('transferDetail.cancel.title'),
        message: t('transferDetail.cancel.message'),
        confirmLabel: t('transferDetail.cancel.confirm'),
        cancelLabel: t('transferDetail.cancel.keep'),
        isDestructive: true,
      }));
    if (isConfirmed) await transfers.cancelTransfer(id);
  }

  const pauseTransfer = (): void => runAction(() => transfers.pauseTransfer(id));
  const resumeTransfer = (): void => runAction(() => transfers.resumeTransfer(id));
  const retryTransfer = (): void => runAction(() => transfers.retryTransfer(id));
  const retryVariant = error === 'identity_changed' ? 'secondary' : 'primary';
  const buttons: Record<ControlName, ButtonProps> = {
    pause: { label: t('transferDetail.pause'), icon: 'pause', variant: 'secondary', onPress: pauseTransfer },
    resume: { label: t('transferDetail.resume'), icon: 'play', onPress: resumeTransfer },
    cancel: {
      label: t('common.cancel'),
      icon: 'close',
      variant: 'destructive',
      onPress: () => runAction(cancelTransfer),
    },
    retry: { label: t('common.retry'), icon: 'retry', variant: retryVariant, onPress: retryTransfer },
    retryNow: { label: t('transferDetail.retryNow'), icon: 'retry', variant: 'secondary', onPress: retryTransfer },
    repair: {
      label: t('transferDetail.repair'),
      icon: 'key',
      onPress: () => navigation.navigate('Repair', { peerId }),
    },
    done: { label: t('common.done'), variant: 'secondary', onPress: () => navigation.goBack() },
  };

  return (
    <ButtonRow>
      {listControls(transfer).map((name) => (
        <Button key={name} {...buttons[name]} />
      ))}
    </ButtonRow>
  );
}

/** Only the sender can retry, and each side can end only its own pause. */
function listControls({ state, direction, error, localPauseReason, nextRetryAt }: Transfer): ControlName[] {
  const isOutgoing = direction === 'out';
  if (state === 'completed') return ['done'];
  if (error === 'identity_changed') return [isOutgoing ? 'retry' : 'done', 'repair'];
  if (isFinishedState(state)) return isOutgoing ? ['done', 'retry'] : ['done'];
  if (localPauseReason !== null) return ['resume', 'cancel'];
  if (state === 'active') return ['pause', 'cancel'];
  return isOutgoing && (state === 'interrupted' || nextRetryAt !== null) ? ['retryNow', 'cancel'] : ['cancel'];
}
