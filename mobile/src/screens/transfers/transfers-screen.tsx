import { isFinishedState } from '@crosslane/core';
import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { memo, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, SegmentedControl, TabPlaceholder, useTabScrollProps } from '../../components/ui/index.ts';
import { useRootNavigation } from '../../navigation/routes.ts';
import { useTransfer, useTransferHistory } from '../../stores/hooks.ts';
import { createStyles } from '../../theme/index.ts';
import { RemovableTransferRow } from './removable-transfer-row.tsx';
import { ListHeading } from './transfer-list-heading.tsx';
import { buildTransferList, TRANSFER_FILTERS, type TransferFilter, type TransferListRow } from './transfer-list.ts';
import { TransferRow } from './transfer-row.tsx';

export function TransfersScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const scrollProps = useTabScrollProps();
  const history = useTransferHistory();
  const [filter, setFilter] = useState<TransferFilter>('all');
  const rows = useMemo(() => buildTransferList([...history.values()], filter), [history, filter]);
  const hasHistory = history.size > 0;
  const segments = TRANSFER_FILTERS.map((value) => ({ value, label: t(`transfers.filters.${value}`) }));
  return (
    <FlashList
      {...scrollProps}
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={renderRow}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        hasHistory ? <SegmentedControl segments={segments} value={filter} onChange={setFilter} /> : null
      }
      ListHeaderComponentStyle={styles.filters}
      ListEmptyComponent={
        hasHistory ? (
          <EmptyState
            artwork="transfers"
            title={t(`transfers.empty.${filter}.title`)}
            message={t(`transfers.empty.${filter}.message`)}
            style={styles.emptyFilter}
          />
        ) : (
          <EmptyHistory />
        )
      }
    />
  );
}

function EmptyHistory(): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <TabPlaceholder>
      <EmptyState artwork="transfers" title={t('transfers.empty.all.title')} message={t('transfers.empty.all.message')}>
        <Button label={t('transfers.findDevices')} onPress={() => navigation.popTo('Tabs', { screen: 'NearbyTab' })} />
      </EmptyState>
    </TabPlaceholder>
  );
}

function renderRow({ item: row }: ListRenderItemInfo<TransferListRow>): ReactElement {
  if (!('isInBatch' in row)) return <ListHeading heading={row} />;
  return <ConnectedRow transferId={row.key} isInBatch={row.isInBatch} hasSeparator={row.hasSeparator} />;
}

interface ConnectedRowProps {
  transferId: string;
  isInBatch: boolean;
  hasSeparator: boolean;
}

/** Subscribes to one transfer, so that its progress renders no other row. */
const ConnectedRow = memo(function ConnectedRow({ transferId, ...layout }: ConnectedRowProps): ReactElement | null {
  const transfer = useTransfer(transferId);
  if (transfer === undefined) return null;
  if (!isFinishedState(transfer.state)) return <TransferRow transfer={transfer} {...layout} />;
  return <RemovableTransferRow transfer={transfer} {...layout} />;
});

const useStyles = createStyles(({ spacing }) => ({
  filters: { paddingHorizontal: spacing.pageGutter, paddingVertical: spacing.xs },
  emptyFilter: { marginTop: 3 * spacing.xxl },
}));
