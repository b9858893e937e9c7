import type { ThemeVariant } from '../platform/app-adapters.ts';
import { PALETTES, type Palette } from './colors.ts';
import { MOTION, RADII, SHADOWS, SIZES, SPACING } from './metrics.ts';
import { createTypography, type Typography } from './typography.ts';

export interface Theme {
  variant: ThemeVariant;
  isAndroid: boolean;
  isGlass: boolean;
  isDark: boolean;
  colors: Palette;
  typography: Typography;
  spacing: typeof SPACING;
  radii: typeof RADII.ios;
  sizes: typeof SIZES.ios;
  motion: typeof MOTION;
  shadows: typeof SHADOWS;
}

export function createTheme(variant: ThemeVariant, isDark: boolean): Theme {
  const platform = variant === 'android' ? 'android' : 'ios';
  return {
    variant,
    isAndroid: variant === 'android',
    isGlass: variant === 'ios-glass',
    isDark,
    colors: PALETTES[platform][isDark ? 'dark' : 'light'],
    typography: createTypography(platform),
    spacing: SPACING,
    radii: RADII[platform],
    sizes: SIZES[platform],
    motion: MOTION,
    shadows: SHADOWS,
  };
}
