import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles, useTheme, type ColorName, type TextVariant } from '../../theme/index.ts';
import { Icon, type IconName } from './icon.tsx';
import { TouchableSurface } from './surface.tsx';
import { Text } from './text.tsx';
import { Touchable } from './touchable.tsx';

type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'plain';
type ButtonSize = 'small' | 'medium' | 'large';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: ButtonSize;
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isDisabled = false,
  isLoading = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors, isAndroid, radii, sizes } = useTheme();
  const contentColor = isDisabled ? 'textTertiary' : CONTENT_COLORS[variant];
  const pressableProps = {
    'aria-label': accessibilityLabel,
    'aria-busy': isLoading,
    disabled: isDisabled || isLoading,
    hitSlop: Math.max(0, (sizes.minTouchTarget - sizes.buttonHeight[size]) / 2),
    onPress: () => onPress(),
  };
  const content = (
    <>
      {isLoading && <ActivityIndicator aria-hidden color={colors[contentColor]} />}
      {icon && !isLoading && <Icon name={icon} size={size === 'large' ? 20 : 18} color={contentColor} />}
      <Text variant={getTextVariant(variant, size)} color={contentColor} align="center" style={styles.label}>
        {label}
      </Text>
    </>
  );

  if (variant === 'plain') {
    return (
      <Touchable {...pressableProps} style={[styles.content, styles[size], style]}>
        {content}
      </Touchable>
    );
  }
  return (
    <TouchableSurface
      {...pressableProps}
      radius={radii.button}
      color={isDisabled ? undefined : getFillColor(variant, isAndroid)}
      style={style}
      contentStyle={[styles.content, styles[size]]}
    >
      {content}
    </TouchableSurface>
  );
}

const CONTENT_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onAccent',
  secondary: 'onFill',
  destructive: 'danger',
  plain: 'accent',
};

function getFillColor(variant: ButtonVariant, isAndroid: boolean): ColorName | undefined {
  if (variant === 'primary') return 'accent';
  return isAndroid ? 'fill' : undefined;
}

function getTextVariant(variant: ButtonVariant, size: ButtonSize): TextVariant {
  if (size !== 'large') return 'secondaryMedium';
  return variant === 'primary' ? 'bodyStrong' : 'bodyMedium';
}

const useStyles = createStyles(({ radii, sizes, spacing }) => ({
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.inline,
    paddingVertical: spacing.inline,
    borderRadius: radii.button,
  },
  small: { minHeight: sizes.buttonHeight.small, paddingHorizontal: spacing.md },
  medium: { minHeight: sizes.buttonHeight.medium, paddingHorizontal: spacing.lg },
  large: { minHeight: sizes.buttonHeight.large, paddingHorizontal: spacing.xl },
  label: { flexShrink: 1 },
}));
