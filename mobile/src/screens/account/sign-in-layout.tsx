import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ActionBar, Icon, Text, useColumnStyle, type IconName } from '../../components/ui/index.ts';
import { createStyles, useTheme } from '../../theme/index.ts';

/** The space between the focused field and the keyboard, which holds the field's error and the submit button. */
const KEYBOARD_BOTTOM_OFFSET = 150;

interface SignInLayoutProps {
  icon: IconName;
  title: string;
  message: ReactNode;
  /** Stays above the keyboard. */
  submitButton: ReactElement;
  children: ReactNode;
}

export function SignInLayout({ icon, title, message, submitButton, children }: SignInLayoutProps): ReactElement {
  const styles = useStyles();
  const columnStyle = useColumnStyle();
  const { spacing } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_BOTTOM_OFFSET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[columnStyle, styles.gutter, styles.content]}
      >
        <Icon name={icon} size={48} color="accent" />
        <View style={styles.heading}>
          <Text role="heading" variant="pageTitle">
            {title}
          </Text>
          <Text color="textSecondary">{message}</Text>
        </View>
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: Math.max(0, insets.bottom - spacing.md) }} style={styles.footer}>
        <ActionBar style={styles.gutter}>{submitButton}</ActionBar>
      </KeyboardStickyView>
    </>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  gutter: { paddingHorizontal: spacing.onboardingGutter },
  content: { paddingTop: spacing.lg, paddingBottom: spacing.lg },
  heading: { gap: spacing.sm },
  footer: { backgroundColor: colors.background },
}));
