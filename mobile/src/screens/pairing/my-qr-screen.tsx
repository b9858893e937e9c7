import { toDisplayText } from '@crosslane/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { DeviceIllustration } from '../../components/device/device-illustration.tsx';
import { FingerprintGroup } from '../../components/device/fingerprint-words.tsx';
import { Banner, Button, EmptyState, ScrollColumn, Sheet, SheetHeader, Text } from '../../components/ui/index.ts';
import { useKeepAwake } from '../../hooks/use-keep-awake.ts';
import { useOpenSettings } from '../../hooks/use-open-settings.ts';
import type { RootScreenProps } from '../../navigation/routes.ts';
import { useLocalDevice, useNetworkStatus, useSetting } from '../../stores/hooks.ts';
import { createStyles, QR_COLORS, useTheme } from '../../theme/index.ts';

const MAX_CODE_SIZE = 246;

export function MyQrScreen({ navigation }: RootScreenProps<'MyQr'>): ReactElement {
  const { t } = useTranslation();
  const openSettings = useOpenSettings();
  const { pairingUrl } = useNetworkStatus();
  const visibility = useSetting('visibility');
  return (
    <Sheet>
      <SheetHeader title={t('pairing.myQr.title')} />
      <ScrollColumn hasBottomInset>
        {pairingUrl !== null && visibility === 'trusted' && (
          <Banner
            icon="lock"
            title={t('pairing.myQr.trustedOnly')}
            action={{
              label: t('pairing.myQr.changeVisibility'),
              onPress: () => navigation.replace('VisibilitySettings'),
            }}
          />
        )}
        {pairingUrl === null ? (
          <EmptyState
            artwork="hotspot"
            title={t('pairing.myQr.noNetwork.title')}
            message={t('pairing.myQr.noNetwork.message')}
          >
            <Button label={t('common.openSettings')} onPress={() => openSettings('wifi')} />
            <Button label={t('nearby.hotspot.action')} variant="plain" onPress={() => navigation.replace('Hotspot')} />
          </EmptyState>
        ) : (
          <PairingCode pairingUrl={pairingUrl} />
        )}
      </ScrollColumn>
    </Sheet>
  );
}

function PairingCode({ pairingUrl }: { pairingUrl: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { sizes, spacing } = useTheme();
  const device = useLocalDevice();
  const { lanAddresses, port } = useNetworkStatus();
  const [address = ''] = lanAddresses;
  const host = address.includes(':') ? `[${address}]` : address;
  const codeSize = Math.min(MAX_CODE_SIZE, useWindowDimensions().width - 2 * (spacing.pageGutter + spacing.xxl));

  useKeepAwake(true);

  return (
    <>
      <View
        accessible
        role="img"
        aria-label={t('pairing.myQr.codeLabel')}
        accessibilityIgnoresInvertColors
        style={styles.code}
      >
        <QRCode
          value={pairingUrl}
          size={codeSize}
          ecl="L"
          color={QR_COLORS.foreground}
          backgroundColor={QR_COLORS.background}
        />
      </View>
      <View style={styles.caption}>
        <View style={styles.device}>
          <DeviceIllustration device={device} size={sizes.minTouchTarget} />
          <View style={styles.deviceLabels}>
            <Text variant="sheetTitle">{toDisplayText(device.name)}</Text>
            <Text variant="secondary" color="textSecondary" selectable>{`${host}:${port}`}</Text>
          </View>
        </View>
        <Text color="textSecondary" align="center">
          {t('pairing.myQr.hint')}
        </Text>
      </View>
      <FingerprintGroup fingerprint={device.fingerprint} />
    </>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  // The padding is the code's quiet zone.
  code: {
    alignSelf: 'center',
    padding: spacing.xxl,
    borderRadius: radii.dialog,
    backgroundColor: QR_COLORS.background,
  },
  caption: { gap: spacing.md, paddingHorizontal: spacing.xxl },
  device: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  deviceLabels: { flexShrink: 1 },
}));
