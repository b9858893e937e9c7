import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles, type ColorName } from '../../theme/index.ts';
import { Icon, type IconName } from './icon.tsx';
import { Text } from './text.tsx';

interface IconLabelProps {
  icon: IconName;
  label: string;
  color?: ColorName;
}

export function IconLabel({ icon, label, color = 'textSecondary' }: IconLabelProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Icon name={icon} size={15} color={color} />
      <Text variant="secondary" color={color} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, flexShrink: 1 },
  label: { flexShrink: 1 },
}));
