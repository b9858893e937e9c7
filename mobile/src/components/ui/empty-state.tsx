import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles, useTheme, type ColorName } from '../../theme/index.ts';
import { Artwork, type ArtworkName } from './artwork.tsx';
import { Icon, type IconName } from './icon.tsx';
import { Text } from './text.tsx';

const ICON_BACKGROUNDS: Partial<Record<ColorName, ColorName>> = {
  accent: 'accentContainer',
  success: 'successContainer',
  warning: 'warningContainer',
  danger: 'dangerContainer',
};

interface EmptyStateProps {
  artwork?: ArtworkName;
  icon?: IconName;
  iconColor?: ColorName;
  title: string;
  message?: string;
  /** Buttons for the next step. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Explains an empty or failed screen, centred in the available space. */
export function EmptyState({
  artwork,
  icon,
  iconColor = 'accent',
  title,
  message,
  children,
  style,
}: EmptyStateProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={[styles.container, style]}>
      {artwork && <Artwork name={artwork} />}
      {icon && (
        <View style={[styles.iconCircle, { backgroundColor: colors[ICON_BACKGROUNDS[iconColor] ?? 'fill'] }]}>
          <Icon name={icon} size={38} color={iconColor} />
        </View>
      )}
      <View style={styles.text}>
        <Text role="heading" variant="sectionHeading" align="center">
          {title}
        </Text>
        {message && (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        )}
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const useStyles = createStyles(({ radii, sizes, spacing }) => ({
  container: {
    flexGrow: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    gap: spacing.xl,
    padding: spacing.xxl,
  },
  iconCircle: { padding: spacing.xxl, borderRadius: radii.full },
  text: { alignSelf: 'stretch', gap: spacing.inline },
  actions: { minWidth: '60%', maxWidth: '100%', gap: spacing.buttonGap },
}));
