import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { createStyles, useTheme, type ColorName } from '../../theme/index.ts';
import { Icon, type IconName } from './icon.tsx';
import { MAX_FONT_SCALE, Text } from './text.tsx';

interface IconLabelProps {
  icon: IconName;
  label: string;
  color?: ColorName;
}

/** Secondary text after an icon that scales with it and stays on its first line. */
export function IconLabel({ icon, label, color = 'textSecondary' }: IconLabelProps): ReactElement {
  const styles = useStyles();
  const { fontSize, lineHeight } = useTheme().typography.secondary;
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  return (
    <View style={styles.row}>
      <Icon name={icon} size={(fontSize + 1) * fontScale} color={color} style={{ height: lineHeight * fontScale }} />
      <Text variant="secondary" color={color} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', gap: spacing.xs, flexShrink: 1 },
  label: { flexShrink: 1 },
}));
