import { toDisplayText, type InboxGroup } from '@crosslane/core';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { useEngine } from '../../app-context.tsx';
import { useGallerySave } from '../../gallery/use-gallery-save.ts';
import { useChooseDevices } from '../../hooks/use-choose-devices.ts';
import { useConfirmation } from '../../hooks/use-confirmation.ts';
import { useFileActions } from '../../hooks/use-file-actions.ts';
import { useRunAction } from '../../hooks/use-run-action.ts';
import type { MenuAction } from '../../platform/native-ui.ts';

/** Saving more files takes long enough to need a notice at its start. */
const MAX_SILENT_SAVE_COUNT = 10;

export function useGroupActions(
  { id, text, fileCount, archiveName, sender }: InboxGroup,
  hasMedia: boolean,
): MenuAction[] {
  const { t } = useTranslation();
  const { inbox } = useEngine();
  const { forwardEntries } = useFileActions();
  const { saveEntries } = useGallerySave();
  const chooseDevices = useChooseDevices();
  const requestConfirmation = useConfirmation();
  const runAction = useRunAction();

  async function saveGroup(): Promise<void> {
    if (fileCount > MAX_SILENT_SAVE_COUNT) toast.info(t('inbox.saveStarted'));
    await saveEntries(await inbox.listEntries(id));
  }

  async function forwardGroup(): Promise<void> {
    if (text === null) forwardEntries(await inbox.listEntries(id), '', await inbox.listEmptyDirectories(id));
    else chooseDevices({ type: 'text', text });
  }

  async function deleteGroup(): Promise<void> {
    const values = { count: fileCount, name: toDisplayText(archiveName ?? sender.name) };
    const isConfirmed = await requestConfirmation({
      title: text === null ? t('inbox.deleteGroup.title', values) : t('inbox.deleteText.title'),
      message: text === null ? t('files.delete.message', values) : t('inbox.deleteText.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await inbox.deleteGroup(id);
  }

  const actions: MenuAction[] = [];
  if (hasMedia) actions.push({ title: t('files.saveToGallery'), icon: 'save', onSelect: () => runAction(saveGroup) });
  if (text !== null || fileCount > 0) {
    actions.push({ title: t('files.forward'), icon: 'forward', onSelect: () => runAction(forwardGroup) });
  }
  actions.push({
    title: t('common.delete'),
    icon: 'delete',
    isDestructive: true,
    onSelect: () => runAction(deleteGroup),
  });
  return actions;
}
