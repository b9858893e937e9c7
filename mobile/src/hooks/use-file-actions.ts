import { toDisplayText, type InboxEntry } from '@crosslane/core';
import { isArchiveName } from '@crosslane/core/archive';
import { getMediaType, groupLivePhotoPairs } from '@crosslane/core/motion-photo';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { useAdapters, useEngine } from '../app-context.tsx';
import { useRootNavigation } from '../navigation/routes.ts';
import { checkEntries, createForwardedFiles, type ExistingEntry } from './forwarded-files.ts';
import { addLivePhotoHalves } from './live-photo-halves.ts';
import { useChooseDevices } from './use-choose-devices.ts';
import { useConfirmation } from './use-confirmation.ts';
import { useErrorMessage } from './use-error-message.ts';
import { useRunAction } from './use-run-action.ts';

/** Actions on received files. Each reports its own failures to the user. */
interface FileActions {
  /** Opens the Media Viewer, the Archive Viewer or another app. */
  openEntry: (entry: InboxEntry) => void;
  openInOtherApp: (entry: InboxEntry) => void;
  shareEntry: (entry: InboxEntry) => void;
  /** The files keep their directories below `baseDirectoryPath`, and lose them without it. */
  forwardEntries: (entries: readonly InboxEntry[], baseDirectoryPath?: string, emptyDirectories?: string[]) => void;
  /** Resolves with false when the user cancels or the deletion fails. */
  deleteEntries: (entries: readonly InboxEntry[]) => Promise<boolean>;
}

export function useFileActions(): FileActions {
  const { t } = useTranslation();
  const { inbox } = useEngine();
  const { fileSystem, sharing, sourceResolver } = useAdapters();
  const navigation = useRootNavigation();
  const chooseDevices = useChooseDevices();
  const requestConfirmation = useConfirmation();
  const getErrorMessage = useErrorMessage();
  const runAction = useRunAction();

  async function confirmAndDelete(entries: readonly InboxEntry[], reason: 'delete' | 'missing'): Promise<boolean> {
    const items = groupLivePhotoPairs(entries);
    const values = { count: items.length, name: toDisplayText(items[0]?.file.name ?? '') };
    const isConfirmed = await requestConfirmation({
      title: t(`files.${reason}.title`, values),
      message: t(`files.${reason}.message`, values),
      confirmLabel: t(reason === 'delete' ? 'common.delete' : 'common.remove'),
      isDestructive: true,
    });
    if (isConfirmed) await inbox.deleteEntries(entries.map(({ id }) => id));
    return isConfirmed;
  }

  /** When a file is missing, offers to remove its entry and resolves with null. */
  async function requireFiles(entries: readonly InboxEntry[]): Promise<ExistingEntry[] | null> {
    const { existingEntries, missingEntries } = await checkEntries(fileSystem, entries);
    if (missingEntries.length === 0) return existingEntries;
    await confirmAndDelete(missingEntries, 'missing');
    return null;
  }

  function openInOtherApp(entry: InboxEntry): void {
    runAction(async () => {
      if ((await requireFiles([entry])) === null) return;
      const isOpened = await sharing.openFile(entry);
      if (!isOpened) toast.error(t('files.noApp.title'), { description: t('files.noApp.message') });
    });
  }

  return {
    openInOtherApp,
    openEntry(entry) {
      if (getMediaType(entry) !== null) navigation.navigate('MediaViewer', { entryId: entry.id });
      else if (isArchiveName(entry.name)) navigation.navigate('ArchiveViewer', { entryId: entry.id });
      else openInOtherApp(entry);
    },
    shareEntry: (entry) =>
      runAction(async () => {
        if ((await requireFiles([entry])) !== null) await sharing.shareFile(entry);
      }),
    forwardEntries: (entries, baseDirectoryPath, emptyDirectories) =>
      runAction(async () => {
        const existingEntries = await requireFiles(await addLivePhotoHalves(inbox, entries));
        if (existingEntries === null) return;
        const files = createForwardedFiles(existingEntries, sourceResolver, baseDirectoryPath);
        chooseDevices({ type: 'files', selection: { files, emptyDirectories } });
      }),
    async deleteEntries(entries) {
      try {
        return await confirmAndDelete(await addLivePhotoHalves(inbox, entries), 'delete');
      } catch (error) {
        toast.error(getErrorMessage(error));
        return false;
      }
    },
  };
}
