import type { InboxDirectory, InboxListing } from '@crosslane/core';
import { getMediaType, groupLivePhotoPairs } from '@crosslane/core/motion-photo';
import type { InboxItem } from './use-inbox-selection.ts';

const MAX_PREVIEW_LIST_ROWS = 4;

export type ListingRow =
  | { type: 'directory'; key: string; groupId: string; directory: InboxDirectory }
  | { type: 'file'; key: string; item: InboxItem }
  | { type: 'media'; key: string; items: InboxItem[] };

interface GroupPreview {
  gridRows: InboxItem[][];
  listRows: ListingRow[];
  isTruncated: boolean;
}

export function createFileRow(item: InboxItem): ListingRow {
  return { type: 'file', key: item.file.id, item };
}

/** Returns the directories, then the files that are not media, then the photos and videos in rows of `columnCount`. */
export function buildListingRows(groupId: string, listing: InboxListing, columnCount: number): ListingRow[] {
  const items = groupLivePhotoPairs(listing.entries);
  const mediaItems = items.filter(({ file }) => getMediaType(file) !== null);
  const mediaRows = Array.from({ length: Math.ceil(mediaItems.length / columnCount) }, (_, index): ListingRow => {
    return {
      type: 'media',
      key: `media-${index}`,
      items: mediaItems.slice(index * columnCount, (index + 1) * columnCount),
    };
  });
  return [
    ...listing.directories.map((directory): ListingRow => ({
      type: 'directory',
      key: `/${directory.path}`,
      groupId,
      directory,
    })),
    ...items.filter(({ file }) => getMediaType(file) === null).map(createFileRow),
    ...mediaRows,
  ];
}

/** Returns the number of entries that fills a preview's two grid rows even when every photo is a Live Photo pair. */
export function getPreviewEntryLimit(columnCount: number): number {
  return 4 * columnCount + MAX_PREVIEW_LIST_ROWS;
}

/** Selects the rows that the Inbox shows for a group of `fileCount` files. */
export function buildGroupPreview(rows: readonly ListingRow[], fileCount: number): GroupPreview {
  const allListRows = rows.filter((row) => row.type !== 'media');
  const listRows = allListRows.slice(0, MAX_PREVIEW_LIST_ROWS);
  const gridRows = balanceRows(rows.flatMap((row) => (row.type === 'media' ? [row.items] : [])));
  const listedCount = listRows.reduce((sum, row) => sum + (row.type === 'directory' ? row.directory.fileCount : 1), 0);
  const isTruncated = listRows.length < allListRows.length || listedCount + gridRows.flat().length < fileCount;
  return { gridRows, listRows, isTruncated };
}

/** Keeps the first two rows and spreads their items evenly, so that the grid has no gap. */
function balanceRows(rows: InboxItem[][]): InboxItem[][] {
  if (rows.length < 2) return rows;
  const items = rows.slice(0, 2).flat();
  const firstRowLength = Math.floor(items.length / 2);
  return [items.slice(0, firstRowLength), items.slice(firstRowLength)];
}
