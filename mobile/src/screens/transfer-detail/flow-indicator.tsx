import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { Icon } from '../../components/ui/index.ts';
import { createStyles } from '../../theme/index.ts';

const DOT_COUNT = 9;
const DOT_DIAMETER = 6;
const CYCLE_DURATION_MS = 1_100;

/** Dots that move from the sender to the receiver. With Reduce Motion, Reanimated leaves them as a still gradient. */
export function FlowIndicator(): ReactElement {
  const styles = useStyles();
  const phase = useSharedValue(0);

  useEffect(() => {
    phase.set(withRepeat(withTiming(1, { duration: CYCLE_DURATION_MS, easing: Easing.linear }), -1));
    return () => cancelAnimation(phase);
  }, [phase]);

  return (
    <View style={styles.row}>
      {Array.from({ length: DOT_COUNT }, (_, index) => (
        <Dot key={index} position={index / DOT_COUNT} phase={phase} />
      ))}
      <Icon name="chevronRight" size={24} color="accent" />
    </View>
  );
}

function Dot({ position, phase }: { position: number; phase: SharedValue<number> }): ReactElement {
  const styles = useStyles();
  const animatedStyle = useAnimatedStyle(() => {
    const intensity = (position - phase.get() + 1) % 1;
    return { opacity: 0.2 + 0.9 * intensity, transform: [{ scale: 0.55 + 0.5 * intensity }] };
  });
  return <Animated.View style={[styles.dot, animatedStyle]} />;
}

const useStyles = createStyles(({ colors, radii }) => ({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  dot: { width: DOT_DIAMETER, height: DOT_DIAMETER, borderRadius: radii.full, backgroundColor: colors.accent },
}));
