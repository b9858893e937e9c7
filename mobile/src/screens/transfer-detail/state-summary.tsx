import type { Transfer } from '@crosslane/core';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FingerprintGroup } from '../../components/device/fingerprint-words.tsx';
import { useRetryLabel, useTransferStatus } from '../../components/transfer/use-transfer-status.ts';
import { Text } from '../../components/ui/index.ts';
import { formatDateTime } from '../../format/dates.ts';
import { joinDetails } from '../../format/details.ts';
import { formatDuration } from '../../format/durations.ts';
import { formatBytes, formatSpeed } from '../../format/sizes.ts';
import { useLocalDevice } from '../../stores/hooks.ts';
import { createStyles } from '../../theme/index.ts';

/** The headline of a transfer that has not started or has finished. */
export function StateSummary({ transfer }: { transfer: Transfer }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const status = useTransferStatus(transfer);
  const retryLabel = useRetryLabel(transfer);
  const { fingerprint } = useLocalDevice();

  return (
    <View style={styles.summary}>
      <View aria-live="polite" style={styles.text}>
        <Text role="heading" variant="heading" align="center">
          {getResultTitle(t, transfer) ?? status.label}
        </Text>
        <Text color="textSecondary" align="center">
          {transfer.state === 'completed' ? describeCompletion(t, transfer) : status.message}
        </Text>
      </View>
      {retryLabel && (
        <Text isTabular variant="secondaryMedium" color="textSecondary" align="center">
          {retryLabel}
        </Text>
      )}
      {transfer.state === 'awaiting_accept' && transfer.direction === 'out' && (
        <FingerprintGroup title={t('transferDetail.ownFingerprint')} fingerprint={fingerprint} />
      )}
    </View>
  );
}

function getResultTitle(
  t: TFunction,
  { state, error, text, direction, fileCount, doneFileCount }: Transfer,
): string | null {
  if (error === 'items_failed' && doneFileCount < fileCount)
    return t('transferDetail.missing', { count: fileCount - doneFileCount });
  if (state !== 'completed') return null;
  return text === null
    ? t('transferDetail.verified', { count: fileCount })
    : t(`transferDetail.textResult.${direction}`);
}

function describeCompletion(
  t: TFunction,
  { totalBytes, fileCount, createdAt, acceptedAt, finishedAt }: Transfer,
): string {
  if (fileCount === 0 || finishedAt === null) return formatDateTime(createdAt);
  const seconds = (finishedAt - (acceptedAt ?? createdAt)) / 1_000;
  const statistics = t('transferDetail.statistics', {
    size: formatBytes(totalBytes),
    duration: formatDuration(seconds),
  });
  // Below a second, latency and not throughput determines the duration.
  return joinDetails(statistics, seconds >= 1 && formatSpeed(totalBytes / seconds));
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  summary: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    gap: spacing.lg,
    paddingVertical: spacing.sm,
  },
  text: { gap: spacing.xs },
}));
