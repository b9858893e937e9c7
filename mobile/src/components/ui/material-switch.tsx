import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { createStyles, useTheme } from '../../theme/index.ts';

const TRACK_WIDTH = 52;
const TRACK_HEIGHT = 32;
const HANDLE_DIAMETERS = { off: 16, on: 24, pressed: 28 };
/** From the centre of the track to the centre of the handle. */
const HANDLE_OFFSET = (TRACK_WIDTH - TRACK_HEIGHT) / 2;

interface MaterialSwitchProps {
  /** The accessibility label. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** Material 3's switch. React Native's `Switch` has the Material 2 shape on Android, whatever the app's theme is. */
export function MaterialSwitch({ label, value, onChange }: MaterialSwitchProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      {({ pressed }) => (
        <View style={[styles.track, value && styles.checkedTrack]}>
          <Handle isOn={value} isPressed={pressed} />
        </View>
      )}
    </Pressable>
  );
}

function Handle({ isOn, isPressed }: { isOn: boolean; isPressed: boolean }): ReactElement {
  const styles = useStyles();
  const duration = useTheme().motion.transitionDurationMs;
  const state = isOn ? 'on' : 'off';
  const scale = HANDLE_DIAMETERS[isPressed ? 'pressed' : state] / HANDLE_DIAMETERS.pressed;
  const offset = isOn ? HANDLE_OFFSET : -HANDLE_OFFSET;
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(offset, { duration }) }, { scale: withTiming(scale, { duration }) }],
  }));
  return <Animated.View style={[styles.handle, isOn && styles.checkedHandle, animatedStyle]} />;
}

const useStyles = createStyles(({ colors, radii, sizes }) => ({
  target: {
    height: sizes.minTouchTarget,
    marginVertical: (TRACK_HEIGHT - sizes.minTouchTarget) / 2,
    justifyContent: 'center',
  },
  track: {
    width: TRACK_WIDTH,
    height: TRACK_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  checkedTrack: { borderColor: colors.accent, backgroundColor: colors.accent },
  handle: {
    width: HANDLE_DIAMETERS.pressed,
    height: HANDLE_DIAMETERS.pressed,
    borderRadius: radii.full,
    backgroundColor: colors.outline,
  },
  checkedHandle: { backgroundColor: colors.onAccent },
}));
