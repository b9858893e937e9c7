import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { Theme } from '../theme/index.ts';
import { MaterialLargeHeader } from './material-large-header.tsx';

/** Returns the options that every route starts from. */
export function getStackOptions({ colors, isAndroid, typography }: Theme): NativeStackNavigationOptions {
  const { fontFamily, fontSize } = isAndroid ? typography.dialogTitle : typography.bodyStrong;
  return {
    title: '',
    contentStyle: { backgroundColor: colors.background },
    headerBackButtonDisplayMode: 'minimal',
    headerShadowVisible: false,
    headerTintColor: colors.textPrimary,
    headerTitleAlign: isAndroid ? 'left' : 'center',
    headerTitleStyle: { fontFamily, fontSize },
  };
}

/** The screen's first child must be a scroll view with `contentInsetAdjustmentBehavior="automatic"`. */
export function getLargeTitleOptions(theme: Theme, title: string): NativeStackNavigationOptions {
  if (theme.isAndroid) return { title, header: (props) => <MaterialLargeHeader {...props} /> };
  const { fontFamily, fontSize, letterSpacing } = theme.typography.pageTitle;
  return {
    title,
    headerLargeTitleEnabled: true,
    headerLargeTitleShadowVisible: false,
    headerLargeTitleStyle: { fontFamily, fontSize, letterSpacing },
    headerTransparent: theme.isGlass,
  };
}

/**
 * `detents` are ascending fractions of the available height. Android lays the content out for the last one, so a sheet
 * with an `ActionBar` must have only one.
 */
export function getSheetOptions(
  { colors, isAndroid, isGlass, radii }: Theme,
  detents: number[],
): NativeStackNavigationOptions {
  return {
    presentation: 'formSheet',
    headerShown: false,
    contentStyle: { backgroundColor: colors.surface },
    sheetAllowedDetents: detents,
    // iOS 26 matches the corners to those of the display.
    sheetCornerRadius: isGlass ? undefined : radii.sheet,
    sheetGrabberVisible: !isAndroid,
  };
}
