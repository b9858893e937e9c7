import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { PixelRatio, StyleSheet, type ImageStyle } from 'react-native';
import {
  useCompetingGestures,
  useExclusiveGestures,
  useLongPressGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import type { PageProps } from './media-pager.tsx';
import { MotionControls } from './motion-controls.tsx';
import { MotionVideo } from './motion-video.tsx';
import { PageSurface } from './page-surface.tsx';
import { useDismissGesture } from './use-dismiss-gesture.ts';
import { useMotionPlayback } from './use-motion-playback.ts';
import { useZoomGestures } from './use-zoom-gestures.ts';
import { MAX_TAP_DISTANCE, fitAspectRatio, type Size } from './viewer-layout.ts';

const PRESS_TO_PLAY_DELAY_MS = 220;
const DEFAULT_ASPECT_RATIO = 3 / 4;
/** Bounds each side of the bitmap of a zoomed photo: a 200-megapixel original would not fit in memory. */
const MAX_DETAIL_PIXELS = 4096;

interface PhotoPageProps extends PageProps {
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
}

export function PhotoPage(props: PhotoPageProps): ReactElement {
  const { item, layout, isActive, hasControls, isZoomed, onZoomChange, onTap, onDismiss, onError } = props;
  const { viewport } = layout;
  const [aspectRatio, setAspectRatio] = useState(DEFAULT_ASPECT_RATIO);
  const content = fitAspectRatio(aspectRatio, viewport);
  const canPlayMotion = isActive && (item.pairedVideo !== null || item.file.kind === 'motion_photo');
  const motion = useMotionPlayback(item, canPlayMotion);

  const zoom = useZoomGestures({ content, viewport, isZoomed, onZoomChange });
  const dismiss = useDismissGesture(!isZoomed, onDismiss);
  const singleTap = useTapGesture({ maxDistance: MAX_TAP_DISTANCE, runOnJS: true, onActivate: onTap });
  const longPress = useLongPressGesture({
    enabled: canPlayMotion,
    runOnJS: true,
    minDuration: PRESS_TO_PLAY_DELAY_MS,
    onActivate: motion.startPlayback,
    onDeactivate: motion.stopPlayback,
  });
  const taps = useExclusiveGestures(zoom.doubleTap, singleTap);
  const gesture = useCompetingGestures(zoom.pinchAndPan, dismiss.gesture, longPress, taps);

  const imageProps = {
    source: item.file.uri,
    accessibilityLabel: '',
    contentFit: 'contain',
    cachePolicy: 'none',
  } as const;
  return (
    <>
      <PageSurface {...props} gesture={gesture} style={dismiss.style}>
        <Animated.View style={[styles.layers, zoom.style]}>
          <Image
            {...imageProps}
            testID="viewer-photo"
            onLoad={({ source }) => setAspectRatio(source.width / source.height || DEFAULT_ASPECT_RATIO)}
            onError={onError}
            style={StyleSheet.absoluteFill}
          />
          {isZoomed && <Image {...imageProps} style={getDetailStyle(content)} />}
          {motion.uri !== null && (
            <MotionVideo
              uri={motion.uri}
              size={content}
              isPlaying={motion.isPlaying}
              onEnd={motion.stopPlayback}
              onError={motion.reportFailure}
            />
          )}
        </Animated.View>
      </PageSurface>
      {canPlayMotion && hasControls && !isZoomed && (
        <MotionControls playback={motion} content={content} layout={layout} />
      )}
    </>
  );
}

/** An image is decoded at its layout size, so the sharp layer is laid out large and scaled back to `content`. */
function getDetailStyle({ width, height }: Size): ImageStyle {
  const scale = MAX_DETAIL_PIXELS / PixelRatio.getPixelSizeForLayoutSize(Math.max(width, height));
  return { position: 'absolute', width: width * scale, height: height * scale, transform: [{ scale: 1 / scale }] };
}

const styles = StyleSheet.create({ layers: { flex: 1, alignItems: 'center', justifyContent: 'center' } });
