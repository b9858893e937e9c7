import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../theme/index.ts';
import { getSheetOptions } from './screen-options.tsx';

/** Returns the options of a sheet for content that is `contentHeight` tall at the default text size. */
export function useFittedSheetOptions(contentHeight: number): NativeStackNavigationOptions {
  const theme = useTheme();
  const { height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const sheetHeight = contentHeight * Math.max(1, fontScale) + insets.bottom;
  return getSheetOptions(theme, [Math.min(1, sheetHeight / (height - insets.top))]);
}
