import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';
import { useTheme, type ColorName, type TextVariant } from '../../theme/index.ts';

const MIN_TITLE_FONT_SIZE = 26;
/** Titles are large already, so they scale less than body text, as the system's own do. */
const MAX_TITLE_FONT_SCALE = 1.4;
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
  return (
    <NativeText
      maxFontSizeMultiplier={font.fontSize >= MIN_TITLE_FONT_SIZE ? MAX_TITLE_FONT_SCALE : MAX_FONT_SCALE}
      style={[font, { color: colors[color], textAlign: align }, isTabular && TABULAR_STYLE, style]}
      {...textProps}
    />
  );
}
