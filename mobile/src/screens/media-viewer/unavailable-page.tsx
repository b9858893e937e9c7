import { getItemFiles, getMediaType } from '@crosslane/core/motion-photo';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useAdapters } from '../../app-context.tsx';
import { Button, EmptyState } from '../../components/ui/index.ts';
import { useFileActions } from '../../hooks/use-file-actions.ts';
import type { PageProps } from './media-pager.tsx';

/** Replaces a photo or video that failed to load, and tells a missing file from one that cannot be decoded. */
export function UnavailablePage({
  item,
  layout,
  isActive,
}: Pick<PageProps, 'item' | 'layout' | 'isActive'>): ReactElement | null {
  const { t } = useTranslation();
  const { fileSystem } = useAdapters();
  const { openInOtherApp, deleteEntries } = useFileActions();
  const [reason, setReason] = useState<'missing' | 'cannotPreview' | null>(null);
  const { location } = item.file;

  useEffect(() => {
    fileSystem.getInfo(location).then(
      (info) => setReason(info === null ? 'missing' : 'cannotPreview'),
      () => setReason('cannotPreview'),
    );
  }, [fileSystem, location]);

  if (reason === null) return null;
  const isMissing = reason === 'missing';
  return (
    <ScrollView
      contentContainerStyle={{ flexGrow: 1, paddingTop: layout.topBarHeight, paddingBottom: layout.bottomBarHeight }}
    >
      <EmptyState
        icon={isMissing ? 'warning' : (getMediaType(item.file) ?? 'file')}
        iconColor={isMissing ? 'warning' : 'textSecondary'}
        title={t(`media.${reason}.title`)}
        message={t(`media.${reason}.message`)}
      >
        <Button
          label={t(`media.${reason}.action`)}
          variant={isMissing ? 'destructive' : 'primary'}
          isDisabled={!isActive}
          onPress={() => void (isMissing ? deleteEntries(getItemFiles(item)) : openInOtherApp(item.file))}
        />
      </EmptyState>
    </ScrollView>
  );
}
