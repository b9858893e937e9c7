import { toDisplayText, type InboxDirectory } from '@crosslane/core';
import { getItemFiles, getMediaType } from '@crosslane/core/motion-photo';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FileIcon } from '../../components/files/file-icon.tsx';
import { FileRow } from '../../components/files/file-row.tsx';
import { getFileTypeLabel, getTotalSize } from '../../components/files/file-types.ts';
import { MediaTile } from '../../components/files/media-tile.tsx';
import { describeContent } from '../../components/transfer/transfer-status.ts';
import { Icon, IconTile } from '../../components/ui/index.ts';
import { joinDetails } from '../../format/details.ts';
import { formatBytes } from '../../format/sizes.ts';
import { useFileActions } from '../../hooks/use-file-actions.ts';
import { useRootNavigation } from '../../navigation/routes.ts';
import { createStyles } from '../../theme/index.ts';
import type { ListingRow } from './listing-rows.ts';
import type { InboxItem, InboxSelection } from './use-inbox-selection.ts';

const CHEVRON = <Icon name="chevronRight" size={18} color="textSecondary" />;

interface RowProps {
  selection: InboxSelection;
  hasSeparator: boolean;
}

export function ListingRowView({
  row,
  columnCount,
  ...rowProps
}: RowProps & { row: ListingRow; columnCount: number }): ReactElement {
  const styles = useStyles();
  switch (row.type) {
    case 'directory':
      return <DirectoryRow groupId={row.groupId} directory={row.directory} {...rowProps} />;
    case 'file':
      return <EntryRow item={row.item} {...rowProps} />;
    case 'media':
      return (
        <View style={styles.gridRowSpacing}>
          <MediaRow items={row.items} columnCount={columnCount} selection={rowProps.selection} />
        </View>
      );
  }
}

function DirectoryRow({
  groupId,
  directory,
  selection,
  hasSeparator,
}: RowProps & { groupId: string; directory: InboxDirectory }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const scope = { groupId, directoryPath: directory.path };
  const toggleDirectory = (): void => selection.toggleScope(scope);
  const rowProps = {
    leading: <IconTile icon="directory" />,
    name: directory.name,
    detail: describeContent(t, { ...directory, text: null }),
    hasSeparator,
  };
  if (directory.fileCount === 0 && selection.isActive) return <FileRow {...rowProps} />;
  return (
    <FileRow
      {...rowProps}
      trailing={CHEVRON}
      checkboxValue={selection.isActive ? selection.getScopeValue(scope, directory.fileCount) : undefined}
      onPress={selection.isActive ? toggleDirectory : () => navigation.push('InboxDirectory', scope)}
      onLongPress={toggleDirectory}
    />
  );
}

function EntryRow({ item, selection, hasSeparator }: RowProps & { item: InboxItem }): ReactElement {
  const { t } = useTranslation();
  const { isSelected, ...pressHandlers } = useItemInteraction(item, selection);
  return (
    <FileRow
      leading={<FileIcon file={item.file} uri={item.file.uri} />}
      name={item.file.name}
      detail={joinDetails(getFileTypeLabel(t, item.file), formatBytes(getTotalSize(getItemFiles(item))))}
      trailing={CHEVRON}
      checkboxValue={isSelected}
      hasSeparator={hasSeparator}
      {...pressHandlers}
    />
  );
}

interface MediaRowProps {
  items: readonly InboxItem[];
  columnCount: number;
  /** Of each tile. */
  aspectRatio?: number;
  selection: InboxSelection;
}

export function MediaRow({ items, columnCount, aspectRatio = 1, selection }: MediaRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.gridRow}>
      {Array.from({ length: columnCount }, (_, index) => items[index]).map((item, index) => (
        // The index is the key, so that a recycled row reuses its tiles.
        <View key={index} style={styles.cell}>
          {item && <EntryTile item={item} aspectRatio={aspectRatio} selection={selection} />}
        </View>
      ))}
    </View>
  );
}

interface EntryTileProps {
  item: InboxItem;
  aspectRatio: number;
  selection: InboxSelection;
}

function EntryTile({ item, aspectRatio, selection }: EntryTileProps): ReactElement {
  const interaction = useItemInteraction(item, selection);
  const { file, pairedVideo } = item;
  const isVideo = getMediaType(file) === 'video';
  return (
    <MediaTile
      label={toDisplayText(file.name)}
      uri={file.uri}
      type={isVideo ? 'video' : 'photo'}
      isLive={pairedVideo !== null || file.kind === 'motion_photo'}
      durationMs={isVideo ? file.durationMs : null}
      style={{ aspectRatio }}
      {...interaction}
    />
  );
}

interface ItemInteraction {
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
  onPress: () => void;
  onLongPress: () => void;
}

function useItemInteraction(item: InboxItem, selection: InboxSelection): ItemInteraction {
  const { openEntry } = useFileActions();
  const toggleItem = (): void => selection.toggleItems([item]);
  return {
    isSelected: selection.isActive ? selection.items.has(item.file.id) : undefined,
    onPress: selection.isActive ? toggleItem : () => openEntry(item.file),
    onLongPress: toggleItem,
  };
}

const useStyles = createStyles(({ spacing }) => ({
  gridRowSpacing: { paddingTop: spacing.gridGap },
  gridRow: { flexDirection: 'row', gap: spacing.gridGap },
  cell: { flex: 1 },
}));
