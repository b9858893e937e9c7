import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../theme/index.ts';
import { getSheetOptions } from './screen-options.tsx';

/**
 * Returns the options of a route that guards typed text with `usePreventRemove`. Android dismisses a sheet without
 * consulting that hook, so the route is a full-screen dialog there.
 */
export function useEditorOptions(): NativeStackNavigationOptions {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  if (!theme.isAndroid) return getSheetOptions(theme, [1]);
  return {
    headerShown: false,
    animation: 'slide_from_bottom',
    contentStyle: { paddingTop: insets.top, backgroundColor: theme.colors.surface },
  };
}
