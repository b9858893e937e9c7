import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormGroup, FormRow, ScrollColumn } from '../../components/ui/index.ts';
import { useSetting } from '../../stores/hooks.ts';
import { useUpdateSettings } from './use-update-settings.ts';

const VISIBILITIES = ['everyone', 'trusted'] as const;

export function VisibilitySettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  const currentVisibility = useSetting('visibility');
  return (
    <ScrollColumn hasBottomInset>
      <FormGroup footer={t('settings.visibility.footer')}>
        {VISIBILITIES.map((visibility) => (
          <FormRow
            key={visibility}
            title={t(`settings.visibility.options.${visibility}.title`)}
            subtitle={t(`settings.visibility.options.${visibility}.subtitle`)}
            isChecked={visibility === currentVisibility}
            onPress={() => updateSettings({ visibility })}
          />
        ))}
      </FormGroup>
    </ScrollColumn>
  );
}
