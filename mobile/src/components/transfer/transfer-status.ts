import { toDisplayText, type Transfer, type TransferState } from '@crosslane/core';
import type { TFunction } from 'i18next';
import { joinDetails } from '../../format/details.ts';
import { formatBytes } from '../../format/sizes.ts';
import type { transferStatusStrings } from '../../strings/en/transfer-status.ts';
import type { ColorName } from '../../theme/index.ts';
import type { IconName } from '../ui/index.ts';

type StatusKey = keyof typeof transferStatusStrings;

interface StatusAppearance {
  icon: IconName;
  color: ColorName;
}

export interface TransferStatus extends StatusAppearance {
  label: string;
  message: string;
}

const STATE_APPEARANCES: Record<TransferState, StatusAppearance> = {
  pending: { icon: 'clock', color: 'textSecondary' },
  awaiting_accept: { icon: 'clock', color: 'textSecondary' },
  active: { icon: 'transfers', color: 'accent' },
  paused: { icon: 'pause', color: 'textSecondary' },
  interrupted: { icon: 'warningFilled', color: 'warning' },
  completed: { icon: 'checkCircle', color: 'success' },
  failed: { icon: 'error', color: 'danger' },
  declined: { icon: 'minusCircle', color: 'textSecondary' },
  canceled: { icon: 'closeCircle', color: 'textSecondary' },
};

/** A pause or a decline that no user chose needs attention. */
const STATUS_APPEARANCES: Partial<Record<StatusKey, StatusAppearance>> = {
  localStorageFull: STATE_APPEARANCES.interrupted,
  peerStorageFull: STATE_APPEARANCES.interrupted,
  noLocalSpace: STATE_APPEARANCES.failed,
  noPeerSpace: STATE_APPEARANCES.failed,
  limitExceeded: STATE_APPEARANCES.failed,
};

/** Maps the state, the error code and the pause reasons of `transfer` to user-visible text. */
export function getTransferStatus(t: TFunction, transfer: Transfer, isPeerOnline = true): TransferStatus {
  const key = getStatusKey(transfer, isPeerOnline);
  const values = {
    name: toDisplayText(transfer.peer.name),
    remaining: formatBytes(transfer.totalBytes - transfer.doneBytes),
  };
  return {
    ...(STATUS_APPEARANCES[key] ?? STATE_APPEARANCES[transfer.state]),
    label: t(`transferStatus.${key}.label`, values),
    message: t(`transferStatus.${key}.message`, values),
  };
}

/** Returns "5 files · 486 MB", "Text" or "Empty folder". */
export function describeContent(t: TFunction, content: Pick<Transfer, 'text' | 'fileCount' | 'totalBytes'>): string {
  if (content.text !== null) return t('files.types.text');
  if (content.fileCount === 0) return t('files.types.emptyDirectory');
  return joinDetails(t('files.count', { count: content.fileCount }), formatBytes(content.totalBytes));
}

/** Returns true for a state between acceptance and the end. */
export function isStartedState(state: TransferState): boolean {
  return state === 'active' || state === 'paused' || state === 'interrupted';
}

function getStatusKey(transfer: Transfer, isPeerOnline: boolean): StatusKey {
  const isOutgoing = transfer.direction === 'out';
  switch (transfer.state) {
    case 'pending':
      if (!isOutgoing) return 'waitingForSender';
      if (!isPeerOnline) return 'peerOffline';
      return transfer.error === 'peer_busy' ? 'peerBusy' : 'connecting';
    case 'awaiting_accept':
      return isOutgoing ? 'awaitingPeerAnswer' : 'awaitingLocalAnswer';
    case 'active':
      return isOutgoing ? 'sending' : 'receiving';
    case 'paused':
      return getPauseKey(transfer);
    case 'declined':
      return getDeclineKey(transfer, isOutgoing);
    case 'canceled':
      return transfer.error === 'canceled_by_peer' ? 'canceledByPeer' : 'canceled';
    case 'failed':
      return getFailureKey(transfer, isOutgoing);
    case 'interrupted':
    case 'completed':
      return transfer.state;
  }
}

function getPauseKey({ localPauseReason, peerPauseReason }: Transfer): StatusKey {
  if (localPauseReason === 'not_enough_space') return 'localStorageFull';
  if (peerPauseReason === 'not_enough_space') return 'peerStorageFull';
  return localPauseReason === null ? 'pausedByPeer' : 'paused';
}

function getDeclineKey({ error }: Transfer, isOutgoing: boolean): StatusKey {
  if (error === 'limit_exceeded') return 'limitExceeded';
  if (error === 'not_enough_space') return isOutgoing ? 'noPeerSpace' : 'noLocalSpace';
  if (error === 'prompt_timeout') return isOutgoing ? 'peerPromptTimeout' : 'localPromptTimeout';
  return isOutgoing ? 'declinedByPeer' : 'declinedLocally';
}

function getFailureKey({ error, failedFileCount }: Transfer, isOutgoing: boolean): StatusKey {
  if (error === 'identity_changed') return 'identityChanged';
  if (error === 'items_failed' && failedFileCount === 0) return 'directoryNotCreated';
  if (error === 'items_failed') return isOutgoing ? 'itemsNotSent' : 'itemsNotReceived';
  if (error === 'unsupported_version') return 'unsupportedVersion';
  return error === 'expired' ? 'expired' : 'failed';
}
