import type { ReactElement, ReactNode } from 'react';
import { ScrollView, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, useTheme } from '../../theme/index.ts';

interface ScrollColumnProps {
  children: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
  /** Keeps the content clear of the home indicator. Set it when no `ActionBar` follows. */
  hasBottomInset?: boolean;
}

/** A scrolling, centred column of form width. */
export function ScrollColumn({ children, contentStyle, hasBottomInset = false }: ScrollColumnProps): ReactElement {
  const columnStyle = useColumnStyle();
  const { spacing } = useTheme();
  const insets = useSafeAreaInsets();
  const paddingBottom = spacing.lg + (hasBottomInset ? insets.bottom : 0);
  return (
    <ScrollView
      nestedScrollEnabled
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[columnStyle, { paddingBottom }, contentStyle]}
    >
      {children}
    </ScrollView>
  );
}

/** Returns the content style of `ScrollColumn`, for a screen that needs another scroll view. */
export function useColumnStyle(): ViewStyle {
  return useStyles().column;
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  column: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxContentWidth + 2 * spacing.pageGutter,
    gap: spacing.groupGap,
    paddingTop: spacing.inline,
    paddingHorizontal: spacing.pageGutter,
  },
}));
