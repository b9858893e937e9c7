import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { Easing, useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { createStyles, useTheme, type ColorName } from '../../theme/index.ts';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  /** The accessibility label. */
  label: string;
  size?: 'row' | 'detail';
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({
  progress,
  label,
  size = 'row',
  color = 'accent',
  style,
}: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const { colors, motion, sizes } = useTheme();
  const percent = progress * 100;
  const duration = motion.progressDurationMs;
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%` as const, { duration, easing: Easing.linear }),
  }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(percent)}
      style={[styles.track, { height: sizes.progressBar[size] }, style]}
    >
      <Animated.View style={[styles.indicator, { backgroundColor: colors[color] }, widthStyle]} />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  track: { borderRadius: radii.full, backgroundColor: colors.fill, overflow: 'hidden' },
  indicator: { height: '100%', borderRadius: radii.full },
}));
