import { mapBatches, mapConcurrently, mapInBatches } from '../../concurrency/batches.ts';
import type { EngineContext } from '../../engine/context.ts';
import { findReceivedFiles, type ReceivedFile } from '../../inbox/inbox-queries.ts';
import type { Offer } from '../../protocol/offer.ts';
import { joinPath } from '../../storage/file-names.ts';
import type { OfferItem } from '../../protocol/messages.ts';
import { createItem, type Item } from '../item.ts';

/** Creates the items of an attempt. `retainedItems` of the previous attempt keep their state if they are unchanged. */
export async function createIncomingItems(
  context: EngineContext,
  senderFingerprint: string,
  offer: Offer,
  retainedItems: readonly Item[],
): Promise<Item[]> {
  const retainedByIndex = new Map(retainedItems.map((item) => [item.index, item]));
  const newItems: Item[] = [];
  const items = await mapInBatches(offer.items, (offered, index) => {
    const retained = retainedByIndex.get(index);
    if (retained && JSON.stringify(retained.offered) === JSON.stringify(offered)) return retained;
    const item = createItem(offered, index, offer.chunkSize, null);
    newItems.push(item);
    return item;
  });
  const matchedPaths = new Set(retainedItems.map((item) => (item.location ?? item.existingLocation)?.path));
  await mapBatches(newItems, async (batch) => {
    const filesByPath = await findReceivedFiles(
      context.adapters.database,
      senderFingerprint,
      batch.map(getOfferedPath),
    );
    await mapConcurrently(
      batch.filter((item) => filesByPath.has(getOfferedPath(item))),
      async (item) => {
        const file = filesByPath
          .get(getOfferedPath(item))
          ?.find((file) => !matchedPaths.has(file.path) && mayBeEqual(item.offered, file));
        if (!file) return;
        matchedPaths.add(file.path);
        await adoptExistingFile(context, item, file);
      },
    );
  });
  return items;
}

function getOfferedPath({ offered }: Item): string {
  return joinPath(offered.directoryPath, offered.name);
}

/** Only selects a candidate: both sides rehash before it counts as verified. */
function mayBeEqual(offered: OfferItem, file: ReceivedFile): boolean {
  return !offered.isSizeEstimated && offered.size === file.size && (offered.sha256 ?? file.sha256) === file.sha256;
}

async function adoptExistingFile(context: EngineContext, item: Item, file: ReceivedFile): Promise<void> {
  const existingLocation = { root: file.root, path: file.path };
  const info = await context.adapters.fileSystem.getInfo(existingLocation).catch(() => null);
  if (info?.size !== file.size) return;
  item.existingLocation = existingLocation;
  item.chunks.addAllChunks();
}
