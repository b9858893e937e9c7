import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { createStyles, useTheme } from '../../theme/index.ts';
import { Icon, Text } from '../ui/index.ts';
import { DeviceIllustration } from './device-illustration.tsx';
import type { DeviceAppearance } from './device-svg.ts';

const STATUS_ICONS = { success: 'check', warning: 'warningFilled' } as const;

interface DeviceHeroProps {
  device: DeviceAppearance;
  status?: keyof typeof STATUS_ICONS;
  title: string;
  message: string;
}

/** The top of a sheet that reports on one device. */
export function DeviceHero({ device, status, title, message }: DeviceHeroProps): ReactElement {
  const styles = useStyles();
  const { colors, sizes } = useTheme();
  return (
    <View aria-live="polite" style={styles.hero}>
      <View>
        <DeviceIllustration device={device} size={sizes.deviceIllustration.large} />
        {status && (
          <Animated.View entering={ZoomIn} style={[styles.badge, { backgroundColor: colors[status] }]}>
            <Icon name={STATUS_ICONS[status]} size={17} color="onStatus" />
          </Animated.View>
        )}
      </View>
      <Text role="heading" variant="heading" align="center" style={styles.text}>
        {title}
      </Text>
      <Text color="textSecondary" align="center" style={styles.text}>
        {message}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  hero: { alignItems: 'center', gap: spacing.buttonGap, paddingTop: spacing.xxl, paddingHorizontal: spacing.md },
  badge: {
    position: 'absolute',
    right: -spacing.xs,
    bottom: -spacing.inline,
    padding: spacing.inline,
    borderRadius: radii.full,
    borderWidth: 3,
    borderColor: colors.surface,
  },
  text: { alignSelf: 'stretch' },
}));
