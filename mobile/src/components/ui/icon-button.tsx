import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { createStyles, useTheme, type ColorName } from '../../theme/index.ts';
import { Icon, type IconName } from './icon.tsx';
import { TouchableSurface } from './surface.tsx';
import { Touchable } from './touchable.tsx';

interface IconButtonProps {
  icon: IconName;
  /** The accessibility label. */
  label: string;
  onPress: () => void;
  variant?: 'filled' | 'plain';
  color?: ColorName;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'filled',
  color = 'textPrimary',
  isDisabled = false,
  style,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  const { radii } = useTheme();
  const pressableProps = { 'aria-label': label, disabled: isDisabled, onPress: () => onPress() };
  const content = <Icon name={icon} size={22} color={isDisabled ? 'outline' : color} />;

  if (variant === 'plain') {
    return (
      <Touchable {...pressableProps} style={[styles.circle, style]}>
        {content}
      </Touchable>
    );
  }
  return (
    <TouchableSurface {...pressableProps} radius={radii.full} style={style} contentStyle={styles.circle}>
      {content}
    </TouchableSurface>
  );
}

const useStyles = createStyles(({ radii, sizes }) => ({
  circle: {
    width: sizes.minTouchTarget,
    height: sizes.minTouchTarget,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
