import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/ui/index.ts';
import { useOpenSettings } from '../../hooks/use-open-settings.ts';
import { useRootNavigation } from '../../navigation/routes.ts';
import { useAccountState } from '../../stores/hooks.ts';

export function PermissionBanner(): ReactElement {
  const { t } = useTranslation();
  const openSettings = useOpenSettings();
  return (
    <Banner
      title={t('nearby.permissionDenied.title')}
      message={t('nearby.permissionDenied.message')}
      action={{ label: t('common.openSettings'), onPress: () => openSettings('app') }}
    />
  );
}

export function CellularBanner({ hasHotspotAction }: { hasHotspotAction: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const isSignedIn = useAccountState().account !== null;
  const signInAction = { label: t('account.signIn'), onPress: () => navigation.navigate('SignIn') };
  const signedInAction = hasHotspotAction
    ? { label: t('nearby.hotspot.action'), onPress: () => navigation.navigate('Hotspot') }
    : { label: t('account.devices.title'), onPress: () => navigation.navigate('MyDevices') };
  return (
    <Banner
      tone="info"
      icon="cellular"
      title={t('nearby.cellular.title')}
      message={t(isSignedIn ? 'nearby.cellular.signedIn' : 'nearby.cellular.signedOut')}
      action={isSignedIn ? signedInAction : signInAction}
    />
  );
}
