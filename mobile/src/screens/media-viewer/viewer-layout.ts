import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../theme/index.ts';

export const FILMSTRIP_HEIGHT = 52;
/** A touch that travels further is a swipe. */
export const MAX_TAP_DISTANCE = 24;
const MIN_HEIGHT_FOR_SEPARATE_BARS = 500;

export interface Size {
  width: number;
  height: number;
}

/** The part of the screen that an item fits into at scale 1. It spans the full width. */
export interface Viewport extends Size {
  top: number;
}

export interface ViewerLayout {
  viewport: Viewport;
  /** The space that the bars cover, safe areas included. */
  topBarHeight: number;
  bottomBarHeight: number;
  bottomPadding: number;
  pageHeight: number;
}

/** Items fit between the bars, except on a phone in landscape, where the bars overlap them. */
export function useViewerLayout(hasFilmstrip: boolean): ViewerLayout {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const { sizes, spacing } = useTheme();
  const bottomPadding = Math.max(insets.bottom, spacing.sm) + spacing.xs;
  const topBarHeight = insets.top + sizes.minTouchTarget + 2 * spacing.sm;
  const filmstripHeight = hasFilmstrip ? FILMSTRIP_HEIGHT + spacing.lg : 0;
  const bottomBarHeight = spacing.md + filmstripHeight + sizes.minTouchTarget + bottomPadding;
  const viewport =
    height < MIN_HEIGHT_FOR_SEPARATE_BARS
      ? { top: 0, width, height }
      : { top: topBarHeight, width, height: height - topBarHeight - bottomBarHeight };
  return { viewport, topBarHeight, bottomBarHeight, bottomPadding, pageHeight: height };
}

/** Returns the largest size with `aspectRatio` that fits in `bounds`. */
export function fitAspectRatio(aspectRatio: number, bounds: Size): Size {
  const width = Math.min(bounds.width, bounds.height * aspectRatio);
  return { width, height: width / aspectRatio };
}
