import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, useTheme } from '../../theme/index.ts';
import { Separator } from './separator.tsx';

interface ActionBarProps {
  hasSeparator?: boolean;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The buttons at the bottom of a screen or sheet, clear of the home indicator. */
export function ActionBar({ hasSeparator = false, children, style }: ActionBarProps): ReactElement {
  const styles = useStyles();
  const { spacing } = useTheme();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.lg);
  return (
    <View style={{ paddingBottom }}>
      {hasSeparator && <Separator />}
      <View style={[styles.content, style]}>{children}</View>
    </View>
  );
}

const useStyles = createStyles(({ isAndroid, sizes, spacing }) => ({
  content: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxContentWidth + 2 * spacing.pageGutter,
    gap: spacing.buttonGap,
    paddingHorizontal: spacing.pageGutter,
    paddingTop: spacing.md,
    paddingBottom: isAndroid ? spacing.sm : 0,
  },
}));
