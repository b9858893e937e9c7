import { getProgress, type Transfer } from '@crosslane/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ProgressBar } from '../ui/index.ts';

/** The bar is grey while no data flows. */
export function TransferProgressBar({ transfer, size }: { transfer: Transfer; size: 'row' | 'detail' }): ReactElement {
  const { t } = useTranslation();
  return (
    // The key stops a recycled row from animating from the progress of another transfer.
    <ProgressBar
      key={transfer.id}
      size={size}
      progress={getProgress(transfer)}
      label={t('transfers.progressLabel')}
      color={transfer.state === 'active' ? 'accent' : 'outline'}
    />
  );
}
