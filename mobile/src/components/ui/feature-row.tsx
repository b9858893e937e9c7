import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../theme/index.ts';
import { Icon, type IconName } from './icon.tsx';
import { Text } from './text.tsx';

/** A titled paragraph beside a large icon. */
export function FeatureRow({ icon, title, message }: { icon: IconName; title: string; message: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Icon name={icon} size={36} color="accent" style={styles.icon} />
      <View style={styles.text}>
        <Text role="heading" variant="bodyStrong" color="accent">
          {title}
        </Text>
        <Text>{message}</Text>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', gap: spacing.lg },
  icon: { margin: spacing.inline },
  text: { flex: 1 },
}));
