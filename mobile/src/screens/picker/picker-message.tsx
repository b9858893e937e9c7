import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, ScrollColumn, type IconName } from '../../components/ui/index.ts';

interface PickerMessageProps {
  icon: IconName;
  stringKey:
    `photos.${'empty' | 'noAlbums' | 'request' | 'denied' | 'failed'}` | `recent.${'empty' | 'failed'}` | 'files.empty';
  children?: ReactNode;
}

/** Fills a tab that has nothing to list. */
export function PickerMessage({ icon, stringKey, children }: PickerMessageProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollColumn>
      <EmptyState icon={icon} title={t(`picker.${stringKey}.title`)} message={t(`picker.${stringKey}.message`)}>
        {children}
      </EmptyState>
    </ScrollColumn>
  );
}

export function PickerFailure({ tab, onRetry }: { tab: 'photos' | 'recent'; onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <PickerMessage icon="warning" stringKey={`${tab}.failed`}>
      <Button label={t('common.retry')} onPress={onRetry} />
    </PickerMessage>
  );
}
