import type { InboxGroup, InboxService } from '@crosslane/core';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TextCard } from '../../components/transfer/text-card.tsx';
import { Banner, Button } from '../../components/ui/index.ts';
import { useInboxQuery } from '../../hooks/use-inbox-query.ts';
import { useRootNavigation } from '../../navigation/routes.ts';
import { createStyles } from '../../theme/index.ts';
import { GroupHeader } from './group-header.tsx';
import { ListingRowView, MediaRow } from './listing-row-view.tsx';
import { buildGroupPreview, buildListingRows, getPreviewEntryLimit } from './listing-rows.ts';
import type { InboxItem, InboxSelection } from './use-inbox-selection.ts';

/** A grid with few tiles is still this many columns wide, and its tiles are wider. */
const MIN_GRID_COLUMN_SPAN = 3;
const MAX_TILE_ASPECT_RATIO = 2;

interface GroupSectionProps {
  group: InboxGroup;
  columnCount: number;
  selection: InboxSelection;
}

export function TextGroupSection({
  group,
  text,
  selection,
}: Omit<GroupSectionProps, 'columnCount'> & { text: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <GroupHeader group={group} hasMedia={false} selection={selection} />
      <TextCard key={group.id} text={text} style={styles.block} />
    </View>
  );
}

/** Loads and shows the first files of a group, so its cost does not depend on the group's size. */
export function FileGroupSection({ group, columnCount, selection }: GroupSectionProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useRootNavigation();
  const { id, fileCount } = group;
  const loadRows = useCallback(
    async (inbox: InboxService) =>
      buildListingRows(id, await inbox.listDirectory(id, '', getPreviewEntryLimit(columnCount)), columnCount),
    [id, columnCount],
  );
  const { data: rows, hasFailed, reload } = useInboxQuery(loadRows, id);
  const { gridRows, listRows, isTruncated } = buildGroupPreview(rows ?? [], fileCount);

  return (
    <View style={styles.section}>
      <GroupHeader group={group} hasMedia={gridRows.length > 0} selection={selection} />
      {hasFailed && (
        <Banner
          tone="danger"
          title={t('inbox.failed.title')}
          action={{ label: t('common.retry'), onPress: reload }}
          style={styles.block}
        />
      )}
      {!rows && !hasFailed && <View style={[styles.block, styles.placeholder]} />}
      {gridRows.length > 0 && <PreviewGrid gridRows={gridRows} columnCount={columnCount} selection={selection} />}
      {listRows.map((row, index) => (
        <ListingRowView
          key={index}
          row={row}
          columnCount={columnCount}
          selection={selection}
          hasSeparator={index < listRows.length - 1}
        />
      ))}
      {rows && isTruncated && (
        <Button
          variant="secondary"
          size="medium"
          label={fileCount > 1 ? t('inbox.showAll', { count: fileCount }) : t('inbox.showAllDirectories')}
          onPress={() => navigation.navigate('InboxDirectory', { groupId: id, directoryPath: '' })}
          style={styles.showAll}
        />
      )}
    </View>
  );
}

function PreviewGrid({
  gridRows,
  columnCount,
  selection,
}: Omit<GroupSectionProps, 'group'> & { gridRows: InboxItem[][] }): ReactElement {
  const styles = useStyles();
  const columnSpan = Math.max(MIN_GRID_COLUMN_SPAN, ...gridRows.map((items) => items.length));
  return (
    <View style={styles.block}>
      <View style={[styles.grid, { width: `${(100 * columnSpan) / columnCount}%` }]}>
        {gridRows.map((items, index) => (
          <MediaRow
            key={index}
            items={items}
            columnCount={items.length}
            aspectRatio={Math.min(MAX_TILE_ASPECT_RATIO, columnSpan / items.length)}
            selection={selection}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  section: { paddingTop: spacing.sm, paddingBottom: spacing.sm },
  block: { marginHorizontal: spacing.pageGutter, marginVertical: spacing.xs },
  placeholder: { height: 2 * sizes.fileRowHeight, borderRadius: radii.large, backgroundColor: colors.surface },
  grid: { gap: spacing.gridGap, borderRadius: radii.large, borderCurve: 'continuous', overflow: 'hidden' },
  showAll: { maxWidth: sizes.maxContentWidth, marginHorizontal: spacing.pageGutter, marginTop: spacing.xs },
}));
