import { useMemo, type ReactElement, type ReactNode } from 'react';
import { Platform, ScrollView, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../theme/index.ts';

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

/** iOS adds the header's inset to the content height, so content of the full height would overflow by that inset. */
const FILL_STYLE: ViewStyle = Platform.OS === 'ios' ? { minHeight: '78%' } : { flexGrow: 1 };

interface TabScrollViewProps {
  children: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
}

/** The root of a tab that shows a form or an empty state. */
export function TabScrollView({ children, contentStyle }: TabScrollViewProps): ReactElement {
  const { contentContainerStyle, ...scrollProps } = useTabScrollProps();
  return (
    <ScrollView {...scrollProps} contentContainerStyle={[FILL_STYLE, contentContainerStyle, contentStyle]}>
      {children}
    </ScrollView>
  );
}
