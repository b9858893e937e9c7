import { useEffect } from 'react';
import type { ViewStyle } from 'react-native';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
  type ComposedGesture,
  type TapGesture,
} from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming, type AnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { MAX_TAP_DISTANCE, type Size, type Viewport } from './viewer-layout.ts';
import { IDENTITY_TRANSFORM, clampTransform, scaleAroundPoint, type ZoomTransform } from './zoom-transform.ts';

const ZOOMED_SCALE = 2.5;
/** A released photo travels on for this long at its last velocity. */
const MOMENTUM_SECONDS = 0.12;

interface ZoomOptions {
  content: Size;
  viewport: Viewport;
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
}

interface ZoomGestures {
  pinchAndPan: ComposedGesture;
  doubleTap: TapGesture;
  style: AnimatedStyle<ViewStyle>;
}

export function useZoomGestures({ content, viewport, isZoomed, onZoomChange }: ZoomOptions): ZoomGestures {
  const transform = useSharedValue({ ...IDENTITY_TRANSFORM });
  const isSettledZoomed = useSharedValue(false);

  // Follows a change of `isZoomed` that did not come from a gesture.
  useEffect(() => {
    if (isZoomed === isSettledZoomed.get()) return;
    isSettledZoomed.set(isZoomed);
    transform.set(withTiming({ ...IDENTITY_TRANSFORM, scale: isZoomed ? ZOOMED_SCALE : 1 }));
  }, [isZoomed, isSettledZoomed, transform]);

  const settleTransform = (target: ZoomTransform): void => {
    'worklet';
    const clampedTarget = clampTransform(target, content, viewport);
    transform.set(withTiming(clampedTarget));
    isSettledZoomed.set(clampedTarget.scale > 1);
    scheduleOnRN(onZoomChange, clampedTarget.scale > 1);
  };

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) =>
      transform.set(scaleAroundPoint(transform.get(), scaleChange, focalX, focalY, viewport)),
    onDeactivate: () => settleTransform(transform.get()),
  });
  const pan = usePanGesture({
    enabled: isZoomed,
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      const { scale, x, y } = transform.get();
      transform.set({ scale, x: x + changeX, y: y + changeY });
    },
    onDeactivate: ({ velocityX, velocityY }) => {
      const { scale, x, y } = transform.get();
      settleTransform({ scale, x: x + velocityX * MOMENTUM_SECONDS, y: y + velocityY * MOMENTUM_SECONDS });
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: ({ x, y }) =>
      settleTransform(
        isZoomed ? IDENTITY_TRANSFORM : scaleAroundPoint(IDENTITY_TRANSFORM, ZOOMED_SCALE, x, y, viewport),
      ),
  });
  const style = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  return { pinchAndPan: useSimultaneousGestures(pinch, pan), doubleTap, style };
}
