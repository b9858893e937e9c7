import type { InboxEntry } from '@crosslane/core';
import { MAX_ARCHIVE_ENTRIES } from '@crosslane/core/archive';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, ScrollColumn, type IconName } from '../../components/ui/index.ts';
import { useFileActions } from '../../hooks/use-file-actions.ts';
import { useRootNavigation } from '../../navigation/routes.ts';
import type { ColorName } from '../../theme/index.ts';
import type { ArchiveFailure } from './archive-failure.ts';
import { PasswordDialog } from './password-dialog.tsx';

interface FailureAppearance {
  icon: IconName;
  color: ColorName;
  nextStep: 'retry' | 'openInOtherApp' | 'goBack';
}

const DEFAULT_APPEARANCE: FailureAppearance = { icon: 'warning', color: 'danger', nextStep: 'retry' };
const FAILURE_APPEARANCES: Partial<Record<ArchiveFailure, FailureAppearance>> = {
  corrupt: { icon: 'warning', color: 'danger', nextStep: 'openInOtherApp' },
  unsupported: { icon: 'help', color: 'warning', nextStep: 'openInOtherApp' },
  too_many_entries: { icon: 'copy', color: 'warning', nextStep: 'openInOtherApp' },
  missing_volume: { icon: 'puzzlePiece', color: 'warning', nextStep: 'retry' },
  file_missing: { icon: 'file', color: 'textSecondary', nextStep: 'goBack' },
};

interface FailedArchiveProps {
  entry: InboxEntry | null;
  failure: ArchiveFailure;
  onRetry: () => void;
}

export function FailedArchive({ entry, failure, onRetry }: FailedArchiveProps): ReactElement {
  const { t } = useTranslation();
  const { openInOtherApp } = useFileActions();
  const { icon, color, nextStep } = FAILURE_APPEARANCES[failure] ?? DEFAULT_APPEARANCE;
  return (
    <ScrollColumn hasBottomInset>
      <EmptyState
        icon={icon}
        iconColor={color}
        title={t(`archive.failure.${failure}.title`)}
        message={t(`archive.failure.${failure}.message`, { limit: MAX_ARCHIVE_ENTRIES })}
      >
        {nextStep === 'retry' && <Button label={t('common.retry')} icon="retry" onPress={onRetry} />}
        {nextStep === 'openInOtherApp' && entry && (
          <Button label={t('archive.openInOtherApp')} icon="open" onPress={() => openInOtherApp(entry)} />
        )}
        {nextStep === 'goBack' && <GoBackButton />}
      </EmptyState>
    </ScrollColumn>
  );
}

export function EmptyArchive(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollColumn hasBottomInset>
      <EmptyState icon="archive" title={t('archive.empty.title')} message={t('archive.empty.message')}>
        <GoBackButton />
      </EmptyState>
    </ScrollColumn>
  );
}

export function LockedArchive({ onUnlock }: { onUnlock: (password: string) => Promise<boolean> }): ReactElement {
  const { t } = useTranslation();
  const [isDialogVisible, setIsDialogVisible] = useState(true);
  return (
    <ScrollColumn hasBottomInset>
      <EmptyState icon="lockFilled" title={t('archive.password.title')} message={t('archive.password.lockedMessage')}>
        <Button label={t('archive.password.enter')} icon="key" onPress={() => setIsDialogVisible(true)} />
      </EmptyState>
      {isDialogVisible && <PasswordDialog onSubmit={onUnlock} onCancel={() => setIsDialogVisible(false)} />}
    </ScrollColumn>
  );
}

function GoBackButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return <Button label={t('archive.goBack')} variant="secondary" onPress={() => navigation.goBack()} />;
}
