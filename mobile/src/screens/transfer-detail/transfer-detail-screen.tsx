import { isFinishedState, type InboxService, type Transfer } from '@crosslane/core';
import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { ActionBar, HeaderButton, LoadingState, ScreenHeader, Text } from '../../components/ui/index.ts';
import { joinDetails } from '../../format/details.ts';
import { useInboxQuery } from '../../hooks/use-inbox-query.ts';
import { useRemoveTransfer } from '../../hooks/use-remove-transfer.ts';
import { useRunAction } from '../../hooks/use-run-action.ts';
import { useRootNavigation, type RootScreenProps } from '../../navigation/routes.ts';
import { useTransferSnapshot } from '../../stores/hooks.ts';
import { useTransferItems } from '../../stores/transfer-items.ts';
import { DetailHeader } from './detail-header.tsx';
import { ItemHeading } from './item-heading.tsx';
import { buildItemList, type ItemListRow } from './item-list.ts';
import { ItemRow } from './item-row.tsx';
import { ReceivedActions } from './received-actions.tsx';
import { TransferControls } from './transfer-controls.tsx';

const MAX_LIST_WIDTH = 640;

export function TransferDetailScreen({ route }: RootScreenProps<'TransferDetail'>): ReactElement {
  const { t } = useTranslation();
  // An accepted offer enters the history once the engine has stored it.
  const snapshot = useTransferSnapshot(route.params.transferId);
  return snapshot ? <TransferDetail snapshot={snapshot} /> : <LoadingState label={t('common.loading')} />;
}

function TransferDetail({ snapshot }: { snapshot: Transfer }): ReactElement {
  const { t } = useTranslation();
  const { id, direction, state } = snapshot;
  const paddingHorizontal = Math.max(0, (useWindowDimensions().width - MAX_LIST_WIDTH) / 2);
  const [isSharing, setIsSharing] = useState(false);
  const itemList = useTransferItems(snapshot);
  const rows = useMemo(() => (itemList ? buildItemList(itemList.items, itemList.state) : []), [itemList]);

  const hasReceivedFiles = direction === 'in' && isFinishedState(state) && snapshot.doneFileCount > 0;
  const loadEntries = useCallback(
    async (inbox: InboxService) => (hasReceivedFiles ? inbox.listEntries(id) : null),
    [hasReceivedFiles, id],
  );
  const { data: entries } = useInboxQuery(loadEntries, id);
  const entriesByItemId = useMemo(() => new Map(entries?.map((entry) => [entry.itemId, entry])), [entries]);

  function renderRow({ item: row }: ListRenderItemInfo<ItemListRow>): ReactElement | null {
    if (row.type === 'heading') return <ItemHeading transferId={id} section={row.key} itemCount={row.itemCount} />;
    const inactivePhase = isFinishedState(state) ? 'finished' : 'suspended';
    return (
      itemList && (
        <ItemRow
          item={row.item}
          changes={itemList.changes}
          direction={direction}
          phase={state === 'active' ? 'active' : inactivePhase}
          entry={entriesByItemId.get(row.item.file.id)}
          isSharing={isSharing}
          hasSeparator={row.hasSeparator}
        />
      )
    );
  }

  return (
    <>
      <FlashList
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        renderItem={renderRow}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal }}
        ListHeaderComponent={<DetailHeader snapshot={snapshot} />}
      />
      <ActionBar hasSeparator={rows.length > 0}>
        {entries?.length === 0 && (
          <Text variant="secondary" color="textSecondary" align="center">
            {t('transferDetail.notInInbox')}
          </Text>
        )}
        {entries?.length ? (
          <ReceivedActions groupId={id} entries={entries} isSharing={isSharing} onSharingChange={setIsSharing} />
        ) : (
          <TransferControls snapshot={snapshot} />
        )}
      </ActionBar>
      <NavigationHeader snapshot={snapshot} />
    </>
  );
}

function NavigationHeader({ snapshot }: { snapshot: Transfer }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const runAction = useRunAction();
  const removeTransfer = useRemoveTransfer();

  async function removeAndClose(): Promise<void> {
    if (await removeTransfer(snapshot.id)) navigation.goBack();
  }

  return (
    <ScreenHeader
      title={t(`transferDetail.titles.${snapshot.direction}.${getOutcome(snapshot)}`)}
      subtitle={joinDetails(t(`device.route.${snapshot.route}`), t('common.encrypted'))}
      right={
        isFinishedState(snapshot.state) && (
          <HeaderButton icon="delete" label={t('transfers.remove.action')} onPress={() => runAction(removeAndClose)} />
        )
      }
    />
  );
}

function getOutcome({ state, doneFileCount }: Transfer): 'ongoing' | 'completed' | 'partial' | 'stopped' {
  if (!isFinishedState(state)) return 'ongoing';
  if (state === 'completed') return 'completed';
  return doneFileCount > 0 ? 'partial' : 'stopped';
}
