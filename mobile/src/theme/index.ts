export { QR_COLORS, WALLPAPERS, type ColorName } from './colors.ts';
export { createStyles } from './create-styles.ts';
export type { Theme } from './create-theme.ts';
export { DarkTheme, ThemeProvider, useTheme } from './theme-context.tsx';
export { FONT_FAMILIES, type TextVariant } from './typography.ts';
