import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState } from '../../components/ui/index.ts';

export function LoadFailure({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState icon="warning" iconColor="warning" title={t('inbox.failed.title')} message={t('inbox.failed.message')}>
      <Button label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}
