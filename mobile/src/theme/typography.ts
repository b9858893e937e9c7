export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  monospace: 'SpaceMono_400Regular',
} as const;

const TYPE_SCALE = {
  display: { fontSize: 56, lineHeight: 60, letterSpacing: -2, ios: 'bold', android: 'medium' },
  appName: { fontSize: 34, lineHeight: 38, letterSpacing: -0.9, ios: 'bold', android: 'bold' },
  pageTitle: { fontSize: 32, lineHeight: 38, letterSpacing: -0.8, ios: 'bold', android: 'regular' },
  onboardingTitle: { fontSize: 32, lineHeight: 38, letterSpacing: -0.8, ios: 'regular', android: 'regular' },
  heading: { fontSize: 26, lineHeight: 32, letterSpacing: -0.6, ios: 'bold', android: 'regular' },
  dialogTitle: { fontSize: 22, lineHeight: 28, letterSpacing: -0.4, ios: 'regular', android: 'regular' },
  sectionHeading: { fontSize: 20, lineHeight: 26, letterSpacing: -0.4, ios: 'bold', android: 'regular' },
  sheetTitle: { fontSize: 18, lineHeight: 26, letterSpacing: -0.3, ios: 'semiBold', android: 'medium' },
  body: { fontSize: 16, lineHeight: 24, letterSpacing: -0.2, ios: 'regular', android: 'regular' },
  bodyMedium: { fontSize: 16, lineHeight: 24, letterSpacing: -0.2, ios: 'medium', android: 'medium' },
  bodyStrong: { fontSize: 16, lineHeight: 24, letterSpacing: -0.2, ios: 'semiBold', android: 'medium' },
  secondary: { fontSize: 14, lineHeight: 20, letterSpacing: -0.1, ios: 'regular', android: 'regular' },
  secondaryMedium: { fontSize: 14, lineHeight: 20, letterSpacing: -0.1, ios: 'medium', android: 'medium' },
  caption: { fontSize: 12, lineHeight: 18, letterSpacing: 0, ios: 'regular', android: 'regular' },
  captionMedium: { fontSize: 12, lineHeight: 18, letterSpacing: 0, ios: 'medium', android: 'medium' },
  badge: { fontSize: 11, lineHeight: 14, letterSpacing: 0, ios: 'semiBold', android: 'semiBold' },
  fingerprint: { fontSize: 16, lineHeight: 24, letterSpacing: 0, ios: 'monospace', android: 'monospace' },
} as const;

export type TextVariant = keyof typeof TYPE_SCALE;
export type Typography = Record<
  TextVariant,
  { fontFamily: string; fontSize: number; lineHeight: number; letterSpacing: number }
>;

export function createTypography(platform: 'ios' | 'android'): Typography {
  const entries = Object.entries(TYPE_SCALE).map(([variant, { fontSize, lineHeight, letterSpacing, ...weights }]) => [
    variant,
    { fontFamily: FONT_FAMILIES[weights[platform]], fontSize, lineHeight, letterSpacing },
  ]);
  return Object.fromEntries(entries) as Typography;
}
