import type { ReactElement } from 'react';
import { createStyles, useTheme } from '../../theme/index.ts';
import { Icon, type IconName } from './icon.tsx';
import { MAX_BAR_FONT_SCALE, Text } from './text.tsx';
import { Touchable } from './touchable.tsx';

interface HeaderButtonProps {
  /** Shown as text unless `icon` is set. Always the accessibility label. */
  label: string;
  icon?: IconName;
  onPress: () => void;
}

export function HeaderButton({ label, icon, onPress }: HeaderButtonProps): ReactElement {
  const styles = useStyles();
  const { isAndroid, spacing } = useTheme();
  return (
    <Touchable aria-label={label} hitSlop={spacing.xs} onPress={() => onPress()} style={styles.button}>
      {icon ? (
        <Icon name={icon} size={22} />
      ) : (
        <Text
          variant="bodyMedium"
          color={isAndroid ? 'accent' : 'textPrimary'}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.label}
        >
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, isGlass, radii, sizes, spacing, variant }) => {
  // iOS 26 draws a padded glass capsule around each header item.
  const minSize = isGlass ? sizes.buttonHeight.small : sizes.minTouchTarget;
  return {
    button: {
      minWidth: minSize,
      minHeight: minSize,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.full,
      backgroundColor: variant === 'ios' ? colors.surface : 'transparent',
    },
    label: { paddingHorizontal: variant === 'ios' ? spacing.lg : spacing.md },
  };
});
