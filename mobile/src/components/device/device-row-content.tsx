import { toDisplayText, type DevicePlatform } from '@crosslane/core';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useIsLargeText } from '../../hooks/use-is-large-text.ts';
import { createStyles, useTheme, type ColorName } from '../../theme/index.ts';
import { IconLabel, ProgressRing, Text, type IconName } from '../ui/index.ts';
import { DeviceIllustration } from './device-illustration.tsx';
import type { DeviceAppearance } from './device-svg.ts';
import { OnlineDot } from './online-dot.tsx';

const PLATFORM_ICONS: Record<DevicePlatform, IconName> = {
  ios: 'apple',
  macos: 'apple',
  android: 'android',
  windows: 'windows',
  linux: 'linux',
};

export interface DeviceStatus {
  label: string;
  /** Default: the logo of the device's platform. */
  icon?: IconName;
  color?: ColorName;
}

interface DeviceRowContentProps {
  device: DeviceAppearance & { name: string };
  status: DeviceStatus;
  isOnline?: boolean;
  /** Draws a ring around the illustration. From 0 to 1. */
  progress?: number;
  badge?: ReactNode;
}

/** The illustration, name and status line that every device row shares. */
export function DeviceRowContent({
  device,
  status,
  isOnline = false,
  progress,
  badge,
}: DeviceRowContentProps): ReactElement {
  const styles = useStyles();
  const { deviceIllustration, progressArc } = useTheme().sizes;
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.row}>
      <View style={styles.illustration}>
        {progress === undefined ? (
          <DeviceIllustration device={device} size={deviceIllustration.medium} />
        ) : (
          <ProgressRing progress={progress} size={progressArc.diameter} strokeWidth={progressArc.strokeWidth}>
            <DeviceIllustration device={device} size={progressArc.illustrationSize} />
          </ProgressRing>
        )}
      </View>
      <View style={styles.labels}>
        <View style={styles.nameLine}>
          <Text variant="bodyMedium" numberOfLines={isLargeText ? 2 : 1} style={styles.name}>
            {toDisplayText(device.name)}
          </Text>
          {isOnline && <OnlineDot />}
        </View>
        <View style={styles.statusLine}>
          <IconLabel icon={status.icon ?? PLATFORM_ICONS[device.platform]} label={status.label} color={status.color} />
          {badge}
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.deviceRowHeight,
    paddingVertical: spacing.sm,
  },
  illustration: { width: spacing.deviceSeparatorInset - spacing.sm, alignItems: 'center' },
  labels: { flex: 1 },
  nameLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flexShrink: 1 },
  statusLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.inline },
}));
