import { toDisplayText, type LinkedDevice } from '@crosslane/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useEngine } from '../../app-context.tsx';
import { DeviceRowContent } from '../../components/device/device-row-content.tsx';
import { RenameDeviceDialog } from '../../components/device/rename-device-dialog.tsx';
import { MenuButton, Separator } from '../../components/ui/index.ts';
import { formatTimeAgo } from '../../format/dates.ts';
import { joinDetails } from '../../format/details.ts';
import { useConfirmation } from '../../hooks/use-confirmation.ts';
import { useRunAction } from '../../hooks/use-run-action.ts';
import { createStyles, useTheme } from '../../theme/index.ts';

export function LinkedDeviceRow({ device, isLocal }: { device: LinkedDevice; isLocal: boolean }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { spacing } = useTheme();
  const engine = useEngine();
  const runAction = useRunAction();
  const requestConfirmation = useConfirmation();
  const [isRenaming, setIsRenaming] = useState(false);
  const name = toDisplayText(device.name);

  function getPresenceLabel(): string {
    if (isLocal) return t('device.thisDevice');
    if (device.isOnline) return t('account.devices.onlineNow');
    return t('device.lastSeen', { time: formatTimeAgo(Date.parse(device.lastSeenAt)) });
  }

  async function renameDevice(deviceName: string): Promise<void> {
    await engine.account.renameDevice(device.deviceId, deviceName);
    if (isLocal) await engine.settings.updateSettings({ deviceName });
  }

  async function unlinkDevice(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('account.devices.unlink.title', { name }),
      message: t('account.devices.unlink.message'),
      confirmLabel: t('account.devices.unlink.action'),
      isDestructive: true,
    });
    if (isConfirmed) await engine.account.unlinkDevice(device.deviceId);
  }

  return (
    <View>
      {!isLocal && <Separator inset={spacing.deviceSeparatorInset} />}
      <View style={styles.row}>
        <View accessible style={styles.device}>
          <DeviceRowContent
            device={device}
            isOnline={device.isOnline}
            status={{ label: joinDetails(t(`device.platform.${device.platform}`), getPresenceLabel()) }}
          />
        </View>
        <MenuButton
          label={t('account.devices.actions', { name })}
          actions={[
            { title: t('common.rename'), icon: 'rename', onSelect: () => setIsRenaming(true) },
            {
              title: t('account.devices.unlink.action'),
              icon: 'unlink',
              isDestructive: true,
              onSelect: () => runAction(unlinkDevice),
            },
          ]}
        />
      </View>
      {isRenaming && (
        <RenameDeviceDialog currentName={device.name} onRename={renameDevice} onClose={() => setIsRenaming(false)} />
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
  device: { flex: 1 },
}));
