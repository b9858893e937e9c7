import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { useAdapters } from '../app-context.tsx';
import { useChooseDevices } from '../hooks/use-choose-devices.ts';
import type { IncomingShare } from '../platform/system.ts';

/** Asks for the targets of whatever another app shares to Crosslane. Text that accompanies files is a caption. */
export function useIncomingShares(): void {
  const { t } = useTranslation();
  const { sharing, logError } = useAdapters();
  const chooseDevices = useChooseDevices();

  const handleShare = useEffectEvent(({ files, text }: IncomingShare) => {
    if (files.length > 0) chooseDevices({ type: 'files', selection: { files } });
    else if (text) chooseDevices({ type: 'text', text });
    else toast.error(t('send.shareFailed'));
  });

  const handleError = useEffectEvent((error: unknown) => {
    logError(error);
    toast.error(t('send.shareFailed'));
  });

  useEffect(() => sharing.subscribeToShares(handleShare, handleError), [sharing]);
}
