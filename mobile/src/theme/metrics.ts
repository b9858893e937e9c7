export const SPACING = {
  xxs: 2,
  xs: 4,
  /** Between an icon and its label. */
  inline: 6,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  pageGutter: 16,
  onboardingGutter: 22,
  rowGap: 12,
  groupGap: 24,
  tileGap: 8,
  buttonGap: 10,
  gridGap: 2,
  deviceSeparatorInset: 66,
  formSeparatorInset: 16,
};

const COMMON_RADII = {
  large: 16,
  full: 999,
  dialog: 28,
  notice: 16,
  input: 12,
  thumbnail: 6,
  routeBadge: 6,
  mediaBadge: 4,
};

export const RADII = {
  ios: { ...COMMON_RADII, button: 999, group: 26, tile: 40, sheet: 38, checkbox: 999 },
  android: { ...COMMON_RADII, button: 26, group: 16, tile: 20, sheet: 28, checkbox: 6 },
};

const COMMON_SIZES = {
  maxContentWidth: 450,
  buttonHeight: { small: 36, medium: 44, large: 52 },
  deviceIllustration: { small: 32, medium: 50, large: 80, extraLarge: 112 },
  deviceRowHeight: 74,
  fileRowHeight: 60,
  transferRowHeight: { active: 78, history: 68 },
  tileHeight: 80,
  thumbnail: 40,
  onlineDot: 8,
  progressBar: { row: 4, detail: 6 },
  progressArc: { diameter: 54, strokeWidth: 3, illustrationSize: 34 },
};

export const SIZES = {
  ios: { ...COMMON_SIZES, minTouchTarget: 44, formRowHeight: 52, checkbox: 24, tabBarHeight: 62 },
  android: { ...COMMON_SIZES, minTouchTarget: 48, formRowHeight: 56, checkbox: 22, tabBarHeight: 64 },
};

export const MOTION = {
  searchRings: { ringCount: 4, minDiameter: 154, maxDiameter: 412, durationMs: 4000 },
  progressDurationMs: 200,
  transitionDurationMs: 160,
  tilePressScale: 0.95,
  pressedOpacity: 0.7,
};

export const SHADOWS = {
  control: '0 1px 4px rgba(0, 0, 0, 0.12)',
  floating: '0 6px 20px rgba(0, 0, 0, 0.14)',
};
