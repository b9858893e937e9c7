import type { Transfer } from '@crosslane/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TextCard } from '../../components/transfer/text-card.tsx';
import { isStartedState } from '../../components/transfer/transfer-status.ts';
import { GalleryAccessBanner } from '../../gallery/gallery-access-banner.tsx';
import { useTransfer } from '../../stores/hooks.ts';
import { createStyles } from '../../theme/index.ts';
import { BatchTabs } from './batch-tabs.tsx';
import { DevicePair } from './device-pair.tsx';
import { ProgressSummary } from './progress-summary.tsx';
import { StateSummary } from './state-summary.tsx';

/** Everything above the file list. */
export function DetailHeader({ snapshot }: { snapshot: Transfer }): ReactElement {
  const styles = useStyles();
  const { id, batchId, direction, state, text } = snapshot;
  // Text that the user did not accept is not shown.
  const isTextVisible = text !== null && (direction === 'out' || state === 'completed');
  return (
    <>
      {batchId !== null && <BatchTabs batchId={batchId} selectedId={id} />}
      <View style={styles.header}>
        <DevicePair transfer={snapshot} />
        <LiveSummary snapshot={snapshot} />
        {isTextVisible && <TextCard text={text} />}
        {direction === 'in' && snapshot.doneFileCount > 0 && <GalleryAccessBanner />}
      </View>
    </>
  );
}

function LiveSummary({ snapshot }: { snapshot: Transfer }): ReactElement {
  const transfer = useTransfer(snapshot.id) ?? snapshot;
  return isStartedState(transfer.state) ? (
    <ProgressSummary transfer={transfer} />
  ) : (
    <StateSummary transfer={transfer} />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: { gap: spacing.lg, paddingHorizontal: spacing.pageGutter, paddingTop: spacing.xl },
}));
