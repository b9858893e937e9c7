import { toDisplayText } from '@crosslane/core';
import { getFileTotals, type ArchiveFormat } from '@crosslane/core/archive';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../app-context.tsx';
import { HeaderButton, LoadingState, ScreenHeader } from '../../components/ui/index.ts';
import { joinDetails } from '../../format/details.ts';
import { formatBytes } from '../../format/sizes.ts';
import { useFileActions } from '../../hooks/use-file-actions.ts';
import type { RootScreenProps } from '../../navigation/routes.ts';
import { ArchiveContents } from './archive-contents.tsx';
import { EmptyArchive, FailedArchive, LockedArchive } from './archive-notices.tsx';
import { formatFileTotals } from './format-file-totals.ts';
import { useArchive } from './use-archive.ts';

const FORMAT_KEYS = {
  zip: 'zip',
  rar4: 'rar',
  rar5: 'rar',
  '7z': 'sevenZip',
  tar: 'tar',
  'tar.gz': 'tar',
  'tar.bz2': 'tar',
  'tar.xz': 'tar',
} as const satisfies Record<ArchiveFormat, string>;

export function ArchiveViewerScreen({ route }: RootScreenProps<'ArchiveViewer'>): ReactElement {
  const { t } = useTranslation();
  const { PageHostView } = useAdapters().archives;
  const { shareEntry } = useFileActions();
  const { entry, state, unlockArchive, reloadArchive } = useArchive(route.params.entryId);
  const isFileMissing = state.status === 'failed' && state.failure === 'file_missing';

  function getSubtitle(): string | undefined {
    if (state.status !== 'open') return entry ? formatBytes(entry.size) : undefined;
    const { source, root } = state.archive;
    return joinDetails(t(`archive.format.${FORMAT_KEYS[source.format]}`), formatFileTotals(getFileTotals([root])));
  }

  function renderState(): ReactElement {
    switch (state.status) {
      case 'loading':
        return <LoadingState label={t('archive.opening')} />;
      case 'locked':
        return <LockedArchive onUnlock={unlockArchive} />;
      case 'failed':
        return <FailedArchive entry={entry} failure={state.failure} onRetry={reloadArchive} />;
      case 'open':
        if (state.archive.root.children.length + state.archive.rejectedEntries.length === 0) return <EmptyArchive />;
        return <ArchiveContents archive={state.archive} password={state.password} />;
    }
  }

  return (
    <>
      <ScreenHeader
        title={entry ? toDisplayText(entry.name) : t('archive.title')}
        subtitle={getSubtitle()}
        right={
          entry &&
          !isFileMissing && <HeaderButton label={t('common.share')} icon="share" onPress={() => shareEntry(entry)} />
        }
      />
      {renderState()}
      <PageHostView />
    </>
  );
}
