import { getFingerprintWords, toDisplayText } from '@crosslane/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useEngine } from '../../app-context.tsx';
import { DeviceIllustration } from '../../components/device/device-illustration.tsx';
import { FingerprintWords } from '../../components/device/fingerprint-words.tsx';
import { RenameDeviceDialog } from '../../components/device/rename-device-dialog.tsx';
import { FormGroup, Icon, Text, Touchable } from '../../components/ui/index.ts';
import { useRootNavigation } from '../../navigation/routes.ts';
import { useLocalDevice } from '../../stores/hooks.ts';
import { createStyles, useTheme } from '../../theme/index.ts';

export function IdentityGroup(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { sizes } = useTheme();
  const engine = useEngine();
  const navigation = useRootNavigation();
  const device = useLocalDevice();
  const [isRenaming, setIsRenaming] = useState(false);
  const name = toDisplayText(device.name);
  const words = getFingerprintWords(device.fingerprint).join(' ');
  return (
    <View>
      <FormGroup>
        <Touchable aria-label={`${t('device.name')}, ${name}`} onPress={() => setIsRenaming(true)} style={styles.row}>
          <View style={device.formFactor === 'phone' && styles.narrowIllustration}>
            <DeviceIllustration device={device} size={sizes.minTouchTarget} />
          </View>
          <View style={styles.labels}>
            <Text variant="secondary" color="textSecondary">
              {t('device.name')}
            </Text>
            <Text variant="bodyMedium">{name}</Text>
          </View>
          <Icon name="edit" size={18} color="textSecondary" />
        </Touchable>
        <Touchable
          aria-label={`${t('device.fingerprint')}, ${words}`}
          onPress={() => navigation.navigate('Fingerprint')}
          style={styles.row}
        >
          <View style={styles.labels}>
            <Text variant="secondary" color="textSecondary">
              {t('device.fingerprint')}
            </Text>
            <FingerprintWords fingerprint={device.fingerprint} />
          </View>
          <Icon name="chevronRight" size={16} color="textTertiary" />
        </Touchable>
      </FormGroup>
      {isRenaming && (
        <RenameDeviceDialog
          currentName={device.name}
          onRename={(deviceName) => engine.settings.updateSettings({ deviceName })}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.rowGap,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  narrowIllustration: { marginHorizontal: -spacing.sm },
  labels: { flex: 1 },
}));
