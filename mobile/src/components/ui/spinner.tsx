import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { createStyles, useTheme, type ColorName } from '../../theme/index.ts';
import { Text } from './text.tsx';

interface SpinnerProps {
  /** The accessibility label. */
  label?: string;
  size?: 'small' | 'large';
  color?: ColorName;
}

export function Spinner({ label, size = 'small', color = 'accent' }: SpinnerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return <ActivityIndicator aria-label={label ?? t('common.loading')} size={size} color={colors[color]} />;
}

/** Fills a screen whose content is loading. */
export function LoadingState({ label }: { label: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <Spinner size="large" />
      <Text color="textSecondary" align="center">
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.lg, padding: spacing.xxl },
}));
