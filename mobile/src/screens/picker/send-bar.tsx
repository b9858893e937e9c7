import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionBar, Button, FieldError, Text } from '../../components/ui/index.ts';
import { joinDetails } from '../../format/details.ts';
import { formatBytes } from '../../format/sizes.ts';
import { useIsLargeText } from '../../hooks/use-is-large-text.ts';
import { createStyles } from '../../theme/index.ts';

interface SendBarProps {
  selectedCount: number;
  /** Null while originals are being prepared. */
  totalBytes: number | null;
  isBusy: boolean;
  error: string | null;
  onSend: () => void;
}

export function SendBar({ selectedCount, totalBytes, isBusy, error, onSend }: SendBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const isEmpty = selectedCount === 0;
  const detail =
    totalBytes === null
      ? t('picker.preparing')
      : joinDetails(!isEmpty && formatBytes(totalBytes), !isLargeText && t('picker.originalQuality'));

  return (
    <ActionBar hasSeparator style={styles.bar}>
      {error && <FieldError message={error} />}
      <View style={styles.row}>
        <View accessible aria-live="polite" style={styles.summary}>
          <Text variant="bodyStrong">
            {isEmpty ? t('picker.nothingSelected') : t('files.selected', { count: selectedCount })}
          </Text>
          {detail !== '' && (
            <Text variant="secondary" color="textSecondary">
              {detail}
            </Text>
          )}
        </View>
        <Button
          icon="send"
          label={t('common.send')}
          isDisabled={isEmpty}
          isLoading={isBusy}
          onPress={onSend}
          style={styles.button}
        />
      </View>
    </ActionBar>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  bar: { maxWidth: '100%' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  summary: { flex: 1 },
  button: { minWidth: '34%' },
}));
