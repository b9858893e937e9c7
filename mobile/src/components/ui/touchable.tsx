import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles, useTheme } from '../../theme/index.ts';

/** Material's 12% state layer, as the alpha digits of a hex colour. */
const RIPPLE_ALPHA = '1F';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A button with the platform's press feedback: a ripple on Android, and reduced opacity on iOS. */
export function Touchable({ style, ...pressableProps }: TouchableProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Pressable
      role="button"
      android_ripple={{ color: colors.textPrimary + RIPPLE_ALPHA, foreground: true }}
      style={({ pressed }) => [styles.base, style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const useStyles = createStyles(({ isAndroid, motion }) => ({
  base: { overflow: isAndroid ? 'hidden' : 'visible' },
  pressed: { opacity: isAndroid ? 1 : motion.pressedOpacity },
}));
