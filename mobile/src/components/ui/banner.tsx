import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles, useTheme } from '../../theme/index.ts';
import { Icon, type IconName } from './icon.tsx';
import { TextButton } from './text-button.tsx';
import { Text } from './text.tsx';

const TONES = {
  warning: { background: 'warningContainer', color: 'warning', defaultIcon: 'warning' },
  danger: { background: 'dangerContainer', color: 'danger', defaultIcon: 'error' },
  info: { background: 'accentContainer', color: 'onAccentContainer', defaultIcon: 'info' },
  success: { background: 'successContainer', color: 'success', defaultIcon: 'checkCircle' },
} as const;

interface BannerProps {
  tone?: keyof typeof TONES;
  title: string;
  message?: string;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

export function Banner({ tone = 'warning', title, message, icon, action, style }: BannerProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { background, color, defaultIcon } = TONES[tone];
  return (
    <View aria-live="polite" style={[styles.banner, { backgroundColor: colors[background] }, style]}>
      <Icon name={icon ?? defaultIcon} size={24} color={color} />
      <View style={styles.content}>
        <Text variant="bodyStrong">{title}</Text>
        {message && (
          <Text variant="secondary" color="textSecondary">
            {message}
          </Text>
        )}
        {action && (
          <View style={styles.action}>
            <TextButton {...action} variant="secondaryMedium" color={color} trailingIcon="arrowRight" />
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  banner: {
    flexDirection: 'row',
    gap: spacing.rowGap,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.notice,
    borderCurve: 'continuous',
  },
  content: { flex: 1, gap: spacing.xxs },
  action: { alignItems: 'flex-start', marginTop: spacing.inline },
}));
