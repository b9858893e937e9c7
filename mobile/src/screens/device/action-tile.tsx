import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { Icon, Text, TouchableSurface, type IconName } from '../../components/ui/index.ts';
import { useIsLargeText } from '../../hooks/use-is-large-text.ts';
import { createStyles, useTheme } from '../../theme/index.ts';

interface ActionTileProps {
  icon: IconName;
  title: string;
  subtitle: string;
  onPress: () => void;
}

export function ActionTile({ icon, title, subtitle, onPress }: ActionTileProps): ReactElement {
  const styles = useStyles();
  const { motion, radii } = useTheme();
  const isLargeText = useIsLargeText();
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function animateScale(targetScale: number): void {
    scale.set(withTiming(targetScale, { duration: motion.transitionDurationMs }));
  }

  return (
    <Animated.View style={[isLargeText ? styles.fullWidth : styles.halfWidth, scaleStyle]}>
      <TouchableSurface
        aria-label={`${title}, ${subtitle}`}
        radius={radii.tile}
        onPress={() => onPress()}
        onPressIn={() => animateScale(motion.tilePressScale)}
        onPressOut={() => animateScale(1)}
        contentStyle={styles.content}
      >
        <Icon name={icon} size={28} color="accent" />
        <View style={styles.labels}>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        </View>
      </TouchableSurface>
    </Animated.View>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  halfWidth: { flexGrow: 1, flexBasis: '40%' },
  fullWidth: { width: '100%' },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.tileHeight,
    paddingLeft: '11%',
    paddingVertical: spacing.sm,
  },
  labels: { flex: 1 },
}));
