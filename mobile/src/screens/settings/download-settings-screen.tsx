import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { useAdapters } from '../../app-context.tsx';
import { FormGroup, FormRow, ScrollColumn } from '../../components/ui/index.ts';
import { useSetting } from '../../stores/hooks.ts';
import { useUpdateSettings } from './use-update-settings.ts';

const LAYOUTS = ['per_transfer', 'per_sender', 'single'] as const;

export function DownloadSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  const currentLayout = useSetting('downloadLayout');
  return (
    <ScrollColumn hasBottomInset>
      <FormGroup title={t('settings.download.layoutTitle')} footer={t('settings.download.layoutFooter')}>
        {LAYOUTS.map((layout) => (
          <FormRow
            key={layout}
            title={t(`settings.download.layouts.${layout}.title`)}
            subtitle={t(`settings.download.layouts.${layout}.subtitle`)}
            isChecked={layout === currentLayout}
            onPress={() => updateSettings({ downloadLayout: layout })}
          />
        ))}
      </FormGroup>
      <LocationGroup />
    </ScrollColumn>
  );
}

function LocationGroup(): ReactElement {
  const { t } = useTranslation();
  const { pickers, logError } = useAdapters();
  const { pickOutputDirectory } = pickers;
  const updateSettings = useUpdateSettings();
  const outputDirectory = useSetting('outputDirectory');

  if (pickOutputDirectory === null) {
    return (
      <FormGroup title={t('settings.download.locationTitle')}>
        <FormRow
          icon="directory"
          title={t('settings.download.filesApp.title')}
          subtitle={t('settings.download.filesApp.subtitle')}
        />
      </FormGroup>
    );
  }

  const changeDirectory = (): void => {
    pickOutputDirectory().then(
      (directory) => {
        if (directory) updateSettings({ outputDirectory: directory });
      },
      (error: unknown) => {
        logError(error);
        toast.error(t('settings.download.unusableDirectory'));
      },
    );
  };

  return (
    <FormGroup title={t('settings.download.locationTitle')}>
      <FormRow
        title={t('settings.download.appStorage.title')}
        subtitle={t('settings.download.appStorage.subtitle')}
        isChecked={outputDirectory === null}
        onPress={() => updateSettings({ outputDirectory: null })}
      />
      {outputDirectory && (
        <FormRow
          title={outputDirectory.name}
          subtitle={t('settings.download.pickedDirectory')}
          isChecked
          onPress={changeDirectory}
        />
      )}
      <FormRow title={t('settings.download.pickDirectory')} titleColor="accent" onPress={changeDirectory} />
    </FormGroup>
  );
}
