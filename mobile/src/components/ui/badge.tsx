import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles, useTheme } from '../../theme/index.ts';
import { useSurfaceColor } from './surface.tsx';
import { Text } from './text.tsx';

const TEXT_COLORS = { neutral: 'textSecondary', accent: 'onAccentContainer', warning: 'warning' } as const;

export function Badge({ label, tone = 'neutral' }: { label: string; tone?: keyof typeof TEXT_COLORS }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const surfaceColor = useSurfaceColor();
  return (
    <View style={[styles.badge, { backgroundColor: tone === 'neutral' ? surfaceColor : colors[`${tone}Container`] }]}>
      <Text variant="captionMedium" color={TEXT_COLORS[tone]}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  badge: { paddingHorizontal: spacing.inline, borderRadius: radii.routeBadge },
}));
