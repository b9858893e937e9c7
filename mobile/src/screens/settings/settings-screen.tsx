import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { FormGroup, FormRow, useColumnStyle, useTabScrollProps } from '../../components/ui/index.ts';
import { useRootNavigation } from '../../navigation/routes.ts';
import { AccountGroup } from './account-group.tsx';
import { IdentityGroup } from './identity-group.tsx';
import { ReceivingGroup } from './receiving-group.tsx';
import { StorageGroup } from './storage-group.tsx';
import { TrustedDevicesGroup } from './trusted-devices-group.tsx';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const columnStyle = useColumnStyle();
  const { contentContainerStyle, ...scrollProps } = useTabScrollProps();
  return (
    <ScrollView {...scrollProps} contentContainerStyle={[columnStyle, contentContainerStyle]}>
      <IdentityGroup />
      <ReceivingGroup />
      <TrustedDevicesGroup />
      <AccountGroup />
      <StorageGroup />
      <FormGroup>
        <FormRow
          icon="info"
          title={t('about.row')}
          subtitle={t('about.rowSubtitle')}
          hasChevron
          onPress={() => navigation.navigate('About')}
        />
      </FormGroup>
    </ScrollView>
  );
}
