import { mapBatches, forEachConcurrently, mapInBatches } from '../../concurrency/batches.ts';
import type { EngineContext } from '../../engine/context.ts';
import { findReceivedFiles, type ReceivedFile } from '../../inbox/inbox-queries.ts';
import { resolveOutputRoot } from '../../inbox/output-layout.ts';
import type { Offer } from '../../protocol/offer.ts';
import { joinPath } from '../../storage/file-names.ts';
import { createItem, type Item } from '../item.ts';

/** Creates the items of an attempt. `retainedItems` of the previous attempt keep their state if they are unchanged. */
export async function createIncomingItems(
  context: EngineContext,
  senderFingerprint: string,
  offer: Offer,
  retainedItems: readonly Item[],
): Promise<Item[]> {
  const retainedByIndex = new Map(retainedItems.map((item) => [item.index, item]));
  const items = await mapInBatches(offer.items, (offered, index) => {
    const retained = retainedByIndex.get(index);
    const isUnchanged = retained && JSON.stringify(retained.offered) === JSON.stringify(offered);
    return isUnchanged ? retained : createItem(offered, index, offer.chunkSize, null);
  });
  const newItems = items.filter((item) => item !== retainedByIndex.get(item.index));
  const usedPaths = new Set(retainedItems.flatMap((item) => (item.location ?? item.existingLocation)?.path ?? []));
  await mapBatches(newItems, (batch) => adoptExistingFiles(context, senderFingerprint, batch, usedPaths));
  return items;
}

/** Lets files that the same sender delivered earlier stand in for items. Each file serves at most one item. */
async function adoptExistingFiles(
  context: EngineContext,
  senderFingerprint: string,
  items: readonly Item[],
  usedPaths: Set<string>,
): Promise<void> {
  const { database, fileSystem } = context.adapters;
  const root = await resolveOutputRoot(context);
  const filesByPath = await findReceivedFiles(database, senderFingerprint, root, items.map(getOfferedPath));
  if (filesByPath.size === 0) return;
  await forEachConcurrently(items, async (item) => {
    const candidates = filesByPath.get(getOfferedPath(item));
    const file = candidates?.find((candidate) => !usedPaths.has(candidate.path) && mayBeEqual(item, candidate));
    if (!file) return;
    usedPaths.add(file.path);
    const location = { root, path: file.path };
    if ((await fileSystem.getInfo(location).catch(() => null))?.size !== file.size) return;
    item.existingLocation = location;
    item.chunks.addAllChunks();
  });
}

function getOfferedPath({ offered }: Item): string {
  return joinPath(offered.directoryPath, offered.name);
}

/** Only selects a candidate: both sides rehash before it counts as verified. */
function mayBeEqual({ offered }: Item, file: ReceivedFile): boolean {
  return !offered.isSizeEstimated && offered.size === file.size && (offered.sha256 ?? file.sha256) === file.sha256;
}
