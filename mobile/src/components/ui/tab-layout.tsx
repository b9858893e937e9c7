import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../theme/index.ts';

const PLACEHOLDER_HEIGHT_FRACTION = 0.64;

/** Returns the distance from the bottom of the window to the top of the tab bar, which overlays every tab. */
export function useTabBarInset(): number {
  const { isAndroid, sizes, spacing } = useTheme();
  const { bottom } = useSafeAreaInsets();
  // The floating iOS bar extends into the safe area, down to just above the home indicator.
  return sizes.tabBarHeight + (isAndroid ? bottom : Math.max(bottom - spacing.md, spacing.lg));
}

interface TabScrollProps {
  contentInsetAdjustmentBehavior: 'automatic';
  keyboardShouldPersistTaps: 'handled';
  contentContainerStyle: { paddingBottom: number };
}

/** Returns the props that put a tab's list under the large title and let it scroll clear of the tab bar. */
export function useTabScrollProps(extraBottomPadding = 0): TabScrollProps {
  const { spacing } = useTheme();
  const paddingBottom = useTabBarInset() + spacing.lg + extraBottomPadding;
  return useMemo(
    () => ({
      contentInsetAdjustmentBehavior: 'automatic',
      keyboardShouldPersistTaps: 'handled',
      contentContainerStyle: { paddingBottom },
    }),
    [paddingBottom],
  );
}

/** Centres the loading, empty or failed state of a tab's list between the large title and the tab bar. */
export function TabPlaceholder({ children }: { children: ReactNode }): ReactElement {
  const minHeight = useWindowDimensions().height * PLACEHOLDER_HEIGHT_FRACTION;
  return <View style={{ minHeight }}>{children}</View>;
}
