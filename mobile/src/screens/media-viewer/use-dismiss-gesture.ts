import type { ViewStyle } from 'react-native';
import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import { interpolate, useAnimatedStyle, useSharedValue, withSpring, type AnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const ACTIVATION_DISTANCE = 12;
const DISMISS_DISTANCE = 120;
const DISMISS_VELOCITY = 900;
const SCALE_AT_DISMISS_DISTANCE = 0.9;

/** Dragging down shrinks the item, and releasing it far or fast enough calls `onDismiss`. */
export function useDismissGesture(
  isEnabled: boolean,
  onDismiss: () => void,
): { gesture: PanGesture; style: AnimatedStyle<ViewStyle> } {
  const distance = useSharedValue(0);
  const gesture = usePanGesture({
    enabled: isEnabled,
    maxPointers: 1,
    activeOffsetY: ACTIVATION_DISTANCE,
    failOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onUpdate: ({ translationY }) => distance.set(Math.max(translationY, 0)),
    onDeactivate: ({ translationY, velocityY, canceled }) => {
      if (!canceled && (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY)) scheduleOnRN(onDismiss);
      else distance.set(withSpring(0));
    },
  });
  const style = useAnimatedStyle(() => ({
    transform: [
      { translateY: distance.get() },
      { scale: interpolate(distance.get(), [0, DISMISS_DISTANCE], [1, SCALE_AT_DISMISS_DISTANCE]) },
    ],
  }));
  return { gesture, style };
}
