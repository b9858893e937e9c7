import { splitPath, toDisplayText, type InboxListing, type InboxService } from '@crosslane/core';
import { groupLivePhotoPairs } from '@crosslane/core/motion-photo';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getTotalSize } from '../../components/files/file-types.ts';
import { getGridColumnCount } from '../../components/files/media-tile.tsx';
import { describeContent } from '../../components/transfer/transfer-status.ts';
import { EmptyState, LoadingState, ScreenHeader, TextButton } from '../../components/ui/index.ts';
import { GalleryAccessBanner } from '../../gallery/gallery-access-banner.tsx';
import { useInboxQuery } from '../../hooks/use-inbox-query.ts';
import type { RootScreenProps } from '../../navigation/routes.ts';
import { createStyles } from '../../theme/index.ts';
import { ListingRowView } from './listing-row-view.tsx';
import { buildListingRows } from './listing-rows.ts';
import { LoadFailure } from './load-failure.tsx';
import { SELECTION_BAR_HEIGHT, SelectButton, SelectionBar } from './selection-bar.tsx';
import { useInboxSelection, type InboxScope } from './use-inbox-selection.ts';

interface DirectoryContent {
  name: string;
  listing: InboxListing;
  fileCount: number;
  totalBytes: number;
}

export function InboxDirectoryScreen({ route }: RootScreenProps<'InboxDirectory'>): ReactElement {
  const { t } = useTranslation();
  const scope = route.params;
  const load = useCallback((inbox: InboxService) => loadDirectory(inbox, scope), [scope]);
  const { data: content, hasFailed, reload } = useInboxQuery(load, scope.groupId);
  if (hasFailed) return <LoadFailure onRetry={reload} />;
  return content ? <DirectoryList scope={scope} content={content} /> : <LoadingState label={t('inbox.loading')} />;
}

function DirectoryList({ scope, content }: { scope: InboxScope; content: DirectoryContent }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom: bottomInset } = useSafeAreaInsets();
  const columnCount = getGridColumnCount(useWindowDimensions().width);
  const selection = useInboxSelection();
  const rows = useMemo(
    () => buildListingRows(scope.groupId, content.listing, columnCount),
    [scope, content, columnCount],
  );
  const areAllSelected = selection.getScopeValue(scope, content.fileCount) === true;

  return (
    <>
      <ScreenHeader
        title={toDisplayText(content.name)}
        subtitle={describeContent(t, { ...content, text: null })}
        right={content.fileCount > 0 && <SelectButton selection={selection} />}
      />
      {selection.isActive && (
        <View style={styles.selectAll}>
          <TextButton
            label={t(areAllSelected ? 'common.deselectAll' : 'common.selectAll')}
            onPress={() => selection.toggleScope(scope)}
          />
        </View>
      )}
      {rows.length === 0 ? (
        <EmptyState
          icon="directory"
          title={t('inbox.emptyDirectory.title')}
          message={t('inbox.emptyDirectory.message')}
        />
      ) : (
        <FlashList
          data={rows}
          keyExtractor={(row) => row.key}
          getItemType={(row) => row.type}
          renderItem={({ item: row, index }) => (
            <ListingRowView
              row={row}
              columnCount={columnCount}
              selection={selection}
              hasSeparator={index < rows.length - 1 && rows[index + 1]?.type !== 'media'}
            />
          )}
          ListHeaderComponent={<GalleryAccessBanner style={styles.banner} />}
          ListHeaderComponentStyle={styles.header}
          contentContainerStyle={{ paddingBottom: bottomInset + (selection.isActive ? SELECTION_BAR_HEIGHT : 0) }}
        />
      )}
      {selection.isActive && (
        <SelectionBar selection={selection} baseDirectoryPath={scope.directoryPath} bottomInset={bottomInset} />
      )}
    </>
  );
}

async function loadDirectory(inbox: InboxService, { groupId, directoryPath }: InboxScope): Promise<DirectoryContent> {
  const listing = await inbox.listDirectory(groupId, directoryPath);
  const { directories, entries } = listing;
  return {
    name: directoryPath === '' ? await loadGroupName(inbox, groupId) : splitPath(directoryPath).name,
    listing,
    fileCount: directories.reduce((sum, { fileCount }) => sum + fileCount, groupLivePhotoPairs(entries).length),
    totalBytes: directories.reduce((sum, { totalBytes }) => sum + totalBytes, getTotalSize(entries)),
  };
}

async function loadGroupName(inbox: InboxService, groupId: string): Promise<string> {
  const group = (await inbox.listGroups()).find(({ id }) => id === groupId);
  return group?.archiveName ?? group?.sender.name ?? '';
}

const useStyles = createStyles(({ spacing }) => ({
  selectAll: { alignItems: 'flex-end', paddingHorizontal: spacing.pageGutter, paddingVertical: spacing.md },
  header: { paddingTop: spacing.sm },
  banner: { marginHorizontal: spacing.pageGutter, marginBottom: spacing.sm },
}));
