import type { ReactElement } from 'react';
import { Toaster } from 'sonner-native';
import { createStyles, useTheme } from '../../theme/index.ts';
import { Icon } from './icon.tsx';
import { MAX_FONT_SCALE } from './text.tsx';

const TOAST_ICONS = {
  success: <Icon name="checkCircle" color="success" />,
  error: <Icon name="error" color="danger" />,
  warning: <Icon name="warningFilled" color="warning" />,
  info: <Icon name="info" color="accent" />,
};

/** Renders the toasts of sonner-native in the app's theme. */
export function ToastHost(): ReactElement {
  const toastOptions = useToastStyles();
  const { isDark } = useTheme();
  return (
    <Toaster
      theme={isDark ? 'dark' : 'light'}
      position="top-center"
      icons={TOAST_ICONS}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      toastOptions={toastOptions}
    />
  );
}

const useToastStyles = createStyles(({ colors, radii, shadows, typography }) => ({
  style: { borderRadius: radii.group, backgroundColor: colors.surfaceRaised, boxShadow: shadows.floating },
  titleStyle: { ...typography.secondaryMedium, fontWeight: 'normal', color: colors.textPrimary },
  descriptionStyle: { ...typography.secondary, color: colors.textSecondary },
  actionButtonStyle: { borderWidth: 0, backgroundColor: colors.accentContainer },
  actionButtonTextStyle: { ...typography.secondaryMedium, fontWeight: 'normal', color: colors.onAccentContainer },
}));
