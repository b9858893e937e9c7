import { useWindowDimensions } from 'react-native';

const REGULAR_MIN_HEIGHT = 740;

/** Returns true when a full page of content must scroll, because of the window height or the text size. */
export function useIsShortWindow(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < REGULAR_MIN_HEIGHT;
}
