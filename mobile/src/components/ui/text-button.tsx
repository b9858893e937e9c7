import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { createStyles, type ColorName, type TextVariant } from '../../theme/index.ts';
import { Icon, type IconName } from './icon.tsx';
import { Text } from './text.tsx';
import { Touchable } from './touchable.tsx';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  color?: ColorName;
  variant?: TextVariant;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

/** An inline action. Negative margins give it a full touch target while it is laid out like one line of text. */
export function TextButton({
  label,
  onPress,
  color = 'accent',
  variant = 'bodyMedium',
  trailingIcon,
  accessibilityLabel = label,
  style,
}: TextButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={[styles.button, style]}>
      <Text variant={variant} color={color} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
    </Touchable>
  );
}

const useStyles = createStyles(({ radii, sizes, spacing, typography }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.inline,
    minHeight: sizes.minTouchTarget,
    marginVertical: (typography.body.lineHeight - sizes.minTouchTarget) / 2,
    marginHorizontal: -spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.button,
  },
  label: { flexShrink: 1 },
}));
