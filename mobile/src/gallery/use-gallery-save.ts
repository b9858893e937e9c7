import type { InboxEntry } from '@crosslane/core';
import type { SaveProgress } from '@crosslane/core/gallery';
import { getMediaType } from '@crosslane/core/motion-photo';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { useAdapters } from '../app-context.tsx';
import { useConfirmation } from '../hooks/use-confirmation.ts';
import { useErrorMessage } from '../hooks/use-error-message.ts';
import { useKeepAwake } from '../hooks/use-keep-awake.ts';
import { useGalleryService } from './gallery-provider.tsx';
import { createSaveNotice, showSaveNotice } from './save-notice.ts';

interface GallerySave {
  /** Saves the photos and videos among `entries` and reports the result in a toast. Never rejects. */
  saveEntries: (entries: readonly InboxEntry[]) => Promise<void>;
  isSaving: boolean;
  /** Null unless several items are being saved. */
  progress: SaveProgress | null;
}

/** A screen that uses this hook also renders `GalleryAccessBanner`, which reports denied access. */
export function useGallerySave({ hasSuccessToast = true } = {}): GallerySave {
  const { t } = useTranslation();
  const service = useGalleryService();
  const { haptics, mediaLibrary } = useAdapters();
  const requestConfirmation = useConfirmation();
  const getErrorMessage = useErrorMessage();
  const [isSaving, setIsSaving] = useState(false);
  const [progress, setProgress] = useState<SaveProgress | null>(null);
  useKeepAwake(isSaving);

  /** With add-only access, a saved asset cannot be told from a deleted one, so saving again could duplicate it. */
  async function omitPossibleDuplicates(entries: readonly InboxEntry[]): Promise<readonly InboxEntry[]> {
    if (!entries.some((entry) => entry.savedToGallery) || (await mediaLibrary.getAccess()) === 'granted')
      return entries;
    const unsavedEntries = entries.filter((entry) => !entry.savedToGallery && getMediaType(entry) !== null);
    if (unsavedEntries.length > 0) return unsavedEntries;
    const isConfirmed = await requestConfirmation({
      title: t('gallery.saveAgain.title'),
      message: t('gallery.saveAgain.message'),
      confirmLabel: t('gallery.saveAgain.confirm'),
    });
    return isConfirmed ? entries : [];
  }

  async function saveEntries(entries: readonly InboxEntry[]): Promise<void> {
    setIsSaving(true);
    try {
      const summary = await service.saveEntries(await omitPossibleDuplicates(entries), setProgress);
      const notice = summary && createSaveNotice(summary);
      const isPlainSuccess = notice?.tone === 'success' && summary?.saved !== undefined;
      if (notice && (hasSuccessToast || !isPlainSuccess)) showSaveNotice(notice);
      if (summary === null || notice?.tone === 'error') haptics.playFeedback('error');
      else if (notice) haptics.playFeedback('success');
    } catch (error) {
      toast.error(getErrorMessage(error));
    }
    setIsSaving(false);
    setProgress(null);
  }

  return { saveEntries, isSaving, progress: progress && progress.totalCount > 1 ? progress : null };
}
