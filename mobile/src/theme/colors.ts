const IOS_LIGHT = {
  /** Page. */
  background: '#FFFFFF',
  /** Sheet, Android navigation bar; iOS group or secondary button on background. */
  surface: '#F2F2F7',
  /** Group, tile or secondary button on surface. */
  surfaceRaised: '#FFFFFF',
  /** Progress and segment track; Android tonal button and tab indicator. Text on fill: onFill or textSecondary only. */
  fill: '#E4E4E6',
  onFill: '#000000',
  textPrimary: '#000000',
  textSecondary: '#606067',
  textTertiary: '#6C6C72',
  separator: '#C6C6C8',
  /** Unchecked control border. Not for text. */
  outline: '#8A8A8E',
  accent: '#1F5BFF',
  onAccent: '#FFFFFF',
  accentContainer: '#E9EFFF',
  onAccentContainer: '#1747CC',
  success: '#147A3A',
  successContainer: '#E3F6E9',
  warning: '#9C5400',
  warningContainer: '#FFF2DE',
  danger: '#CF1F2B',
  dangerContainer: '#FDECED',
  /** Content on solid success, warning or danger. */
  onStatus: '#FFFFFF',
  /** Presence indicator. Not for text. */
  online: '#1E9E4A',
  scrim: '#00000059',
  mediaBackground: '#000000',
  mediaScrim: '#00000099',
  onMedia: '#FFFFFF',
};

export type ColorName = keyof typeof IOS_LIGHT;
export type Palette = Record<ColorName, string>;

const IOS_DARK: Palette = {
  background: '#000000',
  surface: '#1C1C1E',
  surfaceRaised: '#2C2C2E',
  fill: '#2C2C2E',
  onFill: '#FFFFFF',
  textPrimary: '#FFFFFF',
  textSecondary: '#AEAEB4',
  textTertiary: '#9F9F9F',
  separator: '#3A3A3C',
  outline: '#7C7C82',
  accent: '#709CFF',
  onAccent: '#00123D',
  accentContainer: '#1E2A47',
  onAccentContainer: '#A3BFFF',
  success: '#45D374',
  successContainer: '#0F2E1A',
  warning: '#FFB340',
  warningContainer: '#38270B',
  danger: '#FF7069',
  dangerContainer: '#3D1514',
  onStatus: '#000000',
  online: '#45D374',
  scrim: '#00000099',
  mediaBackground: '#000000',
  mediaScrim: '#00000099',
  onMedia: '#FFFFFF',
};

const ANDROID_LIGHT: Palette = {
  background: '#FAF9FF',
  surface: '#EDEEF8',
  surfaceRaised: '#FFFFFF',
  fill: '#DCE2FA',
  onFill: '#151B2E',
  textPrimary: '#191B23',
  textSecondary: '#454754',
  textTertiary: '#626472',
  separator: '#C5C6D4',
  outline: '#757785',
  accent: '#1B54F0',
  onAccent: '#FFFFFF',
  accentContainer: '#DCE2FF',
  onAccentContainer: '#0B38AD',
  success: '#146C35',
  successContainer: '#D5F3DB',
  warning: '#855000',
  warningContainer: '#FFEFD9',
  danger: '#BA1A1A',
  dangerContainer: '#FFDAD6',
  onStatus: '#FFFFFF',
  online: '#1A9646',
  scrim: '#00000080',
  mediaBackground: '#000000',
  mediaScrim: '#00000099',
  onMedia: '#FFFFFF',
};

const ANDROID_DARK: Palette = {
  background: '#111319',
  surface: '#1D1F27',
  surfaceRaised: '#282A32',
  fill: '#363E58',
  onFill: '#DCE2FA',
  textPrimary: '#E3E2EC',
  textSecondary: '#C5C6D4',
  textTertiary: '#9C9EAC',
  separator: '#454754',
  outline: '#8F909E',
  accent: '#B3C5FF',
  onAccent: '#002878',
  accentContainer: '#0F3AA8',
  onAccentContainer: '#DCE2FF',
  success: '#7FDA96',
  successContainer: '#0B4020',
  warning: '#FFB95F',
  warningContainer: '#4A2E00',
  danger: '#FFB4AB',
  dangerContainer: '#690F0F',
  onStatus: '#111319',
  online: '#7FDA96',
  scrim: '#00000099',
  mediaBackground: '#000000',
  mediaScrim: '#00000099',
  onMedia: '#FFFFFF',
};

export const PALETTES = {
  ios: { light: IOS_LIGHT, dark: IOS_DARK },
  android: { light: ANDROID_LIGHT, dark: ANDROID_DARK },
};

/** Scanners need dark modules on a light background in both colour schemes. */
export const QR_COLORS = { foreground: '#000000', background: '#FFFFFF' };

/** Gradients for the screens of device illustrations. The order must match on every device. */
export const WALLPAPERS = [
  { name: 'cobalt', start: '#4FC3FF', end: '#1F4BFF' },
  { name: 'coral', start: '#FFB357', end: '#F5386B' },
  { name: 'violet', start: '#D48BFF', end: '#5B2EE5' },
  { name: 'green', start: '#A8E85C', end: '#089460' },
  { name: 'teal', start: '#5CEBD6', end: '#0778A8' },
  { name: 'pink', start: '#FF9FCB', end: '#C01C96' },
  { name: 'amber', start: '#FFE066', end: '#F27510' },
  { name: 'slate', start: '#AFC2E3', end: '#35426E' },
] as const;
