import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters, useEngine } from '../../app-context.tsx';
import { FormGroup, FormRow, SwitchRow } from '../../components/ui/index.ts';
import { useConfirmation } from '../../hooks/use-confirmation.ts';
import { useRunAction } from '../../hooks/use-run-action.ts';
import { useRootNavigation } from '../../navigation/routes.ts';
import { useSetting } from '../../stores/hooks.ts';
import { useUpdateSettings } from './use-update-settings.ts';

export function ReceivingGroup(): ReactElement {
  const { t } = useTranslation();
  const engine = useEngine();
  const { gallery, links } = useAdapters();
  const navigation = useRootNavigation();
  const runAction = useRunAction();
  const requestConfirmation = useConfirmation();
  const updateSettings = useUpdateSettings();
  const downloadLayout = useSetting('downloadLayout');
  const visibility = useSetting('visibility');
  const autoSaveToGallery = useSetting('autoSaveToGallery');
  const deleteAfterAutoSave = useSetting('deleteAfterAutoSave');

  /** Asks for gallery access now, so that no permission prompt interrupts a later transfer. */
  async function setAutoSave(isEnabled: boolean): Promise<void> {
    if (!isEnabled || (await gallery.requestWriteAccess())) {
      return engine.settings.updateSettings({ autoSaveToGallery: isEnabled });
    }
    const isConfirmed = await requestConfirmation(t('settings.galleryDenied', { returnObjects: true }));
    if (isConfirmed) await links.openSettings('app');
  }

  return (
    <FormGroup title={t('settings.receiving')}>
      <FormRow
        title={t('settings.visibility.title')}
        value={t(`settings.visibility.options.${visibility}.title`)}
        hasChevron
        onPress={() => navigation.navigate('VisibilitySettings')}
      />
      <FormRow
        title={t('settings.download.title')}
        value={t(`settings.download.layouts.${downloadLayout}.title`)}
        hasChevron
        onPress={() => navigation.navigate('DownloadSettings')}
      />
      <SwitchRow
        title={t('settings.autoSave')}
        value={autoSaveToGallery}
        onChange={(isEnabled) => runAction(() => setAutoSave(isEnabled))}
      />
      {autoSaveToGallery && (
        <SwitchRow
          title={t('settings.deleteAfterAutoSave.title')}
          subtitle={t('settings.deleteAfterAutoSave.subtitle')}
          value={deleteAfterAutoSave}
          onChange={(isEnabled) => updateSettings({ deleteAfterAutoSave: isEnabled })}
        />
      )}
    </FormGroup>
  );
}
