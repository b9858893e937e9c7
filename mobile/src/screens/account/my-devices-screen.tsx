import type { LinkedDevice } from '@crosslane/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  Banner,
  Button,
  EmptyState,
  HeaderButton,
  Icon,
  LoadingState,
  ScreenHeader,
  Text,
} from '../../components/ui/index.ts';
import { useAccountState, useLocalDevice } from '../../stores/hooks.ts';
import { createStyles } from '../../theme/index.ts';
import { DeleteAccountGroup } from './delete-account-group.tsx';
import { LinkedDeviceRow } from './linked-device-row.tsx';
import { useDeviceRefresh } from './use-device-refresh.ts';
import { useSignOut } from './use-sign-out.ts';

const MAX_LIST_WIDTH = 640;

export function MyDevicesScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { account, devices } = useAccountState();
  const { error, retryRefresh } = useDeviceRefresh();
  const signOut = useSignOut();
  const retryAction = { label: t('common.retry'), onPress: retryRefresh };
  return (
    <>
      <ScrollView
        contentInsetAdjustmentBehavior="automatic"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: insets.bottom }}
      >
        <View style={styles.content}>
          <Text color="textSecondary">{account?.email}</Text>
          {devices && error && (
            <Banner title={t('account.devices.refreshFailed')} message={error} action={retryAction} />
          )}
          <View style={!devices && styles.placeholder}>
            {devices && <DeviceList devices={devices} />}
            {!devices && !error && <LoadingState label={t('account.devices.loading')} />}
            {!devices && error && (
              <EmptyState icon="warning" iconColor="warning" title={t('account.devices.loadFailed')} message={error}>
                <Button {...retryAction} />
              </EmptyState>
            )}
          </View>
          {devices && <DeleteAccountGroup />}
        </View>
      </ScrollView>
      <ScreenHeader right={<HeaderButton label={t('account.signOut.action')} onPress={signOut} />} />
    </>
  );
}

function DeviceList({ devices }: { devices: LinkedDevice[] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const localDeviceId = useLocalDevice().id;
  const localDevice = devices.find((device) => device.deviceId === localDeviceId);
  const otherDevices = devices.filter((device) => device !== localDevice);
  return (
    <>
      {localDevice && <LinkedDeviceRow device={localDevice} isLocal />}
      {otherDevices.map((device) => (
        <LinkedDeviceRow key={device.deviceId} device={device} isLocal={false} />
      ))}
      {otherDevices.length === 0 ? (
        <EmptyState
          artwork="transfers"
          title={t('account.devices.onlyThisDevice.title')}
          message={t('account.devices.onlyThisDevice.message')}
        />
      ) : (
        <View style={styles.footer}>
          <Icon name="lock" color="textSecondary" />
          <Text variant="secondary" color="textSecondary" style={styles.footerText}>
            {t('account.devices.footer')}
          </Text>
        </View>
      )}
    </>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  content: {
    maxWidth: MAX_LIST_WIDTH,
    gap: spacing.lg,
    paddingHorizontal: spacing.pageGutter,
    paddingBottom: spacing.lg,
  },
  placeholder: { minHeight: 6 * sizes.deviceRowHeight },
  footer: {
    flexDirection: 'row',
    gap: spacing.rowGap,
    paddingTop: spacing.groupGap,
    paddingHorizontal: spacing.xs,
  },
  footerText: { flex: 1 },
}));
