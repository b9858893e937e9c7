import type { Engine, InboxEntry, SourceFile, Transfer, TransferItem } from '@crosslane/core';
import { getItemFiles, groupLivePhotoPairs, type DisplayItem } from '@crosslane/core/motion-photo';
import type { SourceResolver } from '../../platform/pickers.ts';

const MAX_TRANSFER_COUNT = 20;
const MAX_ITEM_COUNT = 60;

export interface RecentItem {
  item: DisplayItem<SourceFile>;
  transfer: Transfer;
}

/** Returns the files of the latest transfers, in either direction, that can still be read. Newest first. */
export async function listRecentItems(engine: Engine, sourceResolver: SourceResolver): Promise<RecentItem[]> {
  const transfers = engine.transfers.listTransfers().filter(({ fileCount }) => fileCount > 0);
  const recentItemsByUri = new Map<string, RecentItem>();

  for (const transfer of transfers.slice(0, MAX_TRANSFER_COUNT)) {
    const files = await listSourceFiles(engine, sourceResolver, transfer);
    const items = groupLivePhotoPairs(files)
      .filter(({ file }) => !recentItemsByUri.has(file.uri))
      .slice(0, MAX_ITEM_COUNT - recentItemsByUri.size);
    const availability = await Promise.all(items.map((item) => isItemAvailable(sourceResolver, item)));
    for (const item of items.filter((_, index) => availability[index])) {
      recentItemsByUri.set(item.file.uri, { item: replacePairKey(item, `recent-${recentItemsByUri.size}`), transfer });
    }
    if (recentItemsByUri.size === MAX_ITEM_COUNT) break;
  }
  return [...recentItemsByUri.values()];
}

async function listSourceFiles(
  engine: Engine,
  sourceResolver: SourceResolver,
  transfer: Transfer,
): Promise<SourceFile[]> {
  if (transfer.direction === 'in') {
    const entries = await engine.inbox.listEntries(transfer.id);
    return entries.map((entry) => toSourceFile(entry, sourceResolver.getSourceUri(entry.location)));
  }
  const items = await engine.transfers.listItems(transfer.id);
  return items.flatMap((item) => (item.localUri === null ? [] : [toSourceFile(item, item.localUri)]));
}

/** The file may have changed since its transfer, so its size and modification time are read when it is sent. */
function toSourceFile({ name, size, mime, kind, pairKey }: TransferItem | InboxEntry, uri: string): SourceFile {
  return { uri, name, size, mime, kind, pairKey: pairKey ?? undefined, isSizeEstimated: true, modifiedAt: null };
}

/** Pairs from different transfers may have had equal keys. */
function replacePairKey({ file, pairedVideo }: DisplayItem<SourceFile>, pairKey: string): DisplayItem<SourceFile> {
  if (pairedVideo === null) return { file: { ...file, pairKey: undefined }, pairedVideo };
  return { file: { ...file, pairKey }, pairedVideo: { ...pairedVideo, pairKey } };
}

async function isItemAvailable(sourceResolver: SourceResolver, item: DisplayItem<SourceFile>): Promise<boolean> {
  const results = await Promise.all(getItemFiles(item).map(({ uri }) => sourceResolver.isSourceAvailable(uri)));
  return results.every(Boolean);
}
