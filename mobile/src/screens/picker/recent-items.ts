import type { Engine, SourceFile, Transfer } from '@crosslane/core';
import { getItemFiles, groupLivePhotoPairs, type DisplayItem } from '@crosslane/core/motion-photo';
import { checkEntries, createForwardedFiles } from '../../hooks/forwarded-files.ts';
import type { AppAdapters } from '../../platform/app-adapters.ts';
import type { SourceResolver } from '../../platform/pickers.ts';

const MAX_TRANSFER_COUNT = 20;
const MAX_ITEM_COUNT = 60;

type RecentAdapters = Pick<AppAdapters, 'fileSystem' | 'sourceResolver'>;

interface RecentItem {
  item: DisplayItem<SourceFile>;
  transfer: Transfer;
}

/** Returns the files of the latest transfers, in either direction, that can still be read. Newest first. */
export async function listRecentItems(engine: Engine, adapters: RecentAdapters): Promise<RecentItem[]> {
  const transfers = engine.transfers.listTransfers().filter(({ fileCount }) => fileCount > 0);
  const recentItemsByUri = new Map<string, RecentItem>();

  for (const transfer of transfers.slice(0, MAX_TRANSFER_COUNT)) {
    const files =
      transfer.direction === 'out'
        ? await listSentFiles(engine, transfer.id)
        : await listReceivedFiles(engine, adapters, transfer.id);
    const items = groupLivePhotoPairs(files)
      .filter(({ file }) => !recentItemsByUri.has(file.uri))
      .slice(0, MAX_ITEM_COUNT - recentItemsByUri.size);
    const availability = await Promise.all(items.map((item) => isItemAvailable(adapters.sourceResolver, item)));
    for (const item of items.filter((_, index) => availability[index])) {
      recentItemsByUri.set(item.file.uri, { item: replacePairKey(item, `recent-${recentItemsByUri.size}`), transfer });
    }
    if (recentItemsByUri.size === MAX_ITEM_COUNT) break;
  }
  return [...recentItemsByUri.values()];
}

async function listSentFiles(engine: Engine, transferId: string): Promise<SourceFile[]> {
  const items = await engine.transfers.listItems(transferId);
  // A source may have been edited since, so its exact size is read when it is sent.
  return items.flatMap(({ localUri: uri, name, size, modifiedAt, mime, kind, pairKey }) =>
    uri === null
      ? []
      : [{ uri, name, size, modifiedAt, mime, kind, pairKey: pairKey ?? undefined, isSizeEstimated: true }],
  );
}

async function listReceivedFiles(
  engine: Engine,
  { fileSystem, sourceResolver }: RecentAdapters,
  groupId: string,
): Promise<SourceFile[]> {
  const items = groupLivePhotoPairs(await engine.inbox.listEntries(groupId)).slice(0, MAX_ITEM_COUNT);
  const results = await Promise.all(items.map((item) => checkEntries(fileSystem, getItemFiles(item))));
  const entries = results.flatMap(({ existingEntries, missingEntries }) =>
    missingEntries.length === 0 ? existingEntries : [],
  );
  return createForwardedFiles(entries, sourceResolver);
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
