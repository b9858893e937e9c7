import { getProgress, isFinishedState, toDisplayText, type Transfer } from '@crosslane/core';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DeviceIllustration } from '../../components/device/device-illustration.tsx';
import { TransferProgressBar } from '../../components/transfer/transfer-progress-bar.tsx';
import { describeContent, isStartedState } from '../../components/transfer/transfer-status.ts';
import { useRetryLabel, useTransferStatus } from '../../components/transfer/use-transfer-status.ts';
import { Icon, Separator, Text, Touchable } from '../../components/ui/index.ts';
import { formatPercent } from '../../format/counts.ts';
import { formatTime } from '../../format/dates.ts';
import { joinDetails, joinLabels } from '../../format/details.ts';
import { formatDuration } from '../../format/durations.ts';
import { formatSpeed } from '../../format/sizes.ts';
import { useIsLargeText } from '../../hooks/use-is-large-text.ts';
import { useRootNavigation } from '../../navigation/routes.ts';
import { createStyles, useTheme } from '../../theme/index.ts';

export interface TransferRowProps {
  transfer: Transfer;
  isInBatch: boolean;
  hasSeparator: boolean;
  /** True while a swipe shows the row's action, so that releasing it is not a press. */
  isSwiped?: boolean;
  /** Called by a long press and by an accessibility action. */
  onRemove?: () => void;
}

export function TransferRow({ transfer, isInBatch, hasSeparator, isSwiped, onRemove }: TransferRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { sizes } = useTheme();
  const navigation = useRootNavigation();
  const isLargeText = useIsLargeText();
  const status = useTransferStatus(transfer);
  const retryLabel = useRetryLabel(transfer);
  const name = toDisplayText(transfer.peer.name);
  const title = isInBatch ? name : t(`transfers.peer.${transfer.direction}`, { name });
  const isActive = transfer.state === 'active';
  const hasProgress = isStartedState(transfer.state);
  const figure = hasProgress ? formatPercent(getProgress(transfer)) : formatTime(transfer.createdAt);
  const content = hasProgress ? null : describeContent(t, transfer);
  const detail = isActive ? describeRate(t, transfer) : (retryLabel ?? content);

  // The label holds the visible words in their order, so that voice control matches it.
  const statusParts = isActive ? [detail, status.label] : [status.label, detail];

  return (
    <Touchable
      testID="transfer-row"
      aria-label={joinLabels(title, figure, ...statusParts)}
      accessibilityActions={onRemove && [{ name: 'remove', label: t('transfers.remove.action') }]}
      onAccessibilityAction={onRemove}
      disabled={isSwiped}
      onLongPress={onRemove}
      onPress={() => navigation.navigate('TransferDetail', { transferId: transfer.id })}
      style={[styles.row, !isFinishedState(transfer.state) && styles.ongoingRow]}
    >
      <DeviceIllustration device={transfer.peer} size={sizes.deviceIllustration.medium} />
      <View style={[styles.content, hasProgress && styles.contentWithProgress]}>
        <View style={[styles.titleLine, isLargeText && styles.wrappedLine]}>
          <Text variant="bodyMedium" numberOfLines={isLargeText ? 2 : 1} style={styles.shrinkingText}>
            {title}
          </Text>
          <Text
            isTabular
            variant={hasProgress ? 'secondaryMedium' : 'secondary'}
            color={hasProgress ? 'textPrimary' : 'textSecondary'}
            style={styles.figure}
          >
            {figure}
          </Text>
        </View>
        {hasProgress && <TransferProgressBar transfer={transfer} size="row" />}
        <View style={styles.statusLine}>
          {!isActive && !isLargeText && (
            <View style={styles.statusIcon}>
              <Icon name={status.icon} size={15} color={status.color} />
            </View>
          )}
          <Text variant="secondary" color="textSecondary" style={styles.shrinkingText}>
            {!isActive && (
              <Text variant="secondary" color={status.color === 'success' ? 'textSecondary' : status.color}>
                {status.label}
              </Text>
            )}
            {detail && (isActive ? detail : ` · ${detail}`)}
          </Text>
        </View>
      </View>
      {hasSeparator && !isSwiped && <Separator style={styles.separator} />}
    </Touchable>
  );
}

function describeRate(t: TFunction, { bytesPerSecond, etaSeconds }: Transfer): string {
  const timeLeft = etaSeconds !== null && t('transfers.timeLeft', { duration: formatDuration(etaSeconds) });
  return joinDetails(formatSpeed(bytesPerSecond), timeLeft);
}

const useStyles = createStyles(({ sizes, spacing, typography }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.rowGap,
    minHeight: sizes.transferRowHeight.history,
    paddingLeft: spacing.pageGutter + spacing.xs,
    paddingRight: spacing.pageGutter,
    paddingVertical: spacing.sm,
  },
  ongoingRow: { minHeight: sizes.transferRowHeight.active },
  content: { flex: 1 },
  contentWithProgress: { gap: spacing.xs },
  titleLine: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', columnGap: spacing.sm },
  wrappedLine: { flexWrap: 'wrap' },
  statusLine: { flexDirection: 'row', gap: spacing.xs },
  statusIcon: { height: typography.secondary.lineHeight, justifyContent: 'center' },
  shrinkingText: { flexShrink: 1 },
  figure: { flexShrink: 0 },
  separator: {
    position: 'absolute',
    bottom: 0,
    left: spacing.pageGutter + spacing.deviceSeparatorInset,
    right: spacing.pageGutter,
  },
}));
