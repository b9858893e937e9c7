import type { Transfer } from '@crosslane/core';
import { useTranslation } from 'react-i18next';
import { formatDuration } from '../../format/durations.ts';
import { useSecondsUntil } from '../../hooks/use-seconds-until.ts';
import { useIsPeerOnline } from '../../stores/hooks.ts';
import { getTransferStatus, type TransferStatus } from './transfer-status.ts';

export function useTransferStatus(transfer: Transfer): TransferStatus {
  const { t } = useTranslation();
  return getTransferStatus(t, transfer, useIsPeerOnline(transfer.peerId));
}

/** Returns "Retrying in 8 s", or null when no attempt is scheduled. */
export function useRetryLabel({ nextRetryAt }: Transfer): string | null {
  const { t } = useTranslation();
  const seconds = useSecondsUntil(nextRetryAt);
  return seconds > 0 ? t('transfers.retryingIn', { duration: formatDuration(seconds) }) : null;
}
