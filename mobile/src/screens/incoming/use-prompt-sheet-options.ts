import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getSheetOptions } from '../../navigation/screen-options.tsx';
import { useTheme } from '../../theme/index.ts';

/** The height of the prompt at the default text size, above the bottom inset. Taller content scrolls. */
const PROMPT_HEIGHT = 600;

/** Returns the options of a sheet that fits the prompt, and that only an answer closes. */
export function usePromptSheetOptions(): NativeStackNavigationOptions {
  const theme = useTheme();
  const { height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const detent = Math.min(1, (PROMPT_HEIGHT * Math.max(1, fontScale) + insets.bottom) / (height - insets.top));
  return { ...getSheetOptions(theme, [detent]), sheetGrabberVisible: false, gestureEnabled: false };
}
