import type { FileTotals } from '@crosslane/core/archive';
import { usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProgressBar, Text } from '../../components/ui/index.ts';
import { formatPercent } from '../../format/counts.ts';
import { formatBytes } from '../../format/sizes.ts';
import { useConfirmation } from '../../hooks/use-confirmation.ts';
import { useRootNavigation } from '../../navigation/routes.ts';
import { createStyles } from '../../theme/index.ts';

/** While it is mounted, leaving the screen needs a confirmation, because that cancels the extraction. */
export function ExtractionProgress({ totals, doneBytes }: { totals: FileTotals; doneBytes: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useRootNavigation();
  const requestConfirmation = useConfirmation();
  const progress = doneBytes / Math.max(totals.totalBytes, 1);
  const title = t('archive.extraction.running', { count: totals.fileCount });

  usePreventRemove(true, ({ data }) => {
    void requestConfirmation({
      title: t('archive.extraction.leaveTitle'),
      message: t('archive.extraction.leaveMessage'),
      confirmLabel: t('archive.extraction.leaveConfirm'),
      isDestructive: true,
    }).then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });

  return (
    <View style={styles.container}>
      <View style={styles.summary}>
        <View style={styles.labels}>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="secondary" color="textSecondary" isTabular>
            {t('files.progress', { done: formatBytes(doneBytes), total: formatBytes(totals.totalBytes) })}
          </Text>
        </View>
        <Text variant="heading" isTabular>
          {formatPercent(progress)}
        </Text>
      </View>
      <ProgressBar progress={progress} label={title} size="detail" />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  container: { gap: spacing.sm, marginBottom: spacing.inline },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.rowGap },
  labels: { flex: 1 },
}));
