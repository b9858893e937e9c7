import { getProgress, type Transfer } from '@crosslane/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TransferProgressBar } from '../../components/transfer/transfer-progress-bar.tsx';
import { useRetryLabel, useTransferStatus } from '../../components/transfer/use-transfer-status.ts';
import { Banner, Text } from '../../components/ui/index.ts';
import { getPercentage } from '../../format/counts.ts';
import { joinDetails } from '../../format/details.ts';
import { formatDuration } from '../../format/durations.ts';
import { formatBytes, formatSpeed } from '../../format/sizes.ts';
import { useIsLargeText } from '../../hooks/use-is-large-text.ts';
import { useSpeedSamples } from '../../stores/hooks.ts';
import { createStyles } from '../../theme/index.ts';
import { SpeedGraph } from './speed-graph.tsx';

/** Fits the usual values, so that a changing figure does not move its neighbour. */
const FIGURE_MIN_WIDTH = 92;

/** The figures of a transfer that is active, paused or interrupted. */
export function ProgressSummary({ transfer }: { transfer: Transfer }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const speedSamples = useSpeedSamples(transfer.id);
  const status = useTransferStatus(transfer);
  const retryLabel = useRetryLabel(transfer);
  const { doneBytes, totalBytes, bytesPerSecond, etaSeconds } = transfer;
  const isActive = transfer.state === 'active';

  return (
    <View>
      <View style={styles.totals}>
        <Text isTabular variant="display">
          {getPercentage(getProgress(transfer))}
          <Text variant="heading" color="textSecondary">
            %
          </Text>
        </Text>
        <Text isTabular color="textSecondary">
          {t('files.progress', { done: formatBytes(doneBytes), total: formatBytes(totalBytes) })}
        </Text>
      </View>
      <TransferProgressBar transfer={transfer} size="detail" />
      <View style={styles.figures}>
        <Figure label={t('transferDetail.speed')} value={formatSpeed(bytesPerSecond)} />
        <Figure
          label={t('transferDetail.eta')}
          value={etaSeconds === null ? t('transferDetail.noEta') : formatDuration(etaSeconds)}
        />
        {!isLargeText && <SpeedGraph samples={speedSamples} color={isActive ? 'accent' : 'outline'} />}
      </View>
      {!isActive && (
        <Banner
          tone={status.color === 'warning' ? 'warning' : 'info'}
          icon={status.icon}
          title={joinDetails(status.label, retryLabel)}
          message={status.message}
          style={styles.banner}
        />
      )}
    </View>
  );
}

function Figure({ label, value }: { label: string; value: string }): ReactElement {
  const styles = useStyles();
  return (
    <View accessible style={styles.figure}>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <Text isTabular variant="sheetTitle">
        {value}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  totals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    marginBottom: spacing.xs,
  },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xl,
    marginTop: spacing.lg,
  },
  figure: { minWidth: FIGURE_MIN_WIDTH },
  banner: { marginTop: spacing.lg },
}));
