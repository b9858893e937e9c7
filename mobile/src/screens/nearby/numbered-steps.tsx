import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MAX_BAR_FONT_SCALE, Text } from '../../components/ui/index.ts';
import { createStyles } from '../../theme/index.ts';

export function NumberedSteps({ steps }: { steps: { title: string; message: string }[] }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.list}>
      {steps.map(({ title, message }, index) => (
        <View key={title} accessible style={styles.step}>
          <View style={styles.number}>
            <Text variant="bodyStrong" color="onAccentContainer" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              {index + 1}
            </Text>
          </View>
          <View style={styles.text}>
            <Text variant="bodyMedium">{title}</Text>
            <Text variant="secondary" color="textSecondary">
              {message}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  list: { gap: spacing.xl, paddingHorizontal: spacing.lg },
  step: { flexDirection: 'row', gap: spacing.lg },
  number: {
    width: sizes.buttonHeight.small,
    height: sizes.buttonHeight.small,
    marginTop: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.accentContainer,
  },
  text: { flex: 1 },
}));
