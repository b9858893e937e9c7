import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';
import { useTheme, type ColorName, type TextVariant } from '../../theme/index.ts';

/** Large type stops scaling at this size, as the system's does, but always scales by `MIN_FONT_SCALE_LIMIT`. */
const SCALED_FONT_SIZE_LIMIT = 36;
const MIN_FONT_SCALE_LIMIT = 1.4;
const TABULAR_STYLE: TextStyle = { fontVariant: ['tabular-nums'] };

export const MAX_FONT_SCALE = 2;
/** For text inside a bar whose height is fixed. */
export const MAX_BAR_FONT_SCALE = 1.2;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
  /** Gives all digits one width, so that a changing figure does not shift. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'textPrimary',
  align,
  isTabular = false,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { typography, colors } = useTheme();
  const font = typography[variant];
  const maxFontScale = Math.min(MAX_FONT_SCALE, Math.max(MIN_FONT_SCALE_LIMIT, SCALED_FONT_SIZE_LIMIT / font.fontSize));
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      style={[font, { color: colors[color], textAlign: align }, isTabular && TABULAR_STYLE, style]}
      {...textProps}
    />
  );
}
