import type { Theme as NavigationTheme } from '@react-navigation/native';
import { FONT_FAMILIES, type Theme } from '../theme/index.ts';

export function createNavigationTheme({ colors, isDark }: Theme): NavigationTheme {
  return {
    dark: isDark,
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.background,
      text: colors.textPrimary,
      border: colors.separator,
      notification: colors.accent,
    },
    // Each weight is a font family of its own, so `fontWeight` must not make it bolder.
    fonts: {
      regular: { fontFamily: FONT_FAMILIES.regular, fontWeight: 'normal' },
      medium: { fontFamily: FONT_FAMILIES.medium, fontWeight: 'normal' },
      bold: { fontFamily: FONT_FAMILIES.semiBold, fontWeight: 'normal' },
      heavy: { fontFamily: FONT_FAMILIES.bold, fontWeight: 'normal' },
    },
  };
}
