import type { ReactElement } from 'react';
import Animated, { SlideInDown, SlideOutDown } from 'react-native-reanimated';
import { createStyles, useTheme } from '../../theme/index.ts';
import { Icon, type IconName } from './icon.tsx';
import { TouchableSurface } from './surface.tsx';
import { useTabBarInset } from './tab-layout.tsx';
import { Text } from './text.tsx';

interface FloatingButtonProps {
  label: string;
  icon: IconName;
  onPress: () => void;
}

/** The main action of a tab, above the tab bar: a centred capsule on iOS, and an extended FAB on Android. */
export function FloatingButton({ label, icon, onPress }: FloatingButtonProps): ReactElement {
  const styles = useStyles();
  const { isAndroid, radii, spacing } = useTheme();
  const bottom = useTabBarInset() + spacing.lg;
  return (
    <Animated.View entering={SlideInDown} exiting={SlideOutDown} style={[styles.anchor, { bottom }]}>
      <TouchableSurface
        aria-label={label}
        onPress={() => onPress()}
        color="accent"
        radius={isAndroid ? radii.large : radii.full}
        style={styles.button}
        contentStyle={styles.content}
      >
        <Icon name={icon} color="onAccent" />
        <Text variant="bodyStrong" color="onAccent" style={styles.label}>
          {label}
        </Text>
      </TouchableSurface>
    </Animated.View>
  );
}

const useStyles = createStyles(({ isAndroid, shadows, sizes, spacing }) => ({
  anchor: {
    position: 'absolute',
    alignSelf: isAndroid ? 'flex-end' : 'center',
    maxWidth: '100%',
    paddingHorizontal: spacing.pageGutter,
  },
  button: { boxShadow: shadows.floating },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.formRowHeight,
    paddingLeft: spacing.xl,
    paddingRight: spacing.xxl,
  },
  label: { flexShrink: 1 },
}));
