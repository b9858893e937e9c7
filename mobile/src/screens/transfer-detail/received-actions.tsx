import type { InboxEntry } from '@crosslane/core';
import { getMediaType, groupLivePhotoPairs } from '@crosslane/core/motion-photo';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow, Text } from '../../components/ui/index.ts';
import { useGallerySave } from '../../gallery/use-gallery-save.ts';
import { useBackHandler } from '../../hooks/use-back-handler.ts';
import { useFileActions } from '../../hooks/use-file-actions.ts';
import { useRootNavigation } from '../../navigation/routes.ts';

interface ReceivedActionsProps {
  groupId: string;
  entries: InboxEntry[];
  /** The system share sheet takes one file, so with several the rows share their file while this is true. */
  isSharing: boolean;
  onSharingChange: (isSharing: boolean) => void;
}

export function ReceivedActions({ groupId, entries, isSharing, onSharingChange }: ReceivedActionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { openEntry, shareEntry } = useFileActions();
  const { saveEntries, isSaving, progress } = useGallerySave();
  const items = useMemo(() => groupLivePhotoPairs(entries), [entries]);
  const mediaEntries = useMemo(() => entries.filter((entry) => getMediaType(entry) !== null), [entries]);
  const onlyEntry = items.length === 1 ? items[0]?.file : undefined;
  const isSaved = mediaEntries.every((entry) => entry.savedToGallery);
  useBackHandler(isSharing, () => onSharingChange(false));

  if (isSharing) {
    return (
      <>
        <Text aria-live="polite" variant="bodyMedium" align="center">
          {t('transferDetail.chooseFileToShare')}
        </Text>
        <Button variant="secondary" label={t('common.done')} onPress={() => onSharingChange(false)} />
      </>
    );
  }

  const saveLabel = t(isSaved ? 'files.savedToGallery' : 'files.saveToGallery');
  return (
    <>
      {mediaEntries.length > 0 && (
        <Button
          variant={isSaved ? 'secondary' : 'primary'}
          icon={isSaved ? 'check' : 'save'}
          label={progress ? t('files.savingToGallery', { ...progress }) : saveLabel}
          isLoading={isSaving}
          onPress={() => void saveEntries(mediaEntries)}
        />
      )}
      <ButtonRow>
        <Button
          variant={mediaEntries.length > 0 ? 'secondary' : 'primary'}
          icon="open"
          label={t('common.open')}
          onPress={() =>
            onlyEntry ? openEntry(onlyEntry) : navigation.navigate('InboxDirectory', { groupId, directoryPath: '' })
          }
        />
        <Button
          variant="secondary"
          icon="share"
          label={t('common.share')}
          onPress={() => (onlyEntry ? shareEntry(onlyEntry) : onSharingChange(true))}
        />
      </ButtonRow>
    </>
  );
}
