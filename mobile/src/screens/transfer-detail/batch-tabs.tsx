import { getProgress, toDisplayText, type Transfer } from '@crosslane/core';
import { useMemo, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { isStartedState } from '../../components/transfer/transfer-status.ts';
import { useTransferStatus } from '../../components/transfer/use-transfer-status.ts';
import { Icon, ProgressRing, Text, Touchable } from '../../components/ui/index.ts';
import { useRootNavigation } from '../../navigation/routes.ts';
import { useTransfer, useTransferHistory } from '../../stores/hooks.ts';
import { createStyles } from '../../theme/index.ts';

/** Switches between the transfers of a multi-device send, and shows the state of each. */
export function BatchTabs({ batchId, selectedId }: { batchId: string; selectedId: string }): ReactElement | null {
  const styles = useStyles();
  const history = useTransferHistory();
  const transfers = useMemo(
    () => [...history.values()].filter((transfer) => transfer.batchId === batchId).reverse(),
    [history, batchId],
  );
  if (transfers.length < 2) return null;
  return (
    <ScrollView horizontal role="tablist" showsHorizontalScrollIndicator={false} contentContainerStyle={styles.tabs}>
      {transfers.map((transfer) => (
        <BatchTab key={transfer.id} snapshot={transfer} isSelected={transfer.id === selectedId} />
      ))}
    </ScrollView>
  );
}

function BatchTab({ snapshot, isSelected }: { snapshot: Transfer; isSelected: boolean }): ReactElement {
  const styles = useStyles();
  const navigation = useRootNavigation();
  const transfer = useTransfer(snapshot.id) ?? snapshot;
  const { label, icon, color } = useTransferStatus(transfer);
  const name = toDisplayText(transfer.peer.name);
  return (
    <Touchable
      role="tab"
      aria-label={`${name}, ${label}`}
      aria-selected={isSelected}
      onPress={() => navigation.setParams({ transferId: transfer.id })}
      style={[styles.tab, isSelected && styles.selectedTab]}
    >
      {isStartedState(transfer.state) ? (
        <ProgressRing progress={getProgress(transfer)} color={color} />
      ) : (
        <Icon name={icon} color={color} />
      )}
      <Text variant="secondaryMedium" color={isSelected ? 'onAccentContainer' : 'textPrimary'}>
        {name}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  tabs: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.pageGutter,
    paddingTop: spacing.sm,
  },
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.minTouchTarget,
    paddingLeft: spacing.md,
    paddingRight: spacing.lg,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
  },
  selectedTab: { backgroundColor: colors.accentContainer },
}));
