import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, EmptyState, ScrollColumn } from '../../components/ui/index.ts';
import { createStyles } from '../../theme/index.ts';

interface FailureScreenProps {
  reason: 'startup' | 'render';
  isRetrying?: boolean;
  onRetry: () => void;
}

/** Replaces the whole app. It must not use the engine or the navigator, because either may be what failed. */
export function FailureScreen({ reason, isRetrying, onRetry }: FailureScreenProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <ScrollColumn hasBottomInset>
        <EmptyState
          icon="warning"
          iconColor="danger"
          title={t(`welcome.failure.${reason}.title`)}
          message={t(`welcome.failure.${reason}.message`)}
        >
          <Button label={t('common.retry')} isLoading={isRetrying} onPress={onRetry} />
        </EmptyState>
      </ScrollColumn>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({ screen: { flex: 1, backgroundColor: colors.background } }));
