import { toDisplayText, type Peer } from '@crosslane/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DeviceIllustration } from '../../components/device/device-illustration.tsx';
import { OnlineDot } from '../../components/device/online-dot.tsx';
import { Text } from '../../components/ui/index.ts';
import { joinDetails } from '../../format/details.ts';
import { createStyles, useTheme } from '../../theme/index.ts';

export function DeviceHeading({ peer }: { peer: Peer }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { large, extraLarge } = useTheme().sizes.deviceIllustration;
  const isOnline = peer.route !== null;
  const presence = t(isOnline ? 'device.online' : 'device.offline');
  return (
    <View style={styles.heading}>
      <View style={styles.illustration}>
        {/* A phone fills the height of its square, and the other shapes its width. */}
        <DeviceIllustration device={peer} size={peer.formFactor === 'phone' ? large : extraLarge} />
      </View>
      <Text role="heading" variant="sheetTitle" align="center">
        {toDisplayText(peer.name)}
      </Text>
      <View style={styles.status}>
        <Text variant="secondary" color="textSecondary">
          {joinDetails(t(`device.platform.${peer.platform}`), peer.changedFingerprint === null ? presence : null)}
        </Text>
        {isOnline && <OnlineDot />}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  heading: { paddingTop: spacing.xxl },
  illustration: {
    height: sizes.deviceIllustration.large,
    marginBottom: spacing.buttonGap,
    alignItems: 'center',
    justifyContent: 'center',
  },
  status: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.inline },
}));
