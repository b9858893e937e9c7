import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { createStyles, useTheme } from '../../theme/index.ts';

/** The fraction of its cycle in which a ring fades in. Static rings start there, so that all are visible. */
const FADE_IN_PHASE = 0.12;

/** Rings that spread from `children`. They stand still under Reduce Motion and while the screen is not focused. */
export function SearchRings({ diameter, children }: { diameter: number; children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { ringCount, durationMs } = useTheme().motion.searchRings;
  const isMotionReduced = useReducedMotion();
  const isAnimated = useIsFocused() && !isMotionReduced;
  const cycle = useSharedValue(0);

  useEffect(() => {
    if (!isAnimated) return undefined;
    cycle.set(withRepeat(withTiming(cycle.get() + 1, { duration: durationMs, easing: Easing.linear }), -1));
    return () => cancelAnimation(cycle);
  }, [cycle, durationMs, isAnimated]);

  return (
    <View style={[styles.area, { height: diameter }]}>
      {Array.from({ length: ringCount }, (_, index) => (
        <Ring key={index} cycle={cycle} phaseOffset={FADE_IN_PHASE + index / ringCount} diameter={diameter} />
      ))}
      {children}
    </View>
  );
}

interface RingProps {
  cycle: SharedValue<number>;
  phaseOffset: number;
  diameter: number;
}

function Ring({ cycle, phaseOffset, diameter }: RingProps): ReactElement {
  const styles = useStyles();
  const { minDiameter, maxDiameter } = useTheme().motion.searchRings;
  const animatedStyle = useAnimatedStyle(() => {
    const phase = (cycle.get() + phaseOffset) % 1;
    return {
      opacity: interpolate(phase, [0, FADE_IN_PHASE, 1], [0, 1, 0]),
      transform: [{ scale: interpolate(phase, [FADE_IN_PHASE, 1], [minDiameter / maxDiameter, 1]) }],
    };
  });
  return <Animated.View style={[styles.ring, { width: diameter, height: diameter }, animatedStyle]} />;
}

const useStyles = createStyles(({ colors, radii }) => ({
  area: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  ring: {
    position: 'absolute',
    borderRadius: radii.full,
    borderWidth: 1.5,
    borderColor: `${colors.accent}47`,
    backgroundColor: `${colors.accent}14`,
  },
}));
