import type { InboxGroup, InboxService } from '@crosslane/core';
import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { getGridColumnCount } from '../../components/files/media-tile.tsx';
import {
  EmptyState,
  LoadingState,
  ScreenHeader,
  SearchField,
  TabPlaceholder,
  Text,
  useTabBarInset,
  useTabScrollProps,
} from '../../components/ui/index.ts';
import { GalleryAccessBanner } from '../../gallery/gallery-access-banner.tsx';
import { useInboxQuery } from '../../hooks/use-inbox-query.ts';
import { createStyles } from '../../theme/index.ts';
import { FileGroupSection, TextGroupSection } from './group-section.tsx';
import { ListingRowView } from './listing-row-view.tsx';
import type { ListingRow } from './listing-rows.ts';
import { LoadFailure } from './load-failure.tsx';
import { SELECTION_BAR_HEIGHT, SelectButton, SelectionBar } from './selection-bar.tsx';
import { useInboxSearch } from './use-inbox-search.ts';
import { useInboxSelection } from './use-inbox-selection.ts';

type InboxRow = ListingRow | { type: 'fileGroup' | 'textGroup'; key: string; group: InboxGroup };

function loadGroups(inbox: InboxService): Promise<InboxGroup[]> {
  return inbox.listGroups();
}

export function InboxScreen(): ReactElement {
  const { t } = useTranslation();
  const { data: groups, hasFailed, reload } = useInboxQuery(loadGroups);
  const hasGroups = groups !== undefined && groups.length > 0;
  const styles = useStyles();
  const columnCount = getGridColumnCount(useWindowDimensions().width);
  const selection = useInboxSelection();
  const scrollProps = useTabScrollProps(selection.isActive ? SELECTION_BAR_HEIGHT : 0);
  const tabBarInset = useTabBarInset();
  const [query, setQuery] = useState('');
  const search = useInboxSearch(query);
  const groupRows = useMemo(
    () =>
      (groups ?? []).map((group): InboxRow => ({
        type: group.text === null ? 'fileGroup' : 'textGroup',
        key: group.id,
        group,
      })),
    [groups],
  );
  const rows = search.rows ?? groupRows;

  function renderRow({ item: row, index }: ListRenderItemInfo<InboxRow>): ReactElement {
    if (!('group' in row)) {
      return (
        <ListingRowView
          row={row}
          columnCount={columnCount}
          selection={selection}
          hasSeparator={index < rows.length - 1}
        />
      );
    }
    if (row.group.text !== null)
      return <TextGroupSection group={row.group} text={row.group.text} selection={selection} />;
    return <FileGroupSection group={row.group} columnCount={columnCount} selection={selection} />;
  }

  function renderEmptyState(): ReactElement {
    if (!hasGroups) {
      return (
        <TabPlaceholder>
          {hasFailed && <LoadFailure onRetry={reload} />}
          {!groups && !hasFailed && <LoadingState label={t('inbox.loading')} />}
          {groups && <EmptyState artwork="inbox" title={t('inbox.empty.title')} message={t('inbox.empty.message')} />}
        </TabPlaceholder>
      );
    }
    if (search.hasFailed) return <LoadFailure onRetry={search.reload} />;
    return (
      <EmptyState
        icon="search"
        title={t('inbox.noResults.title')}
        message={t('inbox.noResults.message')}
        style={styles.noResults}
      />
    );
  }

  return (
    <>
      <FlashList<InboxRow>
        {...scrollProps}
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        renderItem={renderRow}
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          hasGroups ? (
            <View style={styles.header}>
              <SearchField value={query} onChangeText={setQuery} placeholder={t('inbox.search')} />
              <GalleryAccessBanner />
              {search.isTruncated && (
                <Text variant="secondary" color="textSecondary">
                  {t('inbox.resultLimit', { count: rows.length })}
                </Text>
              )}
            </View>
          ) : null
        }
        ListEmptyComponent={renderEmptyState()}
      />
      <ScreenHeader right={hasGroups && <SelectButton selection={selection} />} />
      {hasGroups && selection.isActive && (
        <SelectionBar
          selection={selection}
          baseDirectoryPath={search.rows ? undefined : ''}
          bottomInset={tabBarInset}
        />
      )}
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: { gap: spacing.md, paddingHorizontal: spacing.pageGutter, paddingVertical: spacing.xs },
  noResults: { marginTop: spacing.xxl },
}));
