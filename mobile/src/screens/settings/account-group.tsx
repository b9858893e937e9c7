import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormGroup, FormRow } from '../../components/ui/index.ts';
import { useRootNavigation } from '../../navigation/routes.ts';
import { useAccountState } from '../../stores/hooks.ts';
import { ServerAddressDialog } from '../account/server-address-dialog.tsx';
import { useSignOut } from '../account/use-sign-out.ts';

export function AccountGroup(): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { account, serverUrl } = useAccountState();
  const signOut = useSignOut();
  const [isEditingServer, setIsEditingServer] = useState(false);
  return (
    <View>
      <FormGroup title={t('account.title')}>
        {account ? (
          <FormRow
            icon="account"
            title={t('account.devices.title')}
            subtitle={account.email}
            hasChevron
            onPress={() => navigation.navigate('MyDevices')}
          />
        ) : (
          <FormRow
            icon="account"
            title={t('account.signIn')}
            titleColor="accent"
            subtitle={t('account.signInSubtitle')}
            hasChevron
            onPress={() => navigation.navigate('SignIn')}
          />
        )}
        <FormRow
          icon="server"
          title={t('account.server.title')}
          subtitle={serverUrl ?? t('account.server.notSet')}
          hasChevron
          onPress={() => setIsEditingServer(true)}
        />
        {account && <FormRow title={t('account.signOut.action')} titleColor="danger" onPress={signOut} />}
      </FormGroup>
      {isEditingServer && <ServerAddressDialog onClose={() => setIsEditingServer(false)} />}
    </View>
  );
}
