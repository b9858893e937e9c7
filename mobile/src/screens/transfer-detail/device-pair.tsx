import { toDisplayText, type DeviceSummary, type Transfer } from '@crosslane/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { DeviceIllustration } from '../../components/device/device-illustration.tsx';
import { useTransferStatus } from '../../components/transfer/use-transfer-status.ts';
import { Icon, MAX_BAR_FONT_SCALE, Text } from '../../components/ui/index.ts';
import { useLocalDevice } from '../../stores/hooks.ts';
import { createStyles, useTheme } from '../../theme/index.ts';
import { FlowIndicator } from './flow-indicator.tsx';

const BADGE_DIAMETER = 48;

/** The sender on the left, the receiver on the right, and the transfer's state between them. */
export function DevicePair({ transfer }: { transfer: Transfer }): ReactElement {
  const styles = useStyles();
  const localDevice = useLocalDevice();
  const isOutgoing = transfer.direction === 'out';
  return (
    <View style={styles.pair}>
      <Endpoint device={isOutgoing ? localDevice : transfer.peer} />
      <View aria-hidden style={styles.connector}>
        {transfer.state === 'active' ? <FlowIndicator /> : <StateBadge transfer={transfer} />}
      </View>
      <Endpoint device={isOutgoing ? transfer.peer : localDevice} />
    </View>
  );
}

function Endpoint({ device }: { device: DeviceSummary }): ReactElement {
  const styles = useStyles();
  const { sizes } = useTheme();
  return (
    <View style={styles.endpoint}>
      <DeviceIllustration device={device} size={sizes.deviceIllustration.large} />
      <Text variant="secondaryMedium" align="center" numberOfLines={2} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {toDisplayText(device.name)}
      </Text>
    </View>
  );
}

function StateBadge({ transfer }: { transfer: Transfer }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { icon, color } = useTransferStatus(transfer);
  const isCompleted = transfer.state === 'completed';
  const background = color === 'danger' || color === 'warning' ? (`${color}Container` as const) : 'surface';
  return (
    <>
      <View style={styles.line} />
      <Animated.View
        key={transfer.state}
        entering={ZoomIn}
        style={[styles.badge, { backgroundColor: colors[isCompleted ? 'success' : background] }]}
      >
        <Icon name={isCompleted ? 'check' : icon} size={28} color={isCompleted ? 'onStatus' : color} />
      </Animated.View>
      <View style={styles.line} />
    </>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  pair: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxContentWidth,
  },
  endpoint: { width: '34%', alignItems: 'center', gap: spacing.xs },
  connector: {
    position: 'absolute',
    left: '31%',
    right: '31%',
    height: sizes.deviceIllustration.large,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  line: { flex: 1, height: spacing.xxs, borderRadius: radii.full, backgroundColor: colors.fill },
  badge: {
    width: BADGE_DIAMETER,
    height: BADGE_DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
}));
