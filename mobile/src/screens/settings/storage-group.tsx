import type { InboxService } from '@crosslane/core';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { useEngine } from '../../app-context.tsx';
import { FormGroup, FormRow } from '../../components/ui/index.ts';
import { formatBytes } from '../../format/sizes.ts';
import { useConfirmation } from '../../hooks/use-confirmation.ts';
import { useInboxQuery } from '../../hooks/use-inbox-query.ts';
import { useRunAction } from '../../hooks/use-run-action.ts';

function loadUsedBytes(inbox: InboxService): Promise<number> {
  return inbox.getUsedBytes();
}

export function StorageGroup(): ReactElement {
  const { t } = useTranslation();
  const engine = useEngine();
  const runAction = useRunAction();
  const requestConfirmation = useConfirmation();
  const usedBytes = useInboxQuery(loadUsedBytes).data;
  const [partialBytes, setPartialBytes] = useState(0);
  const readPartialBytes = useCallback(() => setPartialBytes(engine.transfers.getPartialBytes()), [engine]);

  useFocusEffect(
    useCallback(() => {
      readPartialBytes();
      return engine.subscribe('transferChanged', readPartialBytes);
    }, [engine, readPartialBytes]),
  );

  async function clearPartialData(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('settings.storage.confirmTitle'),
      message: t('settings.storage.confirmMessage'),
      confirmLabel: t('settings.storage.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await engine.transfers.clearPartialData();
    readPartialBytes();
    const hasRemainingData = engine.transfers.getPartialBytes() > 0;
    toast.success(t(hasRemainingData ? 'settings.storage.clearedExceptActive' : 'settings.storage.cleared'));
  }

  return (
    <FormGroup title={t('settings.storage.title')} footer={t('settings.storage.footer')}>
      <FormRow
        title={t('settings.storage.received')}
        value={usedBytes === undefined ? t('settings.storage.unknownSize') : formatBytes(usedBytes)}
      />
      <FormRow title={t('settings.storage.partial')} value={formatBytes(partialBytes)} />
      {partialBytes > 0 && (
        <FormRow title={t('settings.storage.clear')} titleColor="danger" onPress={() => runAction(clearPartialData)} />
      )}
    </FormGroup>
  );
}
